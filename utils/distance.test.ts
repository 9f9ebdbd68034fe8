import { formatDistance, formatDuration, formatSpokenDistance } from './distance';

it.each([
  [0.008, '40 ft'],
  [0.066, '350 ft'],
  [0.1, '0.1 mi'],
  [46.82, '46.8 mi'],
  [99.97, '100 mi'],
  [1204.4, '1,204 mi'],
])('formats %d miles as %s', (miles, expected) => {
  expect(formatDistance(miles)).toBe(expected);
});

it.each([
  [0.095, '500 feet'],
  [0.25, 'a quarter mile'],
  [0.75, 'three quarters of a mile'],
  [12.2, '12 miles'],
])('speaks %d miles as %s', (miles, expected) => {
  expect(formatSpokenDistance(miles)).toBe(expected);
});

it.each([
  [5, '1 min'],
  [3590, '1 hr'],
  [3900, '1 hr 5 min'],
])('formats %d seconds as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});
