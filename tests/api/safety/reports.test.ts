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
  'a report by the %s on a ride %s keeps the two apart for good',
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
