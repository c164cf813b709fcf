import fc from 'fast-check';
import { expect, test } from 'vitest';
import { changeDue, formatAsUsd, fromCents, likelyTenders, money } from '.';

const fares = fc.integer({ min: 1, max: 200_000 }).map((cents) => fromCents(cents));

test.each([
  ['41.00', '20.00', 'USD', '13.00'],
  ['41.00', '50.00', 'XCD', '9.00'],
  ['27.28', '10.00', 'USD', '-0.28'],
  ['41.01', '41.00', 'XCD', '-0.01'],
])('a fare of %s paid with %s in %s leaves %s', (fare, tendered, currency, change) => {
  expect(changeDue(fare, tendered, currency)).toBe(change);
});

test('the US$ price that is shown settles the fare exactly', () => {
  fc.assert(
    fc.property(fares, (fare) => {
      const shown = formatAsUsd(fare).replace('US$', '');
      expect(changeDue(fare, shown, 'USD')).toBe('0.00');
    }),
    { seed: 1 },
  );
});

test('every likely tender covers the fare', () => {
  expect(likelyTenders('41.00', 'USD')).toEqual([20, 50, 100]);
  expect(likelyTenders('41.00', 'XCD')).toEqual([45, 50, 60, 100]);
  fc.assert(
    fc.property(fares, fc.constantFrom('XCD', 'USD'), (fare, currency) =>
      likelyTenders(fare, currency).every(
        (each) => Number(changeDue(fare, money(each), currency)) >= 0,
      ),
    ),
    { seed: 1 },
  );
});
