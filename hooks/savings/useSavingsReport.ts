import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useFleetTimeZone } from '@/hooks/useCurrentUser';
import { fetchSavingsReport } from '@/services/savingsApi';
import type { Schema } from '@/types/schema';
import { addDays, type DateRange } from '@/utils/dateRanges';
import { toDateOnly } from '@/utils/dates';

const DEFAULT_DAY_COUNT = 30;

interface SavingsReportState {
  query: UseQueryResult<Schema<'SavingsReport'>>;
  range: DateRange;
  /** Undefined restores the default range. */
  setRange: (range: DateRange | undefined) => void;
}

export function useSavingsReport(): SavingsReportState {
  const today = toDateOnly(new Date(), useFleetTimeZone());
  const [chosenRange, setRange] = useState<DateRange>();
  const range = chosenRange ?? { startDate: addDays(today, 1 - DEFAULT_DAY_COUNT), endDate: today };
  const { startDate, endDate } = range;
  const query = useQuery({
    queryKey: ['transactions', 'savings', startDate, endDate],
    queryFn: ({ signal }) => fetchSavingsReport({ startDate, endDate }, signal),
  });
  return { query, range, setRange };
}
