import { SECOND } from '@island-ride/core/time';
import { makeOperator } from '@island-ride/dev/server/people';
import { expect } from 'vitest';
import { toldTo } from '../../support/people';
import { AIRPORT } from '../../support/places';
import { bookRide, offersTo, rideAt } from '../../support/rides';
import { many, outcome, tally, test } from '../../support/test';

const RUDE = { subject: 'chat', category: 'abuse', details: 'Swore at me' };

test.for([
  ['rider', 'in_progress'],
  ['driver', 'completed'],
])(
  'a report by the %s on a ride %s keeps the two apart, also once it is dealt with',
  async ([side, status], { world }) => {
    const trip = await rideAt(world, status);
    const { rider, driver, id } = trip;
    const { safety, audit } = (await world.operator()).api;
    const options = { context: { idempotencyKey: 'one report' } };
    await Promise.all(many(2, () => trip[side].api.safety.reports.file({ id, ...RUDE }, options)));
    await driver.api.rides.complete({ id });

    const { items } = await safety.reports.list({ open: true });
    expect(items).toMatchObject([{ ...RUDE, rideId: id, raisedBy: side }]);
    expect(items[0]).not.toHaveProperty('user_id');
    await Promise.all(
      many(2, () => safety.reports.resolve({ id: items[0].id, outcome: 'Warned' })),
    );
    expect((await safety.reports.list({ open: true })).items).toEqual([]);
    expect((await audit.list({ search: 'report' })).items).toHaveLength(1);
    for (const person of [rider, driver]) {
      const news = (await toldTo(person)).filter((title) => title.includes('report'));
      expect(news).toHaveLength(person === trip[side] ? 1 : 0);
    }

    const farther = await world.driver({ at: AIRPORT });
    const next = await bookRide(rider);
    expect(await offersTo(world, driver, farther)).toEqual([null, next.id]);
  },
);

test('the office lifts each side’s block by its report, and tells only that side', async ({
  world,
}) => {
  const { rider, driver, id } = await rideAt(world, 'completed');
  const { safety, audit } = (await world.operator()).api;
  for (const { api } of [rider, driver]) await api.safety.reports.file({ id, ...RUDE });
  const [ofDriver, ofRider] = (await safety.reports.list({})).items;
  const timesTold = async (person) =>
    (await toldTo(person)).filter((title) => title.includes('matched again')).length;

  await makeOperator(world.services, driver);
  expect(await outcome(driver.api.safety.reports.unblock({ id: ofRider.id }))).toBe('FORBIDDEN');
  await Promise.all(many(2, () => safety.reports.unblock({ id: ofRider.id })));
  expect((await safety.reports.list({})).items).toMatchObject([
    { raisedBy: 'driver', keptApart: true },
    { raisedBy: 'rider', keptApart: false },
  ]);
  expect([await timesTold(rider), await timesTold(driver)]).toEqual([1, 0]);
  expect((await audit.list({ search: 'matched again' })).items).toHaveLength(1);
  const next = await bookRide(rider);
  expect(await offersTo(world, driver)).toEqual([null]);

  await safety.reports.unblock({ id: ofDriver.id });
  await world.pass(SECOND);
  expect(await offersTo(world, driver)).toEqual([next.id]);
});

test('a report needs two people and one of them to make it, and a refused one blocks nobody', async ({
  world,
}) => {
  const { rider, id } = await rideAt(world, 'accepted');
  const unmatched = await bookRide(rider);
  const file = ({ api }, more) => api.safety.reports.file({ id, ...RUDE, ...more });

  expect(await outcome(file(rider, { id: unmatched.id }))).toBe('NOBODY_TO_REPORT');
  expect(await outcome(file(await world.operator()))).toBe('FORBIDDEN');
  expect(await outcome(file(rider, { details: 'x'.repeat(1001) }))).toBe('INVALID_INPUT');
  expect(await world.db.selectFrom('blocks').selectAll().execute()).toEqual([]);
  expect(await tally(many(7, () => file(rider)))).toEqual({ OK: 5, TOO_MANY_REPORTS: 2 });
});
