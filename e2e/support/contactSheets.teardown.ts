import fs from 'node:fs';
import path from 'node:path';

import { test } from '@playwright/test';

import { SCREENSHOT_DIRECTORY, VARIANTS } from './screenshots';

const SHEET_DIRECTORY = path.join(SCREENSHOT_DIRECTORY, 'sheets');
const STATES_PER_SHEET = 2;

const SHEET_STYLE = `
  body { display: inline-grid; gap: 16px; margin: 0; padding: 16px; background: #80858f; }
  figure { display: grid; grid-template-columns: repeat(${VARIANTS.length}, auto); gap: 12px; margin: 0; }
  figcaption { grid-column: 1 / -1; color: #fff; font: bold 24px sans-serif; }`;

function listStateNames(feature: string): string[] {
  const { suffix } = VARIANTS[0];
  return fs
    .readdirSync(path.join(SCREENSHOT_DIRECTORY, feature))
    .filter((fileName) => fileName.endsWith(suffix))
    .map((fileName) => path.basename(fileName, suffix));
}

function renderState(feature: string, name: string): string {
  const images = VARIANTS.map(({ suffix }) =>
    path.join(SCREENSHOT_DIRECTORY, feature, name + suffix),
  )
    .filter((file) => fs.existsSync(file))
    .map((file) => `<img src="data:image/png;base64,${fs.readFileSync(file, 'base64')}">`);
  return `<figure><figcaption>${feature}/${name}</figcaption>${images.join('')}</figure>`;
}

test('builds the contact sheets', async ({ page }) => {
  test.setTimeout(0);
  fs.rmSync(SHEET_DIRECTORY, { recursive: true, force: true });
  fs.mkdirSync(SCREENSHOT_DIRECTORY, { recursive: true });
  for (const feature of fs.readdirSync(SCREENSHOT_DIRECTORY)) {
    const names = listStateNames(feature);
    for (let index = 0; index < names.length; index += STATES_PER_SHEET) {
      const sheetNames = names.slice(index, index + STATES_PER_SHEET);
      const figures = sheetNames.map((name) => renderState(feature, name));
      await page.setContent(`<!doctype html><style>${SHEET_STYLE}</style>${figures.join('')}`);
      const file = path.join(SHEET_DIRECTORY, `${feature}-${index / STATES_PER_SHEET + 1}.png`);
      await page.locator('body').screenshot({ path: file });
      console.log(`${path.relative(process.cwd(), file)}: ${sheetNames.join(', ')}`);
    }
  }
});
