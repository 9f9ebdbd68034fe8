import * as v from 'valibot';

import type { VehicleQuery } from '@/types/route';

const INCHES_PER_FOOT = 12;
const MIN_HEIGHT_FEET = 6;
const MAX_HEIGHT_FEET = 20;
const MIN_WEIGHT_POUNDS = 2000;
const MAX_WEIGHT_POUNDS = 200_000;

/** The dimensions are kept while `kind` is `car`, so that switching back restores them. */
export const vehicleSchema = v.object({
  kind: v.picklist(['truck', 'car']),
  heightInches: v.number(),
  weightPounds: v.number(),
});

export type Vehicle = v.InferOutput<typeof vehicleSchema>;

export const DEFAULT_VEHICLE: Vehicle = { kind: 'truck', heightInches: 162, weightPounds: 80_000 };

export const truckFormSchema = v.pipe(
  v.object({
    feet: buildIntegerSchema(MIN_HEIGHT_FEET, MAX_HEIGHT_FEET - 1),
    inches: v.pipe(
      v.string(),
      v.transform((text) => text.trim() || '0'),
      buildIntegerSchema(0, INCHES_PER_FOOT - 1),
    ),
    pounds: buildIntegerSchema(MIN_WEIGHT_POUNDS, MAX_WEIGHT_POUNDS),
  }),
  v.transform(({ feet, inches, pounds }) => ({
    heightInches: feet * INCHES_PER_FOOT + inches,
    weightPounds: pounds,
  })),
);

export function buildTruckFormValues(vehicle: Vehicle): v.InferInput<typeof truckFormSchema> {
  return {
    feet: String(Math.floor(vehicle.heightInches / INCHES_PER_FOOT)),
    inches: String(vehicle.heightInches % INCHES_PER_FOOT),
    pounds: formatInteger(vehicle.weightPounds),
  };
}

export function buildVehicleQuery(vehicle: Vehicle): VehicleQuery {
  if (vehicle.kind === 'car') return {};
  return { heightFeet: vehicle.heightInches / INCHES_PER_FOOT, weightPounds: vehicle.weightPounds };
}

/** "Car or van", or "13 ft 6 in · 80,000 lb". */
export function formatVehicle(vehicle: Vehicle): string {
  if (vehicle.kind === 'car') return 'Car or van';
  const { feet, inches, pounds } = buildTruckFormValues(vehicle);
  return `${feet} ft${inches === '0' ? '' : ` ${inches} in`} · ${pounds} lb`;
}

function buildIntegerSchema(minimum: number, maximum: number): v.GenericSchema<string, number> {
  const message = `Enter a whole number from ${formatInteger(minimum)} to ${formatInteger(maximum)}.`;
  return v.pipe(
    v.string(),
    v.trim(),
    v.regex(/^(\d+|\d{1,3}(,\d{3})+)$/, message),
    v.transform((text) => Number(text.replaceAll(',', ''))),
    v.minValue(minimum, message),
    v.maxValue(maximum, message),
  );
}

function formatInteger(value: number): string {
  return value.toLocaleString('en-US');
}
