import type { Coordinate } from '../geo';

export interface PositionFix extends Coordinate {
  accuracyMeters: number;
  /** Direction of travel, clockwise from north. Null while the device is stationary. */
  headingDegrees: number | null;
}

/**
 * `approximate`: granted without precise location. `denied`: the system can prompt again.
 * `blocked`: only the system settings can grant it. `servicesOff`: location is off for every app.
 */
export type LocationAccess = 'granted' | 'approximate' | 'denied' | 'blocked' | 'servicesOff';

/** `navigation` reports about once a second; `search` reports less often to save the battery. */
export type LocationPurpose = 'search' | 'navigation';

export interface LocationAdapter {
  /** Never prompts. */
  getAccess(): Promise<LocationAccess>;
  requestAccess(): Promise<LocationAccess>;
  /** Returns a function that stops the updates. */
  watchPosition(purpose: LocationPurpose, onFix: (fix: PositionFix) => void): () => void;
  openSettings(): Promise<void>;
}
