import type { Tone } from '@/constants/colors';
import type { Payment } from '@/types/billing';
import type { IconName } from '@/types/icon';

interface PaymentAppearance {
  /** Names the status in a list of payments. */
  label: string;
  title: string;
  tone: Exclude<Tone, 'neutral' | 'accent'>;
  icon: IconName;
}

export const PAYMENT_APPEARANCES: Record<Payment['status'], PaymentAppearance> = {
  settled: { label: 'Received', title: 'Payment received', tone: 'success', icon: 'checkmark' },
  pending: { label: 'Pending', title: 'Payment pending', tone: 'warning', icon: 'time-outline' },
  failed: { label: 'Declined', title: 'Payment declined', tone: 'danger', icon: 'close' },
  returned: { label: 'Returned', title: 'Payment returned', tone: 'danger', icon: 'arrow-undo' },
};

/** Whether `payment` ended without moving money. */
export function isVoid({ status }: Payment): boolean {
  return status === 'failed' || status === 'returned';
}
