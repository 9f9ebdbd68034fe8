import { FUELS } from '@/constants/fuels';
import type { CardDetail, CardOrder, DriverCard, LimitOverrideItem } from '@/types/cards';

const DRIVER = { id: 'driver-1', name: 'Lee Tran', active: true };
const USAGE = {
  spentToday: '180.00',
  spentThisMonth: '1250.50',
  leftToday: '320.00',
  leftThisMonth: '2749.50',
};

function buildOrder(overrides: Partial<CardOrder> = {}): CardOrder {
  return {
    id: 'order-1',
    kind: 'new',
    reason: null,
    status: 'delivered',
    shipName: 'Lee Tran',
    shipAddress: '1 Depot Street',
    carrier: 'USPS',
    trackingNumber: '9400123',
    createdAt: '2026-09-01T15:00:00Z',
    shippedAt: '2026-09-02T15:00:00Z',
    deliveredAt: '2026-09-04T15:00:00Z',
    ...overrides,
  };
}

export function buildCard(overrides: Partial<CardDetail> = {}): CardDetail {
  return {
    id: 'card-1',
    last4: '4821',
    status: 'active',
    state: 'active',
    disabledAt: null,
    driver: DRIVER,
    perTxnLimit: '200.00',
    dailyLimit: '500.00',
    monthlyLimit: '4000.00',
    allowedFuels: ['diesel'],
    effectiveFuels: ['diesel'],
    fleetFuels: [...FUELS],
    version: 1,
    createdAt: '2026-09-01T15:00:00Z',
    order: buildOrder(),
    usage: USAGE,
    replaces: null,
    isReplacedCardEnabled: false,
    replacedBy: null,
    ...overrides,
  };
}

export function buildDisabledCard(): CardDetail {
  return buildCard({ status: 'disabled', state: 'disabled', disabledAt: '2026-09-08T15:00:00Z' });
}

export function buildOrderedCard(orderStatus: 'shipped' | 'delivered'): CardDetail {
  return orderStatus === 'delivered'
    ? buildCard({ status: 'ordered', state: 'awaiting_activation' })
    : buildCard({
        status: 'ordered',
        state: 'awaiting_delivery',
        order: buildOrder({ status: 'shipped', deliveredAt: null }),
      });
}

export function buildDriverCard(overrides: Partial<DriverCard> = {}): DriverCard {
  return {
    card: buildCard(),
    previousCard: null,
    limitOverride: null,
    canRequestOverride: false,
    ...overrides,
  };
}

export function buildOverride(overrides: Partial<LimitOverrideItem> = {}): LimitOverrideItem {
  return {
    id: 'override-1',
    status: 'requested',
    amount: '80.00',
    note: 'Stuck at Corvin',
    card: { id: 'card-1', last4: '4821' },
    driver: DRIVER,
    decidedBy: null,
    decidedAt: null,
    expiresAt: '2026-09-09T15:00:00Z',
    createdAt: '2026-09-08T15:00:00Z',
    dailyLimit: '500.00',
    monthlyLimit: '4000.00',
    usage: USAGE,
    ...overrides,
  };
}
