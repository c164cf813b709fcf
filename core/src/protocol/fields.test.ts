import { expect, test } from 'vitest';
import { Instant } from './fields';

test.each([
  '2027-02-11T00:00:00.000Z',
  '2027-02-11T00:00:00Z',
  '2027-02-10T24:00:00.000Z',
  '2027-02-10T20:00:00.000-04:00',
])('the time %s comes out in the one form that sorts as text', (time) => {
  expect(Instant(time)).toBe('2027-02-11T00:00:00.000Z');
});
