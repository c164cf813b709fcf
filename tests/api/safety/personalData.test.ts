import { expect } from 'vitest';
import { BRIMSTONE_HILL } from '../../support/places';
import { rideAt } from '../../support/rides';
import { dealWith } from '../../support/safety';
import { findStored } from '../../support/stored';
import { outcome, test } from '../../support/test';

const TRACES = ['Said by the rider', 'Said by the driver', String(BRIMSTONE_HILL.lat)];

async function troubledRide(world, details) {
  const trip = await rideAt(world, 'in_progress', details);
  const { rider, driver, id } = trip;
  await rider.api.safety.link.share({ id });
  await rider.api.safety.emergencies.raise({ id, position: BRIMSTONE_HILL });
  for (const side of ['rider', 'driver']) {
    const report = { subject: 'ride', category: 'other', details: `Said by the ${side}` };
    await trip[side].api.safety.reports.file({ id, ...report });
  }
  await driver.api.rides.complete({ id });
  expect(await findStored(world, TRACES)).toHaveLength(TRACES.length);
  return trip;
}

test('a download holds what its owner raised, and nothing raised about them', async ({ world }) => {
  const { rider, driver, id } = await troubledRide(world);
  const download = async ({ api }) => JSON.parse(await (await api.privacy.download()).text());
  expect(await download(rider)).toMatchObject({
    sharedTrips: [{ rideId: id }],
    emergencies: [{ rideId: id, whereabouts: { lat: BRIMSTONE_HILL.lat } }],
    reports: [{ details: 'Said by the rider' }],
  });
  expect(await download(driver)).toMatchObject({
    sharedTrips: [],
    emergencies: [],
    reports: [{ details: 'Said by the driver' }],
  });
});

test.for([
  ['rider', 'reports'],
  ['driver', 'emergencies'],
])(
  "the %s's deletion waits for the ride's reports and emergencies, and then takes them",
  async ([side, firstKind], { world }) => {
    const trip = await troubledRide(world);
    const [userId, { requests }] = [trip[side].id, (await world.operator()).api.privacy];
    await trip[side].api.privacy.requestDeletion();

    await dealWith(world, [firstKind]);
    expect((await requests.get({ userId })).obstacles).toMatchObject([{ id: trip.id }]);
    expect(await outcome(requests.complete({ userId }))).toBe('WAITS_FOR_INCIDENT');
    await dealWith(world);
    await requests.complete({ userId });
    expect(await findStored(world, [...TRACES, userId])).toEqual([]);
  },
);

test('so does the erasing of a passenger who has no account', async ({ world }) => {
  const passenger = { fullName: 'Granny Liburd', phone: '4651234' };
  await troubledRide(world, { passenger });
  const { callers } = (await world.operator()).api.privacy;
  expect(await outcome(callers.erase(passenger))).toBe('WAITS_FOR_INCIDENT');
  await dealWith(world);
  await callers.erase(passenger);
  expect(await findStored(world, TRACES)).toEqual([]);
});
