import { useState } from 'react';

import type { Fuel } from '@/constants/fuels';
import type { TransactionQuery } from '@/services/transactionsApi';
import type { RouteParams } from '@/types/navigation';
import type { DateRange } from '@/utils/dateRanges';

/** A filter that arrives as a route parameter has no label. */
export interface FilterChoice<Value extends string = string> {
  value: Value;
  label?: string;
}

export interface TransactionFilters {
  dates?: DateRange;
  card?: FilterChoice;
  driver?: FilterChoice;
  fuel?: FilterChoice<Fuel>;
}

interface FilterState {
  filters: TransactionFilters;
  query: TransactionQuery;
  hasFilters: boolean;
  changeFilters: (changes: TransactionFilters) => void;
  clearFilters: () => void;
}

type Params = RouteParams['Transactions'];

function readParams({ cardId, driverId, dates }: Params = {}): TransactionFilters {
  return {
    // A link's query string can set `dates` to a string.
    dates: dates?.startDate ? dates : undefined,
    card: cardId ? { value: cardId } : undefined,
    driver: driverId ? { value: driverId } : undefined,
  };
}

/** The screen stays mounted as a tab, so new `params` replace the filters that the user chose. */
export function useTransactionFilters(params: Params): FilterState {
  const [choice, setChoice] = useState<{ params: Params; filters: TransactionFilters }>();
  const filters = choice && choice.params === params ? choice.filters : readParams(params);
  const { dates, card, driver, fuel } = filters;
  return {
    filters,
    query: { ...dates, cardId: card?.value, driverId: driver?.value, fuel: fuel?.value },
    hasFilters: Object.values(filters).some(Boolean),
    changeFilters: (changes) => setChoice({ params, filters: { ...filters, ...changes } }),
    clearFilters: () => setChoice({ params, filters: {} }),
  };
}
