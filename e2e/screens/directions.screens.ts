import { accounts, expect, test } from '../support';
import {
  getManeuverBanner,
  getSteps,
  openDirections,
  STATION_BEHIND_LOW_BRIDGE,
} from '../support/directions';
import { allowPosition, choosePlace, openStation, waitForMap } from '../support/finder';

test.describe('live', () => {
  test.beforeEach(async ({ page, signIn, stack }) => {
    await allowPosition(page, stack.samplePosition);
    await signIn(accounts.driver, 'finder');
  });

  test('guidance', async ({ page, capture }) => {
    await openDirections(page, STATION_BEHIND_LOW_BRIDGE);
    await expect(getManeuverBanner(page)).toBeVisible();
    await waitForMap(page);
    await capture('guidance-overview');

    await page.evaluate(() => window.simulator.approachManeuver(120));
    await expect(page.getByRole('button', { name: 'Show whole route' })).toBeVisible();
    await capture('guidance-turn');

    await page.getByRole('button', { name: 'Show all steps' }).click();
    await expect(page.getByRole('button', { name: 'Hide steps' })).toBeVisible();
    await capture('guidance-steps');

    await page.evaluate(() => window.simulator.drive(3000));
    await expect(page.getByText('You’ve arrived')).toBeVisible({ timeout: 120_000 });
    await page.evaluate(() => window.simulator.stop());
    await waitForMap(page);
    await capture('arrived');
  });

  test('problems on the way', async ({ page, network, stack, capture }) => {
    await openDirections(page, STATION_BEHIND_LOW_BRIDGE);
    await expect(getManeuverBanner(page)).toBeVisible();
    await allowPosition(page, stack.samplePosition, 300);
    await expect(page.getByText('Accurate to 0.2 mi. Steps are paused.')).toBeVisible();
    await capture('poor-accuracy');

    await page.evaluate(() => window.simulator.approachManeuver(60));
    await network.setOffline(true);
    await expect(page.getByText('Offline · Following the saved route')).toBeVisible();
    await capture('guidance-offline');

    await network.restore();
    await network.fail('/route');
    await page.evaluate(() => window.simulator.leaveRoute(150));
    await expect(page.getByText("Couldn't recalculate")).toBeVisible();
    await capture('recalculation-failed');

    await network.stall('/route');
    await page.getByRole('button', { name: 'Retry' }).click();
    await expect(page.getByText('Recalculating')).toBeVisible();
    await capture('recalculating');
  });

  test('offline before the first route', async ({ page, network, capture }) => {
    const detail = await openStation(page, STATION_BEHIND_LOW_BRIDGE);
    await network.setOffline(true);
    await detail.getByRole('button', { name: 'Directions' }).click();
    await expect(page.getByText('The route loads as soon as you have a connection.')).toBeVisible();
    await capture('offline');
  });

  test('outside the road data', async ({ page, capture }) => {
    const detail = await openStation(page, STATION_BEHIND_LOW_BRIDGE);
    await page.evaluate(() => window.simulator.setPosition({ lat: 41.5, lng: -93.6 }));
    await detail.getByRole('button', { name: 'Directions' }).click();
    await expect(page.getByText('No directions here yet')).toBeVisible();
    await capture('outside-road-data');
  });

  test('no route', async ({ page, network, capture }) => {
    await network.fail('/route');
    await openDirections(page, STATION_BEHIND_LOW_BRIDGE);
    await expect(page.getByText("Couldn't load the route")).toBeVisible();
    await capture('error');

    const reason =
      'Every road there has a height, weight or truck limit that rules out this truck.';
    await network.respond('/route', { code: 'no_truck_route', reason }, { status: 422 });
    await page.getByRole('button', { name: 'Try again' }).click();
    await expect(page.getByText('No route for this truck')).toBeVisible();
    await capture('no-truck-route');

    await page
      .getByRole('button', { name: /^Vehicle:/ })
      .last()
      .click();
    await capture('vehicle-truck');
    await page.getByLabel('Height, inches').fill('14');
    await page.getByRole('button', { name: 'Save vehicle' }).click();
    await capture('vehicle-invalid');
    await page.getByRole('tab', { name: 'Car or van' }).click();
    await capture('vehicle-car');

    await network.stall('/route');
    await page.getByRole('button', { name: 'Save vehicle' }).click();
    await expect(page.getByText('Finding the best route…')).toBeVisible();
    await expect(page.getByRole('dialog', { name: 'Your vehicle' })).toBeHidden();
    await capture('loading');
  });
});

test('typed start address', async ({ page, signIn, stack, capture }) => {
  await signIn(accounts.driver, 'finder');
  await page.getByRole('button', { name: 'Enter a start address' }).click();
  await choosePlace(page, stack.sampleStartAddress, /^1120 Oak Street/);
  await openDirections(page, 'Hilltop Gas & Grocery');
  await expect(getSteps(page).first()).toBeVisible();
  await waitForMap(page);
  await capture('preview');

  await page.getByRole('button', { name: 'Use my location' }).last().click();
  await expect(page.getByText('Allow location for directions')).toBeVisible();
  await capture('location-denied');

  await page.evaluate(() => localStorage.setItem('preview.locationPermission', 'blocked'));
  await page.getByRole('button', { name: 'Allow location' }).click();
  await expect(page.getByText('Location is off for Netgallon')).toBeVisible();
  await capture('location-blocked');
});
