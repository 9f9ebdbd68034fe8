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
  await expect(page.getByText('No matching cards')).toBeHidden();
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
    await pressButton(page, 'Back');
  }
});

test('active card and its editors', async ({ page, signIn, capture, network }) => {
  await signIn(accounts.manager, 'cards');
  await page.getByLabel('Search cards').fill('Dana');
  await pressButton(page, /Dana Whitfield/);
  await expect(page.getByText('Limits changed')).toBeVisible();
  await capture('detail-active');
  await page.getByText('Limits changed').evaluate((element) => element.scrollIntoView());
  await capture('detail-history');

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
  await network.setOffline(true);
  await capture('my-card-offline');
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
