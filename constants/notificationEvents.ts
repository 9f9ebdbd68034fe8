import type { IconName } from '@/types/icon';
import type { Schema } from '@/types/schema';

import type { Tone } from './colors';

interface EventAppearance {
  title: string;
  description: string;
  icon: IconName;
  tone: Tone;
}

export const NOTIFICATION_EVENTS: Record<Schema<'NotificationEvent'>, EventAppearance> = {
  txn_declined: {
    title: 'Declined purchases',
    description: 'A card is declined at the pump',
    icon: 'close-circle-outline',
    tone: 'danger',
  },
  card_status: {
    title: 'Card status',
    description: 'A card is turned on or off, replaced or shipped',
    icon: 'card-outline',
    tone: 'accent',
  },
  limit_override: {
    title: 'Limit requests',
    description: 'A one-time increase is requested or answered',
    icon: 'hand-left-outline',
    tone: 'accent',
  },
  low_credit: {
    title: 'Low credit',
    description: 'Less than 10% of your credit is left',
    icon: 'speedometer-outline',
    tone: 'warning',
  },
  invoice_due: {
    title: 'Invoices',
    description: 'An invoice is ready, due soon or overdue',
    icon: 'document-text-outline',
    tone: 'warning',
  },
  payment_status: {
    title: 'Payments',
    description: 'A payment clears late, fails or is returned',
    icon: 'wallet-outline',
    tone: 'neutral',
  },
};
