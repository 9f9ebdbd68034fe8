import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { AMENITIES } from '@/constants/amenities';
import { RADIUS_MILES } from '@/constants/finder';
import { FUELS } from '@/constants/fuels';

const preferencesSchema = v.object({
  /** Null until the user chooses one. */
  fuel: v.nullable(v.picklist(FUELS)),
  amenities: v.array(v.picklist(AMENITIES)),
  radiusMiles: v.number(),
  sort: v.picklist(['netPrice', 'totalCost']),
  fillUp: v.nullable(v.object({ gallons: v.number(), mpg: v.number() })),
});

type FinderPreferences = v.InferOutput<typeof preferencesSchema>;

const DEFAULT_PREFERENCES: FinderPreferences = {
  fuel: null,
  amenities: [],
  radiusMiles: RADIUS_MILES.default,
  sort: 'netPrice',
  fillUp: null,
};

export const useFinderPreferencesStore = create<FinderPreferences>()(
  persist(() => DEFAULT_PREFERENCES, {
    name: 'finderPreferences',
    storage: createJSONStorage(() => AsyncStorage),
    merge: (stored, current) => v.parse(v.fallback(preferencesSchema, current), stored),
  }),
);

export function updateFinderPreferences(changes: Partial<FinderPreferences>): void {
  useFinderPreferencesStore.setState(changes);
}
