import { fireEvent, screen } from '@testing-library/react-native';

import { getRequests, pressButton, renderApp, stubApi, stubFailure, stubRefusal } from '@/testing';
import { buildInvoice } from '@/testing/billing';
import type { Invoice } from '@/types/billing';

jest.useFakeTimers();

const paidInvoice = buildInvoice({
  id: 'invoice-0',
  periodStart: '2026-01-01',
  periodEnd: '2026-01-31',
  status: 'paid',
});

function stubInvoices(invoices: Invoice[], unbilledAmount = '0.00') {
  stubApi('get', '/invoices/summary', {
    amountOwed: '740.00',
    amountOverdue: '0.00',
    unbilledAmount,
  });
  stubApi('get', '/invoices', ({ query }) => ({
    items: invoices.filter(({ status }) => (status === 'paid') === (query.state === 'paid')),
    nextCursor: null,
  }));
}

it('lists open invoices, and paid ones on their own tab', async () => {
  stubInvoices([buildInvoice(), paidInvoice]);
  await renderApp({ path: 'invoices' });
  expect(await screen.findByText('INV-10001 · Due Mar 31')).toBeVisible();
  fireEvent.press(screen.getByRole('tab', { name: 'Paid' }));
  expect(await screen.findByText('January 2026')).toBeVisible();
  expect(screen.queryByText('February 2026')).toBeNull();
});

it.each([
  ['No invoices', []],
  ["You're all paid up", [paidInvoice]],
])('shows the empty state "%s"', async (title, invoices) => {
  stubInvoices(invoices);
  await renderApp({ path: 'invoices' });
  expect(await screen.findByText(title)).toBeVisible();
});

it('shows a net credit and offers no invoice for it', async () => {
  stubInvoices([paidInvoice], '-42.10');
  await renderApp({ path: 'invoices' });
  expect(await screen.findByText('Credit toward your next invoice')).toBeVisible();
  expect(screen.getByText('$42.10')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Invoice now' })).toBeNull();
});

it('invoices the unbilled purchases after confirmation and opens the invoice', async () => {
  stubInvoices([], '500.00');
  stubApi('post', '/invoices', buildInvoice());
  stubApi('get', '/invoices/{invoice_id}', buildInvoice());
  await renderApp({ path: 'invoices' });
  await pressButton('Invoice now');
  await pressButton('Create invoice');
  expect(await screen.findByRole('button', { name: 'Pay invoice' })).toBeVisible();
});

it("shows the server's reason when there is nothing to invoice", async () => {
  stubInvoices([], '500.00');
  stubRefusal('post', '/invoices', { status: 409, reason: 'Nothing to invoice.' });
  await renderApp({ path: 'invoices' });
  await pressButton('Invoice now');
  await pressButton('Create invoice');
  expect(await screen.findByText('Nothing to invoice.')).toBeVisible();
});

it('offers a retry when only the summary fails', async () => {
  stubInvoices([buildInvoice()]);
  stubFailure('get', '/invoices/summary', 'timeout');
  await renderApp({ path: 'invoices' });
  await screen.findByText('February 2026');
  stubInvoices([buildInvoice()]);
  await pressButton('Retry');
  expect(await screen.findByText('$740.00')).toBeVisible();
});

it.each(['invoices', 'invoices/invoice-1', 'payment-methods'])(
  'refuses a driver who opens %s',
  async (path) => {
    await renderApp({ role: 'driver', path });
    expect(await screen.findByText('Access refused')).toBeVisible();
    expect(getRequests('get', '/invoices')).toHaveLength(0);
  },
);
