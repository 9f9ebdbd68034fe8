import type { ReactNode } from 'react';

import { InvoiceActions } from '@/components/billing/InvoiceActions';
import { InvoiceLineRow } from '@/components/billing/InvoiceLineRow';
import { InvoiceSummaryCard } from '@/components/billing/InvoiceSummaryCard';
import { PaymentRow } from '@/components/billing/PaymentRow';
import { PagedList, QueryPlaceholder, Screen, SectionHeader } from '@/components/ui';
import { combineQueries } from '@/hooks/billing/combineQueries';
import { useInvalidationOnChange } from '@/hooks/billing/useBillingInvalidation';
import { useInvoiceLinesQuery, useInvoiceQuery } from '@/hooks/billing/useInvoiceQueries';
import type { ScreenProps } from '@/types/navigation';
import { formatCount } from '@/utils/text';

export function InvoiceDetailScreen({ route }: ScreenProps<'InvoiceDetail'>): ReactNode {
  const invoiceQuery = useInvoiceQuery(route.params.invoiceId);
  const invoice = invoiceQuery.data;
  const linesQuery = useInvoiceLinesQuery(invoice?.id);
  useInvalidationOnChange(invoice);
  if (!invoice) {
    return (
      <Screen title="Invoice">
        <QueryPlaceholder query={invoiceQuery} />
      </Screen>
    );
  }
  return (
    <Screen
      title={invoice.number}
      isScrollable={false}
      footer={<InvoiceActions invoice={invoice} />}
    >
      <PagedList
        query={combineQueries(linesQuery, invoiceQuery)}
        keyExtractor={(line) => line.id}
        renderItem={(line) => <InvoiceLineRow line={line} />}
        header={
          <>
            <InvoiceSummaryCard invoice={invoice} />
            {invoice.payments.length > 0 && <SectionHeader title="Payments" />}
            {invoice.payments.map((payment) => (
              <PaymentRow key={payment.id} payment={payment} />
            ))}
            <SectionHeader title={formatCount(invoice.lineCount, 'transaction')} />
          </>
        }
        empty={null}
      />
    </Screen>
  );
}
