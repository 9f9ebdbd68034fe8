import type { ReactNode } from 'react';

import { Badge } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import type { Invoice } from '@/types/billing';
import { toCents } from '@/utils/money';

const BADGES: Record<Invoice['status'], { label: string; tone: Tone }> = {
  open: { label: 'Open', tone: 'accent' },
  partial: { label: 'Partially paid', tone: 'warning' },
  paid: { label: 'Paid', tone: 'success' },
  overdue: { label: 'Overdue', tone: 'danger' },
};

export function InvoiceStatusBadge({ invoice }: { invoice: Invoice }): ReactNode {
  const isCovered = invoice.status !== 'paid' && toCents(invoice.amountPayable) === 0;
  if (isCovered) return <Badge label="Payment pending" tone="neutral" />;
  return <Badge {...BADGES[invoice.status]} />;
}
