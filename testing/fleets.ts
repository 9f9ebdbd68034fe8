import type { FleetSettings } from '@/services/fleetApi';
import type { Schema } from '@/types/schema';

export function buildFleetSettings(overrides: Partial<FleetSettings> = {}): FleetSettings {
  return {
    id: 'fleet-1',
    name: 'Harbor Freightways',
    billingEmail: 'billing@example.com',
    timeZone: 'America/Chicago',
    currency: 'USD',
    creditLimit: '50000.00',
    balance: '0.00',
    availableCredit: '50000.00',
    paymentTermsDays: 15,
    defaultPerTxn: '300.00',
    defaultDaily: '500.00',
    defaultMonthly: '5000.00',
    allowedFuels: ['regular', 'diesel'],
    version: 1,
    ...overrides,
  };
}

export function buildFleetUser(overrides: Partial<Schema<'FleetUser'>> = {}): Schema<'FleetUser'> {
  return {
    id: 'driver-1',
    name: 'Lee Tran',
    email: 'lee@example.com',
    role: 'driver',
    active: true,
    status: 'active',
    cardId: null,
    cardLast4: null,
    createdAt: '2026-01-05T15:00:00Z',
    ...overrides,
  };
}
