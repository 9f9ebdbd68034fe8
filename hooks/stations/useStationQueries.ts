import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Fuel } from '@/constants/fuels';
import { getCardCheck, getStation } from '@/services/stationsApi';
import type { Schema } from '@/types/schema';

export function useStationDetail(stationId: string): UseQueryResult<Schema<'StationDetail'>> {
  return useQuery({
    queryKey: ['stations', 'detail', stationId],
    queryFn: ({ signal }) => getStation(stationId, signal),
  });
}

/** Never cached: an old "your card works" would send a driver to a pump that declines. */
export function useCardCheck(stationId: string, fuel: Fuel): UseQueryResult<Schema<'CardCheck'>> {
  return useQuery({
    queryKey: ['my-card', 'check', stationId, fuel],
    queryFn: ({ signal }) => getCardCheck(stationId, fuel, signal),
    staleTime: 0,
    gcTime: 0,
  });
}
