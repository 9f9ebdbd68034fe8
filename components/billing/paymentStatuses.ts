import type { Tone } from '@/constants/colors';
import type { Payment } from '@/types/billing';
import type { IconName } from '@/types/icon';

interface PaymentAppearance {
  title: string;
  tone: Exclude<Tone, 'neutral' | 'accent'>;
  icon: IconName;
}

export const PAYMENT_APPEARANCES: Record<Payment['status'], PaymentAppearance> = {
  settled: { title: 'Payment received', tone: 'success', icon: 'checkmark' },
  pending: { title: 'Payment pending', tone: 'warning', icon: 'time-outline' },
  failed: { title: 'Payment declined', tone: 'danger', icon: 'close' },
  returned: { title: 'Payment returned', tone: 'danger', icon: 'arrow-undo' },
};
