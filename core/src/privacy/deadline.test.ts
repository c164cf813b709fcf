import { expect, test } from 'vitest';
import { daysLeftToDelete } from './deadline';

test.each([
  ['2027-01-08T23:59-04:00', 30],
  ['2027-01-09T00:00-04:00', 29],
  ['2027-02-07T08:00-04:00', 0],
  ['2027-02-09T08:00-04:00', -2],
])('asked late on 8 January, at %s there are %i days left', (now, days) => {
  expect(daysLeftToDelete('2027-01-08T22:00-04:00', now)).toBe(days);
});
