import { getRequests, stubApi, stubFailure, stubPending } from '@/testing/apiStubs';
import {
  locatePoint,
  RECALCULATED_ROUTE,
  SAMPLE_DESTINATION,
  SAMPLE_ROUTE,
} from '@/testing/routes';
import type { PositionFix } from '@/types/adapters/location';
import type { RouteResponse } from '@/types/route';

import { endGuidance, startGuidance, updatePosition, useGuidanceStore } from './guidanceStore';

async function reportFix(east: number, north: number, fields: Partial<PositionFix> = {}) {
  updatePosition({
    ...locatePoint(east, north),
    accuracyMeters: 10,
    headingDegrees: null,
    ...fields,
  });
  await jest.advanceTimersByTimeAsync(0);
}

const getRecalculations = () => getRequests('get', '/route').slice(1);
const getFirstInstruction = () => useGuidanceStore.getState().route?.steps[0]?.instruction;

beforeEach(async () => {
  jest.useFakeTimers();
  stubApi('get', '/route', SAMPLE_ROUTE);
  startGuidance(SAMPLE_DESTINATION, {});
  await reportFix(0, 0);
});

afterEach(() => {
  endGuidance();
  jest.useRealTimers();
});

it('recalculates at once for one accurate fix 150 m off the route', async () => {
  stubApi('get', '/route', RECALCULATED_ROUTE);

  await reportFix(1000, -150, { headingDegrees: 89.6 });

  expect(getRecalculations().map(({ query }) => query.heading)).toEqual([90]);
  expect(getFirstInstruction()).toBe('Drive east on Elm Street');
});

it('sends one request for 30 identical fixes off the route, one per second', async () => {
  for (let count = 0; count < 30; count += 1) {
    await reportFix(1000, -150);
    jest.advanceTimersByTime(1000);
  }

  expect(getRecalculations()).toHaveLength(1);
});

it('waits for the cooldown before the next recalculation', async () => {
  await reportFix(1000, -150);
  await reportFix(1000, -300);
  expect(getRecalculations()).toHaveLength(1);

  jest.advanceTimersByTime(5000);
  await reportFix(1000, -300);

  expect(getRecalculations()).toHaveLength(2);
});

it('keeps one request in flight', async () => {
  stubPending('get', '/route');
  await reportFix(1000, -150);

  jest.advanceTimersByTime(10_000);
  await reportFix(1000, -500);

  expect(getRecalculations()).toHaveLength(1);
});

it('does not advance on a fix with poor accuracy', async () => {
  await reportFix(5000, 300, { accuracyMeters: 300 });

  expect(useGuidanceStore.getState().progress.traveledMeters).toBe(0);
});

it('clears a failed recalculation when the driver returns to the route', async () => {
  stubFailure('get', '/route', 'timeout');
  await reportFix(1000, -150);

  await reportFix(1200, 0);

  expect(useGuidanceStore.getState().request.status).toBe('idle');
});

it('does not recalculate after the arrival', async () => {
  await reportFix(6000, 300);

  await reportFix(6000, 600);

  expect(getRecalculations()).toHaveLength(0);
});

it('discards a late route for the previous vehicle', async () => {
  let resolveCarRoute: (route: RouteResponse) => void = () => undefined;
  stubApi('get', '/route', () => new Promise((resolve) => (resolveCarRoute = resolve)));
  await reportFix(1000, -150);
  stubApi('get', '/route', SAMPLE_ROUTE);
  startGuidance(SAMPLE_DESTINATION, { heightFeet: 13.5, weightPounds: 80_000 });
  await reportFix(0, 0);

  resolveCarRoute(RECALCULATED_ROUTE);
  await jest.advanceTimersByTimeAsync(0);

  expect(getFirstInstruction()).toBe('Drive east on Oak Street');
});
