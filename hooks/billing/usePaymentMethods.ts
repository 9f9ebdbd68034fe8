import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type ApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import {
  fetchPaymentMethods,
  removePaymentMethod,
  setDefaultPaymentMethod,
} from '@/services/paymentMethodsApi';
import type { PaymentMethod } from '@/types/billing';

export const PAYMENT_METHODS_QUERY_KEY = ['payment-methods'];

export function usePaymentMethodsQuery(): UseQueryResult<PaymentMethod[]> {
  return useQuery({
    queryKey: PAYMENT_METHODS_QUERY_KEY,
    queryFn: ({ signal }) => fetchPaymentMethods(signal),
  });
}

export function useDefaultMethodChange(): ApiMutation<PaymentMethod, string> {
  return useApiMutation({
    send: setDefaultPaymentMethod,
    invalidates: [PAYMENT_METHODS_QUERY_KEY],
    successMessage: 'Default account changed',
  });
}

export function useMethodRemoval(): ApiMutation<void, string> {
  return useApiMutation({
    send: removePaymentMethod,
    invalidates: [PAYMENT_METHODS_QUERY_KEY],
    successMessage: 'Bank account removed',
  });
}
