import { randomUUID } from 'node:crypto';

import { accounts, expect, pressButton, test } from './support';
import { openMailedLink } from './support/auth';
import { fillBankAccount } from './support/billing';
import { getCardVisual } from './support/cards';
import { runOperatorCommand } from './support/operator';

test('a new fleet goes from its first invite to its first paid invoice', async ({
  page,
  context,
  stack,
  gateway,
}) => {
  test.slow();
  const runId = randomUUID().slice(0, 8);
  const managerEmail = `manager-${runId}@example.com`;
  const driver = { name: `Sam Ortiz ${runId}`, email: `driver-${runId}@example.com` };
  const gatewayPage = await context.newPage();
  await page.bringToFront();

  await test.step('the operator creates the fleet', async () => {
    const output = await runOperatorCommand(stack, [
      'fleets',
      'create',
      '--name=Dogwood Transport',
      `--billing-email=billing-${runId}@example.com`,
      '--time-zone=America/Chicago',
      '--credit-limit=5000',
      '--manager-name=Dana Whitfield',
      `--manager-email=${managerEmail}`,
    ]);
    expect(output).toContain(`An invite to ${managerEmail} is queued.`);
  });

  await test.step('the manager accepts the invite and sets a password', async () => {
    await openMailedLink(page, await gateway.waitForMail(managerEmail));
    await pressButton(page, 'Accept invite');
    await expect(page.getByText('Welcome to Dogwood Transport')).toBeVisible();
    await page.getByLabel('New password').fill(accounts.manager.password);
    await pressButton(page, 'Save password');
    await expect(page.getByTestId('balance-card')).toContainText('$5,000.00');
  });

  await test.step('the manager adds a driver', async () => {
    await pressButton(page, 'Users');
    await pressButton(page, 'Add user');
    await page.getByLabel('Name', { exact: true }).fill(driver.name);
    await page.getByLabel('Email', { exact: true }).fill(driver.email);
    await pressButton(page, 'Send invite');
    await expect(page.getByRole('button', { name: driver.name })).toContainText('Invited');
    await gateway.waitForMail(driver.email);
    await pressButton(page, 'Back');
  });

  await test.step('the manager orders a card', async () => {
    await page.getByRole('tab', { name: 'Cards' }).click();
    await pressButton(page, 'Order your first card');
    await page.getByLabel('Driver', { exact: true }).selectOption({ label: driver.name });
    await page.getByLabel('Shipping address').fill('12 Depot Street, Springfield, IL 62701');
    await pressButton(page, 'Place order');
    await expect(getCardVisual(page, 'Ordered')).toBeVisible();
    // The digits appear once the issuer has accepted the order.
    await expect(getCardVisual(page, 'Ordered')).toHaveAccessibleName(/ending in \d{4}/);
    await pressButton(page, 'Back');
  });

  await test.step('the issuer ships and delivers the card', async () => {
    await gatewayPage.goto(`${stack.gatewayUrl}/issuer/`);
    const orderRow = gatewayPage.getByRole('row', { name: driver.name });
    await orderRow.getByRole('button', { name: 'Ship' }).click();
    await orderRow.getByRole('button', { name: 'Deliver' }).click();
    await expect(orderRow).toContainText('delivered');
  });

  await test.step('the manager activates the card', async () => {
    await pressButton(page, new RegExp(driver.name));
    await pressButton(page, 'Activate card');
    await expect(getCardVisual(page, 'Active')).toBeVisible();
    await pressButton(page, 'Back');
  });

  const amount = await test.step('the driver buys fuel', async () => {
    await gatewayPage.goto(`${stack.gatewayUrl}/pump/`);
    const cardToken = await gatewayPage
      .getByRole('option', { name: driver.name })
      .getAttribute('value');
    await gatewayPage.getByLabel('Card').selectOption(cardToken);
    await pressButton(gatewayPage, 'Buy fuel');

    await page.getByRole('tab', { name: 'Dashboard' }).click();
    const purchaseRow = page.getByRole('button', { name: /15 gal diesel/ });
    const [billedAmount] = (await purchaseRow.innerText()).match(/\$[\d.]+/) ?? [];
    await expect(page.getByTestId('balance-card')).toContainText(`Current balance${billedAmount}`);
    return billedAmount;
  });

  await test.step('the manager invoices the purchase', async () => {
    await pressButton(page, 'Invoices');
    await pressButton(page, 'Invoice now');
    await pressButton(page, 'Create invoice');
    await expect(page.getByTestId('invoice-figure')).toHaveText(`${amount}`);
  });

  await test.step('the manager adds a bank account and pays in full', async () => {
    await pressButton(page, 'Pay invoice');
    await pressButton(page, /Add bank account/);
    await fillBankAccount(page, '123456780', '555512345');
    await pressButton(page, 'Save account');
    await pressButton(page, 'Review payment');
    await pressButton(page, `Pay ${amount}`);
    await expect(page.getByRole('alert').filter({ hasText: 'Payment received' })).toBeVisible();
    await pressButton(page, 'Done');
  });

  await test.step('the invoice list and the Dashboard show nothing owed', async () => {
    await pressButton(page, 'Back');
    await expect(page.getByText("You're all paid up")).toBeVisible();
    await pressButton(page, 'Back');
    await expect(page.getByTestId('balance-card')).toContainText('Current balance$0.00');
  });
});
