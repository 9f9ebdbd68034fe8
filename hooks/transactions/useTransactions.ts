import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import {
  fetchTransaction,
  listTransactions,
  type TransactionQuery,
} from '@/services/transactionsApi';
import type { Schema } from '@/types/schema';

const POLL_INTERVAL_MS = 15_000;
const RECENT_TRANSACTION_COUNT = 5;

/** Purchases happen outside the app, so a query that they affect polls while it is on screen. */
export function usePurchasePolling(): { subscribed: boolean; refetchInterval: number } {
  return { subscribed: useIsFocused(), refetchInterval: POLL_INTERVAL_MS };
}

export function useTransactionList(query: TransactionQuery): PagedQuery<Schema<'TransactionPage'>> {
  return usePagedQuery({
    queryKey: ['transactions', 'list', query],
    fetchPage: (cursor, signal) => listTransactions({ ...query, cursor }, signal),
    ...usePurchasePolling(),
  });
}

export function useRecentTransactions(driverId: string): UseQueryResult<Schema<'TransactionPage'>> {
  return useQuery({
    queryKey: ['transactions', 'recent', driverId],
    queryFn: ({ signal }) =>
      listTransactions({ driverId, limit: RECENT_TRANSACTION_COUNT }, signal),
    ...usePurchasePolling(),
  });
}

export function useTransaction(transactionId: string): UseQueryResult<Schema<'TransactionDetail'>> {
  return useQuery({
    queryKey: ['transactions', 'detail', transactionId],
    queryFn: ({ signal }) => fetchTransaction(transactionId, signal),
    staleTime: 0,
    refetchInterval: ({ state }) => state.data?.status === 'pending' && POLL_INTERVAL_MS,
  });
}
