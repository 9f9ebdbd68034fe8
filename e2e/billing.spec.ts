import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { accounts, expect, pressButton } from './support';
import { fillBankAccount, payInvoice, PAYMENTS_PATH, reviewPayment, test } from './support/billing';

const getFigure = (page: Page) => page.getByTestId('invoice-figure');
const getText = (page: Page, text: string) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

test('acceptance 6: paying $200 of $500 leaves $300 owed', async ({
  page,
  signIn,
  fleet,
  invoice,
}) => {
  await signIn(fleet.manager, 'invoices');
  await pressButton(page, new RegExp(invoice.number));
  await expect(getFigure(page)).toHaveText('$500.00');
  await payInvoice(page, '200');
  await expect(page.getByRole('alert')).toContainText('Payment received');
  await pressButton(page, 'Done');

  await expect(getFigure(page)).toHaveText('$300.00');
  await expect(getText(page, 'Partially paid')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: invoice.number })).toContainText('$300.00');
});

test('acceptance 7: a declined payment shows its reason and changes nothing', async ({
  page,
  signIn,
  fleet,
  invoice,
  createApiClient,
}) => {
  await signIn(fleet.manager, `invoices/${invoice.id}`);
  await payInvoice(page, '13.13');
  await expect(page.getByRole('alert')).toContainText('The account has insufficient funds.');
  await pressButton(page, 'Done');

  await expect(getFigure(page)).toHaveText('$500.00');
  const api = await createApiClient(fleet.manager);
  expect(await (await api.get(`/invoices/${invoice.id}`)).json()).toMatchObject({
    status: 'open',
    paid: '0.00',
    amountPayable: '500.00',
  });
});

test('acceptance 11: a driver is refused the invoices', async ({
  page,
  signIn,
  createApiClient,
}) => {
  await signIn(accounts.driver, 'invoices');
  await expect(page.getByText('Access refused')).toBeVisible();

  const api = await createApiClient(accounts.driver);
  expect((await api.get('/invoices')).status()).toBe(403);
});

test('a pending payment becomes a receipt when it settles', async ({
  page,
  signIn,
  fleet,
  invoice,
  processor,
}) => {
  await signIn(fleet.manager, `invoices/${invoice.id}`);
  await processor.setNextBehavior('settle_late');
  await payInvoice(page);
  await expect(page.getByRole('alert')).toContainText('Payment pending');

  await processor.reportLatestCharge('settled');

  await expect(page.getByRole('alert')).toContainText('Payment received');
  await pressButton(page, 'Done');
  await expect(getText(page, 'Paid in full')).toBeVisible();
});

test('the worker settles a payment whose processor call timed out', async ({
  page,
  signIn,
  fleet,
  invoice,
  processor,
  gateway,
}) => {
  test.slow();
  await signIn(fleet.manager, `invoices/${invoice.id}`);
  await processor.setNextBehavior('time_out');
  await payInvoice(page);
  await expect(page.getByRole('alert')).toContainText('Payment pending', { timeout: 30_000 });

  await expect(page.getByRole('alert')).toContainText('Payment received', { timeout: 120_000 });
  await gateway.waitForMail(fleet.manager.email, /Payment received/);
  expect(await processor.listCharges()).toHaveLength(1);
});

test('a returned payment reopens the invoice and mails the manager', async ({
  page,
  signIn,
  fleet,
  invoice,
  processor,
  gateway,
}) => {
  await signIn(fleet.manager, `invoices/${invoice.id}`);
  await payInvoice(page);
  await pressButton(page, 'Done');

  await processor.reportLatestCharge('returned');

  const mail = await gateway.waitForMail(fleet.manager.email, /Payment returned/);
  expect(mail.text).toContain('$500.00 is still owed.');
  await page.goto(`/invoices/${invoice.id}`);
  await expect(getText(page, 'Returned')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Pay invoice' })).toBeEnabled();
});

test('a double tap pays once', async ({ page, signIn, fleet, invoice, processor }) => {
  await signIn(fleet.manager, `invoices/${invoice.id}`);
  await reviewPayment(page, '200');
  await page.getByRole('button', { name: 'Pay $200.00' }).dblclick();

  await expect(getText(page, 'Payment received').first()).toBeVisible();
  expect(await processor.listCharges()).toHaveLength(1);
});

test('a restart during a payment shows its receipt', async ({
  page,
  signIn,
  fleet,
  invoice,
  processor,
}) => {
  await signIn(fleet.manager, `invoices/${invoice.id}`);
  // The request reaches the API, and its response never reaches the app.
  await page.route(
    ({ pathname }) => PAYMENTS_PATH.test(pathname),
    async (route) => void (await route.fetch()),
  );
  await payInvoice(page, '200');
  await expect.poll(() => processor.listCharges()).toHaveLength(1);

  await page.goto(`/invoices/${invoice.id}`);
  await pressButton(page, 'Pay invoice');

  await expect(page.getByRole('alert')).toContainText('Payment received');
  expect(await processor.listCharges()).toHaveLength(1);
});

test('a new fleet invoices its purchases, adds an account and pays', async ({
  page,
  signIn,
  fleet,
  devApi,
}) => {
  await devApi.post('/dev/unbilled-purchases', { data: { fleetId: fleet.id, amount: '1200.50' } });
  await signIn(fleet.manager, 'invoices');
  await pressButton(page, 'Invoice now');
  await pressButton(page, 'Create invoice');
  await pressButton(page, 'Pay invoice');
  await pressButton(page, /Add bank account/);
  await fillBankAccount(page, '123456780', '555512345');
  await pressButton(page, 'Save account');
  await pressButton(page, 'Review payment');
  await pressButton(page, 'Pay $1,200.50');
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');

  await expect(page.getByText("You're all paid up")).toBeVisible();
});

test('Share PDF delivers the invoice as a file', async ({ page, signIn, fleet, invoice }) => {
  await signIn(fleet.manager, `invoices/${invoice.id}`);
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, 'Share PDF');
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toBe(`${invoice.number}.pdf`);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-.*%%EOF\s*$/s);
});
