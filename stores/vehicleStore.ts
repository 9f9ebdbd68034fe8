import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMemo } from 'react';
import * as v from 'valibot';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { VehicleQuery } from '@/types/route';
import { buildVehicleQuery, DEFAULT_VEHICLE, type Vehicle, vehicleSchema } from '@/utils/vehicle';

import { useSessionStore } from './sessionStore';

/** Keyed by user, so that a truck driver never inherits the car of the phone's previous user. */
const stateSchema = v.object({ vehicleByUserId: v.record(v.string(), vehicleSchema) });

type VehicleState = v.InferOutput<typeof stateSchema>;

const INITIAL_STATE: VehicleState = { vehicleByUserId: {} };

export const useVehicleStore = create<VehicleState>()(
  persist(() => INITIAL_STATE, {
    name: 'vehicles',
    storage: createJSONStorage(() => AsyncStorage),
    merge: (storedState) => v.parse(v.fallback(stateSchema, INITIAL_STATE), storedState),
  }),
);

export function saveVehicle(vehicle: Vehicle): void {
  const userId = useSessionStore.getState().session?.user.id;
  if (!userId) return;
  useVehicleStore.setState(({ vehicleByUserId }) => ({
    vehicleByUserId: { ...vehicleByUserId, [userId]: vehicle },
  }));
}

export function useVehicle(): Vehicle {
  const userId = useSessionStore((state) => state.session?.user.id);
  return useVehicleStore((state) => (userId && state.vehicleByUserId[userId]) || DEFAULT_VEHICLE);
}

export function useVehicleQuery(): VehicleQuery {
  const vehicle = useVehicle();
  return useMemo(() => buildVehicleQuery(vehicle), [vehicle]);
}
