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
  isApproved: boolean;
  approvedAmount: string;
  declineCode: string | null;
  reason: string | null;
  purchaseId: string;
  stationName: string;
}

/** Buys fuel at the fake gateway's pump, which sends the issuer's webhooks to the API. */
export async function buyFuel(gateway: Gateway, order: FuelOrder): Promise<PumpResult> {
  return (await gateway.request.post('/pump/purchases', { data: order })).json();
}
