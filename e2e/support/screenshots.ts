import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/stack/paths';

export const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

// Layout callbacks and Reanimated transitions emit no event that a test could wait for.
const LAYOUT_SETTLE_MS = 600;

const DARK_QUERY = '(prefers-color-scheme: dark)';

const HIDE_DEV_CONTROLS = '[data-dev-control] { visibility: hidden }';

// Consecutive variants differ in one property, so each needs one re-render.
export const VARIANTS = [
  { suffix: '.390-light.png', viewport: LARGE_PHONE, colorScheme: 'light' },
  { suffix: '.390-dark.png', viewport: LARGE_PHONE, colorScheme: 'dark' },
  { suffix: '.320-dark.png', viewport: SMALL_PHONE, colorScheme: 'dark' },
  { suffix: '.320-light.png', viewport: SMALL_PHONE, colorScheme: 'light' },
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
  await page.waitForTimeout(LAYOUT_SETTLE_MS);
}

/** Saves the page's current state in every variant, then restores the first variant. */
export async function captureVariants(page: Page, feature: string, name: string): Promise<void> {
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    const file = path.join(SCREENSHOT_DIRECTORY, feature, name + variant.suffix);
    await page.screenshot({ path: file, animations: 'disabled', style: HIDE_DEV_CONTROLS });
  }
  await applyVariant(page, VARIANTS[0]);
}
