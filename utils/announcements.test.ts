import { buildRouteResponse, locatePoint, SAMPLE_ROUTE } from '@/testing/routes';

import { formatInstruction, selectAnnouncement } from './announcements';
import { measureRoute, summarizeProgress } from './routeProgress';

it('announces the departure, each turn ahead and at the turn, and the arrival', () => {
  const route = measureRoute(SAMPLE_ROUTE);
  const firstTextByKey = new Map<string, string>();

  for (let traveledMeters = 0; traveledMeters <= route.totalMeters; traveledMeters += 10) {
    const summary = summarizeProgress(route, { traveledMeters, isOffRoute: false });
    const announcement = selectAnnouncement(route, summary);
    if (announcement && !firstTextByKey.has(announcement.key)) {
      firstTextByKey.set(announcement.key, announcement.text);
    }
  }

  expect([...firstTextByKey.values()]).toEqual([
    'Drive east on Oak Street now.',
    'Continue for 2 miles.',
    'In a half mile, Turn left onto Mill Road.',
    'Turn left onto Mill Road now.',
    'In 1000 feet, Turn right onto US 20.',
    'Turn right onto US 20 now.',
    'Continue for 1 mile.',
    'In a half mile, You will arrive at your destination.',
    'You will arrive at your destination.',
    'You have arrived.',
  ]);
});

it('shortens a written instruction to its maneuver, and names the destination', () => {
  const instruction = 'Bear right onto St. Johnsbury Road/US 2. Continue on US 2';
  const { steps } = measureRoute(
    buildRouteResponse(locatePoint(0), [
      { maneuver: 'slight_right', instruction, end: locatePoint(500) },
    ]),
  );

  expect(steps.map((step) => formatInstruction(step, 'Old Mill Fuel'))).toEqual([
    'Bear right onto St. Johnsbury Road/US 2',
    'Arrive at Old Mill Fuel',
  ]);
});
