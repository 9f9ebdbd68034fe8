import { describeLimitPreview, formatCardName, formatFuels } from './cards';

const PREVIEW = {
  dayCount: 30,
  purchaseCount: 9,
  cutShortCount: 0,
  cutShortAmount: '0.00',
  disallowedFuelCount: 0,
};

it.each([
  [{ purchaseCount: 0 }, 'This card has no purchases in the last 30 days to compare with.'],
  [{}, 'These limits would have covered every purchase in the last 30 days.'],
  [
    { cutShortCount: 1, cutShortAmount: '12.50' },
    'These limits would have cut short 1 purchase in the last 30 days, by $12.50 in all.',
  ],
  [{ disallowedFuelCount: 2 }, "2 purchases in the last 30 days used a fuel that isn't selected."],
])('describes the limit preview %j', (overrides, expectedText) => {
  expect(describeLimitPreview({ ...PREVIEW, ...overrides })).toBe(expectedText);
});

it('names a card that has no digits yet', () => {
  expect(formatCardName(null)).toBe('New card');
});

it('summarizes a list of fuels', () => {
  expect(formatFuels([])).toBe('None');
  expect(formatFuels(['regular', 'diesel'])).toBe('Regular, Diesel');
  expect(formatFuels(['regular', 'midgrade', 'premium', 'diesel'])).toBe('All fuels');
});
