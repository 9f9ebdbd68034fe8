import type { Tone } from '@/constants/colors';
import { FUEL_LABELS } from '@/constants/fuels';
import type { IconName } from '@/types/icon';
import type { Schema } from '@/types/schema';

import { formatMoney } from './money';

type Transaction = Schema<'TransactionItem'>;

interface Appearance {
  label: string;
  icon: IconName;
  tone: Tone;
}

const APPEARANCES = {
  posted: { label: 'Posted', icon: 'water', tone: 'accent' },
  refund: { label: 'Refund', icon: 'arrow-undo', tone: 'success' },
  pending: { label: 'Pending', icon: 'time', tone: 'neutral' },
  declined: { label: 'Declined', icon: 'close-circle', tone: 'danger' },
  reversed: { label: 'Cancelled', icon: 'remove-circle', tone: 'neutral' },
  expired: { label: 'Expired', icon: 'remove-circle', tone: 'neutral' },
  flagged: { label: 'Review', icon: 'flag', tone: 'warning' },
} satisfies Record<string, Appearance>;

const DECLINE_LABELS: Record<NonNullable<Transaction['declineCode']>, string> = {
  card_not_activated: 'Not activated',
  card_disabled: 'Card is off',
  driver_inactive: 'Driver inactive',
  station_not_accepting: 'Not accepted',
  fuel_not_allowed: 'Wrong fuel',
  per_txn_limit: 'Purchase limit',
  daily_limit: 'Daily limit',
  monthly_limit: 'Monthly limit',
  credit_unavailable: 'Fleet account',
};
const LIMIT_DECLINE_CODES = ['per_txn_limit', 'daily_limit', 'monthly_limit'];
const ROUNDED_GALLON_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });

export function getAppearance({ kind, status, needsReview }: Transaction): Appearance {
  if (needsReview) return APPEARANCES.flagged;
  return APPEARANCES[kind === 'refund' ? kind : status];
}

/** What was billed or is held, or null when no money is involved. */
export function formatAmount({ status, total, approvedAmount }: Transaction): string | null {
  if (status === 'posted') return formatMoney(total);
  return status === 'pending' && approvedAmount ? formatMoney(approvedAmount) : null;
}

/** "1,204.5" for "1204.518". */
export function formatRoundedGallons(gallons: string): string {
  return ROUNDED_GALLON_FORMAT.format(Number(gallons));
}

/** "15 gal diesel", or null when nothing was dispensed. */
export function describeFuel({ fuel, gallons }: Transaction): string | null {
  if (!fuel || !gallons) return null;
  return `${formatRoundedGallons(gallons)} gal ${FUEL_LABELS[fuel].toLowerCase()}`;
}

/** The reason for a decline in two or three words. */
export function describeDecline({ declineCode }: Transaction): string | null {
  return declineCode && DECLINE_LABELS[declineCode];
}

export function isLimitDecline({ declineCode }: Transaction): boolean {
  return declineCode !== null && LIMIT_DECLINE_CODES.includes(declineCode);
}
