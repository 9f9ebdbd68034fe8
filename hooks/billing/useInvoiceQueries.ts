import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import {
  fetchBillingSummary,
  fetchInvoice,
  fetchInvoiceLines,
  fetchInvoices,
} from '@/services/invoicesApi';
import type { BillingSummary, InvoiceDetail, InvoiceState } from '@/types/billing';
import type { Schema } from '@/types/schema';
import { toCents } from '@/utils/money';

const PENDING_POLL_INTERVAL_MS = 5000;

/** The queries that an invoice or a payment changes. */
export const BILLING_QUERY_KEYS = [['invoices'], ['dashboard'], ['fleet']];

export function useInvoicesQuery(state: InvoiceState): PagedQuery<Schema<'InvoicePage'>> {
  return usePagedQuery({
    queryKey: ['invoices', 'list', state],
    fetchPage: (cursor, signal) => fetchInvoices(state, cursor, signal),
  });
}

export function useBillingSummaryQuery(): UseQueryResult<BillingSummary> {
  return useQuery({
    queryKey: ['invoices', 'summary'],
    queryFn: ({ signal }) => fetchBillingSummary(signal),
  });
}

/** Polls while a payment is pending, so that its result appears without a refresh. */
export function useInvoiceQuery(invoiceId: string): UseQueryResult<InvoiceDetail> {
  return useQuery({
    queryKey: ['invoices', 'detail', invoiceId],
    queryFn: ({ signal }) => fetchInvoice(invoiceId, signal),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      toCents(state.data?.pending ?? 0) > 0 && PENDING_POLL_INTERVAL_MS,
  });
}

/** Waits for `invoiceId`. Lines never change, so their key is outside BILLING_QUERY_KEYS. */
export function useInvoiceLinesQuery(invoiceId = ''): PagedQuery<Schema<'InvoiceLinePage'>> {
  return usePagedQuery({
    queryKey: ['invoice-lines', invoiceId],
    fetchPage: (cursor, signal) => fetchInvoiceLines(invoiceId, cursor, signal),
    enabled: invoiceId !== '',
  });
}
