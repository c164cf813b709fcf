import { readFile, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { writeExtract } from '@island-ride/dev/server/osmFile';
import { loadExtract } from '@island-ride/server/adapters/extract/index';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CHARLESTOWN, OUALIE } from '../../support/places';
import { worldForTest } from '../../support/test';
import { at, load, scratchFile, way } from './smallMap';

const STREET = { highway: 'residential' };

/** 5 km round a hill, between two ends that are 1 km apart. */
const horseshoe = (tags) => way({ highway: 'primary', ...tags }, [0, 0], [0, 2], [1, 2], [1, 0]);

async function roadsOf(...ways) {
  const { router } = await load({ ways });
  const drive = (from, to) => router.route(at(...from), at(...to));
  return { router, drive, km: (from, to) => Number(drive(from, to).distanceKm.toFixed(2)) };
}

test.for([
  [STREET, 1, 1],
  [{ highway: 'primary_link' }, 1, 1],
  [{ highway: 'footway' }, 5, 5],
  [{ highway: 'track' }, 5, 5],
  [{ highway: 'construction' }, 5, 5],
  [{ route: 'ferry', motor_vehicle: 'yes' }, 5, 5],
  [{ ...STREET, access: 'private' }, 5, 5],
  [{ ...STREET, motor_vehicle: 'no' }, 5, 5],
  [{ ...STREET, access: 'no', taxi: 'yes' }, 1, 1],
  [{ ...STREET, access: 'destination' }, 5, 5],
  [{ ...STREET, oneway: 'yes' }, 1, 5],
  [{ ...STREET, oneway: '-1' }, 5, 1],
  [{ ...STREET, oneway: 'no' }, 1, 1],
])('with a short cut of %j, the drive is %d km out and %d km back', async ([tags, out, back]) => {
  const { km } = await roadsOf(horseshoe(), way(tags, [0, 0], [1, 0]));
  expect([km([0, 0], [1, 0]), km([1, 0], [0, 0])]).toEqual([out, back]);
});

test.for([
  [{ barrier: 'bollard' }, 5],
  [{ barrier: 'gate', access: 'private' }, 5],
  [{ barrier: 'cattle_grid' }, 1],
])('past a barrier of %j, the drive is %d km', async ([barrier, distance]) => {
  const { km } = await roadsOf(horseshoe(), way(STREET, [0, 0], [0.5, 0, barrier], [1, 0]));
  expect(km([0, 0], [1, 0])).toBe(distance);
});

test('a roundabout is driven one way, though no tag says so', async () => {
  const { km } = await roadsOf(
    way({ ...STREET, junction: 'roundabout' }, [1, 1], [1, 1.1], [1.1, 1.1], [1.1, 1], [1, 1]),
    way(STREET, [0, 1], [1, 1]),
    way(STREET, [1, 1.1], [1, 2.1]),
  );
  expect([km([0, 1], [1, 2.1]), km([1, 2.1], [0, 1])]).toEqual([2.1, 2.3]);
});

test('a trip starts and ends between nodes, and goes round if its street is one-way', async () => {
  const { km } = await roadsOf(horseshoe(), way({ ...STREET, oneway: 'yes' }, [0, 0], [1, 0]));
  expect([km([0.3, 0], [0.7, 0]), km([0.7, 0], [0.3, 0])]).toEqual([0.4, 5.6]);
  expect([km([0, 1.5], [0.5, 2]), km([0.5, 2], [0, 1.5])]).toEqual([1, 1]);
  expect(km([0, 0.2], [1, 0.2])).toBe(1.4);
});

test('a road that is open only for access is driven by a trip that ends on it', async () => {
  const { km } = await roadsOf(
    horseshoe(),
    way({ ...STREET, access: 'destination' }, [1, 0], [2, 0]),
  );
  expect(km([0, 0], [2, 0])).toBe(6);
});

test('no trip snaps to a piece that is unconnected, or that a car cannot leave', async () => {
  const { km } = await roadsOf(
    way(STREET, [2, 1], [2.1, 1]),
    way(STREET, [2.1, 1], [2.2, 1]),
    way({ ...STREET, oneway: 'yes' }, [1, 0], [2, 0]),
    horseshoe(),
  );
  expect([km([0, 0], [2, 1]), km([2, 0], [0, 0])]).toEqual([5.3, 6.3]);
});

test('a stretch off the roads counts 1.3 times, and over a tenth is approximate', async () => {
  const { drive, km } = await roadsOf(horseshoe());
  expect([km([0, 0], [1.4, 0]), drive([0, 0], [1.4, 0]).approximate]).toEqual([5.52, false]);
  expect([km([0, 0], [1.5, 0]), drive([0, 0], [1.5, 0]).approximate]).toEqual([5.65, true]);
  expect(km([3, 1], [3.3, 1])).toBe(0.39);
  expect(drive([0, 1], [0, 1])).toMatchObject({ distanceKm: 0, speedKmh: 40 });
});

test.for([
  [{ maxspeed: '20 mph' }, 32.19],
  [{ maxspeed: '60' }, 60],
  [{ maxspeed: 'none' }, 45],
  [{ maxspeed: '0' }, 45],
  [STREET, 25],
])('a road of %j is driven at %d km/h', async ([tags, speed]) => {
  const { drive } = await roadsOf(horseshoe(tags));
  expect(drive([0, 0], [1, 0]).speedKmh).toBeCloseTo(speed, 1);
});

test('each island has its own roads, or else the estimate', async () => {
  const ferry = { tags: { route: 'ferry' }, points: [at(0, 0), CHARLESTOWN] };
  const both = await roadsOf(horseshoe(), ferry, { tags: STREET, points: [CHARLESTOWN, OUALIE] });
  expect(both.router.route(CHARLESTOWN, OUALIE).approximate).toBe(false);
  expect(both.router.route(at(0, 0), OUALIE).approximate).toBe(true);
  expect((await roadsOf(horseshoe())).router.route(CHARLESTOWN, OUALIE).approximate).toBe(true);
});

test('in any town of one-way streets, a route is within 1% of the shortest', async () => {
  const side = 5;
  const corners = Array.from({ length: side * side }, (_, index) => [
    index % side,
    Math.floor(index / side),
  ]);
  const blocks = corners.flatMap(([x, y], index) => [
    ...(x < side - 1 ? [[index, index + 1]] : []),
    ...(y < side - 1 ? [[index, index + side]] : []),
  ]);
  const some = (kind, length) => fc.array(kind, { minLength: length, maxLength: length });
  const nudges = some(fc.tuple(fc.nat(90), fc.nat(90)), corners.length);
  const rules = some(fc.constantFrom('no', 'no', 'no', 'yes', '-1'), blocks.length);

  const isNearlyShortest = fc.asyncProperty(nudges, rules, async (metres, oneways) => {
    const places = corners.map((corner, index) =>
      corner.map((step, axis) => step / 4 + metres[index][axis] / 1000),
    );
    const best = places.map((_, from) => places.map((_, to) => (from === to ? 0 : Infinity)));
    const streets = blocks.map(([a, b], index) => {
      const km = Math.hypot(places[a][0] - places[b][0], places[a][1] - places[b][1]);
      if (oneways[index] !== '-1') best[a][b] = km;
      if (oneways[index] !== 'yes') best[b][a] = km;
      return way({ ...STREET, oneway: oneways[index] }, places[a], places[b]);
    });
    for (const via of best.keys()) {
      for (const row of best)
        row.forEach((km, to) => (row[to] = Math.min(km, row[via] + best[via][to])));
    }
    fc.pre(best.flat().every(Number.isFinite));

    const { drive } = await roadsOf(...streets);
    const wrong = best.flatMap((row, from) =>
      row.filter((km, to) => Math.abs(drive(places[from], places[to]).distanceKm - km) > km / 100),
    );
    expect(wrong).toEqual([]);
  });
  await fc.assert(isNearlyShortest, { seed: 869, numRuns: 8 });
});

test('a quote is priced and drawn along the road', async () => {
  const world = await worldForTest({ ports: await load({ ways: [horseshoe()] }) });
  const quote = await world.visitor.fares.quote({
    pickup: { ...at(0, 0), address: 'West end' },
    dropoff: { ...at(1, 0), address: 'East end' },
    passengers: 1,
  });
  expect(quote).toMatchObject({
    distanceKm: 5,
    durationMin: 7,
    fareEstimate: '38.00',
    approximate: false,
  });
  expect(quote.line).toContainEqual([
    expect.closeTo(at(1, 2).lon, 5),
    expect.closeTo(at(1, 2).lat, 5),
  ]);
});

describe('start-up stops, naming the cause, for', () => {
  test('a missing file', async () => {
    const path = await scratchFile();
    await expect(loadExtract(path)).rejects.toThrow(`MAP_EXTRACT: ${path} does not exist`);
    await expect(loadExtract(dirname(path))).rejects.toThrow('cannot be read (EISDIR');
  });

  test.for(
    Object.entries({
      'an empty file': () => '',
      'another kind of file': () => '<?xml version="1.0"?><osm></osm>',
      'a download that was cut short': (whole) => whole.subarray(0, -20),
      'a damaged file': (whole) => whole.fill(7, whole.length - 30, whole.length - 10),
    }),
  )('%s', async ([, spoil]) => {
    const path = await scratchFile();
    await writeExtract(path, { ways: [horseshoe()] });
    await writeFile(path, spoil(await readFile(path)));
    await expect(loadExtract(path)).rejects.toThrow('is damaged or cut short');
  });

  test('another country', async () => {
    const antigua = [
      { lat: 17.12, lon: -61.84 },
      { lat: 17.13, lon: -61.8 },
    ];
    await expect(roadsOf({ tags: STREET, points: antigua })).rejects.toThrow(
      'has no drivable road on St Kitts or Nevis',
    );
  });
});
