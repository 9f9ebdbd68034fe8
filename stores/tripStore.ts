import { create } from 'zustand';

import type { Place } from '@/types/finder';

import { selectAccessKey, useSessionStore } from './sessionStore';

interface TripState {
  /** A typed start address, which takes precedence over the device's position. */
  start: Place | null;
  destination: Place | null;
  isAlongRoute: boolean;
}

/** Not persisted: a start address from an earlier day would act as a default location. */
export const useTripStore = create<TripState>(() => ({
  start: null,
  destination: null,
  isAlongRoute: false,
}));

useSessionStore.subscribe((session, previousSession) => {
  if (selectAccessKey(session) === selectAccessKey(previousSession)) return;
  useTripStore.setState(useTripStore.getInitialState());
});

export function setStart(start: Place | null): void {
  useTripStore.setState({ start });
}

export function setDestination(destination: Place | null): void {
  useTripStore.setState({ destination, isAlongRoute: false });
}

export function setIsAlongRoute(isAlongRoute: boolean): void {
  useTripStore.setState({ isAlongRoute });
}
