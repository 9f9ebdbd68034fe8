import * as v from 'valibot';

import { GALLONS_RANGE, MPG_RANGE } from '@/constants/finder';

function buildNumberSchema({
  minimum,
  maximum,
}: Record<'minimum' | 'maximum', number>): v.GenericSchema<string, number> {
  const message = `Enter a number from ${minimum} to ${maximum}, with at most one decimal.`;
  return v.pipe(
    v.string(),
    v.trim(),
    // Some regions' decimal keypads have only a comma.
    v.regex(/^\d+([.,]\d?)?$/, message),
    v.transform((text) => Number(text.replace(',', '.'))),
    v.minValue(minimum, message),
    v.maxValue(maximum, message),
  );
}

export const fillUpSchema = v.object({
  gallons: buildNumberSchema(GALLONS_RANGE),
  mpg: buildNumberSchema(MPG_RANGE),
});
