import type { PositionFix } from '@/types/adapters/location';

const POOR_ACCURACY_METERS = 200;

export function isAccuracyPoor(fix: PositionFix): boolean {
  return fix.accuracyMeters > POOR_ACCURACY_METERS;
}
