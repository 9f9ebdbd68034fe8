import { accounts, expect, pressButton } from '../support';
import {
  createInvoice,
  enterAmount,
  fillBankAccount,
  payInvoice,
  PAYMENTS_PATH,
  test,
} from '../support/billing';

test('sample fleet', async ({ page, signIn, network, capture }) => {
  await signIn(accounts.manager, 'invoices');
  await expect(page.getByRole('button', { name: /INV-/ })).toBeVisible();
  await capture('list-open');
  await page.getByRole('tab', { name: 'Paid' }).click();
  await capture('list-paid');
  await pressButton(page, 'Invoice now');
  await capture('list-invoice-now');
  await pressButton(page, 'Cancel');
  await page.getByRole('button', { name: /INV-/ }).first().click();
  await expect(page.getByText(/gal at/).first()).toBeAttached();
  await capture('detail-paid');
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Open' }).click();
  await pressButton(page, /INV-/);
  await expect(page.getByText(/gal at/).first()).toBeAttached();
  await capture('detail-open');
  await capture('detail-lines', page.getByRole('heading', { name: /transactions/ }));
  await pressButton(page, 'Pay invoice');
  await expect(page.getByText('Prairie State Bank')).toBeVisible();
  await capture('pay-entry');
  await pressButton(page, 'Back');
  await network.setOffline(true);
  await capture(
    'detail-offline',
    page
      .getByText(/^Offline/)
      .filter({ visible: true })
      .last(),
  );
});

test('list without data', async ({ page, signIn, network, capture }) => {
  await signIn(accounts.emptyFleetManager, 'invoices');
  await expect(page.getByText('No invoices')).toBeVisible();
  await capture('list-empty');
  await network.stall(/^\/invoices/);
  await page.goto('/invoices');
  await expect(page.getByRole('tab', { name: 'Open' })).toBeVisible();
  await capture('list-loading');
  await network.fail(/^\/invoices/);
  await page.goto('/invoices');
  await expect(page.getByText('Something went wrong on our side.').last()).toBeVisible();
  await capture('list-error');
});

test('pending payment in full', async ({ page, signIn, fleet, invoice, processor, capture }) => {
  await signIn(fleet.manager, `invoices/${invoice.id}`);
  await processor.setNextBehavior('settle_late');
  await payInvoice(page);
  await pressButton(page, 'Done');
  await expect(page.getByText('Payment pending').last()).toBeVisible();
  await capture('detail-pending');
});

test('paying', async ({ page, signIn, fleet, devApi, processor, network, capture }) => {
  await devApi.post('/dev/payment-methods', { data: { fleetId: fleet.id } });
  const invoice = await createInvoice(devApi, fleet, { amount: '234567.89', dueInDays: -12 });
  await createInvoice(devApi, fleet, { amount: '1840.25' });
  await signIn(fleet.manager, 'invoices');
  await expect(page.getByText('Overdue', { exact: true })).toBeVisible();
  await capture('list-overdue');
  await pressButton(page, new RegExp(invoice.number));
  await pressButton(page, 'Pay invoice');
  await enterAmount(page, '1.005');
  await pressButton(page, 'Review payment');
  await capture('pay-invalid-amount');
  await enterAmount(page, '13.13');
  await pressButton(page, 'Review payment');
  await pressButton(page, 'Pay $13.13');
  await expect(page.getByText('Still owed')).toBeVisible();
  await capture('pay-declined');
  await pressButton(page, 'Try again');
  await enterAmount(page, '120,000');
  await pressButton(page, 'Review payment');
  await capture('pay-confirm');
  await network.fail(PAYMENTS_PATH);
  await pressButton(page, 'Pay $120,000.00');
  await expect(page.getByText("We couldn't confirm this payment")).toBeVisible();
  await capture('pay-unconfirmed');
  await network.restore();
  await pressButton(page, 'Retry payment');
  await expect(page.getByText('Still owed')).toBeVisible();
  await capture('pay-receipt');
  await pressButton(page, 'Done');
  await processor.setNextBehavior('settle_late');
  await payInvoice(page, '5000');
  await expect(page.getByRole('alert')).toContainText('Payment pending');
  await capture('pay-pending');
  await pressButton(page, 'Done');
  await capture('detail-overdue');
  await processor.reportLatestCharge('returned');
  await expect(page.getByText('Returned', { exact: true })).toBeVisible();
  await capture('detail-payments', page.getByRole('heading', { name: 'Payments' }));
});

test('payment methods', async ({ page, signIn, fleet, capture }) => {
  await signIn(fleet.manager, 'payment-methods');
  await expect(page.getByText('No bank accounts')).toBeVisible();
  await capture('methods-empty');
  await pressButton(page, 'Add bank account');
  await capture('methods-form');
  await fillBankAccount(page, '123456789', '555512345');
  await pressButton(page, 'Save account');
  await expect(page.getByText(/valid routing number/)).toBeVisible();
  await capture('methods-form-invalid');
  await signIn(accounts.manager, 'payment-methods');
  await expect(page.getByText('Make default')).toBeVisible();
  await capture('methods-filled');
  await pressButton(page, 'Remove account ending in 2290');
  await capture('methods-remove');
});
