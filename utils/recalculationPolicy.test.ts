import * as fc from 'fast-check';

import { locatePoint } from '@/testing/routes';

import { type RecalculationInput, shouldRecalculate } from './recalculationPolicy';

const dueInput = fc
  .record({
    movedMeters: fc.integer({ min: 51, max: 5000 }),
    accuracyMeters: fc.integer({ min: 0, max: 200 }),
    lastRecalculationMs: fc.option(fc.integer({ min: 0, max: 95_000 })),
  })
  .map(({ movedMeters, accuracyMeters, lastRecalculationMs }): RecalculationInput => ({
    fix: { ...locatePoint(movedMeters), accuracyMeters, headingDegrees: null },
    isOffRoute: true,
    isRequestInFlight: false,
    lastOrigin: locatePoint(0),
    lastRecalculationMs,
    nowMs: 100_000,
  }));

describe('shouldRecalculate', () => {
  it('is true for an accurate fix off the route, after the cooldown and 50 m of movement', () => {
    fc.assert(fc.property(dueInput, (input) => void expect(shouldRecalculate(input)).toBe(true)));
  });

  it.each<[string, (input: RecalculationInput) => Partial<RecalculationInput>]>([
    ['on the route', () => ({ isOffRoute: false })],
    ['while a request is in flight', () => ({ isRequestInFlight: true })],
    ['during the cooldown', ({ nowMs }) => ({ lastRecalculationMs: nowMs - 4999 })],
    ['with poor accuracy', ({ fix }) => ({ fix: { ...fix, accuracyMeters: 201 } })],
    ['after under 50 m of movement', ({ fix }) => ({ fix: { ...fix, ...locatePoint(49) } })],
  ])('is false %s', (_condition, buildChange) => {
    fc.assert(
      fc.property(dueInput, (input) => {
        expect(shouldRecalculate({ ...input, ...buildChange(input) })).toBe(false);
      }),
    );
  });
});
