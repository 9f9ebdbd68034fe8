import type { PositionFix } from '@/types/adapters/location';
import type { Coordinate } from '@/types/geo';

import { measureDistanceMeters } from './geo';
import { isAccuracyPoor } from './accuracy';

export const RECALCULATION_COOLDOWN_MS = 5000;
const MIN_MOVEMENT_METERS = 50;

export interface RecalculationInput {
  fix: PositionFix;
  isOffRoute: boolean;
  isRequestInFlight: boolean;
  /** The origin of the latest route request, including the first. */
  lastOrigin: Coordinate;
  /** Null until the first recalculation, which therefore starts at once. */
  lastRecalculationMs: number | null;
  nowMs: number;
}

export function shouldRecalculate(input: RecalculationInput): boolean {
  const { fix, lastRecalculationMs, nowMs } = input;
  const isCoolingDown =
    lastRecalculationMs !== null && nowMs - lastRecalculationMs < RECALCULATION_COOLDOWN_MS;
  return (
    input.isOffRoute &&
    !isAccuracyPoor(fix) &&
    !input.isRequestInFlight &&
    !isCoolingDown &&
    measureDistanceMeters(input.lastOrigin, fix) >= MIN_MOVEMENT_METERS
  );
}
