import * as fc from 'fast-check';

import { buildRouteResponse, type Leg, locatePoint, SAMPLE_ROUTE } from '@/testing/routes';
import type { Coordinate } from '@/types/geo';

import { offsetCoordinate } from './geo';
import {
  advanceProgress,
  INITIAL_PROGRESS,
  locateOnRoute,
  type MeasuredRoute,
  measureRoute,
  summarizeProgress,
} from './routeProgress';

const sampleRoute = measureRoute(SAMPLE_ROUTE);
const outAndBackRoute = measureRoute(
  buildRouteResponse(locatePoint(0), [
    { maneuver: 'depart', instruction: 'Drive east', end: locatePoint(1000) },
    { maneuver: 'u_turn_left', instruction: 'Make a U-turn', end: locatePoint(-500, 12) },
  ]),
);

function simulateDrive(route: MeasuredRoute, positions: Coordinate[]) {
  const progress = positions.reduce(
    (previous, position) => advanceProgress(route, previous, position),
    INITIAL_PROGRESS,
  );
  return { ...progress, ...summarizeProgress(route, progress) };
}

describe('route progress', () => {
  it('measures the distance to the next maneuver and the time that remains', () => {
    const result = simulateDrive(sampleRoute, [locatePoint(3000, 20)]);

    expect(result.stepIndex).toBe(0);
    expect(result.metersToManeuver).toBeCloseTo(1000, 0);
    expect(result.remainingSeconds).toBeCloseTo(3300 / 20, 0);
  });

  it('advances to the next step after the turn', () => {
    expect(simulateDrive(sampleRoute, [locatePoint(4000, 30)]).stepIndex).toBe(1);
  });

  it('skips the steps driven during a gap in the fixes', () => {
    expect(simulateDrive(sampleRoute, [locatePoint(5000, 300)]).stepIndex).toBe(2);
  });

  it.each([
    [99, false],
    [101, true],
  ])('at %d m from the route reports isOffRoute=%s', (meters, expected) => {
    expect(simulateDrive(sampleRoute, [locatePoint(1000, meters)]).isOffRoute).toBe(expected);
  });

  it('treats driving the wrong way as off the route', () => {
    expect(simulateDrive(sampleRoute, [locatePoint(1000), locatePoint(850)]).isOffRoute).toBe(true);
  });

  it('stays on step 1 for a fix on the shared segment of an out-and-back route', () => {
    expect(simulateDrive(outAndBackRoute, [locatePoint(400, 8)]).stepIndex).toBe(0);
  });

  it('stays on step 1 of an out-and-back route when a fix jitters backward', () => {
    expect(simulateDrive(outAndBackRoute, [locatePoint(400), locatePoint(370)]).stepIndex).toBe(0);
  });

  it('advances to step 2 on the way back', () => {
    expect(simulateDrive(outAndBackRoute, [locatePoint(980), locatePoint(960)]).stepIndex).toBe(1);
  });

  it('does not arrive when passing the destination on the way out', () => {
    const loop = measureRoute(
      buildRouteResponse(locatePoint(0), [
        { maneuver: 'depart', instruction: 'Drive east', end: locatePoint(1000) },
        { maneuver: 'u_turn_left', instruction: 'Make a U-turn', end: locatePoint(500, 20) },
      ]),
    );

    expect(simulateDrive(loop, [locatePoint(500, 15)]).hasArrived).toBe(false);
  });

  it('arrives at once on a route of zero length', () => {
    const start = locatePoint(0);
    const legs: Leg[] = [{ maneuver: 'depart', instruction: 'Drive north', end: start }];

    expect(simulateDrive(measureRoute(buildRouteResponse(start, legs)), [start]).hasArrived).toBe(
      true,
    );
  });
});

describe('route progress on any route', () => {
  const offset = fc.integer({ min: -3000, max: 3000 });
  const point = fc.tuple(offset, offset).map(([east, north]) => locatePoint(east, north));
  const points = fc.array(point, { minLength: 1, maxLength: 12 });
  const route = points.map((ends) => {
    const legs = ends.map((end): Leg => ({ maneuver: 'left', instruction: 'Turn left', end }));
    return measureRoute(buildRouteResponse(locatePoint(0), legs));
  });

  it('never moves backward or adds time, whatever the fixes', () => {
    fc.assert(
      fc.property(route, points, (anyRoute, positions) => {
        const before = simulateDrive(anyRoute, positions.slice(0, -1));
        const after = simulateDrive(anyRoute, positions);

        expect(after.stepIndex).toBeGreaterThanOrEqual(before.stepIndex);
        expect(after.remainingMeters).toBeLessThanOrEqual(before.remainingMeters);
        expect(after.remainingSeconds).toBeLessThanOrEqual(before.remainingSeconds);
      }),
    );
  });

  it('always has a next step and no negative distance', () => {
    fc.assert(
      fc.property(route, points, (anyRoute, positions) => {
        const result = simulateDrive(anyRoute, positions);

        expect(anyRoute.steps[result.stepIndex + 1]).toBeDefined();
        expect(result.metersToManeuver).toBeGreaterThanOrEqual(0);
        expect(result.remainingMeters).toBeGreaterThanOrEqual(result.metersToManeuver);
      }),
    );
  });

  it('is unchanged by a repeated fix', () => {
    fc.assert(
      fc.property(route, point, (anyRoute, position) => {
        expect(simulateDrive(anyRoute, [position, position]).traveledMeters).toBeCloseTo(
          simulateDrive(anyRoute, [position]).traveledMeters,
        );
      }),
    );
  });

  it('stays on the route for a driver who follows it with up to 10 m of error', () => {
    const error = fc.integer({ min: -7, max: 7 });
    fc.assert(
      fc.property(route, error, error, (anyRoute, eastError, northError) => {
        let progress = INITIAL_PROGRESS;
        let offRouteCount = 0;
        for (let meters = 0; meters < anyRoute.totalMeters + 25; meters += 25) {
          const { coordinate } = locateOnRoute(anyRoute, meters);
          const position = offsetCoordinate(coordinate, eastError, northError);
          progress = advanceProgress(anyRoute, progress, position);
          if (progress.isOffRoute) offRouteCount += 1;
        }

        expect(offRouteCount).toBe(0);
        expect(summarizeProgress(anyRoute, progress).hasArrived).toBe(true);
      }),
    );
  });
});
