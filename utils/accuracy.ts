import type { PositionFix } from '@/types/adapters/location';

import { formatMeters } from './distance';
import { preventWrapping } from './text';

const POOR_ACCURACY_METERS = 200;
/** A smaller radius would be rounded to "0 ft". */
const MIN_DISPLAYED_METERS = 3;

export function isAccuracyPoor({ accuracyMeters }: PositionFix): boolean {
  return accuracyMeters > POOR_ACCURACY_METERS;
}

export function formatAccuracy({ accuracyMeters }: PositionFix): string {
  return preventWrapping(formatMeters(Math.max(accuracyMeters, MIN_DISPLAYED_METERS)));
}
