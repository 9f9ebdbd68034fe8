import type {
  BillingSummary,
  Invoice,
  InvoiceDetail,
  InvoiceState,
  Payment,
} from '@/types/billing';
import type { Schema } from '@/types/schema';

import { sendRequest } from './apiClient';

export function fetchInvoices(
  state: InvoiceState,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Schema<'InvoicePage'>> {
  return sendRequest('get', '/invoices', { query: { state, cursor }, signal });
}

export function fetchBillingSummary(signal: AbortSignal): Promise<BillingSummary> {
  return sendRequest('get', '/invoices/summary', { signal });
}

export function fetchInvoice(invoiceId: string, signal: AbortSignal): Promise<InvoiceDetail> {
  return sendRequest('get', '/invoices/{invoice_id}', { path: { invoice_id: invoiceId }, signal });
}

export function fetchInvoiceLines(
  invoiceId: string,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Schema<'InvoiceLinePage'>> {
  return sendRequest('get', '/invoices/{invoice_id}/lines', {
    path: { invoice_id: invoiceId },
    query: { cursor },
    signal,
  });
}

export function issueInvoiceNow(): Promise<Invoice> {
  return sendRequest('post', '/invoices');
}

export function payInvoice(
  invoiceId: string,
  body: Schema<'PaymentInput'>,
  idempotencyKey: string,
): Promise<Payment> {
  return sendRequest('post', '/invoices/{invoice_id}/payments', {
    path: { invoice_id: invoiceId },
    body,
    idempotencyKey,
  });
}
