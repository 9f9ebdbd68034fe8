import type { LocationAccess, LocationAdapter, PositionFix } from '@/types/adapters/location';
import type { Coordinate } from '@/types/geo';

type FixFields = Coordinate & Partial<PositionFix>;

export interface FakeLocation extends LocationAdapter {
  /** Delivers a fix to current and future watchers. Accuracy defaults to 10 m. */
  emitFix(fix: FixFields): void;
  setAccess(access: LocationAccess): void;
}

/** Without `fix`, the position never resolves until `emitFix` is called. */
export function createFakeLocation(
  options: { access?: LocationAccess; fix?: FixFields } = {},
): FakeLocation {
  const listeners = new Set<(fix: PositionFix) => void>();
  let access = options.access ?? 'granted';
  let latestFix = options.fix && completeFix(options.fix);
  return {
    getAccess: jest.fn(async () => access),
    requestAccess: jest.fn(async () => access),
    openSettings: jest.fn(async () => undefined),
    watchPosition(_purpose, onFix) {
      listeners.add(onFix);
      if (latestFix) onFix(latestFix);
      return () => void listeners.delete(onFix);
    },
    emitFix(fields) {
      const fix = completeFix(fields);
      latestFix = fix;
      listeners.forEach((listener) => listener(fix));
    },
    setAccess(nextAccess) {
      access = nextAccess;
    },
  };
}

function completeFix(fields: FixFields): PositionFix {
  return { accuracyMeters: 10, headingDegrees: null, ...fields };
}
