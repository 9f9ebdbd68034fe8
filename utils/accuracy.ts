import type { PositionFix } from '@/types/adapters/location';

import { formatDistance } from './distance';
import { METERS_PER_MILE } from './geo';

/** A smaller radius would be rounded to "0 ft". */
const MIN_DISPLAYED_METERS = 3;

export function formatAccuracy({ accuracyMeters }: PositionFix): string {
  return formatDistance(Math.max(accuracyMeters, MIN_DISPLAYED_METERS) / METERS_PER_MILE);
}
