import { expect, test } from 'vitest';
import { DAY, iso, MINUTE, SECOND } from '../time';
import { checkPickupTime, clash, earliestReturn } from './schedule';

const NOW = Date.parse('2027-01-11T14:00:00Z');
const BASSETERRE = { lat: 17.2955, lon: -62.725 };
const DIEPPE_BAY = { lat: 17.415, lon: -62.813 };

test('a pickup lies from 30 minutes to 90 days ahead', () => {
  const leadOf = (lead) => () => checkPickupTime(NOW + lead, NOW);
  expect(leadOf(-DAY)).toThrow('at least 30 minutes');
  expect(leadOf(29 * MINUTE)).toThrow('at least 30 minutes');
  expect(leadOf(29 * MINUTE + SECOND)).not.toThrow();
  expect(leadOf(90 * DAY)).not.toThrow();
  expect(leadOf(90 * DAY + MINUTE)).toThrow('within 90 days');
});

test('a return leaves after the first trip arrives, and with the usual notice', () => {
  const earliest = (outward) => iso(earliestReturn(outward, NOW + 20 * SECOND));
  expect(earliest({ durationMin: 8 })).toBe('2027-01-11T14:30:00.000Z');
  expect(earliest({ durationMin: 8, pickupAt: NOW + DAY })).toBe('2027-01-12T14:08:00.000Z');
});

test.each([
  ['the same place', BASSETERRE, 40],
  ['the far end of the island', DIEPPE_BAY, 52],
])('after a ten-minute trip, the next from %s', (_, pickup, minutesNeeded) => {
  const first = { pickup: BASSETERRE, dropoff: BASSETERRE, pickupAt: NOW, durationMin: 10 };
  const nextIn = (minutes) => ({ ...first, pickup, pickupAt: NOW + minutes * MINUTE });
  expect(clash(first, nextIn(minutesNeeded - 1))).toBe(true);
  expect(clash(nextIn(minutesNeeded - 1), first)).toBe(true);
  expect(clash(first, nextIn(minutesNeeded))).toBe(false);
  expect(clash(nextIn(minutesNeeded), first)).toBe(false);
});
