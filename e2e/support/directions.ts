import { expect, type Locator, type Page } from '@playwright/test';

import type {} from '../../dev/simulator/types';
import { openStation } from './finder';

/** In the dev region, the shortest road to this station passes under a 10 ft 6 in bridge. */
export const STATION_BEHIND_LOW_BRIDGE = 'Old Mill Fuel';

export async function openDirections(page: Page, stationName: string): Promise<void> {
  const detail = await openStation(page, stationName);
  await detail.getByRole('button', { name: 'Directions' }).click();
}

export function getManeuverBanner(page: Page): Locator {
  return page.getByTestId('maneuver-banner');
}

export function getSteps(page: Page): Locator {
  return page.getByRole('list', { name: 'Steps' }).getByRole('listitem');
}

export async function readRemainingMiles(page: Page): Promise<number> {
  const summary = page.getByTestId('trip-summary');
  await expect(summary).toContainText(' mi · ETA');
  return Number(/([\d.]+) mi · ETA/.exec(await summary.innerText())?.[1]);
}
