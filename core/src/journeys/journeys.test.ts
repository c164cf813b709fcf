import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { bundledPlace, FERRY_TERMINALS } from '../places';
import { atIslandTime, DAY, islandDay, islandTime, iso, millis, MINUTE } from '../time';
import { bestConnections } from './passages';
import { backAtPort, bookedWayBack, CRUISE_PORTS, isOnDayOf, punctuality } from './ship';
import { dueAtTour, timeToArrive } from './timing';

const monday = (time) => iso(atIslandTime('2027-01-11', time));
const FORTRESS = bundledPlace('Brimstone Hill Fortress');
const OUALIE = bundledPlace('Oualie Water Taxi');
const WEEKDAYS = [1, 2, 3, 4, 5];
const FERRY = {
  id: 'ferry',
  minutes: 45,
  stKitts: {
    pier: FERRY_TERMINALS['St Kitts'],
    departures: [{ weekdays: WEEKDAYS, times: ['21:00', '07:00', '11:00'] }],
  },
  nevis: {
    pier: FERRY_TERMINALS.Nevis,
    departures: [{ weekdays: WEEKDAYS, times: ['12:00', '14:00', '15:00'] }],
  },
};
const TO_NEVIS = { pickup: FORTRESS, dropoff: OUALIE };
const SHIP = { port: CRUISE_PORTS[0], allAboardAt: monday('16:30') };

const best = (trip, now) => bestConnections([FERRY], trip, now, () => 20 * MINUTE)[0];

function boatFor(trip, now) {
  const departsAt = best(trip, now)?.sailing.departsAt;
  return departsAt && `${islandDay(departsAt)} ${islandTime(departsAt)}`;
}

describe.each(['America/St_Kitts', 'Pacific/Kiritimati', 'America/Los_Angeles'])(
  'on a phone set to %s',
  (zone) => {
    beforeEach(() => void vi.stubEnv('TZ', zone));
    afterEach(() => void vi.unstubAllEnvs());

    test('a ride is booked ahead while 30 minutes are left, and is for now after that', () => {
      const at = (time) => timeToArrive(dueAtTour(monday('11:00')), 15 * MINUTE, monday(time));
      expect(at('10:00')).toMatchObject({ pickupAt: monday('10:30'), arrivesAt: monday('10:45') });
      expect(at('10:01')).toMatchObject({ pickupAt: null, arrivesAt: monday('10:16') });
    });

    test.each([
      ['2027-01-11', '10:15', '2027-01-11 11:00'],
      ['2027-01-11', '10:16', '2027-01-11 21:00'],
      ['2027-01-11', '20:30', '2027-01-12 07:00'],
      ['2027-01-15', '20:05', '2027-01-15 21:00'],
      ['2027-01-15', '20:30', '2027-01-18 07:00'],
    ])('on %s at %s, the next boat that can be caught is %s', (day, time, boat) => {
      expect(boatFor(TO_NEVIS, atIslandTime(day, time))).toBe(boat);
    });

    test('to arrive by a time, the boat is the last that does', () => {
      const back = { pickup: OUALIE, dropoff: SHIP.port, arriveBy: monday('15:30') };
      expect(boatFor(back, monday('10:00'))).toBe('2027-01-11 14:00');
      expect(boatFor(back, monday('13:30'))).toBeUndefined();
    });

    test('a ship leaves a margin of 60 minutes, and its day ends at island midnight', () => {
      const verdicts = ['15:30', '15:31', '16:30'].map((time) => punctuality(SHIP, monday(time)));
      expect(verdicts).toEqual(['inTime', 'tight', 'late']);
      expect(isOnDayOf(SHIP, monday('23:59'))).toBe(true);
      expect(isOnDayOf(SHIP, atIslandTime('2027-01-12'))).toBe(false);
    });

    test('the way back from a tour counts the drive, and the boat', () => {
      expect(backAtPort(SHIP, FORTRESS, monday('13:00'), [])).toBe(monday('13:27'));
      expect(backAtPort(SHIP, OUALIE, monday('13:00'), [FERRY])).toBe(monday('14:56'));
      expect(backAtPort(SHIP, OUALIE, monday('13:00'), [])).toBeNull();
    });
  },
);

test('a taxi to the port is a way back, unless it is for the ferry or for another day', () => {
  const taxi = {
    id: 'taxi',
    dropoff: FERRY.stKitts.pier,
    pickupAt: monday('15:00'),
    durationMin: 20,
  };
  const toNevis = { toPier: taxi, sailing: { to: FERRY.nevis.pier } };
  const wayBack = (ride, passages = []) => bookedWayBack(SHIP, [ride], passages, monday('10:00'));
  expect(wayBack(taxi)).toBe(monday('15:20'));
  expect(wayBack(taxi, [toNevis])).toBeNull();
  expect(wayBack({ ...taxi, pickupAt: '2027-01-12T19:00:00Z' })).toBeNull();
});

test('whenever it is asked, a connection lies ahead and its steps are in order', () => {
  fc.assert(
    fc.property(fc.nat(14 * DAY), (elapsed) => {
      const now = millis(monday('00:00')) + elapsed;
      const { leaveAt, sailing, arrivesAt } = best(TO_NEVIS, now);
      const steps = [iso(now), leaveAt, sailing.departsAt, sailing.landsAt, arrivesAt];
      expect(steps).toEqual([...new Set(steps)].sort());
    }),
    { seed: 869 },
  );
});
