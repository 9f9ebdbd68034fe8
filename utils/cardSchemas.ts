import * as v from 'valibot';

import { REPLACEMENT_REASONS } from '@/constants/cards';

import {
  buildRequiredTextSchema,
  checkLimitOrder,
  fuelListSchema,
  spendingLimitSchema,
} from './validation';

export const cardLimitsSchema = v.pipe(
  v.object({
    perTxnLimit: spendingLimitSchema,
    dailyLimit: spendingLimitSchema,
    monthlyLimit: spendingLimitSchema,
    allowedFuels: fuelListSchema,
  }),
  checkLimitOrder('perTxnLimit', 'dailyLimit', 'monthlyLimit'),
);

const shippingEntries = {
  shipName: buildRequiredTextSchema('Enter who the card goes to.', 100),
  shipAddress: buildRequiredTextSchema('Enter the street, city, state and ZIP code.', 300),
};

export const cardOrderSchema = v.intersect([
  v.object({ driverId: v.pipe(v.string(), v.nonEmpty('Choose a driver.')), ...shippingEntries }),
  cardLimitsSchema,
]);

export const cardReplacementSchema = v.object({
  reason: v.pipe(v.string(), v.picklist(REPLACEMENT_REASONS, 'Choose what happened to the card.')),
  ...shippingEntries,
});

export const overrideRequestSchema = v.object({
  amount: v.pipe(
    spendingLimitSchema,
    v.check((amount) => Number(amount) > 0, 'Enter an amount above $0.'),
  ),
  note: v.pipe(v.string(), v.trim(), v.maxLength(200, 'Use at most 200 characters.')),
});
