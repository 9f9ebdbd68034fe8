import { accounts, expect, test } from '../support';
import { createActiveCard } from '../support/cards';
import { buyFuel } from '../support/purchases';
import { attachReceiptPhoto } from '../support/receipts';

test('savings report', async ({ page, signIn, network, capture }) => {
  await signIn(accounts.manager, 'savings');
  await expect(page.getByText('Discounts earned')).toBeVisible();
  await capture('report-filled');

  await page.getByRole('radio', { name: 'Gallons' }).click();
  await page.getByLabel('Gallons by day').click();
  const selectedDay = page.getByText(/^\w{3} \d+$/).first();
  await capture('report-chart', selectedDay);

  await capture('report-drivers', page.getByText('Missed savings by driver'));

  await network.stall('/savings');
  await page.reload();
  await expect(page.getByText('Last 30 days')).toBeVisible();
  await capture('report-loading');

  await network.fail('/savings');
  await page.reload();
  await expect(page.getByRole('button', { name: /Try again|Retry/ })).toBeVisible();
  await capture('report-error');
});

test('report with large amounts', async ({ page, signIn, network, capture }) => {
  const response = page.waitForResponse(/\/savings\?/);
  await signIn(accounts.manager, 'savings');
  const report = await (await response).json();
  const totals = {
    total: '948888.88',
    gallons: '263580.245',
    discountTotal: '118204.17',
    missedSavings: '104377.50',
    purchaseCount: 12480,
  };
  await network.respond('/savings', { ...report, totals });
  await page.reload();
  await expect(page.getByText('$118,204.17')).toBeVisible();
  await capture('report-large-amounts');
});

test('review queue', async ({ page, signIn, network, capture }) => {
  await signIn(accounts.manager, 'review');
  await expect(page.getByText('Mark reviewed').first()).toBeVisible();
  await capture('review-filled');

  await page.getByRole('button', { name: 'Disable card' }).first().click();
  await capture('review-confirm');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await network.setOffline(true);
  await capture('review-offline');
});

test('empty report and queue', async ({ page, signIn, stack, capture }) => {
  await signIn(accounts.emptyFleetManager, 'savings');
  await expect(page.getByText('No purchases on these dates')).toBeVisible();
  await capture('report-empty');

  await page.goto(`${stack.previewUrl}/review`);
  await expect(page.getByText('Nothing to review')).toBeVisible();
  await capture('review-empty');
});

test('receipt', async ({
  page,
  signIn,
  createFleet,
  createApiClient,
  devApi,
  gateway,
  capture,
}) => {
  const fleet = await createFleet();
  const card = await createActiveCard(devApi, fleet);
  await buyFuel(gateway, { cardToken: card.cardToken });
  const api = await createApiClient(fleet.driver);
  const [purchase] = (await (await api.get('/transactions')).json()).items;
  await signIn(fleet.driver, `transactions/${purchase.id}`);
  const receiptTitle = page.getByText('Receipt', { exact: true });
  await capture('receipt-empty', receiptTitle);

  await attachReceiptPhoto(page);
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await capture('receipt-filled', receiptTitle);
});
