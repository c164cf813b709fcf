import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { iso, SECOND } from '../time';
import { markerFollows } from './marker';
import { trackedKm } from './track';

const START = Date.parse('2027-01-11T14:00:00Z');
const SEEDED = { seed: 869, numRuns: 40 };

/** A point so many metres north and east of Basseterre. */
const point = (north, east = 0) => ({ lat: 17.3 + north / 111_195, lon: -62.73 + east / 106_165 });
const fix = (second, north, east) => ({ ...point(north, east), at: iso(START + second * SECOND) });
const every5s = (from, to, make) =>
  Array.from({ length: (to - from) / 5 + 1 }, (_, step) => make(from + 5 * step));
const trip = (seconds, metres) => ({
  pickup: point(0),
  dropoff: point(metres),
  startedAt: START,
  endedAt: START + seconds * SECOND,
});

/** 5 km due north, at 10 m/s. */
const TRIP = trip(500, 5000);
const drive = (from = 0, to = 500) => every5s(from, to, (second) => fix(second, 10 * second));

describe('the tracked distance', () => {
  test('is what a clean track drove', () => expect(trackedKm(TRIP, drive())).toBe(5));

  test('ignores a fix at 0,0 and one 9 km off', () => {
    const wild = [{ ...fix(201, 0), lat: 0, lon: 0 }, fix(302, 3020, -9000)];
    expect(trackedKm(TRIP, [...drive(), ...wild])).toBe(5);
  });

  test('survives a wild first fix', () => {
    expect(trackedKm(TRIP, [fix(0, 9000), ...drive(5)])).toBe(4.95);
  });

  test('ignores fixes less accurate than 50 m', () => {
    const aside = (accuracy) => [
      ...drive(0, 95),
      { ...fix(100, 1000, 120), accuracy },
      ...drive(105),
    ];
    expect(trackedKm(TRIP, aside(51))).toBe(5);
    expect(trackedKm(TRIP, aside(50))).toBe(5.16);
  });

  test.each([
    ['in the middle', [...drive(0, 200), ...drive(300)]],
    ['at the start', drive(100)],
    ['at the end', drive(0, 400)],
  ])('counts a 1 km gap %s as 1.3 km', (_, fixes) => expect(trackedKm(TRIP, fixes)).toBe(5.3));

  test('is unknown where fixes cover under 70% of the time', () => {
    expect(trackedKm(TRIP, [...drive(0, 200), ...drive(350)])).toBe(5.45);
    expect(trackedKm(TRIP, [...drive(0, 200), ...drive(355)])).toBeNull();
    expect(trackedKm(TRIP, [])).toBeNull();
  });

  test('leaves out the way to the pickup, and driving off before tapping Complete', () => {
    const away = every5s(505, 700, (second) => fix(second, 5000, 25 * (500 - second)));
    expect(trackedKm(trip(700, 5000), [...drive(-100), ...away])).toBe(5);
  });

  test('runs to Complete where the rider gets out early', () => {
    expect(trackedKm(trip(300, 5000), drive())).toBe(3);
  });

  test('is under 50 m for a car parked ten minutes, however its fixes wander', () => {
    const drift = fc.integer({ min: -10, max: 10 });
    const wandering = fc.array(fc.tuple(drift, drift), { minLength: 121, maxLength: 121 });
    fc.assert(
      fc.property(wandering, (offsets) => {
        const fixes = offsets.map(([north, east], step) => fix(5 * step, north, east));
        expect(trackedKm(trip(600, 5000), fixes)).toBeLessThan(0.05);
      }),
      SEEDED,
    );
  });

  test('does not depend on the order of fixes, or on repeats', () => {
    const twice = [...drive(), ...drive()];
    fc.assert(
      fc.property(fc.shuffledSubarray(twice, { minLength: twice.length }), (fixes) => {
        expect(trackedKm(TRIP, fixes)).toBe(5);
      }),
      SEEDED,
    );
  });

  test('is not moved by any scatter of far-off fixes', () => {
    const stray = fc.tuple(
      fc.integer({ min: 0, max: 500 }),
      fc.integer({ min: 1000, max: 15_000 }),
    );
    fc.assert(
      fc.property(fc.array(stray, { maxLength: 20 }), (strays) => {
        const wild = strays.map(([second, west]) => fix(second, 10 * second, -west));
        expect(trackedKm(TRIP, [...wild, ...drive()])).toBe(5);
      }),
      SEEDED,
    );
  });
});

test.each([
  ['500 m in a second', fix(1, 500), true],
  ['1.19 km in 5 s', fix(5, 1190), true],
  ['1.21 km in 5 s', fix(5, 1210), false],
  ['9 km after a five-minute dead spot', fix(300, 9000), true],
  ['to an older fix', fix(-5, 10), false],
])('whether the marker moves %s', (_, next, follows) => {
  expect(markerFollows(fix(0, 0), next)).toBe(follows);
});
