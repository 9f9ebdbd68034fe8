import { FinderScreen } from '@/app/finder/FinderScreen';
import type { Profile } from '@/types/session';

import { getRequests } from './apiStubs';
import { createFakeLocation, type FakeLocation } from './fakes/location';
import { createFakeMap } from './fakes/map';
import { renderWithProviders } from './render';
import { POSITION } from './stations';

interface FinderOptions {
  location?: FakeLocation;
  user?: Profile;
  zoom?: number;
}

/** Mounts the Finder for a driver, by default with an accurate fix at `POSITION`. */
export async function renderFinder({
  location = createFakeLocation({ fix: POSITION }),
  user,
  zoom,
}: FinderOptions = {}) {
  const map = createFakeMap(zoom);
  const adapters = { location, map };
  const app = await renderWithProviders(<FinderScreen />, { role: 'driver', user, adapters });
  return { ...app, location, map };
}

export function getLastStationQuery(): Record<string, unknown> | undefined {
  return getRequests('get', '/stations').at(-1)?.query;
}
