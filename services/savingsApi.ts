import type { Schema } from '@/types/schema';
import type { DateRange } from '@/utils/dateRanges';

import { sendRequest } from './apiClient';

export function fetchSavingsReport(
  query: DateRange,
  signal: AbortSignal,
): Promise<Schema<'SavingsReport'>> {
  return sendRequest('get', '/savings', { query, signal });
}

export function fetchFlaggedPurchases(
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Schema<'FlaggedPurchasePage'>> {
  return sendRequest('get', '/flagged-purchases', { query: { cursor }, signal });
}

export async function markPurchaseReviewed(transactionId: string): Promise<void> {
  await sendRequest('post', '/transactions/{transaction_id}/review', {
    path: { transaction_id: transactionId },
  });
}
