import { type ReactNode, useState } from 'react';

import { BillingOverview } from '@/components/billing/BillingOverview';
import { InvoiceRow } from '@/components/billing/InvoiceRow';
import {
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  SegmentedControl,
  Skeleton,
} from '@/components/ui';
import { RADIUS } from '@/constants/theme';
import { combineQueries } from '@/hooks/billing/combineQueries';
import { useBillingSummaryQuery, useInvoicesQuery } from '@/hooks/billing/useInvoiceQueries';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { InvoiceState } from '@/types/billing';
import type { Option } from '@/types/option';

const OVERVIEW_HEIGHT = 184;

const STATE_OPTIONS: Option<InvoiceState>[] = [
  { value: 'unpaid', label: 'Open' },
  { value: 'paid', label: 'Paid' },
];

const EMPTY_STATES = {
  all: {
    icon: 'document-text-outline',
    title: 'No invoices',
    message: "Each month's purchases are invoiced on the first day of the next month.",
  },
  unpaid: {
    icon: 'checkmark-done',
    tone: 'success',
    title: "You're all paid up",
    message: 'Your next invoice will appear here.',
  },
  paid: {
    icon: 'document-text-outline',
    title: 'No paid invoices yet',
    message: "An invoice moves here once it's paid in full.",
  },
} as const;

export function InvoicesScreen(): ReactNode {
  const { navigate } = useAppNavigation();
  const [state, setState] = useState<InvoiceState>('unpaid');
  const summaryQuery = useBillingSummaryQuery();
  const queries = { unpaid: useInvoicesQuery('unpaid'), paid: useInvoicesQuery('paid') };
  const hasNoInvoices = Object.values(queries).every((query) => query.data?.items.length === 0);
  return (
    <Screen
      title="Invoices"
      isScrollable={false}
      headerRight={
        <IconButton
          icon="wallet-outline"
          label="Payment methods"
          variant="muted"
          onPress={() => navigate('PaymentMethods')}
        />
      }
    >
      <PagedList
        query={combineQueries(queries[state], summaryQuery)}
        keyExtractor={(invoice) => invoice.id}
        renderItem={(invoice) => <InvoiceRow invoice={invoice} />}
        header={
          <>
            {summaryQuery.data && <BillingOverview summary={summaryQuery.data} />}
            {summaryQuery.isLoading && <Skeleton height={OVERVIEW_HEIGHT} radius={RADIUS.xl} />}
            {!hasNoInvoices && (
              <SegmentedControl
                label="Invoice status"
                options={STATE_OPTIONS}
                value={state}
                onChange={setState}
              />
            )}
          </>
        }
        empty={<EmptyState {...EMPTY_STATES[hasNoInvoices ? 'all' : state]} />}
      />
    </Screen>
  );
}
