import type { Page, Response } from '@playwright/test';

import type { RouteResponse } from '../types/route';
import { decodePolyline, measureDistanceMeters, offsetCoordinate } from '../utils/geo';
import { accounts, expect, test } from './support';
import {
  getManeuverBanner,
  getSteps,
  openDirections,
  readRemainingMiles,
  STATION_BEHIND_LOW_BRIDGE,
} from './support/directions';
import { allowPosition, choosePlace, getStationCards } from './support/finder';

function waitForRoute(page: Page): Promise<Response> {
  return page.waitForResponse(
    (response) =>
      new URL(response.url()).pathname === '/route' && response.request().method() === 'GET',
    // The wait spans every step that leads to the request, so the test's timeout applies.
    { timeout: 0 },
  );
}

test.describe('with a live position', () => {
  let route: RouteResponse;

  test.beforeEach(async ({ page, signIn, stack }) => {
    await allowPosition(page, stack.samplePosition);
    await signIn(accounts.driver, 'finder');
    const [response] = await Promise.all([
      waitForRoute(page),
      openDirections(page, STATION_BEHIND_LOW_BRIDGE),
    ]);
    route = await response.json();
    await expect(getManeuverBanner(page)).toBeVisible();
  });

  test('acceptance 5: Directions draws a route with steps, and recalculates 150 m off it', async ({
    page,
    stack,
  }) => {
    const map = page.getByTestId('map').last();
    await expect(map).toHaveAttribute('data-route-point-count', /^[1-9]\d+$/);
    await expect(getSteps(page)).toHaveCount(route.steps.length);
    await expect(getSteps(page).nth(1)).toContainText(/^Turn .*in [\d.]+ (mi|ft)$/);
    const offRoutePosition = offsetCoordinate(stack.samplePosition, 0, -150);

    const [response] = await Promise.all([
      waitForRoute(page),
      allowPosition(page, offRoutePosition),
    ]);

    const newRoute: RouteResponse = await response.json();
    const [newStart = stack.samplePosition] = decodePolyline(newRoute.polyline);
    expect(measureDistanceMeters(newStart, offRoutePosition)).toBeLessThan(100);
    expect(newRoute.polyline).not.toBe(route.polyline);
    await expect(getSteps(page).first()).toContainText(newRoute.steps[0]?.instruction ?? 'a step');
  });

  test('guides the driver to the arrival, also while offline', async ({ page, network }) => {
    await network.setOffline(true);
    await expect(page.getByText('Offline · Following the saved route')).toBeVisible();

    await page.evaluate(() => window.simulator.drive(1500));

    await expect(getSteps(page)).not.toHaveCount(route.steps.length);
    await expect(page.getByText('You’ve arrived')).toBeVisible({ timeout: 120_000 });
    await network.setOffline(false);
    await page.getByRole('button', { name: 'Done' }).click();
    await expect(page.getByRole('tab', { name: 'Finder' })).toBeVisible();
  });

  test('takes a car under the bridge that the truck drives around', async ({ page }) => {
    const truckMiles = await readRemainingMiles(page);

    await page
      .getByRole('button', { name: /^Vehicle: 13 ft 6 in/ })
      .last()
      .click();
    await page.getByRole('tab', { name: 'Car or van' }).click();
    await page.getByRole('button', { name: 'Save vehicle' }).click();

    await expect.poll(() => readRemainingMiles(page)).toBeLessThan(truckMiles - 0.5);
  });

  test('keeps the steps and offers a retry when a recalculation fails', async ({
    page,
    network,
  }) => {
    await network.fail('/route');
    await page.evaluate(() => window.simulator.leaveRoute(150));
    await expect(page.getByText("Couldn't recalculate")).toBeVisible();
    await expect(getSteps(page)).toHaveCount(route.steps.length);

    await network.restore();
    await page.getByRole('button', { name: 'Retry' }).click();

    await expect(getManeuverBanner(page)).toContainText(/\d (mi|ft)/);
  });
});

test('previews the route from a typed start address', async ({ page, signIn, stack }) => {
  await signIn(accounts.driver, 'finder');
  await page.getByRole('button', { name: 'Enter a start address' }).click();
  await choosePlace(page, stack.sampleStartAddress, /^1120 Oak Street/);

  await openDirections(page, STATION_BEHIND_LOW_BRIDGE);

  await expect(page.getByLabel(/^From 1120 Oak Street/).last()).toBeVisible();
  await expect(getSteps(page).last()).toContainText(`Arrive at ${STATION_BEHIND_LOW_BRIDGE}`);
});

test('the GPS simulator supplies a position without the browser', async ({ page, signIn }) => {
  await signIn(accounts.driver, 'finder');

  await page.getByRole('button', { name: 'GPS simulator' }).click();
  await page.getByLabel('Simulated address').fill('briarwood');
  await page.getByRole('button', { name: 'Go', exact: true }).click();

  await expect(page.getByText('At Briarwood, IA')).toBeVisible();
  await expect(getStationCards(page).first()).toBeVisible();
});
