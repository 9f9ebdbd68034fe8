import type { ComponentType } from 'react';

import type { Coordinate } from './geo';

import type { RouteDestination, RouteStart } from './route';

/** Every screen, with its route parameters. */
export type RouteParams = {
  SignIn: undefined;
  SignInLink: { token?: string } | undefined;
  AcceptInvite: { token?: string } | undefined;
  NoFleet: undefined;
  Account: undefined;
  SetPassword: undefined;

  Finder: undefined;
  DestinationSearch: { target: 'origin' | 'destination'; near?: Coordinate };

  Directions: { destination: RouteDestination; start?: RouteStart };

  Dashboard: undefined;

  Cards: undefined;
  CardDetail: { cardId: string };
  CardLimits: { cardId: string };
  ReplaceCard: { cardId: string };
  OrderCard: { driverId?: string } | undefined;
  MyCard: undefined;
  LimitOverrides: undefined;

  Transactions:
    | { cardId?: string; driverId?: string; dates?: { startDate: string; endDate: string } }
    | undefined;
  TransactionDetail: { transactionId: string };
  Review: undefined;
  Savings: undefined;

  Invoices: undefined;
  InvoiceDetail: { invoiceId: string };
  PayInvoice: { invoiceId: string };
  PaymentMethods: undefined;
  AddPaymentMethod: undefined;

  Inbox: undefined;
  NotificationSettings: undefined;

  Chat: undefined;

  Users: undefined;
  AddUser: undefined;
  EditUser: { userId: string };
  AccountSettings: undefined;
};

export type RouteName = keyof RouteParams;

export interface ScreenProps<Name extends RouteName> {
  route: { params: RouteParams[Name] };
}

/** The screens of one feature, by route name. */
export type ScreenMap = { [Name in RouteName]?: ComponentType<ScreenProps<Name>> };

export interface RouteTarget {
  name: RouteName;
  params?: object;
}
