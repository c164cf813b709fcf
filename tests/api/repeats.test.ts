import { expect } from 'vitest';
import { PORT_ZANTE } from '../support/places';
import { many, test } from '../support/test';

const SAME_TAP = { context: { idempotencyKey: 'tap' } };

test('a place saved again after a lost answer is saved once', async ({ world }) => {
  const { places } = (await world.rider()).api.accounts;
  const [first, again] = await Promise.all(
    many(2, () => places.save({ ...PORT_ZANTE, label: 'Work' }, SAME_TAP)),
  );
  expect(again).toEqual(first);
  expect((await places.list()).items).toEqual([first]);
});

test('a tour created again after a lost answer is created once', async ({ world }) => {
  const tours = (await world.operator()).api.tours.console;
  const tour = {
    title: 'Catamaran sail',
    description: 'Down the peninsula and back.',
    island: 'St Kitts',
    meetLat: PORT_ZANTE.lat,
    meetLon: PORT_ZANTE.lon,
    durationMin: 180,
    pricePerPerson: '100.00',
  };
  const [first, again] = await Promise.all(many(2, () => tours.create(tour, SAME_TAP)));
  expect(again).toEqual(first);
  expect((await tours.list({})).items).toMatchObject([{ id: first.id }]);
});
