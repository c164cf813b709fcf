import { expect, test } from 'vitest';
import { amountCell, countCell, priceCell } from './numbers';

const shown = (result) => result.code ?? result;

test.for([
  ['12.5', '12.50'],
  ['12,50', '12.50'],
  ['EC$12.50', '12.50'],
  ['12.50 XCD', '12.50'],
  ['$ 12', '12.00'],
  ['.5', '0.50'],
  ['0.500', '0.50'],
  ['1,250.00', '1250.00'],
  ['1.250,5', '1250.50'],
  ['1\u00a0250,50', '1250.50'],
  ['1.25E+03', '1250.00'],
  ['１２．５', '12.50'],
  ['1,250', 'AMBIGUOUS_NUMBER'],
  ['12.500', 'AMBIGUOUS_NUMBER'],
  ['0.125', 'FRACTION_OF_A_CENT'],
  ['1,000,000', 'NUMBER_TOO_LARGE'],
  ['US$12.50', 'NOT_IN_XCD'],
  ['$12.50 usd', 'NOT_IN_XCD'],
  ['EC$27 US$10', 'NOT_AN_AMOUNT'],
  ['€12', 'NOT_AN_AMOUNT'],
  ['-5', 'NOT_AN_AMOUNT'],
  ['12,34.50', 'NOT_AN_AMOUNT'],
  ['#N/A', 'NOT_AN_AMOUNT'],
  ['$', 'NOT_AN_AMOUNT'],
])('the price %s reads as %s', ([cell, expected]) => {
  expect(shown(priceCell(cell))).toBe(expected);
});

test('an amount keeps the dollar that it names', () => {
  expect(amountCell('U.S. $15')).toEqual({ amount: '15.00', currency: 'USD' });
  expect(amountCell('$15')).toEqual({ amount: '15.00', currency: undefined });
});

test.for([
  ['0', 0],
  ['12.0', 12],
  ['1,200', 1200],
  ['1.200', 'AMBIGUOUS_NUMBER'],
  ['2.5', 'NOT_A_COUNT'],
  ['-1', 'NOT_A_COUNT'],
  ['12 cases', 'NOT_A_COUNT'],
  ['5001', 'NUMBER_TOO_LARGE'],
])('the count %s reads as %s', ([cell, expected]) => {
  expect(shown(countCell(5000)(cell))).toBe(expected);
});
