import { useMemo } from 'react';

import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useFinderPreferencesStore } from '@/stores/finderPreferencesStore';
import { useTripStore } from '@/stores/tripStore';
import { useVehicleQuery } from '@/stores/vehicleStore';
import type { SearchCriteria } from '@/types/finder';

export function useSearchCriteria(): SearchCriteria {
  const preferences = useFinderPreferencesStore();
  const trip = useTripStore();
  const vehicleQuery = useVehicleQuery();
  const allowedFuels = useCurrentUser().fleet?.allowedFuels ?? [];
  const defaultFuel = allowedFuels.includes('diesel') ? 'diesel' : (allowedFuels[0] ?? 'diesel');

  return useMemo(() => {
    const { fuel, amenities, radiusMiles, sort } = preferences;
    const fillUp = sort === 'totalCost' && !trip.isAlongRoute ? preferences.fillUp : null;
    const needsRoadDistances = trip.destination !== null || fillUp !== null;
    const vehicle = needsRoadDistances ? vehicleQuery : {};
    return { ...trip, fuel: fuel ?? defaultFuel, amenities, radiusMiles, fillUp, vehicle };
  }, [preferences, trip, vehicleQuery, defaultFuel]);
}
