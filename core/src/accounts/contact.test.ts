import { type } from 'arktype';
import { describe, expect, test } from 'vitest';
import { Email, formatPhone, Phone, SignInCode } from './contact';

describe('an e-mail address', () => {
  test.each([
    ' Ann@Example.COM\n',
    'mailto:ann@example.com',
    'mailto:ann@example.com?subject=Hello',
    'Ann Liburd <ann@example.com>',
    '"Liburd, Ann" <ann@example.com>;',
    'ann@example.com.',
    '\u202aann@example.com\u202c\u200b',
    'ａｎｎ＠example.com',
  ])('is read from %j', (typed) => expect(Email(typed)).toBe('ann@example.com'));

  test.each(['ann+taxi@example.com', "d.o'loughlin@example.co.uk"])('%j is kept whole', (typed) =>
    expect(Email(typed)).toBe(typed),
  );

  test.each([
    '',
    'ann',
    'ann@example',
    'ann@example.com, bob@example.com',
    'ann@example.com\nBcc: bob@example.com',
    `${'a'.repeat(250)}@example.com`,
  ])('is not %j', (typed) => expect(Email(typed)).toBeInstanceOf(type.errors));
});

describe('a sign-in code', () => {
  test.each([
    '004217',
    ' 004 217\n',
    '004-217',
    '004–217',
    '004217.',
    '００４２１７',
    '\u200e004217',
  ])('is read from %j, with its zeros', (typed) => expect(SignInCode(typed)).toBe('004217'));

  test.each(['4217', '0042170', 'OO4217', 4217])('is not %j', (typed) =>
    expect(SignInCode(typed)).toBeInstanceOf(type.errors),
  );
});

describe('a phone number', () => {
  test.each([
    '7651234',
    '765-1234',
    '(869) 765 1234',
    '869.765.1234',
    '1-869-765-1234',
    '+1 (869) 765‑1234',
    '001 869 765 1234',
    'tel:+18697651234',
    '\u202a+1 869 765 1234\u202c',
  ])('is local in %j', (typed) => expect(Phone(typed)).toBe('+18697651234'));

  test.each([
    ['+44 (0)20 7946 0958', '+442079460958'],
    ['+44 020 7946 0958', '+442079460958'],
    ['011 44 20 7946 0958', '+442079460958'],
    ['0049 30/901820', '+4930901820'],
    ['212-555-0123', '+12125550123'],
  ])('is foreign in %j', (typed, number) => expect(Phone(typed)).toBe(number));

  test.each(['', '12345', 'call me', '765 1234 or 765 9999', '020 7946 0958'])(
    'is not %j',
    (typed) => expect(Phone(typed)).toBeInstanceOf(type.errors),
  );

  test('is shown in groups', () => expect(formatPhone('+18697651234')).toBe('+1 869 765 1234'));
});
