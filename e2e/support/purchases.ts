import type { Gateway } from './gateway';

interface FuelOrder {
  cardToken: string;
  stationId?: string;
  fuel?: string;
  gallons?: string;
  ppg?: string;
  odometer?: number;
  isHoldOnly?: boolean;
  skipsAuthorization?: boolean;
}

interface PumpResult {
  purchaseId: string;
  stationName: string;
  isApproved: boolean;
  approvedAmount: string;
  declineCode: string | null;
}

/** The pump gives no discount at a station that it does not list, so totals are round. */
export const UNLISTED_STATION = { stationId: 'unlisted', skipsAuthorization: true, ppg: '4.000' };

/** Buys 15 gallons of diesel at an accepting station, unless `order` says otherwise. */
export async function buyFuel(gateway: Gateway, order: FuelOrder): Promise<PumpResult> {
  return (await gateway.request.post('/pump/purchases', { data: order })).json();
}
