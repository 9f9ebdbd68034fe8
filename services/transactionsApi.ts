import type { RequestOptions, Schema } from '@/types/schema';

import { sendRequest } from './apiClient';

export type TransactionQuery = NonNullable<RequestOptions<'get', '/transactions'>['query']>;

export function listTransactions(
  query: TransactionQuery,
  signal: AbortSignal,
): Promise<Schema<'TransactionPage'>> {
  return sendRequest('get', '/transactions', { query, signal });
}

export function fetchTransaction(
  transactionId: string,
  signal: AbortSignal,
): Promise<Schema<'TransactionDetail'>> {
  return sendRequest('get', '/transactions/{transaction_id}', {
    path: { transaction_id: transactionId },
    signal,
  });
}
