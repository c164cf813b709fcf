import { atIslandTime, DAY, millis, MINUTE } from '@island-ride/core/time';
import { expect } from 'vitest';
import { bookForCaller } from '../../support/desk';
import { bookAhead, bookRide, rideAt } from '../../support/rides';
import { many, outcome, test } from '../../support/test';

test('a ride is found by reference, name or number, however they are typed', async ({ world }) => {
  const { list } = (await world.operator()).api.desk.rides;
  const rider = await world.rider({ fullName: 'José O’Loughlin-Díaz', phone: '+44 7700 900123' });
  await bookRide(rider);
  await bookForCaller(world);
  await bookAhead(world, rider, DAY, { passenger: { fullName: 'Ivy Browne', phone: '6621000' } });

  const found = {
    '': [1003, 1002, 1001],
    'r 1002': [1002],
    '1001': [1001],
    'DIAZ jose': [1003, 1001],
    "o'lough": [1003, 1001],
    ivy: [1003, 1002],
    'pem iv': [1002],
    '465-2521': [1002],
    '(869) 465 25': [1002],
    '+1 869 465 2521': [1002],
    '+44 7700 900123': [1003, 1001],
    '%': [],
    'x\\': [],
    nobody: [],
  };
  for (const [search, numbers] of Object.entries(found)) {
    const { items } = await list({ search });
    expect(
      items.map(({ reference }) => Number(reference.slice(1))),
      search,
    ).toEqual(numbers);
  }

  const first = await list({ search: 'ivy', limit: 1 });
  expect(await list({ search: 'ivy', limit: 1, cursor: first.nextCursor })).toMatchObject({
    items: [{ reference: 'R1002' }],
    nextCursor: null,
  });
  expect((await list({ search: 'jose', only: 'scheduled' })).items).toMatchObject([
    { reference: 'R1003' },
  ]);
  expect(await outcome(list({ search: 'ivy', cursor: 'x' }))).toBe('INVALID_INPUT');
});

test('a name that hundreds share finds its rides, and a changed name takes them along', async ({
  world,
}) => {
  const { list } = (await world.operator()).api.desk.rides;
  const found = async (search) => (await list({ search })).items.map(({ reference }) => reference);
  const namesake = (n) => ({
    email: `${n}@example.com`,
    full_name: 'Joy Williams',
    created_at: world.clock.now(),
  });
  await world.db.insertInto('users').values(many(250, namesake)).execute();
  const rider = await world.rider({ fullName: 'Joy Williams' });
  await bookRide(rider);
  await bookRide(await world.rider({ fullName: 'Joy Phipps' }));

  expect(await found('joy')).toEqual(['R1002', 'R1001']);
  expect(await found('will joy')).toEqual(['R1001']);

  await rider.api.accounts.editProfile({ fullName: 'Joy Hanley' });
  expect(await found('williams')).toEqual([]);
  expect(await found('hanley')).toEqual(['R1001']);
});

test('figures and the export both count a ride on the island day of its pickup', async ({
  world,
}) => {
  const { desk } = (await world.operator()).api;
  await world.pass(millis(atIslandTime('2027-01-11', '23:58')) - millis(world.clock.now()));
  const { ride, driver } = await rideAt(world, 'completed');
  await driver.api.drivers.setOnline({ online: false });
  await world.pass(2 * MINUTE);
  await bookForCaller(world, { passenger: { fullName: '=1+1', phone: '4652521' } });
  await world.pass(3 * MINUTE);

  expect((await desk.figures({ days: 3 })).items).toEqual([
    { day: '2027-01-10', completed: 0, unmatched: 0, takings: '0.00' },
    { day: '2027-01-11', completed: 1, unmatched: 0, takings: ride.fareFinal },
    { day: '2027-01-12', completed: 0, unmatched: 1, takings: '0.00' },
  ]);

  const rowsOf = async (from, to) =>
    (await (await desk.rides.export({ from, to })).text()).trim().split('\r\n').slice(1);
  expect(await rowsOf('2027-01-11', '2027-01-11')).toEqual([
    expect.stringMatching(
      `^R1001,2027-01-11 23:58,Completed,St Kitts,.*,${ride.fareFinal},Cash,no,`,
    ),
  ]);
  expect(await rowsOf('2027-01-12', '2027-01-31')).toEqual([
    expect.stringMatching(/^R1002,.*No driver found,St Kitts,[^=,]+=1\+1/),
  ]);

  const {
    id: _id,
    seq: _seq,
    ...twin
  } = await world.db.selectFrom('rides').selectAll().where('seq', '=', 1002).executeTakeFirst();
  await world.db
    .insertInto('rides')
    .values(Array(1100).fill({ ...twin, fare_lines: '[]' }))
    .execute();
  const rows = await rowsOf('2027-01-12', '2027-01-11');
  expect([rows.length, new Set(rows).size]).toEqual([1102, 1102]);
});
