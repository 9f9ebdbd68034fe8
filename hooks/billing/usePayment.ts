import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import { useApiMutation } from '@/hooks/useApiMutation';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { buildAccountKey } from '@/services/accountStorage';
import { isRetryable } from '@/services/apiError';
import { payInvoice } from '@/services/invoicesApi';
import type { InvoiceDetail, Payment, PaymentOrder } from '@/types/billing';

import { useBillingInvalidation } from './useBillingInvalidation';
import { BILLING_QUERY_KEYS } from './useInvoiceQueries';

export interface PaymentAttempt {
  /** False until the stored idempotency key has been read. */
  isReady: boolean;
  /** The server's record of this attempt, once it is known. */
  payment: Payment | undefined;
  submit: (order: PaymentOrder) => void;
  isSending: boolean;
  isOutcomeUnknown: boolean;
  refusalMessage: string | null;
  clearRefusal: () => void;
  /** Starts a new attempt after this one was declined. */
  restart: () => void;
}

/**
 * One attempt to pay an invoice. Its idempotency key is stored before the request and erased only
 * once the user sees the outcome. Until then every request carries that key, across retries, edits
 * and app restarts, and the server accepts one payment per key.
 */
export function usePayment(invoice: InvoiceDetail): PaymentAttempt {
  const storageKey = buildAccountKey(useCurrentUser().id, `payment-key:${invoice.id}`);
  const invalidateBilling = useBillingInvalidation();
  const [idempotencyKey, setIdempotencyKey] = useState<string | null>(null);

  useEffect(() => {
    void AsyncStorage.getItem(storageKey).then((key) => setIdempotencyKey(key ?? randomUUID()));
  }, [storageKey]);

  const mutation = useApiMutation({
    send: async ({ amount, method, key }: PaymentOrder & { key: string }) => {
      await AsyncStorage.setItem(storageKey, key);
      return payInvoice(invoice.id, { amount, paymentMethodId: method.id }, key);
    },
    invalidates: BILLING_QUERY_KEYS,
    isErrorInline: true,
    isRetryInline: true,
    // The payment may exist although its response was lost.
    onError: invalidateBilling,
  });

  const listedPayment = invoice.payments.find((item) => item.idempotencyKey === idempotencyKey);
  const isListedPaymentFinal = listedPayment !== undefined && listedPayment.status !== 'pending';
  const payment = isListedPaymentFinal ? listedPayment : (mutation.data ?? listedPayment);
  const hasOutcome = payment !== undefined && !mutation.isPending;

  useEffect(() => {
    if (hasOutcome) void AsyncStorage.removeItem(storageKey);
  }, [hasOutcome, storageKey]);

  return {
    isReady: idempotencyKey !== null,
    payment: hasOutcome ? payment : undefined,
    submit: (order) => {
      if (idempotencyKey !== null) mutation.submit({ ...order, key: idempotencyKey });
    },
    isSending: mutation.isPending,
    isOutcomeUnknown: isRetryable(mutation.error),
    refusalMessage: mutation.errorMessage,
    clearRefusal: mutation.reset,
    restart: () => {
      mutation.reset();
      setIdempotencyKey(randomUUID());
    },
  };
}
