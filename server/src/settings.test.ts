import { expect, test } from 'vitest';
import { readSettings } from './settings';

const GOOD = {
  DATABASE_URL: 'postgres://rides:secret@localhost/rides',
  PUBLIC_URL: 'https://rides.example.com/',
  SESSION_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtp://mail.example.com:587',
  MAIL_FROM: 'Island Ride <rides@example.com>',
};

test('by default the server listens on loopback and trusts no proxy', () => {
  expect(readSettings({ ...GOOD, TRUST_PROXY: '', PORT: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    publicUrl: 'https://rides.example.com',
    trustProxy: undefined,
  });
});

test('plain http will do on loopback', () => {
  const { publicUrl } = readSettings({ ...GOOD, PUBLIC_URL: 'http://localhost:3000' });
  expect(publicUrl).toBe('http://localhost:3000');
});

test('every missing setting is named at once', () => {
  for (const name of Object.keys(GOOD)) expect(() => readSettings({})).toThrow(`${name} must be`);
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/rides'],
  ['PORT', '70000'],
  ['PORT', 'eighty'],
  ['PUBLIC_URL', 'http://rides.example.com'],
  ['PUBLIC_URL', 'http://localhost.example.com'],
  ['PUBLIC_URL', 'https://example.com/rides'],
  ['PUBLIC_URL', 'rides.example.org'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '10.0.0.0/99'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['IOS_APP_ID', 'com.example.rides'],
  ['ANDROID_APP', 'com.example.rides'],
  ['SESSION_SECRET', 'too short to keep'],
  ['SMTP_URL', 'https://mail.example.com'],
  ['MAIL_FROM', 'nobody'],
  ['MAP_STYLE_URL', 'http://tiles.example.com/style.json'],
])('%s=%s is refused by name, with an example and without being quoted', (name, value) => {
  const read = () => readSettings({ ...GOOD, [name]: value });
  expect(read).toThrow(new RegExp(`^${name} must be .* such as .*$`));
  expect(read).not.toThrow(value);
});
