import type { Schema } from '@/types/schema';

export function buildTransaction(
  overrides: Partial<Schema<'TransactionDetail'>> = {},
): Schema<'TransactionDetail'> {
  return {
    id: 'transaction-1',
    kind: 'purchase',
    status: 'posted',
    at: '2026-09-08T02:23:00Z',
    postedAt: '2026-09-08T02:30:00Z',
    stationName: 'Prairie Fuel',
    station: { id: 'station-1', name: 'Prairie Fuel', address: '1 Main Street' },
    card: { id: 'card-1', last4: '4821' },
    driver: { id: 'driver-1', name: 'Lee Tran' },
    fuel: 'diesel',
    gallons: '15.000',
    ppg: '3.459',
    discount: '0.060',
    netPpg: '3.399',
    listedPpg: '3.459',
    pumpAmount: '51.89',
    discountTotal: '0.90',
    total: '50.99',
    approvedAmount: '200.00',
    odometer: 120400,
    declineCode: null,
    declineReason: null,
    needsReview: false,
    review: null,
    cheaperStation: null,
    cheaperNetPpg: null,
    missedSavings: '0.00',
    purchaseId: null,
    ...overrides,
  };
}

const UNPOSTED_FIELDS = {
  postedAt: null,
  fuel: null,
  gallons: null,
  ppg: null,
  discount: null,
  netPpg: null,
  pumpAmount: null,
  odometer: null,
  total: '0.00',
};

export function buildHold(): Schema<'TransactionDetail'> {
  return buildTransaction({ ...UNPOSTED_FIELDS, id: 'hold-1', status: 'pending' });
}

export function buildDecline(): Schema<'TransactionDetail'> {
  return buildTransaction({
    ...UNPOSTED_FIELDS,
    id: 'decline-1',
    status: 'declined',
    approvedAmount: null,
    declineCode: 'daily_limit',
    declineReason: 'This card has reached its daily limit.',
  });
}

export function buildTransactionPage(
  items: Schema<'TransactionItem'>[],
  nextCursor: string | null = null,
): Schema<'TransactionPage'> {
  const totals = {
    purchaseCount: 42,
    total: '8120.45',
    gallons: '2301.500',
    discountTotal: '138.09',
  };
  return { items, nextCursor, totals };
}

export function buildDashboard(overrides: Partial<Schema<'Dashboard'>> = {}): Schema<'Dashboard'> {
  return {
    balance: '2500.00',
    creditLimit: '10000.00',
    availableCredit: '7500.00',
    isCreditLow: false,
    holds: { count: 0, amount: '0.00' },
    nextInvoice: null,
    spending: { purchaseCount: 2, total: '350.00', gallons: '100.000', discountTotal: '6.00' },
    dailySpending: [
      { date: '2026-09-06', total: '150.00' },
      { date: '2026-09-07', total: '200.00' },
    ],
    reviewCount: 0,
    recentTransactions: [buildTransaction()],
    ...overrides,
  };
}
