import * as v from 'valibot';

import { REPLACEMENT_REASONS } from '@/constants/cards';

import {
  buildRequiredTextSchema,
  fuelListSchema,
  LIMIT_ORDER_MESSAGES,
  spendingLimitSchema,
} from './validation';

export const cardLimitsSchema = v.pipe(
  v.object({
    perTxnLimit: spendingLimitSchema,
    dailyLimit: spendingLimitSchema,
    monthlyLimit: spendingLimitSchema,
    allowedFuels: fuelListSchema,
  }),
  v.forward(
    v.check(
      (limits) => Number(limits.perTxnLimit) <= Number(limits.dailyLimit),
      LIMIT_ORDER_MESSAGES.perTxn,
    ),
    ['perTxnLimit'],
  ),
  v.forward(
    v.check(
      (limits) => Number(limits.dailyLimit) <= Number(limits.monthlyLimit),
      LIMIT_ORDER_MESSAGES.daily,
    ),
    ['dailyLimit'],
  ),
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
