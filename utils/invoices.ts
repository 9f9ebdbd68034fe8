import type { Invoice, PaymentMethod } from '@/types/billing';

import { formatDateOnly } from './dates';
import { formatCount, preventWrapping } from './text';

const MONTH_FORMAT = new Intl.DateTimeFormat('en-US', {
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
});

export const ACCOUNT_TYPE_LABELS: Record<PaymentMethod['accountType'], string> = {
  checking: 'Checking',
  savings: 'Savings',
};

/** "March 2026" for a whole month, otherwise "Mar 1 – Mar 12, 2026". */
export function describePeriod({ kind, periodStart, periodEnd }: Invoice): string {
  if (kind === 'monthly' && periodStart.endsWith('-01')) {
    return MONTH_FORMAT.format(new Date(periodStart));
  }
  const end = formatDateOnly(periodEnd, { hasYear: true });
  return periodStart === periodEnd ? end : `${formatDateOnly(periodStart)} – ${end}`;
}

export function describeDueDate({ status, dueDate, daysUntilDue }: Invoice): string {
  if (status === 'paid') return 'Paid in full';
  const date = formatDateOnly(dueDate);
  if (daysUntilDue < 0) {
    const delay = `${formatCount(-daysUntilDue, 'day')} late`;
    return `Due ${date} · ${preventWrapping(delay)}`;
  }
  return daysUntilDue === 0 ? `Due today, ${date}` : `Due ${date}`;
}

/** Uses an ellipsis, because a screen reader would read out each bullet of a mask. */
export function describeAccount({ accountType, last4 }: PaymentMethod): string {
  return `${ACCOUNT_TYPE_LABELS[accountType]} …${last4}`;
}
