import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import * as v from 'valibot';

import { usePurchasePolling } from '@/hooks/transactions/useTransactions';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import {
  fetchCard,
  fetchCardHistory,
  fetchCards,
  fetchLimitPreview,
  fetchOrderOptions,
  fetchOwnCard,
} from '@/services/cardsApi';
import { persistAs } from '@/services/queryClient';
import type {
  CardDetail,
  CardLimits,
  CardOrderOptions,
  DriverCard,
  LimitPreview,
} from '@/types/cards';
import type { Schema } from '@/types/schema';
import { cardLimitsSchema } from '@/utils/cardSchemas';

const TYPING_DELAY_MS = 300;
const HISTORY_PAGE_SIZE = 6;
/** For an answer that is expected within minutes: the issuer's digits or a manager's decision. */
const POLL_INTERVAL_MS = 4000;

export function useCards(
  searchText: string,
  statuses: readonly Schema<'CardStatus'>[],
): PagedQuery<Schema<'CardPage'>> {
  const filter = {
    q: useDebouncedValue(searchText.trim(), TYPING_DELAY_MS),
    status: statuses.join(),
  };
  return usePagedQuery({
    queryKey: ['cards', 'list', filter],
    fetchPage: (cursor, signal) => fetchCards({ ...filter, cursor }, signal),
    subscribed: useIsFocused(),
  });
}

export function useCard(cardId: string): UseQueryResult<CardDetail> {
  return useQuery({
    queryKey: ['cards', 'detail', cardId],
    queryFn: ({ signal }) => fetchCard(cardId, signal),
    staleTime: 0,
    refetchInterval: ({ state: { data } }) =>
      data?.status === 'ordered' && data.last4 === null && POLL_INTERVAL_MS,
  });
}

export function useOwnCard(): UseQueryResult<DriverCard> {
  const { subscribed, refetchInterval } = usePurchasePolling();
  return useQuery({
    queryKey: ['my-card'],
    queryFn: ({ signal }) => fetchOwnCard(signal),
    staleTime: 0,
    subscribed,
    refetchInterval: ({ state: { data } }) =>
      data?.limitOverride?.status === 'requested' ? POLL_INTERVAL_MS : refetchInterval,
    ...persistAs('my-card'),
  });
}

export function useCardHistory(cardId: string): PagedQuery<Schema<'CardHistoryPage'>> {
  return usePagedQuery({
    queryKey: ['cards', 'history', cardId],
    fetchPage: (cursor, signal) =>
      fetchCardHistory(cardId, { limit: HISTORY_PAGE_SIZE, cursor }, signal),
    staleTime: 0,
  });
}

/** Outside CARD_QUERY_KEYS: a refetch after a lost response would unlist the chosen driver. */
export function useOrderOptions(): UseQueryResult<CardOrderOptions> {
  return useQuery({
    queryKey: ['card-order-options'],
    queryFn: ({ signal }) => fetchOrderOptions(signal),
    gcTime: 0,
  });
}

/** Returns null while `typedLimits` are not valid limits. */
export function useLimitPreview(
  cardId: string,
  typedLimits: Partial<CardLimits>,
): UseQueryResult<LimitPreview> | null {
  const result = v.safeParse(cardLimitsSchema, useDebouncedValue(typedLimits, TYPING_DELAY_MS));
  const limits = result.success ? result.output : null;
  const query = useQuery({
    queryKey: ['cards', 'limit-preview', cardId, limits],
    queryFn: limits ? ({ signal }) => fetchLimitPreview(cardId, limits, signal) : skipToken,
    placeholderData: keepPreviousData,
  });
  return limits && query;
}
