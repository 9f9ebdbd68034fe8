import type { Page } from '@playwright/test';

import { expect, pressButton, test } from './support';
import { signOut } from './support/auth';

async function turnOnPush(page: Page): Promise<string> {
  const registration = page.waitForResponse(
    (response) => response.url().endsWith('/me/push-token') && response.status() === 204,
  );
  await page.getByRole('button', { name: 'Turn on' }).click();
  return (await registration).request().postDataJSON().token;
}

test('a tapped push opens the card that it concerns', async ({
  page,
  signIn,
  createFleet,
  createApiClient,
  devApi,
  gateway,
}) => {
  const fleet = await createFleet();
  const card = await (await devApi.post('/dev/cards', { data: { fleetId: fleet.id } })).json();
  await signIn(fleet.manager, 'notification-settings');
  const token = await turnOnPush(page);
  await (await createApiClient(fleet.manager)).post(`/cards/${card.id}/disable`);
  const push = await gateway.waitForPush(token, /disabled/);

  await page.evaluate(
    (detail) => window.dispatchEvent(new CustomEvent('preview:push-tap', { detail })),
    push.data,
  );

  await expect(page.getByText(card.last4).first()).toBeVisible();
});

test('a toggle is still off after a reload', async ({ page, signIn, createFleet }) => {
  await signIn((await createFleet()).manager, 'notification-settings');
  const toggle = page.getByRole('switch', { name: 'Low credit by email' });
  await toggle.click();
  await expect(toggle).not.toBeChecked();

  await page.reload();

  await expect(toggle).not.toBeChecked();
});

test("a driver's inbox lists a change to their card until it is read", async ({
  page,
  signIn,
  createFleet,
  createApiClient,
  devApi,
}) => {
  const fleet = await createFleet();
  const data = { fleetId: fleet.id, driverId: fleet.driver.id };
  const card = await (await devApi.post('/dev/cards', { data })).json();
  await (await createApiClient(fleet.manager)).post(`/cards/${card.id}/disable`);
  await signIn(fleet.driver, 'inbox');
  await expect(page.getByRole('button', { name: /^Unread\. Card disabled/ })).toBeVisible();

  await page.getByRole('button', { name: 'Mark all as read' }).click();

  await expect(page.getByRole('button', { name: /^Card disabled/ })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Alerts', exact: true })).toBeVisible();
});

test('a sign-out made offline revokes the session when the network returns', async ({
  page,
  signIn,
  createFleet,
  network,
}) => {
  await signIn((await createFleet()).manager, 'notification-settings');
  await turnOnPush(page);
  await pressButton(page, 'Back');
  await network.setOffline(true);
  await signOut(page);
  const revocation = page.waitForResponse(/\/auth\/logout$/);

  await network.setOffline(false);

  expect((await revocation).status()).toBe(204);
});
