import { roundUpAxisMaximum } from './chartScale';

it.each([
  [-Infinity, 10],
  [0, 10],
  [100, 100],
  [101, 120],
  [1337.5, 1600],
  [999_999, 1_000_000],
])('rounds %d up to %d', (value, expected) => {
  expect(roundUpAxisMaximum(value)).toBe(expected);
});
