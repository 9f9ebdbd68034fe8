import type { APIRequestContext, Page } from '@playwright/test';

import { accounts, expect, test } from './support';
import { createActiveCard } from './support/cards';
import { buyFuel, UNLISTED_STATION } from './support/purchases';

/** Serves the app's own files while the browser is offline, as an installed app has them. */
async function installApp(page: Page, previewUrl: string, request: APIRequestContext) {
  await page.route(`${previewUrl}/**`, async (route) => {
    await route.fulfill({ response: await request.get(route.request().url(), { timeout: 0 }) });
  });
}

test('a purchase at the pump page arrives on the Dashboard and in the detail', async ({
  page,
  context,
  stack,
  signIn,
  createFleet,
  devApi,
}) => {
  const fleet = await createFleet();
  const { cardToken } = await createActiveCard(devApi, fleet);
  await signIn(fleet.manager, 'dashboard');
  await expect(page.getByText('No transactions yet')).toBeVisible();

  const pump = await context.newPage();
  await pump.goto(`${stack.gatewayUrl}/pump/`);
  await pump.getByLabel('Card').selectOption(cardToken);
  await pump.getByLabel('Gallons').fill('20');
  await pump.getByLabel('Odometer').fill('120400');
  await pump.getByRole('button', { name: 'Authorize only' }).click();
  await expect(page.getByTestId('balance-card')).toContainText('1 pending hold$200.00', {
    timeout: 45_000,
  });
  await pump.getByRole('button', { name: 'Dispense' }).first().click();

  const row = page.getByRole('button', { name: /Lee Navarro.*20 gal diesel/ });
  await expect(row).toBeVisible({ timeout: 45_000 });
  const amount = (await row.innerText()).match(/\$[\d.]+/)?.[0];
  await expect(page.getByTestId('balance-card')).toContainText(`Current balance${amount}`);
  await expect(page.getByText('pending hold')).toBeHidden();
  await row.click();
  await expect(page.getByText('20.000 gal')).toBeVisible();
  await expect(page.getByText('120,400 mi')).toBeVisible();
});

test('a driver sees why the pump declined their card at its daily limit', async ({
  page,
  signIn,
  createFleet,
  devApi,
  gateway,
}) => {
  const fleet = await createFleet();
  const { cardToken } = await createActiveCard(devApi, fleet, {
    perTxnLimit: '10',
    dailyLimit: '10',
  });
  // Buys until the decline, because the fleet's midnight can reset the limit between purchases.
  await expect
    .poll(async () => (await buyFuel(gateway, { cardToken })).declineCode)
    .toBe('daily_limit');

  await signIn(fleet.driver, 'transactions');
  await page.getByRole('button', { name: /Declined/ }).click();

  await expect(page.getByText('This card has reached its daily limit.').last()).toBeVisible();
  const mail = await gateway.waitForMail(fleet.manager.email, /declined/i);
  expect(mail.text).toContain('daily limit');
});

test('the four filters narrow the list and its totals', async ({
  page,
  signIn,
  createFleet,
  devApi,
  gateway,
}) => {
  const fleet = await createFleet();
  const driverCard = await createActiveCard(devApi, fleet);
  const spareCard = await createActiveCard(devApi, fleet, { driverId: null });
  for (const [{ cardToken }, fuel, gallons] of [
    [driverCard, 'diesel', '10'],
    [driverCard, 'regular', '20'],
    [spareCard, 'diesel', '40'],
  ] as const) {
    await buyFuel(gateway, { ...UNLISTED_STATION, cardToken, fuel, gallons });
  }
  const totals = page.getByTestId('transaction-totals');
  const chooseFilter = async (name: string, choice: string) => {
    await page.getByRole('button', { name: new RegExp(`^${name}:`) }).click();
    await page.getByRole('radio', { name: choice }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  };
  await signIn(fleet.manager, 'transactions');
  await expect(totals).toContainText('$280.00');

  await chooseFilter('Driver', 'Lee Navarro');
  await expect(totals).toContainText('$120.00');
  await chooseFilter('Fuel', 'Diesel');
  await expect(totals).toContainText('$40.00');
  await expect(page.getByRole('button', { name: /^Unlisted station/ })).toHaveCount(1);

  await page.getByRole('button', { name: 'Clear filters' }).click();
  await chooseFilter('Card', spareCard.last4);
  await chooseFilter('Dates', 'Last 7 days');
  await expect(totals).toContainText('$160.00');

  await page.getByRole('button', { name: /^Dates:/ }).click();
  await page.getByLabel('To', { exact: true }).fill('2025-03-09');
  await page.getByRole('button', { name: 'Use these dates' }).click();
  await expect(page.getByText('No matching transactions')).toBeVisible();
});

test('scrolling loads older pages and keeps few rows mounted', async ({ page, signIn }) => {
  const cursors = new Set<string>();
  page.on('request', (request) => {
    const cursor = new URL(request.url()).searchParams.get('cursor');
    if (cursor) cursors.add(cursor);
  });
  await signIn(accounts.manager, 'transactions');
  await page.getByTestId('transaction-totals').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(cursors.size).toBeGreaterThanOrEqual(3);
  }).toPass({ intervals: [300] });

  expect(await page.getByRole('button', { name: /gal (diesel|regular)/ }).count()).toBeLessThan(50);
});

test('acceptance 12: offline, the Dashboard shows cached figures with their time, and Pay is disabled', async ({
  page,
  stack,
  signIn,
  createFleet,
  devApi,
  network,
}) => {
  const fleet = await createFleet();
  await devApi.post('/dev/invoices', { data: { fleetId: fleet.id, amount: '500.00' } });
  const payButton = page.getByRole('button', { name: 'Pay', exact: true });
  const expectCachedDashboard = async () => {
    await expect(page.getByText(/^Offline · Showing data from .*\d+:\d\d\s[AP]M$/)).toBeVisible();
    await expect(page.getByTestId('balance-card')).toContainText(/\$500\.00.*\$9,500\.00/);
    await expect(payButton).toBeDisabled();
  };
  await signIn(fleet.manager, 'dashboard');
  await expect(payButton).toBeEnabled();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('9500.00'));

  await network.setOffline(true);
  await expectCachedDashboard();
  await payButton.click({ force: true });
  await expect(page.getByText("You're offline")).toBeVisible();

  await installApp(page, stack.previewUrl, devApi);
  await page.reload();
  await expectCachedDashboard();

  await network.setOffline(false);
  await expect(payButton).toBeEnabled();
});
