import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { usePurchasePolling } from '@/hooks/transactions/useTransactions';
import { fetchDashboard } from '@/services/dashboardApi';
import { persistAs } from '@/services/queryClient';
import type { Schema } from '@/types/schema';

export function useDashboard(): UseQueryResult<Schema<'Dashboard'>> {
  return useQuery({
    queryKey: ['dashboard'],
    queryFn: ({ signal }) => fetchDashboard(signal),
    staleTime: 0,
    ...usePurchasePolling(),
    ...persistAs('dashboard'),
  });
}
