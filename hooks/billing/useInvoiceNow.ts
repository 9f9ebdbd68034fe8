import { type ApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { issueInvoiceNow } from '@/services/invoicesApi';
import type { Invoice } from '@/types/billing';

import { useBillingInvalidation } from './useBillingInvalidation';
import { BILLING_QUERY_KEYS } from './useInvoiceQueries';

export function useInvoiceNow(): ApiMutation<Invoice, void> {
  const { navigate } = useAppNavigation();
  const invalidateBilling = useBillingInvalidation();
  return useApiMutation({
    send: issueInvoiceNow,
    invalidates: BILLING_QUERY_KEYS,
    onSuccess: (invoice) => navigate('InvoiceDetail', { invoiceId: invoice.id }),
    // The invoice may exist although its response was lost.
    onError: invalidateBilling,
  });
}
