import type { ReactNode } from 'react';

import { PaymentFlow } from '@/components/billing/PaymentFlow';
import { QueryScreen } from '@/components/ui';
import { useInvalidationOnChange } from '@/hooks/billing/useBillingInvalidation';
import { useInvoiceQuery } from '@/hooks/billing/useInvoiceQueries';
import type { ScreenProps } from '@/types/navigation';

export function PayInvoiceScreen({ route }: ScreenProps<'PayInvoice'>): ReactNode {
  const invoiceQuery = useInvoiceQuery(route.params.invoiceId);
  useInvalidationOnChange(invoiceQuery.data);
  return (
    <QueryScreen title="Pay invoice" query={invoiceQuery}>
      {(invoice) => <PaymentFlow key={invoice.id} invoice={invoice} />}
    </QueryScreen>
  );
}
