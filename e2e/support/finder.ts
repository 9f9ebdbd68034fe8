import { expect, type Locator, type Page } from '@playwright/test';

export async function allowPosition(
  page: Page,
  { lat, lng }: { lat: number; lng: number },
  accuracy = 10,
): Promise<void> {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy });
}

export function getStationCards(page: Page): Locator {
  return page.getByTestId('station-card');
}

/** The text of each mounted card, from top to bottom. The list recycles its elements. */
export async function readStationCards(page: Page): Promise<string[]> {
  await expect(getStationCards(page).first()).toBeVisible();
  return getStationCards(page).evaluateAll((cards) =>
    cards
      .filter((card) => card.checkVisibility({ opacityProperty: true }))
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map((card) => (card as HTMLElement).innerText),
  );
}

/** Scrolls the list until the station's card is mounted, and opens its detail. */
export async function openStation(page: Page, name: string): Promise<Locator> {
  const card = getStationCards(page).filter({ hasText: name }).first();
  await page.getByRole('button', { name: 'Show list' }).click();
  await expect(getStationCards(page).nth(3)).toBeInViewport({ ratio: 1 });
  await getStationCards(page).first().hover();
  await expect(async () => {
    if ((await card.count()) === 0) await page.mouse.wheel(0, 400);
    await expect(card).toBeAttached({ timeout: 500 });
  }).toPass();
  await card.click();
  return page.getByRole('dialog', { name });
}

export async function choosePlace(page: Page, text: string, label: string | RegExp): Promise<void> {
  await page.getByRole('searchbox').fill(text);
  await page.getByRole('button', { name: label, exact: true }).first().click();
}

export async function chooseBriarwood(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Search a destination' }).click();
  await choosePlace(page, 'briarwood', 'Briarwood, IA');
  await expect(getStationCards(page).first()).toContainText('by road');
}

export async function sortByTotalCost(page: Page, gallons: string, mpg: string): Promise<void> {
  await page.getByRole('radio', { name: 'Total cost' }).click();
  await page.getByLabel('Gallons you buy').fill(gallons);
  await page.getByLabel('Miles per gallon').fill(mpg);
  await page.getByRole('button', { name: 'Sort by total cost' }).click();
  await expect(page.getByText('Lowest total')).toBeVisible();
}

export async function waitForMap(page: Page): Promise<void> {
  await expect(page.getByTestId('map').last()).toHaveAttribute('data-idle', 'true');
}
