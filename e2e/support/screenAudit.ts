import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** The axe rules whose violations a phone's screen reader would meet too. */
const SCREEN_READER_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'empty-heading',
  'image-alt',
  'label',
  'link-name',
  'nested-interactive',
  'role-img-alt',
  'select-name',
];

/** A longer word, such as an email address, cannot fit on one line of a phone. */
const MAX_UNBROKEN_WORD_LENGTH = 16;

/** Lists controls without a name, and controls nested in another. */
export async function findAccessibilityProblems(page: Page): Promise<string[]> {
  // expo-checkbox draws its mark with a focusable input in a browser, but not on a phone.
  await page
    .locator('[role="checkbox"] input')
    .evaluateAll((inputs) => inputs.forEach((input) => input.setAttribute('disabled', '')));
  const { violations } = await new AxeBuilder({ page })
    .withRules(SCREEN_READER_RULES)
    .exclude('[data-dev-control]')
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ help, nodes }) => nodes.map(({ html }) => `${help}: ${html}`));
}

/** Lists words that are split across lines, and amounts that are cut off. */
export function findTextProblems(page: Page): Promise<string[]> {
  return page.evaluate((maxWordLength) => {
    const problems = new Set<string>();
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const block = node.parentElement?.closest('[dir="auto"]');
      if (!block?.checkVisibility({ visibilityProperty: true })) continue;
      const bounds = block.getBoundingClientRect();
      for (const { 0: word, index } of (node.textContent ?? '').matchAll(/[^\s/–—-]+/g)) {
        const range = document.createRange();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineCount = new Set([...range.getClientRects()].map(({ top }) => top)).size;
        if (lineCount > 1 && word.length <= maxWordLength) problems.add(`"${word}" is split`);
        const { right, top } = range.getBoundingClientRect();
        const isCutOff = right > bounds.right + 1 || top >= bounds.bottom - 1;
        if (isCutOff && word.includes('$')) problems.add(`"${word}" is cut off`);
      }
    }
    return [...problems];
  }, MAX_UNBROKEN_WORD_LENGTH);
}
