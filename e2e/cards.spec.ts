import { expect, pressButton, test } from './support';
import { createActiveCard, getCardVisual } from './support/cards';
import { buyFuel } from './support/purchases';

test('acceptance 8: disabling a card changes its status and sends card_status', async ({
  page,
  signIn,
  createFleet,
  createApiClient,
  devApi,
  gateway,
}) => {
  const fleet = await createFleet();
  const card = await createActiveCard(devApi, fleet);
  const driverApi = await createApiClient(fleet.driver);
  const token = `ExponentPushToken[${fleet.driver.id}]`;
  await expect(await driverApi.put('/me/push-token', { data: { token } })).toBeOK();
  await signIn(fleet.manager, 'cards');

  await page.getByText(`•••• ${card.last4}`).click();
  await page.getByRole('switch', { name: 'Enable card' }).click();

  await expect(getCardVisual(page, 'Disabled')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /Lee Navarro.*Disabled/ })).toBeVisible();
  const push = await gateway.waitForPush(token, /Card disabled/);
  expect(push.body).toBe(`Your card ending in ${card.last4} was disabled by Robin Avery.`);
  const mail = await gateway.waitForMail(fleet.manager.email, /Card disabled/);
  expect(mail.text).toContain(card.last4);
  const { items } = await (await driverApi.get('/notifications')).json();
  expect(items[0]).toMatchObject({ event: 'card_status', title: 'Card disabled' });
  expect(await buyFuel(gateway, { cardToken: card.cardToken })).toMatchObject({
    declineCode: 'card_disabled',
  });
});

test('acceptance 9: a per-purchase limit above the daily limit blocks the save', async ({
  page,
  signIn,
  createFleet,
  createApiClient,
  devApi,
}) => {
  const fleet = await createFleet();
  const card = await createActiveCard(devApi, fleet, { dailyLimit: '300' });
  await signIn(fleet.manager, `cards/${card.id}`);

  await pressButton(page, 'Edit limits');
  await page.getByLabel('Per purchase', { exact: true }).fill('600');
  await page.getByLabel('Daily', { exact: true }).fill('500');
  await pressButton(page, 'Save limits');

  await expect(
    page.getByText("The per-purchase limit can't be more than the daily limit."),
  ).toBeVisible();
  const api = await createApiClient(fleet.manager);
  const savedCard = await (await api.get(`/cards/${card.id}`)).json();
  expect(savedCard).toMatchObject({ perTxnLimit: '200.00', dailyLimit: '300.00' });

  await page.getByLabel('Daily', { exact: true }).fill('$1,200.50');
  await pressButton(page, 'Save limits');
  await expect(page.getByText('Daily: $300.00 → $1,200.50')).toBeVisible();
});

test('acceptance 10: replacing a stolen card disables it and orders one with the same limits', async ({
  page,
  signIn,
  createFleet,
  devApi,
}) => {
  const fleet = await createFleet();
  const card = await createActiveCard(devApi, fleet, { allowedFuels: ['diesel'] });
  await signIn(fleet.manager, 'cards');

  await page.getByText(`•••• ${card.last4}`).click();
  await pressButton(page, /Replace card/);
  await page.getByLabel('Reason').selectOption({ label: 'Stolen' });
  await pressButton(page, 'Order replacement');

  await expect(getCardVisual(page, 'Replaced · Disabled')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, /Lee Navarro.*Ordered/);
  await expect(getCardVisual(page, 'Ordered')).toBeVisible();
  for (const limitText of [
    'Up to $200',
    '$0.00 of $500 spent',
    '$0.00 of $4,000 spent',
    'Diesel',
  ]) {
    await expect(page.getByText(limitText, { exact: true })).toBeVisible();
  }
});

test('an ordered card is shipped, delivered and activated by its driver', async ({
  page,
  context,
  signIn,
  createFleet,
  stack,
}) => {
  const fleet = await createFleet();
  await signIn(fleet.manager, 'cards');
  await expect(page.getByText('No cards — order one')).toBeVisible();

  await pressButton(page, 'Order card');
  await page.getByLabel('Driver', { exact: true }).selectOption({ label: fleet.driver.name });
  await page.getByLabel('Shipping address').fill(`Depot ${fleet.id}\nAlder Falls, IA 50901`);
  await pressButton(page, 'Place order');
  await expect(page.getByRole('img', { name: /Card ending in \d{4}.*Ordered/ })).toBeVisible();

  const issuerPage = await context.newPage();
  await issuerPage.goto(`${stack.gatewayUrl}/issuer/`);
  const orderRow = issuerPage.getByRole('row', { name: fleet.id });
  await orderRow.getByRole('button', { name: 'Ship' }).click();
  await orderRow.getByRole('button', { name: 'Deliver' }).click();
  await expect(orderRow).toContainText('delivered');
  await issuerPage.close();

  await signIn(fleet.driver, 'my-card');
  await expect(page.getByText('USPS tracking number')).toBeVisible();
  await pressButton(page, 'Activate card');
  await expect(getCardVisual(page, 'Active')).toBeVisible();
});

test("a stale edit does not overwrite another manager's limits", async ({
  page,
  signIn,
  createFleet,
  createApiClient,
  devApi,
}) => {
  const fleet = await createFleet();
  const card = await createActiveCard(devApi, fleet);
  const api = await createApiClient(fleet.manager);
  await signIn(fleet.manager, `cards/${card.id}`);
  await pressButton(page, 'Edit limits');
  await expect(page.getByText(/no purchases in the last 30 days/)).toBeVisible();
  await page.getByLabel('Daily', { exact: true }).fill('900');

  const limits = { perTxnLimit: '100', dailyLimit: '250', monthlyLimit: '3000' };
  const data = { ...limits, allowedFuels: ['diesel'], version: 1 };
  await expect(await api.put(`/cards/${card.id}/limits`, { data })).toBeOK();
  await pressButton(page, 'Save limits');

  await expect(page.getByText('Another manager changed these limits')).toBeVisible();
  await expect(page.getByLabel('Daily', { exact: true })).toHaveValue('900');
  expect((await (await api.get(`/cards/${card.id}`)).json()).dailyLimit).toBe('250.00');
});

test('the limits editor previews the purchases that new limits would cut short', async ({
  page,
  signIn,
  createFleet,
  devApi,
  gateway,
}) => {
  const fleet = await createFleet();
  const card = await createActiveCard(devApi, fleet);
  for (const gallons of ['10', '30', '40']) {
    await buyFuel(gateway, { cardToken: card.cardToken, gallons, ppg: '3.500' });
  }
  await signIn(fleet.manager, `cards/${card.id}`);

  await pressButton(page, 'Edit limits');
  await expect(page.getByText(/would have covered every purchase/)).toBeVisible();
  await page.getByLabel('Per purchase', { exact: true }).fill('60');

  await expect(page.getByText(/cut short 2 purchases in the last 30 days/)).toBeVisible();
});

test('an approved limit override covers exactly one purchase', async ({
  page,
  signIn,
  createFleet,
  devApi,
  gateway,
}) => {
  const fleet = await createFleet();
  const card = await createActiveCard(devApi, fleet, { perTxnLimit: '0', dailyLimit: '0' });
  const buyTenGallons = () => buyFuel(gateway, { cardToken: card.cardToken, gallons: '10' });
  expect(await buyTenGallons()).toMatchObject({ isApproved: false });

  await signIn(fleet.driver, 'my-card');
  await pressButton(page, 'Ask for more');
  await page.getByLabel('Extra amount').fill('80');
  await page.getByLabel('Note (optional)').fill('Stuck at Corvin');
  await pressButton(page, 'Send request');
  await expect(page.getByText('You asked for $80.00 extra')).toBeVisible();
  await gateway.waitForMail(fleet.manager.email, /Lee Navarro asks for \$80.00 extra/);

  await signIn(fleet.manager, 'limit-overrides');
  await pressButton(page, 'Approve $80.00 for Lee Navarro');
  await expect(page.getByText('No one is waiting')).toBeVisible();
  await gateway.waitForMail(fleet.driver.email, /\$80.00 extra approved/);

  expect(await buyTenGallons()).toMatchObject({ isApproved: true, approvedAmount: '80.00' });
  expect(await buyTenGallons()).toMatchObject({ isApproved: false });
  await signIn(fleet.manager, `cards/${card.id}`);
  await expect(page.getByText('Extra used')).toBeVisible();
});
