import Big from 'big.js';
import { type Currency, type Money, money, Price } from '../money';
import { type CellReader, Unreadable } from './problems';

/** Each way of writing either dollar, and the bare sign, which names neither. */
export const CURRENCY_MARKS =
  /(?<![a-z])(?:(?:xcd|ecd|usd|e\.?c\.?|u\.?s\.?)(?![a-z])(?: ?\$)?)|\$/gi;

/** The dollar that a cell or a heading names, if it names one. */
export function currencyIn(text: string): Currency | undefined {
  const mark = text
    .normalize('NFKC')
    .match(CURRENCY_MARKS)
    ?.find((found) => found !== '$');
  if (!mark) return undefined;
  return /^u/i.test(mark) ? 'USD' : 'XCD';
}

/** `1,250` is 1250 in Basseterre and 1.25 in Madrid, and `1.250` is the reverse. */
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Each captures the whole part, the decimals and an exponent. */
const NOTATIONS = [
  /^(?=[.,]?\d)(\d{0,20})(?:[.,](\d{0,20}))?(e[+-]?\d\d?)?$/i,
  /^([1-9]\d{0,2}(?:[, ]\d{3}){1,6})(?:\.(\d{1,20}))?$/,
  /^([1-9]\d{0,2}(?:[. ]\d{3}){1,6})(?:,(\d{1,20}))?$/,
];

function readNumber(written: string): Big | Unreadable | undefined {
  if (THOUSANDS_OR_DECIMALS.test(written)) return new Unreadable('AMBIGUOUS_NUMBER');
  const parts = NOTATIONS.map((notation) => notation.exec(written)).find(Boolean);
  if (!parts) return undefined;
  const [, whole = '', decimals = '', exponent = ''] = parts;
  return Big(`0${whole.replace(/\D/g, '')}.${decimals}0${exponent}`);
}

export interface WrittenAmount {
  /** Not converted: it is in whichever dollar the cell, its heading or its sender names. */
  amount: string;
  currency: Currency | undefined;
}

/** An amount in either dollar: `12.5`, `12,50`, `US$12.50`, `1,250.00`. */
export function amountCell(cell: string): WrittenAmount | Unreadable {
  const number = readNumber(cell.normalize('NFKC').replace(CURRENCY_MARKS, '\t').trim());
  if (!number) return new Unreadable('NOT_AN_AMOUNT');
  if (number instanceof Unreadable) return number;
  const amount = money(number);
  if (!number.eq(amount)) return new Unreadable('FRACTION_OF_A_CENT');
  if (!Price.allows(amount)) return new Unreadable('NUMBER_TOO_LARGE', '999999.99');
  return { amount, currency: currencyIn(cell) };
}

/** An amount that must be in EC$. */
export function priceCell(cell: string): Money | Unreadable {
  const written = amountCell(cell);
  if (written instanceof Unreadable) return written;
  return written.currency === 'USD' ? new Unreadable('NOT_IN_XCD') : written.amount;
}

export function countCell(max: number): CellReader<number> {
  return (cell) => {
    // Nobody counts jars to three decimal places, so here `1,250` is not in doubt.
    const number = readNumber(cell.normalize('NFKC').replace(/^([1-9]\d{0,2}),(\d{3})$/, '$1$2'));
    if (number instanceof Unreadable) return number;
    if (!number?.mod(1).eq(0)) return new Unreadable('NOT_A_COUNT');
    return number.gt(max) ? new Unreadable('NUMBER_TOO_LARGE', max) : number.toNumber();
  };
}
