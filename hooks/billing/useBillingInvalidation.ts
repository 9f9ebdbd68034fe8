import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import type { Invoice } from '@/types/billing';

import { BILLING_QUERY_KEYS } from './useInvoiceQueries';

/** Returns a function that refetches every figure that depends on invoices. */
export function useBillingInvalidation(): () => void {
  const queryClient = useQueryClient();
  return () =>
    BILLING_QUERY_KEYS.forEach(
      (queryKey) => void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false }),
    );
}

/** Updates the screens behind this one when polling finds a late result or a return. */
export function useInvalidationOnChange(invoice: Invoice | undefined): void {
  const invalidateBilling = useBillingInvalidation();
  const sums = invoice && `${invoice.paid} ${invoice.pending}`;
  const previousSums = useRef(sums);
  useEffect(() => {
    if (previousSums.current !== undefined && previousSums.current !== sums) invalidateBilling();
    previousSums.current = sums;
  });
}
