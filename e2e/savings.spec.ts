import { readFile } from 'node:fs/promises';

import { accounts, expect, test } from './support';
import { createActiveCard } from './support/cards';
import { buyFuel, UNLISTED_STATION } from './support/purchases';
import { attachReceiptPhoto } from './support/receipts';

test('the savings report agrees with the transaction totals', async ({
  page,
  signIn,
  createApiClient,
}) => {
  const reportRequest = page.waitForRequest((request) => request.url().includes('/savings?'));
  await signIn(accounts.manager, 'savings');
  const { search } = new URL((await reportRequest).url());
  const api = await createApiClient(accounts.manager);

  const { totals } = await (await api.get(`/transactions${search}`)).json();

  const discounts = Number(totals.discountTotal).toLocaleString('en-US', {
    style: 'currency',
    currency: 'USD',
  });
  await expect(page.getByTestId('savings-summary')).toContainText(discounts);
  await expect(page.getByRole('button', { name: /missed/ }).first()).toBeVisible();
});

test('a manager disables the card of a flagged purchase and marks it reviewed', async ({
  page,
  signIn,
  createFleet,
  devApi,
  gateway,
}) => {
  const fleet = await createFleet();
  const { cardToken } = await createActiveCard(devApi, fleet, { driverId: null });
  await buyFuel(gateway, { cardToken, ...UNLISTED_STATION });
  await signIn(fleet.manager, 'review');
  await expect(page.getByText('The station charged the card without an approval.')).toBeVisible();

  await page.getByRole('button', { name: 'Disable card' }).click();
  await page.getByRole('button', { name: 'Disable', exact: true }).click();
  await expect(page.getByText('Card is off')).toBeVisible();
  await page.getByRole('button', { name: 'Mark reviewed' }).click();

  await expect(page.getByText('Nothing to review')).toBeVisible();
  expect((await buyFuel(gateway, { cardToken })).declineCode).toBe('card_disabled');
});

test('a manager exports transactions as CSV', async ({
  page,
  signIn,
  createFleet,
  devApi,
  gateway,
}) => {
  const fleet = await createFleet();
  const { cardToken } = await createActiveCard(devApi, fleet, { driverId: null });
  const { stationName } = await buyFuel(gateway, { cardToken });
  await signIn(fleet.manager, 'transactions');
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export CSV' }).click();

  const lines = (await readFile(await (await download).path(), 'utf8')).trim().split('\r\n');
  expect(lines).toEqual([expect.stringContaining('State'), expect.stringContaining(stationName)]);
});

test("a driver's receipt photo reaches the manager", async ({
  page,
  signIn,
  createFleet,
  createApiClient,
  devApi,
  gateway,
}) => {
  const fleet = await createFleet();
  const card = await createActiveCard(devApi, fleet);
  await buyFuel(gateway, { cardToken: card.cardToken });
  const api = await createApiClient(fleet.manager);
  const [purchase] = (await (await api.get('/transactions')).json()).items;
  await signIn(fleet.driver, `transactions/${purchase.id}`);

  await attachReceiptPhoto(page);

  await expect(page.getByRole('img', { name: 'Photo of the receipt' }).first()).toBeVisible();
  const receipt = await (await api.get(`/transactions/${purchase.id}/receipt`)).json();
  expect(receipt.photo.fileName).toBe('receipt.jpg');
});
