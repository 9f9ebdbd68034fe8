import { buildPrice, buildStation } from '@/testing/stations';

import { buildStationPins, describeSaving, findBestStationId, isPriceOutdated } from './stations';

const HOUR_MS = 3_600_000;

it('ages a cached price past 48 hours', () => {
  const price = buildPrice();
  const observedAt = Date.parse(price.observedAt);

  expect(isPriceOutdated(price, observedAt + 48 * HOUR_MS)).toBe(false);
  expect(isPriceOutdated(price, observedAt + 49 * HOUR_MS)).toBe(true);
});

it('prefers the lowest total cost to the lowest net price', () => {
  const stations = [
    buildStation({ id: 'far', price: buildPrice({ net: '3.399' }), totalCost: '74.10' }),
    buildStation({ id: 'near', price: buildPrice({ net: '3.499' }), totalCost: '70.68' }),
  ];

  expect(findBestStationId(stations)).toBe('near');
});

it('ranks an unreachable station after one with a total cost', () => {
  const stations = [
    buildStation({ id: 'reachable', totalCost: '74.10' }),
    buildStation({ id: 'unreachable' }),
  ];

  expect(findBestStationId(stations)).toBe('reachable');
});

it('builds pins cheapest first, and mutes outdated and missing prices', () => {
  const pins = buildStationPins([
    buildStation({ price: null }),
    buildStation({ price: buildPrice({ net: '3.599', isOutdated: true }) }),
    buildStation({ price: buildPrice({ net: '3.499' }) }),
    buildStation({ price: buildPrice({ net: '3.399' }) }),
  ]);

  expect(pins.map(({ label, tone }) => [label, tone])).toEqual([
    ['$3.399', 'best'],
    ['$3.499', 'standard'],
    ['$3.599', 'muted'],
    ['No price', 'muted'],
  ]);
});

it.each([
  ['4.20', 'Saves $4.20 against the nearest'],
  ['-3.42', '$3.42 more than the nearest'],
  ['0.00', 'Same as the nearest'],
  [null, 'Nearest station'],
])('describes saving=%s', (saving, expected) => {
  expect(describeSaving(saving)).toBe(expected);
});
