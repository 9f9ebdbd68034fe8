import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { CARD_STATES } from '@/constants/cards';
import { fetchCards } from '@/services/cardsApi';
import { listUsers } from '@/services/usersApi';
import { formatCardName, formatDriverName } from '@/utils/cards';

export type FilterSubject = 'cards' | 'drivers';

interface FilterOptions {
  options: { value: string; label: string; description: string }[];
  hasMore: boolean;
}

async function fetchCardOptions(search: string, signal: AbortSignal): Promise<FilterOptions> {
  const status = 'active,disabled,replaced';
  const { items, nextCursor } = await fetchCards({ q: search, status }, signal);
  const options = items.map(({ id, last4, driver, state }) => ({
    value: id,
    label: formatCardName(last4),
    description: `${formatDriverName(driver)} · ${CARD_STATES[state].label}`,
  }));
  return { options, hasMore: nextCursor !== null };
}

/** Managers are included, because they can hold a card too. */
async function fetchDriverOptions(search: string, signal: AbortSignal): Promise<FilterOptions> {
  const { items, nextCursor } = await listUsers({ search, cursor: undefined }, signal);
  const options = items.map(({ id, name, email }) => ({
    value: id,
    label: name,
    description: email,
  }));
  return { options, hasMore: nextCursor !== null };
}

const SOURCES = {
  cards: { resource: 'cards', fetchOptions: fetchCardOptions },
  drivers: { resource: 'users', fetchOptions: fetchDriverOptions },
};

/** The first page of the cards or the drivers that match `search`. */
export function useFilterOptions(
  subject: FilterSubject,
  search: string,
): UseQueryResult<FilterOptions> {
  const { resource, fetchOptions } = SOURCES[subject];
  return useQuery({
    queryKey: [resource, 'filter-options', search],
    queryFn: ({ signal }) => fetchOptions(search, signal),
    placeholderData: keepPreviousData,
  });
}
