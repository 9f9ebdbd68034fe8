import * as v from 'valibot';

import { FUELS } from '@/constants/fuels';

import { formatWholeMoney, parseMoney } from './money';

/** Reads typed text such as "$1,200.50" as the decimal string "1200.50". */
export const moneySchema = v.pipe(
  v.string(),
  v.transform(parseMoney),
  v.string('Enter dollars and cents, like 250 or 1,200.50.'),
);

/** Catches typing slips only; the server decides which addresses are valid. */
export const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('Enter an email address.'),
  v.regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Enter an email address like name@company.com.'),
);

export function buildRequiredTextSchema(
  emptyMessage: string,
  maxLength: number,
): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(emptyMessage),
    v.maxLength(maxLength, `Use at most ${maxLength} characters.`),
  );
}

const MAX_SPENDING_LIMIT = 10_000;

export const spendingLimitSchema = v.pipe(
  moneySchema,
  v.check(
    (amount) => Number(amount) <= MAX_SPENDING_LIMIT,
    `Enter an amount from $0 to ${formatWholeMoney(MAX_SPENDING_LIMIT)}.`,
  ),
);

type LimitName<Values> = keyof Values & string;

/** Requires per purchase ≤ daily ≤ monthly, and puts each error on the limit that is too high. */
export function checkLimitOrder<Values extends Record<string, unknown>>(
  perTxnName: LimitName<Values>,
  dailyName: LimitName<Values>,
  monthlyName: LimitName<Values>,
): v.RawCheckAction<Values> {
  const rules = [
    [perTxnName, dailyName, "The per-purchase limit can't be more than the daily limit."],
    [dailyName, monthlyName, "The daily limit can't be more than the monthly limit."],
  ] as const;
  return v.rawCheck(({ dataset, addIssue }) => {
    if (!dataset.typed) return;
    const input = dataset.value;
    for (const [key, upperKey, message] of rules) {
      const value = input[key];
      if (Number(value) <= Number(input[upperKey])) continue;
      addIssue({ message, path: [{ type: 'object', origin: 'value', input, key, value }] });
    }
  });
}

export const fuelListSchema = v.pipe(
  v.array(v.picklist(FUELS)),
  v.nonEmpty('Choose at least one fuel.'),
);
