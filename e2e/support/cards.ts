import type { APIRequestContext, Locator, Page } from '@playwright/test';

interface ActiveCard {
  id: string;
  last4: string;
  issuerToken: string;
}

/** Gives the fleet's driver an active card with limits of $200, $500 and $4,000. */
export async function createActiveCard(
  devApi: APIRequestContext,
  fleet: { id: string; driver: { id: string } },
  overrides: object = {},
): Promise<ActiveCard> {
  const limits = { perTxnLimit: '200', dailyLimit: '500', monthlyLimit: '4000' };
  const data = { fleetId: fleet.id, driverId: fleet.driver.id, ...limits, ...overrides };
  return (await devApi.post('/dev/cards', { data })).json();
}

/** The drawing of the card, whose name ends with `status`. */
export function getCardVisual(page: Page, status: string): Locator {
  return page.getByRole('img', { name: new RegExp(`, ${status}$`) });
}
