// react-native-web ignores the system's text size and the props that limit it or shrink a text.
// This module applies them to the rendered elements, as a phone would.
import { Dimensions, type TextProps } from 'react-native';

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span';
const SCALED_ATTRIBUTE = 'data-scaled-text';
const SHRINK_FACTOR = 0.97;
const MIN_FONT_SIZE = 4;

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

let fontScale = 1;

// Registered before the app's listeners, which receive the same object.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = fontScale;
});

const styleSheet = new CSSStyleSheet();
styleSheet.replaceSync(`[${SCALED_ATTRIBUTE}] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}`);
document.adoptedStyleSheets.push(styleSheet);

/** These props never reach the DOM, so they are read from the nearest component that has one. */
function findTextProp<Name extends keyof TextProps>(element: Element, name: Name): TextProps[Name] {
  let fiber: Fiber | null = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  )?.[1];
  while (fiber && fiber.memoizedProps?.[name] === undefined) fiber = fiber.return;
  return fiber?.memoizedProps?.[name];
}

function getMultiplier(element: Element): number {
  if (findTextProp(element, 'allowFontScaling') === false) return 1;
  return Math.min(fontScale, findTextProp(element, 'maxFontSizeMultiplier') ?? fontScale);
}

function isOverflowing(element: HTMLElement): boolean {
  const range = document.createRange();
  range.selectNodeContents(element);
  const isTooWide = range.getBoundingClientRect().width > element.getBoundingClientRect().width;
  return isTooWide || element.scrollHeight > element.clientHeight + 1;
}

function shrinkToFit(element: HTMLElement): void {
  let fontSize = parseFloat(getComputedStyle(element).fontSize);
  while (isOverflowing(element) && fontSize > MIN_FONT_SIZE) {
    fontSize *= SHRINK_FACTOR;
    element.style.setProperty('--scaled-font-size', `${fontSize}px`);
  }
}

export function scaleRenderedText(): void {
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  elements.forEach((element) => element.removeAttribute(SCALED_ATTRIBUTE));
  const scaledSizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = (size: string) =>
      size === 'normal' ? size : `${parseFloat(size) * getMultiplier(element)}px`;
    return { element, fontSize: scale(fontSize), lineHeight: scale(lineHeight) };
  });
  for (const { element, fontSize, lineHeight } of scaledSizes) {
    element.style.setProperty('--scaled-font-size', fontSize);
    element.style.setProperty('--scaled-line-height', lineHeight);
    element.setAttribute(SCALED_ATTRIBUTE, '');
  }
  elements.filter((element) => findTextProp(element, 'adjustsFontSizeToFit')).forEach(shrinkToFit);
}

export function setFontScale(scale: number): void {
  fontScale = scale;
  window.visualViewport?.dispatchEvent(new Event('resize'));
  scaleRenderedText();
}
