import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  getRequests,
  pressButton,
  renderWithProviders,
  stubApi,
  stubFailure,
  stubPending,
  stubRefusal,
} from '@/testing';
import { buildInvoice, buildPayment, buildPaymentMethod } from '@/testing/billing';
import type { Payment } from '@/types/billing';

import { PayInvoiceScreen } from './PayInvoiceScreen';

jest.useFakeTimers();

const INVOICE_PATH = '/invoices/{invoice_id}';
const PAYMENTS_PATH = '/invoices/{invoice_id}/payments';
const savingsAccount = buildPaymentMethod({ id: 'method-2', bankName: 'Union', isDefault: false });

const getPaymentRequests = () => getRequests('post', PAYMENTS_PATH);
const getSentKeys = () => getPaymentRequests().map(({ headers }) => headers['Idempotency-Key']);

function renderScreen(invoice = buildInvoice(), methods = [savingsAccount, buildPaymentMethod()]) {
  stubApi('get', INVOICE_PATH, invoice);
  stubApi('get', '/payment-methods', { items: methods, nextCursor: null });
  return renderWithProviders(<PayInvoiceScreen route={{ params: { invoiceId: invoice.id } }} />);
}

async function reviewAmount(text: string) {
  await screen.findByText('Prairie State Bank');
  fireEvent.press(screen.getByRole('radio', { name: /Another amount/ }));
  fireEvent.changeText(screen.getByLabelText('Payment amount'), text);
  await pressButton('Review payment');
}

async function payPartialAmount() {
  await reviewAmount('200');
  await pressButton('Pay $200.00');
}

/** Makes the invoice list the payment of the first request. */
function recordPayment(overrides: Partial<Payment> = {}) {
  const payment = buildPayment({ idempotencyKey: String(getSentKeys()[0]), ...overrides });
  stubApi('get', INVOICE_PATH, buildInvoice({ amountOwed: '300.00', payments: [payment] }));
  return payment;
}

describe('entering a payment', () => {
  it('sends nothing before the confirmation', async () => {
    await renderScreen();
    await reviewAmount('200');
    await screen.findByRole('button', { name: 'Pay $200.00' });
    expect(getPaymentRequests()).toHaveLength(0);
  });

  it('pays the full amount from the default account', async () => {
    stubPending('post', PAYMENTS_PATH);
    await renderScreen();
    await screen.findByText('Prairie State Bank');
    await pressButton('Review payment');
    await pressButton('Pay $500.00');
    await waitFor(() =>
      expect(getPaymentRequests()[0]?.body).toEqual({
        amount: '500.00',
        paymentMethodId: 'method-1',
      }),
    );
  });

  it.each([
    ['$1,200.50', '$1,200.50', '1200.50'],
    [' 200 ', '$200.00', '200.00'],
  ])('reads "%s" and charges the chosen account', async (text, label, amount) => {
    stubPending('post', PAYMENTS_PATH);
    await renderScreen(buildInvoice({ amountPayable: '2000.00' }));
    fireEvent.press(await screen.findByRole('radio', { name: /Union/ }));
    await reviewAmount(text);
    await pressButton(`Pay ${label}`);
    await waitFor(() =>
      expect(getPaymentRequests()[0]?.body).toEqual({ amount, paymentMethodId: 'method-2' }),
    );
  });

  it.each([
    ['1.005', 'Enter dollars and cents, like 250 or 1,200.50.'],
    ['0', 'Enter at least $0.01.'],
    ['500.01', 'You can pay up to $500.00 on this invoice.'],
  ])('shows an inline message for "%s"', async (text, message) => {
    await renderScreen();
    await reviewAmount(text);
    expect(await screen.findByText(message)).toBeVisible();
  });

  it('requires a bank account', async () => {
    await renderScreen(buildInvoice(), []);
    expect(await screen.findByText('You need one to pay this invoice.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Review payment' })).toBeDisabled();
  });

  it('offers no payment while a pending one covers the invoice', async () => {
    await renderScreen(buildInvoice({ pending: '500.00', amountPayable: '0.00' }));
    expect(await screen.findByText('INV-10001 is covered by a pending payment.')).toBeVisible();
  });

  it('disables Pay while offline', async () => {
    const { setOnline } = await renderScreen();
    await reviewAmount('200');
    await setOnline(false);
    expect(await screen.findByRole('button', { name: 'Pay $200.00' })).toBeDisabled();
  });
});

describe('outcomes', () => {
  it('shows a receipt with the amount still owed', async () => {
    stubApi('post', PAYMENTS_PATH, () => recordPayment());
    await renderScreen();
    await payPartialAmount();
    expect(await screen.findByText('Payment received')).toBeVisible();
    expect(await screen.findByText('Still owed')).toBeVisible();
    expect(screen.getByText('$300.00')).toBeVisible();
  });

  it('turns a pending payment into a receipt when the invoice is refetched', async () => {
    stubApi('post', PAYMENTS_PATH, () => recordPayment({ status: 'pending' }));
    const { setOnline } = await renderScreen();
    await payPartialAmount();
    await screen.findByText('Payment pending');
    await setOnline(false);
    recordPayment();
    await setOnline(true);
    expect(await screen.findByText('Payment received')).toBeVisible();
  });

  it('reports a timeout in one alert', async () => {
    stubFailure('post', PAYMENTS_PATH, 'timeout');
    await renderScreen();
    await payPartialAmount();
    await screen.findByText("We couldn't confirm this payment");
    expect(screen.getAllByRole('alert')).toHaveLength(1);
  });

  it('shows the decline reason', async () => {
    stubApi('post', PAYMENTS_PATH, buildPayment({ status: 'failed', reason: 'No funds.' }));
    await renderScreen();
    await payPartialAmount();
    expect(await screen.findByText('No funds.')).toBeVisible();
  });

  it('uses a new key after a decline', async () => {
    stubApi('post', PAYMENTS_PATH, buildPayment({ status: 'failed', reason: 'No funds.' }));
    await renderScreen();
    await payPartialAmount();
    await pressButton('Try again');
    await pressButton('Review payment');
    await pressButton('Pay $200.00');
    await screen.findByText('No funds.');
    expect(new Set(getSentKeys()).size).toBe(2);
  });

  it.each([
    [422, 'This invoice is already paid.'],
    [409, 'This payment is still being processed.'],
  ])("shows the server's reason for a %i", async (status, reason) => {
    stubRefusal('post', PAYMENTS_PATH, { status, reason });
    await renderScreen();
    await payPartialAmount();
    expect(await screen.findByText(reason)).toBeVisible();
  });
});

describe('paying once', () => {
  it('sends one request for a double tap', async () => {
    stubApi('post', PAYMENTS_PATH, buildPayment());
    await renderScreen();
    await reviewAmount('200');
    const button = await screen.findByRole('button', { name: 'Pay $200.00' });
    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByText('Payment received');
    expect(getPaymentRequests()).toHaveLength(1);
  });

  it('reuses the key for a retry after a timeout', async () => {
    stubFailure('post', PAYMENTS_PATH, 'timeout');
    await renderScreen();
    await payPartialAmount();
    await screen.findByText("We couldn't confirm this payment");
    stubApi('post', PAYMENTS_PATH, buildPayment());
    await pressButton('Retry payment');
    await screen.findByText('Payment received');
    expect(getSentKeys()).toEqual([expect.any(String), getSentKeys()[0]]);
  });

  it('reuses the key when the amount is changed after a timeout', async () => {
    stubFailure('post', PAYMENTS_PATH, 'timeout');
    await renderScreen();
    await payPartialAmount();
    await screen.findByText("We couldn't confirm this payment");
    await pressButton('Edit payment');
    await reviewAmount('150');
    await pressButton('Pay $150.00');
    await screen.findByText("We couldn't confirm this payment");
    expect(getSentKeys()).toEqual([expect.any(String), getSentKeys()[0]]);
  });

  it('shows the receipt after a restart if the payment went through', async () => {
    stubPending('post', PAYMENTS_PATH);
    const { restart } = await renderScreen();
    await payPartialAmount();
    await waitFor(() => expect(getPaymentRequests()).toHaveLength(1));
    recordPayment();
    await restart();
    expect(await screen.findByText('Payment received')).toBeVisible();
    expect(getPaymentRequests()).toHaveLength(1);
  });

  it('reuses the key after a restart if the server has no record yet', async () => {
    stubPending('post', PAYMENTS_PATH);
    const { restart } = await renderScreen();
    await payPartialAmount();
    await waitFor(() => expect(getPaymentRequests()).toHaveLength(1));
    await restart();
    await payPartialAmount();
    await waitFor(() => expect(getSentKeys()).toEqual([expect.any(String), getSentKeys()[0]]));
  });

  it('uses a new key once the receipt has been shown', async () => {
    stubApi('post', PAYMENTS_PATH, () => recordPayment());
    const { restart } = await renderScreen();
    await payPartialAmount();
    await screen.findByText('Still owed');
    await restart();
    await payPartialAmount();
    await screen.findByText('Payment received');
    expect(new Set(getSentKeys()).size).toBe(2);
  });
});
