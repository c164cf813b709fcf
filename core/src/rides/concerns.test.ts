import { expect, test } from 'vitest';
import { MINUTE } from '../time';
import { concernAbout } from './concerns';

const NOW = Date.parse('2027-01-11T14:00:00Z');
const ago = (minutes) => NOW - minutes * MINUTE;

const RIDE = {
  riderId: 'rider',
  driverId: 'driver',
  durationMin: 10,
  paymentState: 'pending',
  endedBy: null,
  disputed: false,
  pickupAt: null,
  acceptedAt: null,
  arrivedAt: null,
  startedAt: null,
  endedAt: null,
  lastFixAt: NOW,
};

test.each([
  ['unmatched', { status: 'requested', driverId: null }],
  ['unreserved', { status: 'scheduled', driverId: null, pickupAt: ago(-24 * 60) }],
  [null, { status: 'scheduled', driverId: null, pickupAt: ago(-24 * 60 - 1) }],
  [null, { status: 'scheduled', pickupAt: ago(-90) }],
  ['silent', { status: 'accepted', acceptedAt: ago(6), lastFixAt: ago(5) }],
  [null, { status: 'accepted', acceptedAt: ago(1), lastFixAt: ago(600) }],
  ['overdue', { status: 'accepted', acceptedAt: ago(45) }],
  [null, { status: 'accepted', acceptedAt: ago(59), pickupAt: ago(0) }],
  ['overdue', { status: 'arrived', arrivedAt: ago(30) }],
  [null, { status: 'arrived', arrivedAt: ago(50), pickupAt: ago(29) }],
  ['overdue', { status: 'in_progress', startedAt: ago(50) }],
  [null, { status: 'in_progress', startedAt: ago(49) }],
  ['disputed', { status: 'cancelled', endedAt: ago(99_999), disputed: true }],
  ['unpaid', { status: 'completed', endedAt: ago(60), paymentState: 'failed' }],
  [null, { status: 'completed', endedAt: ago(59) }],
  [null, { status: 'completed', endedAt: ago(60), paymentState: 'paid' }],
  [null, { status: 'completed', endedAt: ago(7 * 24 * 60) }],
  ['missed', { status: 'expired', endedAt: ago(29), riderId: null }],
  ['missed', { status: 'cancelled', endedAt: ago(1), endedBy: 'driver', riderId: null }],
  [null, { status: 'cancelled', endedAt: ago(1), endedBy: 'operator', riderId: null }],
  [null, { status: 'expired', endedAt: ago(1) }],
])('the concern is %s for %j', (concern, fields) => {
  expect(concernAbout({ ...RIDE, ...fields }, NOW)).toBe(concern);
});
