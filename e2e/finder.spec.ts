import { accounts, expect, test } from './support';
import { createActiveCard } from './support/cards';
import {
  allowPosition,
  chooseBriarwood,
  choosePlace,
  getStationCards,
  openStation,
  readStationCards,
  sortByTotalCost,
  waitForMap,
} from './support/finder';

function readNumber(text: string, pattern: RegExp): number {
  const match = pattern.exec(text);
  if (!match) throw new Error(`pattern=${pattern} does not match text=${JSON.stringify(text)}`);
  return Number(match[1]);
}

function expectAscending(values: number[]): void {
  expect(values.length).toBeGreaterThanOrEqual(3);
  expect(values).toEqual([...values].sort((first, second) => first - second));
}

test('acceptance 2: denied permission prompts for a start address', async ({
  page,
  stack,
  signIn,
}) => {
  const searchUrls: string[] = [];
  page.on('request', (request) => {
    if (request.url().includes('/stations?')) searchUrls.push(request.url());
  });
  await signIn(accounts.driver);

  await expect(page.getByText('Location access is off')).toBeVisible();
  await expect(page.getByTestId('map')).toHaveCount(0);
  expect(searchUrls).toEqual([]);

  await page.getByRole('button', { name: 'Enter a start address' }).click();
  await choosePlace(page, stack.sampleStartAddress, /^1120 Oak Street/);
  await expect(getStationCards(page).first()).toBeVisible();
});

test.describe('with location allowed', () => {
  test.beforeEach(({ page, stack }) => allowPosition(page, stack.samplePosition));

  test('acceptance 1: stations are sorted by net price, with posted price and discount', async ({
    page,
    signIn,
  }) => {
    await signIn(accounts.driver);

    const prices = (await readStationCards(page)).slice(0, 5).map((text) => ({
      net: readNumber(text, /^\$(\d\.\d{3})$/m),
      posted: readNumber(text, /\$(\d\.\d{3}) posted/),
      discount: text.includes('No discount') ? 0 : readNumber(text, /\$(\d\.\d{3}) off/),
    }));

    expectAscending(prices.map(({ net }) => net));
    for (const { net, posted, discount } of prices) expect(net).toBeCloseTo(posted - discount, 4);
  });

  test('acceptance 3: stations at a destination show the route distance', async ({
    page,
    signIn,
  }) => {
    await signIn(accounts.driver);

    await chooseBriarwood(page);

    for (const text of await readStationCards(page)) {
      const miles = readNumber(text, /([\d.]+) mi by road/);
      expect(miles).toBeGreaterThan(30);
      expect(miles).toBeLessThan(60);
    }
  });

  test('acceptance 4: a price observed 3 days ago may be outdated', async ({ page, signIn }) => {
    await signIn(accounts.driver);

    const detail = await openStation(page, 'Hilltop Gas & Grocery');

    await expect(detail.getByText('Updated 3 days ago')).toBeVisible();
    await expect(detail.getByText('May be outdated').first()).toBeVisible();
  });

  test('an amenity filter narrows the list', async ({ page, signIn }) => {
    await signIn(accounts.driver);
    await expect(page.getByText('14 stations')).toBeVisible();

    await page.getByRole('button', { name: 'Filters' }).click();
    await page.getByRole('checkbox', { name: 'Showers' }).click();
    await page.getByRole('button', { name: 'Show 2 stations' }).click();

    await expect(page.getByText('2 stations', { exact: true })).toBeVisible();
  });

  test('dragging the slider changes the radius', async ({ page, signIn }) => {
    await signIn(accounts.driver);
    await page.getByRole('button', { name: 'Filters' }).click();
    const slider = page.getByRole('slider', { name: 'Search radius in miles' });

    await slider.hover({ position: { x: 75, y: 22 } });
    await page.mouse.down();
    await slider.hover({ position: { x: 355, y: 22 } });
    await page.mouse.up();

    await expect(page.getByText('within 50 mi')).toBeVisible();
  });

  test('a map pin opens its station', async ({ page, signIn }) => {
    await signIn(accounts.driver);
    await expect(getStationCards(page).first()).toBeVisible();
    await waitForMap(page);

    await page
      .getByRole('button', { name: /^Map pin, .*\$\d\.\d{3}$/ })
      .first()
      .click();

    await expect(page.getByRole('dialog').getByText('Diesel net price')).toBeVisible();
  });

  test('a location report is sent with the position', async ({ page, signIn, createFleet }) => {
    await signIn((await createFleet()).driver);
    const detail = await openStation(page, "Sawyer's Garage");
    await detail.getByRole('button', { name: 'Report wrong location' }).click();
    await page.getByLabel('Where is it really?').fill('Across the road');
    await expect(page.getByRole('checkbox', { name: 'Include my current position' })).toBeChecked();

    const request = page.waitForRequest(/location-reports/);
    await page.getByRole('button', { name: 'Send report' }).click();

    await expect(page.getByText('Your report was sent')).toBeVisible();
    expect((await request).postDataJSON()).toMatchObject({ lat: expect.any(Number) });
  });

  test('the stored list is shown after a restart, before any response', async ({
    page,
    signIn,
    network,
  }) => {
    await signIn(accounts.driver);
    await expect(page.getByText('14 stations')).toBeVisible();
    await page.waitForFunction(() => JSON.stringify(localStorage).includes('totalCount'));

    await network.stall('/stations');
    await page.reload();

    await expect(page.getByText('14 stations')).toBeVisible();
    await network.setOffline(true);
    await expect(page.getByText(/Offline · Showing data from/)).toBeVisible();
  });

  test('the total cost sort asks for the fill-up once', async ({ page, signIn }) => {
    await signIn(accounts.driver);

    await sortByTotalCost(page, '100', '6.5');

    const cards = (await readStationCards(page)).slice(0, 4);
    expectAscending(cards.map((text) => readNumber(text, /\$([\d.]+)\s+total/)));
    expect(cards[0]).toMatch(/Saves \$[\d.]+ against the nearest|Nearest station/);
    await page.reload();
    await expect(page.getByText('100 gal · 6.5 mpg')).toBeVisible();
  });

  test('stations along the route are listed by miles ahead', async ({ page, signIn }) => {
    await signIn(accounts.driver);
    await chooseBriarwood(page);

    await page.getByRole('tab', { name: 'Along the route' }).click();

    await expect(getStationCards(page).first()).toContainText(/ahead.*detour/s);
    const cards = (await readStationCards(page)).filter((text) => text.includes('mi ahead'));
    expectAscending(cards.map((text) => readNumber(text, /([\d.]+) mi ahead/)));
    await expect(page.getByTestId('map')).not.toHaveAttribute('data-route-point-count', '0');
  });

  test('station detail says how many gallons the card covers', async ({
    page,
    signIn,
    createFleet,
    devApi,
  }) => {
    const fleet = await createFleet();
    await createActiveCard(devApi, fleet);
    await signIn(fleet.driver);

    const detail = await openStation(page, 'Longhaul Travel Center');

    await expect(detail.getByText(/^Up to \d+ gal on your card$/)).toBeVisible();
  });

  test('station detail names the limit that blocks the card', async ({
    page,
    signIn,
    createFleet,
    devApi,
  }) => {
    const fleet = await createFleet();
    await createActiveCard(devApi, fleet, { perTxnLimit: '0' });
    await signIn(fleet.driver);

    const detail = await openStation(page, 'Longhaul Travel Center');

    await expect(detail.getByRole('alert')).toContainText(/won't work here now.*limit/s);
  });
});
