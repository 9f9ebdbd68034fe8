import { type ApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import { fetchFlaggedPurchases, markPurchaseReviewed } from '@/services/savingsApi';
import type { Schema } from '@/types/schema';

// Each row shows whether its card is enabled, so a card change must refresh the queue.
const QUERY_KEY = ['cards', 'flagged-purchases'];

export function useFlaggedPurchases(): PagedQuery<Schema<'FlaggedPurchasePage'>> {
  return usePagedQuery({ queryKey: QUERY_KEY, fetchPage: fetchFlaggedPurchases, staleTime: 0 });
}

export function useMarkReviewed(): ApiMutation<void, string> {
  return useApiMutation({
    send: markPurchaseReviewed,
    invalidates: [QUERY_KEY, ['transactions'], ['dashboard']],
    successMessage: 'Marked as reviewed',
  });
}
