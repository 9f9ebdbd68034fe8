import type { RouteName } from '@/types/navigation';

/** The paths of netgallon:// links, which mail and notifications carry. */
export const LINK_PATHS = {
  SignInLink: 'sign-in-link',
  AcceptInvite: 'invite',
  Account: 'account',
  Finder: 'finder',
  MyCard: 'my-card',
  Dashboard: 'dashboard',
  Cards: 'cards',
  CardDetail: 'cards/:cardId',
  LimitOverrides: 'limit-overrides',
  Transactions: 'transactions',
  TransactionDetail: 'transactions/:transactionId',
  Review: 'review',
  Savings: 'savings',
  Invoices: 'invoices',
  InvoiceDetail: 'invoices/:invoiceId',
  PaymentMethods: 'payment-methods',
  Users: 'users',
  AccountSettings: 'settings',
  NotificationSettings: 'notification-settings',
  Inbox: 'inbox',
  Chat: 'chat',
} satisfies Partial<Record<RouteName, string>>;

/** Links that open without a session. The others wait for sign-in. */
export const PUBLIC_ROUTES: readonly RouteName[] = ['SignInLink', 'AcceptInvite'];
