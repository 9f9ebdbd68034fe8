import fs from 'node:fs';
import path from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/stack/paths';
import { findAccessibilityProblems, findTextProblems } from './screenAudit';

export const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

// Layout callbacks and Reanimated transitions emit no event that a test could wait for.
const LAYOUT_SETTLE_MS = 300;

const DARK_QUERY = '(prefers-color-scheme: dark)';

const HIDE_DEV_CONTROLS = '[data-dev-control] { visibility: hidden }';

export const VARIANTS = [
  { suffix: '.390-light.png', viewport: LARGE_PHONE, colorScheme: 'light', fontScale: 1 },
  { suffix: '.390-dark.png', viewport: LARGE_PHONE, colorScheme: 'dark', fontScale: 1 },
  { suffix: '.320-dark.png', viewport: SMALL_PHONE, colorScheme: 'dark', fontScale: 1 },
  { suffix: '.320-light.png', viewport: SMALL_PHONE, colorScheme: 'light', fontScale: 1 },
  { suffix: '.390-text-200.png', viewport: LARGE_PHONE, colorScheme: 'light', fontScale: 2 },
] as const;

/**
 * Chromium drops a media query's change event when a render reads `matches` first. Sharing one
 * MediaQueryList lets `applyVariant` dispatch that event again.
 */
export async function shareColorSchemeQuery(page: Page): Promise<void> {
  await page.addInitScript((darkQuery) => {
    const { matchMedia } = window;
    const sharedList = matchMedia(darkQuery);
    window.matchMedia = (query) => (query === darkQuery ? sharedList : matchMedia(query));
  }, DARK_QUERY);
}

async function applyVariant(page: Page, variant: (typeof VARIANTS)[number]): Promise<void> {
  await page.setViewportSize(variant.viewport);
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.evaluate((darkQuery) => {
    const list = matchMedia(darkQuery);
    list.dispatchEvent(new MediaQueryListEvent('change', { matches: list.matches }));
  }, DARK_QUERY);
  // The console and the gateway are plain web pages, which have no simulator.
  await page.evaluate((scale) => window.simulator?.setFontScale(scale), variant.fontScale);
  await page.waitForTimeout(LAYOUT_SETTLE_MS);
  await page.evaluate(() => window.simulator?.scaleRenderedText());
  await page.waitForTimeout(LAYOUT_SETTLE_MS);
}

/**
 * Saves the page's current state in every variant, with the outline that a screen reader gets, and
 * audits it. A problem fails the scenario without stopping it.
 */
export async function captureVariants(
  page: Page,
  feature: string,
  name: string,
  scrollTarget?: Locator,
): Promise<void> {
  const basePath = path.join(SCREENSHOT_DIRECTORY, feature, name);
  const problems: string[] = [];
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    // Without `container`, Chromium would also scroll a sheet's clipped ancestors.
    const scrollOptions = { block: 'start', container: 'nearest' } as const;
    await scrollTarget?.evaluate(
      (element, options) => element.scrollIntoView(options),
      scrollOptions,
    );
    const file = basePath + variant.suffix;
    await page.screenshot({ path: file, animations: 'disabled', style: HIDE_DEV_CONTROLS });
    const textProblems = await findTextProblems(page);
    problems.push(...textProblems.map((problem) => `${path.basename(file)}: ${problem}`));
  }
  await applyVariant(page, VARIANTS[0]);
  fs.writeFileSync(`${basePath}.outline.txt`, await page.locator('body').ariaSnapshot());
  problems.push(...(await findAccessibilityProblems(page)));
  expect.soft(problems, `problems in ${feature}/${name}`).toEqual([]);
}
