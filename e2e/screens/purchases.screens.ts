import { accounts, expect, test } from '../support';
import { createActiveCard } from '../support/cards';
import { buyFuel } from '../support/purchases';

test('dashboard', async ({ page, signIn, capture, network }) => {
  await signIn(accounts.manager, 'dashboard');
  await expect(page.getByTestId('balance-card')).toBeVisible();
  await capture('dashboard-filled');
  await page.getByLabel('Spending by day').click();
  await capture('dashboard-chart', page.getByText('Spent in the last 30 days'));
  await capture('dashboard-recent', page.getByText('Recent transactions'));
  await capture('dashboard-links', page.getByText('Manage', { exact: true }));
  await network.setOffline(true);
  await page.getByText('Hello,').scrollIntoViewIfNeeded();
  await capture('dashboard-offline');
});

test('dashboard of a new fleet', async ({ page, signIn, capture, network }) => {
  await network.stall('/dashboard');
  await signIn(accounts.emptyFleetManager, 'dashboard');
  await expect(page.getByLabel('Loading')).toBeVisible();
  await capture('dashboard-loading');
  await network.fail('/dashboard');
  await page.reload();
  await expect(page.getByText('Something went wrong on our side.')).toBeVisible();
  await capture('dashboard-error');
  await network.restore();
  await page.getByRole('button', { name: /retry|try again/i }).click();
  await expect(page.getByText('No transactions yet')).toBeVisible();
  await capture('dashboard-empty');
});

test('dashboard with large amounts', async ({
  page,
  signIn,
  capture,
  network,
  createApiClient,
}) => {
  const dashboard = await (
    await (await createApiClient(accounts.manager)).get('/dashboard')
  ).json();
  const overdue = { status: 'overdue', daysUntilDue: -12, amountOwed: '488204.17' };
  await network.respond('/dashboard', {
    ...dashboard,
    balance: '948888.88',
    creditLimit: '990000.00',
    availableCredit: '41111.12',
    isCreditLow: true,
    holds: { count: 214, amount: '18250.00' },
    nextInvoice: { ...dashboard.nextInvoice, ...overdue },
  });
  await signIn(accounts.manager, 'dashboard');
  await expect(page.getByText('Credit is running low')).toBeVisible();
  await capture('dashboard-low-credit');
  await capture('dashboard-overdue', page.getByTestId('next-invoice'));
});

test('transaction list and filters', async ({ page, signIn, capture }) => {
  await signIn(accounts.manager, 'transactions');
  await expect(page.getByTestId('transaction-totals')).toBeVisible();
  await capture('list-filled');
  await page.getByRole('button', { name: /^Dates:/ }).click();
  await capture('list-date-sheet');
  await page.getByRole('radio', { name: 'Last 30 days' }).click();
  await page.getByRole('button', { name: /^Card:/ }).click();
  await expect(page.getByRole('radio', { name: 'All cards' })).toBeVisible();
  await capture('list-card-sheet');
  await page.getByRole('radio', { name: 'Bartholomew' }).click();
  await expect(page.getByText('Spent in this selection')).toBeVisible();
  await capture('list-filtered');
  await page.getByRole('button', { name: /^Fuel:/ }).click();
  await capture('list-fuel-sheet');
  await page.getByRole('radio', { name: 'Midgrade' }).click();
  await expect(page.getByText('No matching transactions')).toBeVisible();
  await capture('list-no-match');
});

test('transaction list with large amounts', async ({
  page,
  signIn,
  capture,
  network,
  createApiClient,
}) => {
  const api = await createApiClient(accounts.manager);
  const { items } = await (await api.get('/transactions')).json();
  const stationName = 'Featherstonehaugh Brothers Interstate Travel Center';
  await network.respond('/transactions', {
    items: items.map((item: object) => ({ ...item, stationName, total: '9999.99' })),
    nextCursor: null,
    totals: {
      total: '9488888.88',
      gallons: '2635802.451',
      discountTotal: '118204.17',
      purchaseCount: 124800,
    },
  });
  await signIn(accounts.manager, 'transactions');
  await expect(page.getByText('$118,204.17')).toBeVisible();
  await capture('list-large-amounts');
  await capture('list-long-names', page.getByRole('button', { name: stationName }).first());
});

test('transaction list of a new fleet', async ({ page, signIn, capture, network }) => {
  await network.stall('/transactions');
  await signIn(accounts.emptyFleetManager, 'transactions');
  await expect(page.getByLabel('Loading').last()).toBeVisible();
  await capture('list-loading');
  await network.fail('/transactions');
  await page.reload();
  await expect(page.getByText('Something went wrong on our side.')).toBeVisible();
  await capture('list-error');
  await network.restore();
  await page.getByRole('button', { name: /retry|try again/i }).click();
  await expect(page.getByText('Purchases show up here').last()).toBeVisible();
  await network.setOffline(true);
  await capture('list-empty-offline');
});

test('transaction details', async ({ page, signIn, capture, createFleet, devApi, gateway }) => {
  const fleet = await createFleet();
  const { cardToken } = await createActiveCard(devApi, fleet, { perTxnLimit: '500' });
  const { purchaseId } = await buyFuel(gateway, { cardToken, gallons: '48.215', odometer: 120400 });
  await gateway.request.post(`/pump/purchases/${purchaseId}/refund`);
  await buyFuel(gateway, { cardToken, ppg: '4.899', skipsAuthorization: true });
  await buyFuel(gateway, { cardToken, isHoldOnly: true });
  await signIn(fleet.manager, 'transactions');
  const rowNames = { posted: /48.2 gal/, flagged: /Review/, refund: /Refund/, pending: /Pending/ };
  for (const [state, name] of Object.entries(rowNames)) {
    await page.getByRole('button', { name }).click();
    await expect(page.getByText('Manage card')).toBeVisible();
    await capture(`detail-${state}`);
    if (state === 'posted') {
      await capture('detail-facts', page.getByText(/less at/));
    }
    await page.getByRole('button', { name: 'Back' }).click();
  }
});

test("a driver's transactions", async ({ page, signIn, capture }) => {
  await signIn(accounts.secondDriver, 'transactions');
  await expect(page.getByTestId('transaction-totals')).toBeVisible();
  await capture('list-driver');
  await page.getByRole('button', { name: /Declined/ }).click();
  await expect(page.getByText('Nothing was charged.')).toBeVisible();
  await capture('detail-declined');
  await page.goto('/transactions/00000000-0000-4000-8000-000000000000');
  await expect(page.getByText("We couldn't find that transaction.")).toBeVisible();
  await capture('detail-refused');
});

test('pump page', async ({ page, stack, capture }) => {
  await page.goto(`${stack.gatewayUrl}/pump/`);
  await capture('pump-page');
});
