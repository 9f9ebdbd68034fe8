import { accounts, expect, test } from '../support';
import { createActiveCard } from '../support/cards';
import {
  allowPosition,
  chooseBriarwood,
  choosePlace,
  getStationCards,
  openStation,
  sortByTotalCost,
  waitForMap,
} from '../support/finder';

const OPEN_COUNTRY = { lat: 42.3, lng: -92.85 };

test.describe('with a position', () => {
  test.beforeEach(({ page, stack }) => allowPosition(page, stack.samplePosition));

  test('map and list', async ({ page, signIn, capture }) => {
    await signIn(accounts.driver);
    await expect(getStationCards(page).first()).toBeVisible();
    await waitForMap(page);
    await capture('filled');
    await page.getByRole('button', { name: 'Show list' }).click();
    await capture('list');
    await page.getByRole('button', { name: 'Filters' }).click();
    await page.getByRole('checkbox', { name: 'Showers' }).click();
    await capture('filters');
  });

  test('station detail', async ({ page, signIn, capture, network }) => {
    await signIn(accounts.driver);
    const detail = await openStation(page, 'Longhaul Travel Center');
    await expect(detail.getByText('Hours', { exact: true })).toBeAttached();
    await expect(detail.getByText('Checking your card')).toBeHidden();
    await capture('detail');
    await capture('detail-prices', detail.getByRole('radiogroup'));
    await capture('detail-end', detail.getByText('Amenities'));
    await detail.getByRole('button', { name: 'Report wrong location' }).click();
    await expect(page.getByRole('button', { name: 'Send report' })).toBeInViewport();
    await capture('report');
    await network.refuse(/location-reports$/, 'You have sent too many reports. Try again later.');
    await page.getByRole('button', { name: 'Send report' }).click();
    await expect(page.getByText('too many reports')).toBeVisible();
    await capture('report-refused');
  });

  test('station detail loading and error', async ({ page, signIn, capture, network }) => {
    await signIn(accounts.driver);
    await network.stall(/^\/stations\/./);
    await getStationCards(page).first().click();
    await expect(page.getByText('Checking your card')).toBeVisible();
    await capture('detail-loading');
    await page.getByRole('button', { name: 'Close', exact: true }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await network.fail(/^\/stations\/./);
    await getStationCards(page).first().click();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await capture('detail-error');
  });

  test('long names', async ({ page, signIn, capture, network, stack }) => {
    const station = {
      ...stack.samplePosition,
      id: '00000000-0000-4000-8000-000000000001',
      name: 'Northwestern Interstate Cooperative Travel Plaza & Truck Service Center',
      address: '12840 Old Meadowbrook Township Frontage Road, Alder Falls, IA 50901',
      amenities: [],
      distanceMiles: 9.8,
      isOpen: false,
      price: {
        posted: '10.459',
        discount: '0.125',
        net: '10.334',
        observedAt: '2026-01-05T12:00:00Z',
        isOutdated: true,
      },
      tripDistance: null,
      totalCost: null,
      detour: null,
      savingAgainstNearest: null,
    };
    const unpricedStation = { ...station, id: `${station.id.slice(0, -1)}2`, price: null };
    const items = [station, unpricedStation];
    await network.respond('/stations', { items, nextCursor: null, totalCount: items.length });
    await signIn(accounts.driver);
    await expect(getStationCards(page).first()).toBeVisible();
    await waitForMap(page);
    await capture('long-names');
  });

  test('station detail with an old price and a blocked card', async ({
    page,
    signIn,
    capture,
    createFleet,
    devApi,
  }) => {
    const fleet = await createFleet();
    await createActiveCard(devApi, fleet, { perTxnLimit: '0' });
    await signIn(fleet.driver);
    const detail = await openStation(page, 'Hilltop Gas & Grocery');
    await expect(detail.getByText("Your card won't work here now")).toBeVisible();
    await capture('detail-outdated-blocked');
  });

  test('station detail when credit is the tightest limit', async ({
    page,
    signIn,
    capture,
    network,
  }) => {
    const check = { isAllowed: true, maxGallons: 168, maxAmount: '600.00', mayStopEarlier: true };
    await network.respond(/card-check$/, check);
    await signIn(accounts.driver);
    const detail = await openStation(page, 'Longhaul Travel Center');
    await expect(detail.getByText('may stop the pump earlier')).toBeVisible();
    await capture('detail-low-credit');
  });

  test('station detail with no price', async ({ page, signIn, capture }) => {
    await signIn(accounts.manager, 'finder');
    const detail = await openStation(page, "Sawyer's Garage");
    await expect(detail.getByText('Hours', { exact: true })).toBeAttached();
    await capture('detail-no-price');
  });

  test('address search', async ({ page, signIn, capture, network }) => {
    await signIn(accounts.driver);
    await page.getByRole('button', { name: 'Search a destination' }).click();
    await capture('search-empty');
    await page.getByRole('searchbox').fill('bri');
    await expect(page.getByRole('button', { name: 'Briarwood, IA', exact: true })).toBeVisible();
    await capture('search-results');
    await page.getByRole('searchbox').fill('zzzzqq');
    await expect(page.getByText('No matches')).toBeVisible();
    await capture('search-no-matches');
    await network.fail('/geocode');
    await page.getByRole('searchbox').fill('corvin');
    await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
    await capture('search-error');
  });

  test('destination', async ({ page, signIn, capture }) => {
    await signIn(accounts.driver);
    await chooseBriarwood(page);
    await waitForMap(page);
    await expect(getStationCards(page).first()).toBeInViewport();
    await capture('destination');
    await page.getByRole('tab', { name: 'Along the route' }).click();
    await expect(getStationCards(page).first()).toContainText('ahead');
    await waitForMap(page);
    await capture('along-route');
  });

  test('total cost', async ({ page, signIn, capture }) => {
    await signIn(accounts.driver);
    await sortByTotalCost(page, '100', '6.5');
    await capture('total-cost');
    await page.getByRole('button', { name: 'Show list' }).click();
    await expect(page.getByRole('button', { name: 'Show map' })).toBeVisible();
    await capture('total-cost-list');
    await page.getByRole('button', { name: /^Change fill-up/ }).click();
    await expect(page.getByLabel('Miles per gallon')).toBeInViewport({ ratio: 1 });
    await page.getByLabel('Miles per gallon').fill('0');
    await page.getByRole('button', { name: 'Sort by total cost' }).click();
    await expect(page.getByText(/^Enter a number from 1 to 100/)).toBeVisible();
    await capture('fill-up-invalid');
  });

  test('loading and error', async ({ page, signIn, capture, network }) => {
    await network.stall('/stations');
    await signIn(accounts.driver);
    await expect(page.getByText(/^Accurate to/)).toBeVisible();
    await capture('loading');
    await network.restore();
    await network.fail('/stations');
    await page.getByRole('radio', { name: 'Regular' }).click();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeAttached();
    await capture('error');
  });

  test('offline', async ({ page, signIn, capture, network }) => {
    await signIn(accounts.driver);
    await expect(getStationCards(page).first()).toBeVisible();
    await waitForMap(page);
    await network.setOffline(true);
    await capture('offline');
    await getStationCards(page).first().click();
    await capture('detail-offline');
  });
});

test('poor accuracy', async ({ page, stack, signIn, capture }) => {
  await allowPosition(page, stack.samplePosition, 900);
  await signIn(accounts.manager, 'finder');
  await expect(getStationCards(page).first()).toBeVisible();
  await capture('poor-accuracy');
});

test('no stations and outside the road data', async ({ page, signIn, capture }) => {
  await allowPosition(page, OPEN_COUNTRY);
  await signIn(accounts.driver);
  await expect(page.getByText('No stations within 10 mi')).toBeVisible();
  await capture('no-stations');
  await page.getByRole('button', { name: 'Search a destination' }).click();
  await choosePlace(page, 'briarwood', 'Briarwood, IA');
  await expect(page.getByText('Outside our road map')).toBeVisible();
  await capture('outside-road-data');
  await page.getByRole('tab', { name: 'Along the route' }).click();
  await expect(page.getByText('No route to search along')).toBeAttached();
  await capture('along-route-refused');
});

test('permission blocked', async ({ page, signIn, capture }) => {
  await page.addInitScript(() => localStorage.setItem('preview.locationPermission', 'blocked'));
  await signIn(accounts.driver);
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await capture('start-prompt-blocked');
});

test('permission denied', async ({ page, stack, signIn, capture }) => {
  await signIn(accounts.driver);
  await expect(page.getByText('Where are you starting?')).toBeVisible();
  await capture('start-prompt');
  await page.getByRole('button', { name: 'Enter a start address' }).click();
  await choosePlace(page, stack.sampleStartAddress, /^1120 Oak Street/);
  await expect(getStationCards(page).first()).toBeVisible();
  await waitForMap(page);
  await capture('typed-start');
  await page.getByRole('button', { name: /Change start$/ }).click();
  await expect(page.getByRole('button', { name: 'Use my location' })).toBeVisible();
  await capture('search-start');
});
