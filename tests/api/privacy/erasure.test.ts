import { expect } from 'vitest';
import { mailedTo } from '../../support/people';
import { findStored } from '../../support/stored';
import { test } from '../../support/test';
import { liveALife } from './life';

async function expectErased(world, person, { own, others }) {
  const traces = [...own, ...others];
  const stored = await findStored(world, traces);
  expect(traces.filter((trace) => !stored.some((found) => found.endsWith(trace)))).toEqual([]);

  await person.api.privacy.requestDeletion();
  await (
    await world.operator()
  ).api.privacy.requests.complete({ userId: person.id, ownsCallerRecords: true });
  await world.settle();
  expect(await findStored(world, traces)).toEqual([]);
  expect(mailedTo(world, person)).toContain('Your Island Ride data has been deleted');
}

test("no table keeps a trace of a deleted rider, and the driver's earnings stand", async ({
  world,
}) => {
  const { rider, driver, traces, tour, honeyInStock, id } = await liveALife(world);
  const earnings = await driver.api.duty.earnings();
  const { fareFinal, distanceKm, endedAt } = await driver.api.rides.get({ id });
  expect(JSON.stringify(earnings)).toContain(fareFinal);

  await expectErased(world, rider, traces.rider);
  expect(await world.db.selectFrom('fixes').selectAll().execute()).toEqual([]);
  expect(await driver.api.duty.earnings()).toEqual(earnings);
  expect(await driver.api.rides.get({ id })).toMatchObject({ fareFinal, distanceKm, endedAt });
  expect(await tour.seatsTaken()).toBe(0);
  expect(await honeyInStock()).toBe(9);
});

test('no table keeps a trace of a deleted driver, and the rider keeps the receipt', async ({
  world,
}) => {
  const { rider, driver, traces, id, ahead } = await liveALife(world);
  const { fareFinal, pickup, dropoff } = await rider.api.rides.get({ id });

  await expectErased(world, driver, traces.driver);
  expect(await rider.api.rides.get({ id })).toMatchObject({
    fareFinal,
    pickup,
    dropoff,
    paymentState: 'paid',
  });
  expect(await (await world.operator()).api.rides.get({ id: ahead.id })).toMatchObject({
    status: 'scheduled',
    driver: null,
  });
});

test("a download holds all of a person's own data, and no way to reach anyone else", async ({
  world,
}) => {
  const life = await liveALife(world);
  for (const [who, other] of [
    ['rider', life.driver],
    ['driver', life.rider],
  ]) {
    const file = await life[who].api.privacy.download();
    const text = await file.text();
    expect(file.name).toBe('island-ride-data-2027-01-11.json');
    expect(JSON.parse(text).account.email).toBe(life[who].email);
    expect(life.traces[who].own.filter((trace) => !text.includes(trace))).toEqual([]);
    const withheld = [other.email, other.phone, ...life.traces[who].others];
    expect(withheld.filter((trace) => text.includes(trace))).toEqual([]);
  }
});
