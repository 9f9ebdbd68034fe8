import { useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { useValidatedForm } from '@/hooks/useValidatedForm';
import type { Invoice, PaymentMethod, PaymentOrder } from '@/types/billing';
import { formatMoney, toCents } from '@/utils/money';
import { moneySchema } from '@/utils/validation';

interface PaymentValues {
  isFullAmount: boolean;
  amount: string;
  /** Empty until the user chooses, which selects the default account. */
  paymentMethodId: string;
}

export interface PaymentForm {
  form: UseFormReturn<PaymentValues, unknown, PaymentValues>;
  isFullAmount: boolean;
  method: PaymentMethod | undefined;
  /** The validated values, while they await confirmation. */
  order: PaymentOrder | null;
  reviewOrder: () => void;
  editOrder: () => void;
}

function buildSchema(amountPayable: string): v.GenericSchema<PaymentValues> {
  const partialAmountSchema = v.pipe(
    moneySchema,
    v.check((amount) => toCents(amount) > 0, 'Enter at least $0.01.'),
    v.check(
      (amount) => toCents(amount) <= toCents(amountPayable),
      `You can pay up to ${formatMoney(amountPayable)} on this invoice.`,
    ),
  );
  const fullAmountSchema = v.pipe(
    v.string(),
    v.transform(() => amountPayable),
  );
  const paymentMethodId = v.string();
  return v.variant('isFullAmount', [
    v.object({ isFullAmount: v.literal(true), amount: fullAmountSchema, paymentMethodId }),
    v.object({ isFullAmount: v.literal(false), amount: partialAmountSchema, paymentMethodId }),
  ]);
}

export function usePaymentForm(invoice: Invoice, methods: PaymentMethod[]): PaymentForm {
  const form = useValidatedForm(buildSchema(invoice.amountPayable), {
    isFullAmount: true,
    amount: '',
    paymentMethodId: '',
  });
  const [isFullAmount, methodId] = useWatch({
    control: form.control,
    name: ['isFullAmount', 'paymentMethodId'],
  });
  const [order, setOrder] = useState<PaymentOrder | null>(null);
  const method =
    methods.find((item) => item.id === methodId) ?? methods.find((item) => item.isDefault);
  const submitForm = form.handleSubmit(({ amount }) => method && setOrder({ amount, method }));
  return {
    form,
    isFullAmount,
    method,
    order,
    reviewOrder: () => void submitForm(),
    editOrder: () => setOrder(null),
  };
}
