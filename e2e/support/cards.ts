import type { APIRequestContext, Locator, Page } from '@playwright/test';

interface ActiveCard {
  id: string;
  last4: string;
  cardToken: string;
}

interface CardOverrides {
  /** Null creates a spare card. */
  driverId?: null;
  perTxnLimit?: string;
  dailyLimit?: string;
  allowedFuels?: string[];
}

/** Gives the fleet's driver an active card with limits of $200, $500 and $4,000. */
export async function createActiveCard(
  devApi: APIRequestContext,
  fleet: { id: string; driver: { id: string } },
  overrides: CardOverrides = {},
): Promise<ActiveCard> {
  const limits = { perTxnLimit: '200', dailyLimit: '500', monthlyLimit: '4000' };
  const data = { fleetId: fleet.id, driverId: fleet.driver.id, ...limits, ...overrides };
  const { id, last4, issuerToken } = await (await devApi.post('/dev/cards', { data })).json();
  return { id, last4, cardToken: issuerToken };
}

/** The drawing of the card, whose name ends with `status`. */
export function getCardVisual(page: Page, status: string): Locator {
  return page.getByRole('img', { name: new RegExp(`, ${status}$`) });
}
