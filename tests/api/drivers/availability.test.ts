import { HOUR, MINUTE, SECOND } from '@island-ride/core/time';
import { setDriverStatus } from '@island-ride/server/features/drivers/index';
import { expect } from 'vitest';
import { onAnotherDevice, suspend, toldTo } from '../../support/people';
import { AIRPORT, FRIGATE_BAY, PORT_ZANTE } from '../../support/places';
import { bookAhead, bookRide, offersTo, rideAt } from '../../support/rides';
import { outcome, test } from '../../support/test';

const isOnline = async ({ api }) => (await api.drivers.me()).online;

test('ten silent minutes set a driver offline, unless on a trip, and tell them once', async ({
  world,
}) => {
  await world.addServer();
  const { driver: onTrip, id } = await rideAt(world, 'in_progress');
  const [silent, parked] = [await world.driver(), await world.driver()];
  await silent.api.accounts.setPushToken({ pushToken: 'silent' });

  await world.pass(9 * MINUTE);
  expect(await isOnline(silent)).toBe(true);
  await parked.moveTo(PORT_ZANTE);
  await world.pass(MINUTE);
  expect(await silent.api.drivers.me()).toMatchObject({ online: false, offlineForSilence: true });

  await onTrip.api.rides.complete({
    id,
    fixes: [{ ...FRIGATE_BAY, at: world.clock.now().toISOString() }],
  });
  await world.pass(MINUTE);
  expect([await isOnline(onTrip), await isOnline(parked)]).toEqual([true, true]);
  expect(world.push.sent).toMatchObject([{ title: 'You are now offline', prospective: true }]);

  await silent.api.drivers.setOnline({ online: true });
  await world.pass(MINUTE);
  expect(await silent.api.drivers.me()).toMatchObject({ online: true, offlineForSilence: false });
});

test("a driver stays online through the server's outage, and until their last sign-out", async ({
  world,
}) => {
  const driver = await world.driver();
  await world.restart({ downFor: HOUR });
  await world.pass(30 * SECOND);
  const tablet = await onAnotherDevice(world, driver);
  await driver.api.accounts.signOut();
  await world.settle();
  expect(await isOnline(tablet)).toBe(true);

  await tablet.api.accounts.signOut();
  await world.settle();
  expect(await isOnline(await onAnotherDevice(world, driver))).toBe(false);
});

const SUSPENSIONS = {
  account: suspend,
  driving: (world, { id }) => world.change((tx) => setDriverStatus(tx, id, 'suspended')),
};

test.for(Object.keys(SUSPENSIONS))(
  "suspending a driver's %s takes their offer and reservations, but lets a trip finish",
  async (kind, { world }) => {
    const { rider, driver: onTrip, id } = await rideAt(world, 'in_progress');
    const [near, far] = [await world.driver(), await world.driver({ at: AIRPORT })];
    const ahead = await bookAhead(world, rider, 5 * HOUR);
    await near.api.rides.reserve({ id: ahead.id });
    const waiting = await bookRide(rider);
    expect(await offersTo(world, near, far)).toEqual([waiting.id, null]);

    await SUSPENSIONS[kind](world, near);
    expect(await offersTo(world, near, far)).toEqual([null, waiting.id]);
    expect(await rider.api.rides.get({ id: ahead.id })).toMatchObject({ driver: null });
    expect(await toldTo(rider)).toContain('Your ride needs another driver');
    expect(await outcome(near.goOnline())).toMatch(/ACCOUNT_SUSPENDED|DRIVER_NOT_APPROVED/);
    expect(await outcome(near.api.rides.reserve({ id: ahead.id }))).toBe('DRIVER_NOT_APPROVED');

    await SUSPENSIONS[kind](world, onTrip);
    await onTrip.api.rides.complete({ id });
    const paid = await onTrip.api.rides.recordPayment({ id, paymentState: 'paid' });
    expect(paid).toMatchObject({ status: 'completed', paymentState: 'paid' });
  },
);

test("a suspended rider's waiting rides end, and their trip goes on", async ({ world }) => {
  const { rider, id } = await rideAt(world, 'in_progress');
  const free = await world.driver();
  await bookAhead(world, rider, HOUR);
  await bookRide(rider);
  await world.settle();

  await suspend(world, rider);
  expect((await rider.api.rides.open()).items).toMatchObject([{ id, status: 'in_progress' }]);
  expect(await offersTo(world, free)).toEqual([null]);
  expect(await outcome(bookRide(rider))).toBe('ACCOUNT_SUSPENDED');
});
