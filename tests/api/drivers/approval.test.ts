import { setDriverStatus } from '@island-ride/server/features/drivers/index';
import { expect } from 'vitest';
import { toldTo } from '../../support/people';
import { rideAt } from '../../support/rides';
import { outcome, test } from '../../support/test';

const VAN = { vehicleMake: 'Toyota HiAce', vehiclePlate: 'ta 482', seats: 6 };

test('a rider applies, and drives once approved', async ({ world }) => {
  const [applicant, operator] = [await world.rider(), await world.operator()];
  const { drivers, accounts } = applicant.api;
  const approve = ({ id }) => operator.api.operator.drivers.approve({ userId: id });
  expect(await drivers.application()).toEqual({ status: null });
  expect(await outcome(approve(applicant))).toBe('NOT_FOUND');

  expect(await drivers.register(VAN)).toMatchObject({ status: 'pending', vehiclePlate: 'TA 482' });
  expect(await outcome(drivers.setOnline({ online: true }))).toBe('DRIVER_NOT_APPROVED');
  await approve(applicant);
  await approve(applicant);
  expect(await toldTo(applicant)).toEqual(['You are approved to drive']);
  expect(await accounts.me()).toMatchObject({ role: 'driver' });
  expect(await drivers.setOnline({ online: true })).toMatchObject({ online: true });

  await operator.api.drivers.register(VAN);
  await approve(operator);
  expect(await operator.api.accounts.me()).toMatchObject({ role: 'operator' });
});

test('a changed vehicle needs approval again, and lifts no suspension', async ({ world }) => {
  const { driver, id } = await rideAt(world, 'in_progress');
  const register = (changes) => driver.api.drivers.register({ ...VAN, ...changes });
  expect(await register()).toMatchObject({ status: 'approved', online: true });
  expect(await outcome(register({ vehiclePlate: 'TA 9' }))).toBe('DRIVER_ON_TRIP');

  await driver.api.rides.complete({ id });
  expect(await register({ vehiclePlate: 'TA 9' })).toMatchObject({
    status: 'pending',
    online: false,
  });
  await world.change((tx) => setDriverStatus(tx, driver.id, 'rejected'));
  expect(await register({ vehiclePlate: 'TA 9' })).toMatchObject({ status: 'pending' });
  await world.change((tx) => setDriverStatus(tx, driver.id, 'suspended'));
  expect(await register({ seats: 4 })).toMatchObject({ status: 'suspended' });
});
