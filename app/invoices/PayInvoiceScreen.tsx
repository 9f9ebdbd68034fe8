import type { ReactNode } from 'react';

import { PaymentFlow } from '@/components/billing/PaymentFlow';
import { QueryView, Screen } from '@/components/ui';
import { useInvalidationOnChange } from '@/hooks/billing/useBillingInvalidation';
import { useInvoiceQuery } from '@/hooks/billing/useInvoiceQueries';
import type { ScreenProps } from '@/types/navigation';

export function PayInvoiceScreen({ route }: ScreenProps<'PayInvoice'>): ReactNode {
  const invoiceQuery = useInvoiceQuery(route.params.invoiceId);
  const invoice = invoiceQuery.data;
  useInvalidationOnChange(invoice);
  if (invoice) return <PaymentFlow key={invoice.id} invoice={invoice} />;
  return (
    <Screen title="Pay invoice">
      <QueryView query={invoiceQuery}>{() => null}</QueryView>
    </Screen>
  );
}
