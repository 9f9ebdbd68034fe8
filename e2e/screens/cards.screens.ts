import { accounts, expect, pressButton, test } from '../support';
import { createActiveCard, getCardVisual } from '../support/cards';
import { buyFuel } from '../support/purchases';

test('card list', async ({ page, signIn, capture, network }) => {
  await signIn(accounts.manager, 'cards');
  await expect(page.getByText('Ready to activate')).toBeVisible();
  await capture('list');
  await page.getByRole('radio', { name: 'Closed' }).click();
  await expect(page.getByText('Cancelled')).toBeVisible();
  await capture('list-closed');
  await page.getByLabel('Search cards').fill('nobody');
  await expect(page.getByText('No matching cards')).toBeVisible();
  await capture('list-no-match');
  await network.fail('/cards');
  await page.getByLabel('Search cards').fill('failing');
  await expect(page.getByText('Something went wrong on our side.')).toBeVisible();
  await capture('list-error');
});

test('empty fleet and the order form', async ({ page, signIn, capture }) => {
  await signIn(accounts.emptyFleetManager, 'cards');
  await expect(page.getByText('No cards — order one')).toBeVisible();
  await capture('list-empty');
  await pressButton(page, 'Order card');
  await expect(page.getByLabel('Shipping name')).toBeVisible();
  await capture('order');
  await pressButton(page, 'Place order');
  await capture('order-invalid');
});

test('card states', async ({ page, signIn, capture }) => {
  await signIn(accounts.manager, 'cards');
  const statuses = {
    shipped: 'Ordered',
    delivered: 'Ready to activate',
    disabled: 'Disabled',
    damaged: 'Replaced · Still works',
    cancelled: 'Cancelled',
  };
  for (const [name, status] of Object.entries(statuses)) {
    if (name === 'damaged') await page.getByRole('radio', { name: 'Closed' }).click();
    await page.getByRole('button').getByText(status, { exact: true }).click();
    await expect(getCardVisual(page, status)).toBeVisible();
    await capture(`detail-${name}`);
    if (name === 'shipped') {
      await capture('detail-tracking', page.getByText('The card is on its way'));
      await pressButton(page, 'Cancel order');
      await capture('detail-cancel-confirm');
      await pressButton(page, 'Keep the order');
    }
    await pressButton(page, 'Back');
  }
});

test('active card and its editors', async ({ page, signIn, capture, network }) => {
  await signIn(accounts.manager, 'cards');
  await page.getByLabel('Search cards').fill('Dana');
  await pressButton(page, /Dana Whitfield/);
  await expect(page.getByText('Limits changed')).toBeVisible();
  await capture('detail-active');
  await capture('detail-limits', page.getByRole('heading', { name: 'Limits' }));
  await capture('detail-history', page.getByRole('heading', { name: 'History' }));

  await pressButton(page, /Replace card/);
  await page.getByLabel('Reason').selectOption({ label: 'Stolen' });
  await capture('replace');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await pressButton(page, 'Edit limits');
  await page.getByLabel('Per purchase', { exact: true }).fill('120');
  await expect(page.getByText(/would have cut short/)).toBeVisible();
  await capture('limits-preview');
  await page.getByLabel('Per purchase', { exact: true }).fill('950');
  await pressButton(page, 'Save limits');
  await capture('limits-invalid');
  await network.setOffline(true);
  await capture('limits-offline');
});

test('card with a long name and the highest limits', async ({
  page,
  signIn,
  capture,
  network,
  createApiClient,
}) => {
  const api = await createApiClient(accounts.manager);
  const [{ id }] = (await (await api.get('/cards?status=active')).json()).items;
  const card = await (await api.get(`/cards/${id}`)).json();
  const limit = '10000.00';
  await network.respond(`/cards/${id}`, {
    ...card,
    driver: { ...card.driver, name: 'Maximiliana Featherstonehaugh-Wolfeschlegel', active: false },
    perTxnLimit: limit,
    dailyLimit: limit,
    monthlyLimit: limit,
    effectiveFuels: ['regular', 'midgrade', 'diesel'],
    usage: {
      spentToday: '0.00',
      leftToday: limit,
      spentThisMonth: '8888.88',
      leftThisMonth: '1111.12',
    },
  });
  await network.fail(`/cards/${id}/history`);
  await signIn(accounts.manager, `cards/${id}`);
  await expect(page.getByText(/is deactivated/)).toBeVisible();
  await capture('detail-long-name');
  await capture('detail-high-limits', page.getByRole('heading', { name: 'Limits' }));
});

test('limit conflict', async ({ page, signIn, capture, createFleet, createApiClient, devApi }) => {
  const fleet = await createFleet();
  const card = await createActiveCard(devApi, fleet);
  await signIn(fleet.manager, `cards/${card.id}`);
  await pressButton(page, 'Edit limits');
  await expect(page.getByText(/no purchases/)).toBeVisible();
  await page.getByLabel('Daily', { exact: true }).fill('900');
  const limits = { perTxnLimit: '100', dailyLimit: '250', monthlyLimit: '3000' };
  const data = { ...limits, allowedFuels: ['diesel'], version: 1 };
  await (await createApiClient(fleet.manager)).put(`/cards/${card.id}/limits`, { data });
  await pressButton(page, 'Save limits');
  await expect(page.getByText('Another manager changed these limits')).toBeVisible();
  await capture('limits-conflict');
});

test('my card', async ({ page, signIn, capture, network, createFleet }) => {
  await signIn((await createFleet()).driver, 'my-card');
  await expect(page.getByText("You don't have a card yet")).toBeVisible();
  await capture('my-card-none');
  await network.stall('/me/card');
  await signIn(accounts.driver, 'my-card');
  await expect(page.getByRole('heading', { name: 'My card' })).toBeVisible();
  await capture('my-card-loading');
  await network.restore();
  await page.reload();
  await expect(page.getByText('Left today')).toBeVisible();
  await capture('my-card');
  await capture('my-card-transactions', page.getByText('Recent transactions'));
  await network.setOffline(true);
  await capture('my-card-offline', page.getByText(/^Offline/));
});

test('limit override', async ({
  page,
  signIn,
  capture,
  createFleet,
  createApiClient,
  devApi,
  gateway,
}) => {
  const fleet = await createFleet();
  const card = await createActiveCard(devApi, fleet, { dailyLimit: '200' });
  await buyFuel(gateway, { cardToken: card.cardToken, isHoldOnly: true });
  await buyFuel(gateway, { cardToken: card.cardToken });
  await signIn(fleet.driver, 'my-card');
  await expect(page.getByText('Your card reached a limit')).toBeVisible();
  await capture('override-offer');
  await pressButton(page, 'Ask for more');
  await expect(page.getByRole('button', { name: 'Send request' })).toBeInViewport({ ratio: 1 });
  await page.getByLabel('Extra amount').fill('1,250');
  await page.getByLabel('Note (optional)').fill('Rerouted through Corvin, tank is nearly empty');
  await capture('override-sheet');
  await pressButton(page, 'Send request');
  await expect(page.getByText(/You asked for/)).toBeVisible();
  await capture('override-waiting');

  await signIn(fleet.manager, 'cards');
  await pressButton(page, /asks for/);
  await expect(page.getByText('$1,250.00 extra', { exact: true })).toBeVisible();
  await capture('override-requests');
  await pressButton(page, /^Approve/);
  await expect(page.getByText('No one is waiting')).toBeVisible();
  await capture('override-requests-empty');
  await page.getByText('Earlier').click();
  await expect(page.getByText(/Approved by/)).toBeVisible();
  await capture('override-requests-earlier');

  await signIn(fleet.driver, 'my-card');
  await expect(page.getByText('You have $1,250.00 extra')).toBeVisible();
  await capture('override-approved');
  await (await createApiClient(fleet.manager)).post(`/cards/${card.id}/disable`);
  await page.reload();
  await expect(page.getByText('Your card is turned off')).toBeVisible();
  await capture('my-card-disabled');
});
