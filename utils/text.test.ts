import { formatCount, getInitials } from './text';

it.each([
  [1, '1 card'],
  [1200, '1,200 cards'],
])('formats a count of %d', (count, expected) => {
  expect(formatCount(count, 'card')).toBe(expected);
});

it.each([
  [' maria de la cruz ', 'MC'],
  ['Cher', 'C'],
  ['𠮷田 Ken', '𠮷K'],
  ['', ''],
])('takes the initials of %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
