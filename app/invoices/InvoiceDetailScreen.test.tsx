import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/services/apiError';
import { useSessionStore } from '@/stores/sessionStore';
import { renderWithProviders, stubApi, stubRefusal } from '@/testing';
import { buildInvoice, buildPayment } from '@/testing/billing';
import type { InvoiceLine } from '@/types/billing';

import { InvoiceDetailScreen } from './InvoiceDetailScreen';

jest.useFakeTimers();

const line: InvoiceLine = {
  id: 'transaction-1',
  kind: 'purchase',
  at: '2026-02-10T18:00:00Z',
  stationName: 'Prairie Fuel',
  driverName: 'Lee Navarro',
  cardLast4: '4821',
  fuel: 'diesel',
  gallons: '15.000',
  netPpg: '3.399',
  total: '50.99',
};
const subject = <InvoiceDetailScreen route={{ params: { invoiceId: 'invoice-1' } }} />;

function renderScreen(invoice = buildInvoice()) {
  stubApi('get', '/invoices/{invoice_id}', invoice);
  stubApi('get', '/invoices/{invoice_id}/lines', { items: [line], nextCursor: null });
  return renderWithProviders(subject);
}

it('shows what a partially paid invoice still owes', async () => {
  await renderScreen(buildInvoice({ status: 'partial', amountOwed: '300.00' }));
  expect(await screen.findByText('Partially paid')).toBeVisible();
  expect(screen.getByTestId('invoice-figure')).toHaveTextContent('$300.00');
});

it('shows a returned payment with its reason', async () => {
  const payments = [buildPayment({ status: 'returned', reason: 'Account closed.' })];
  await renderScreen(buildInvoice({ payments }));
  expect(await screen.findByText('Returned')).toBeVisible();
  expect(screen.getByText('Account closed.')).toBeVisible();
});

it("shows a line's gallons and net price", async () => {
  await renderScreen();
  expect(await screen.findByText('15.000 gal at $3.399')).toBeVisible();
});

it('offers no payment on a paid invoice', async () => {
  await renderScreen(buildInvoice({ status: 'paid', paid: '500.00', amountPayable: '0.00' }));
  expect(await screen.findByText('Paid in full')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Pay invoice' })).toBeNull();
});

it('disables Pay and Share while offline', async () => {
  const { setOnline } = await renderScreen();
  await screen.findByText('Prairie Fuel');
  await setOnline(false);
  expect(screen.getByRole('button', { name: 'Pay invoice' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});

it('shares the PDF with the bearer token', async () => {
  const { adapters } = await renderScreen();
  fireEvent.press(await screen.findByRole('button', { name: 'Share PDF' }));
  await waitFor(() =>
    expect(adapters.fileSharing.shareRemoteFile).toHaveBeenCalledWith({
      url: 'http://api.test/invoices/invoice-1/pdf',
      headers: { Authorization: 'Bearer test-token' },
      fileName: 'INV-10001.pdf',
      mimeType: 'application/pdf',
    }),
  );
});

it('offers a retry when the download fails', async () => {
  const { adapters } = await renderScreen();
  const shareRemoteFile = jest.mocked(adapters.fileSharing.shareRemoteFile);
  shareRemoteFile.mockRejectedValueOnce(new ApiError({ message: 'connection refused' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Share PDF' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));
  await waitFor(() => expect(shareRemoteFile).toHaveBeenCalledTimes(2));
});

async function shareRefusedPdf(status: number, reason: string) {
  const { adapters } = await renderScreen();
  const response = { status, data: { code: 'refused', reason } };
  const error = new ApiError({ message: `status=${status}`, response });
  jest.mocked(adapters.fileSharing.shareRemoteFile).mockRejectedValueOnce(error);
  fireEvent.press(await screen.findByRole('button', { name: 'Share PDF' }));
}

it("shows the server's reason for a refused download", async () => {
  await shareRefusedPdf(403, 'Only managers can do that.');
  expect(await screen.findByText('Only managers can do that.')).toBeOnTheScreen();
});

it('ends the session when a download is answered with 401', async () => {
  await shareRefusedPdf(401, 'Sign in again.');
  await waitFor(() => expect(useSessionStore.getState().hasExpired).toBe(true));
});

it("shows the server's reason for an unknown invoice", async () => {
  const reason = "We couldn't find that invoice.";
  stubRefusal('get', '/invoices/{invoice_id}', { status: 404, reason });
  await renderWithProviders(subject);
  expect(await screen.findByText(reason)).toBeVisible();
});
