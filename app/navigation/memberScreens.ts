import { accountScreens } from '@/app/account/screens';
import { linkScreens } from '@/app/auth/screens';
import { cardScreens } from '@/app/cards/screens';
import { chatScreens } from '@/app/chat/screens';
import { dashboardScreens } from '@/app/dashboard/screens';
import { directionsScreens } from '@/app/directions/screens';
import { finderScreens } from '@/app/finder/screens';
import { invoiceScreens } from '@/app/invoices/screens';
import { notificationScreens } from '@/app/notifications/screens';
import { savingsScreens } from '@/app/savings/screens';
import { settingsScreens } from '@/app/settings/screens';
import { transactionScreens } from '@/app/transactions/screens';
import { userScreens } from '@/app/users/screens';
import type { ScreenMap } from '@/types/navigation';

/** Every screen that a member of a fleet can be sent to. */
export const MEMBER_SCREENS: ScreenMap = {
  ...accountScreens,
  ...linkScreens,
  ...cardScreens,
  ...chatScreens,
  ...dashboardScreens,
  ...directionsScreens,
  ...finderScreens,
  ...invoiceScreens,
  ...notificationScreens,
  ...savingsScreens,
  ...settingsScreens,
  ...transactionScreens,
  ...userScreens,
};
