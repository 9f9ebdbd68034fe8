import { describeOpenStatus, formatOpeningHours } from './openingHours';

const NOW = Date.parse('2026-09-08T18:00:00Z');

it.each([
  ['24/7', ['Open 24 hours, every day']],
  ['Mo-Su 00:00-24:00', ['Open 24 hours, every day']],
  ['06:00-22:00', ['Every day 6 AM – 10 PM']],
  ['Mo-Sa 05:30-02:00', ['Mon – Sat 5:30 AM – 2 AM']],
  ['Mo-Fr 00:00-24:00; Sa,Su 12:00-24:00', ['Mon – Fri 24 hours', 'Sat, Sun 12 PM – 12 AM']],
  ['Su off; PH off;', ['Sun closed', 'Holidays closed']],
])('formats hours=%j', (hours, expected) => {
  expect(formatOpeningHours(hours)).toEqual(expected);
});

it.each([
  [true, null, /^Open 24 hours$/],
  [false, null, /^Closed$/],
  [true, '2026-09-09T02:00:00Z', /^Open until 10:00\sPM$/],
  [false, '2026-09-10T10:00:00Z', /^Closed until Sep 10, 6:00\sAM$/],
])('describes isOpen=%s with changesAt=%s', (isOpen, changesAt, expected) => {
  expect(describeOpenStatus({ isOpen, changesAt }, 'America/New_York', NOW)).toMatch(expected);
});
