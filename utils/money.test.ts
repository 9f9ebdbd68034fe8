import * as fc from 'fast-check';

import {
  formatGallons,
  formatMoney,
  formatPricePerGallon,
  formatWholeMoney,
  parseMoney,
  toCents,
} from './money';

describe('parseMoney', () => {
  it.each([
    ['$1,200.50', '1200.50'],
    [' 200 ', '200.00'],
    ['$ 5.5', '5.50'],
    ['.5', '0.50'],
    ['12.', '12.00'],
    ['007', '7.00'],
    ['0', '0.00'],
  ])('reads %j as %s', (text, expected) => {
    expect(parseMoney(text)).toBe(expected);
  });

  it.each(['', '$', '.', '1.005', '12,50', '0,500', '1.200,50', '-5', '1e3', '1 200', 'ten'])(
    'rejects %j',
    (text) => {
      expect(parseMoney(text)).toBeNull();
    },
  );

  it('reads back every formatted amount', () => {
    fc.assert(
      fc.property(fc.nat(99_999_999_999), (cents) => {
        expect(toCents(parseMoney(formatMoney(cents / 100)) ?? NaN)).toBe(cents);
      }),
    );
  });
});

it.each([
  [formatMoney, '-1200.5', '−$1,200.50'],
  [formatWholeMoney, '10000.00', '$10,000'],
  [formatWholeMoney, '500.25', '$500.25'],
  [formatPricePerGallon, '3.400', '$3.400'],
  [formatGallons, '15.000', '15.000 gal'],
])('%p formats %s as %s', (format, amount, expected) => {
  expect(format(amount)).toBe(expected);
});
