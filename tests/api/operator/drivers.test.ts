import { DAY, MINUTE } from '@island-ride/core/time';
import { signUp } from '@island-ride/dev/server/people';
import { expect } from 'vitest';
import { mailedTo, toldTo } from '../../support/people';
import { bookAhead, bookRide, offersTo, rideAt } from '../../support/rides';
import { many, outcome, tally, test } from '../../support/test';

const VAN = { vehicleMake: 'Nissan Serena', vehiclePlate: 'T 917', seats: 7 };

test('someone with no account is added once, told by e-mail, and can drive', async ({ world }) => {
  const { drivers } = (await world.operator()).api.operator;
  const typed = {
    ...VAN,
    email: ' Tyrone@Example.com',
    fullName: 'Tyrone Maynard',
    phone: '555-0120',
  };
  expect(await tally(many(3, () => drivers.create(typed)))).toEqual({ OK: 3 });
  expect(await outcome(drivers.create({ ...typed, seats: 4 }))).toBe('ALREADY_A_DRIVER');
  await world.pass(MINUTE);

  const driver = await signUp(world, { email: 'tyrone@example.com' });
  expect(mailedTo(world, driver)).toEqual(['You are approved to drive']);
  expect(driver).toMatchObject({
    role: 'driver',
    fullName: 'Tyrone Maynard',
    phone: '+18695550120',
  });
  expect(await driver.api.drivers.setOnline({ online: true })).toMatchObject(VAN);
});

test('an account that is added as a driver keeps its name, and an operator their role', async ({
  world,
}) => {
  const operator = await world.operator();
  const added = await operator.api.operator.drivers.create({
    ...VAN,
    email: operator.email,
    fullName: 'Someone Else',
  });
  expect(added).toMatchObject({ approved: true, fullName: 'Office Desk' });
  expect((await operator.api.accounts.me()).role).toBe('operator');
});

test('drivers are found as people type them, and by status', async ({ world }) => {
  const { drivers } = (await world.operator()).api.operator;
  await world.driver({ fullName: 'Winston Browne', phone: '465-2521', vehiclePlate: 'TA 482' });
  await (await world.rider({ fullName: 'Sandra Isaac-Phipps' })).api.drivers.register(VAN);
  const found = async (query) => (await drivers.list(query)).items.map(({ fullName }) => fullName);

  for (const search of ['browne winston', '(869) 465-2521', 'ta482', 'TA-482', 'hiace']) {
    expect(await found({ search }), search).toEqual(['Winston Browne']);
  }
  expect(await found({ search: 'Isaac-Phipps' })).toEqual(['Sandra Isaac-Phipps']);
  expect(await found({ status: 'pending' })).toEqual(['Sandra Isaac-Phipps']);
  expect(await found({ search: '%' })).toEqual([]);
});

test('a suspension takes the offer and the reservation, and is told once', async ({ world }) => {
  const { api } = await world.operator();
  const [driver, rider] = [await world.driver(), await world.rider()];
  const ahead = await bookAhead(world, rider, DAY);
  await driver.api.rides.reserve({ id: ahead.id });
  const ride = await bookRide(rider);
  expect(await offersTo(world, driver)).toEqual([ride.id]);

  await Promise.all(many(2, () => api.operator.drivers.suspend({ userId: driver.id })));
  expect(await offersTo(world, driver)).toEqual([null]);
  expect((await driver.api.duty.reserved({})).items).toEqual([]);
  expect(await toldTo(driver)).toEqual(['You are approved to drive', 'Your driving is suspended']);
  expect((await api.audit.list({ search: 'suspended' })).items).toHaveLength(1);
});

test("the office's edit keeps the approval, but no plate changes during a trip", async ({
  world,
}) => {
  const { api } = await world.operator();
  const { driver, id } = await rideAt(world, 'in_progress');
  const edit = { userId: driver.id, fullName: 'Winston Browne', vehiclePlate: 'ta 9', seats: 6 };
  expect(await outcome(api.operator.drivers.edit(edit))).toBe('DRIVER_ON_TRIP');
  expect((await driver.api.accounts.me()).fullName).toBe(driver.fullName);

  await driver.api.rides.complete({ id });
  await api.operator.drivers.edit(edit);
  expect(await driver.api.drivers.me()).toMatchObject({ online: true, vehiclePlate: 'TA 9' });
  const [entry] = (await api.audit.list({})).items;
  expect(entry).toMatchObject({ operatorName: 'Office Desk', personName: 'Winston Browne' });
  expect(entry.changes).toHaveLength(2);
  expect(entry.changes).toContainEqual({ field: 'vehiclePlate', from: 'TA 482', to: 'TA 9' });
});

test('a deleted driver keeps their account and earnings, and can come back', async ({ world }) => {
  const { drivers } = (await world.operator()).api.operator;
  const { driver, rider, id } = await rideAt(world, 'completed');
  const [earnings, receipt] = [await driver.api.duty.earnings(), await rider.api.rides.get({ id })];
  const userId = driver.id;

  await drivers.delete({ userId });
  expect((await drivers.list({})).items).toEqual([]);
  expect(await outcome(drivers.approve({ userId }))).toBe('NOT_FOUND');
  expect(await outcome(driver.goOnline())).toBe('DRIVER_NOT_APPROVED');
  expect((await driver.api.accounts.me()).role).toBe('rider');
  expect(await toldTo(driver)).toContain('You are off the list of drivers');
  expect(await driver.api.duty.earnings()).toEqual(earnings);
  expect(await rider.api.rides.get({ id })).toEqual(receipt);

  await driver.api.drivers.register(VAN);
  expect(await drivers.reject({ userId })).toMatchObject({ ...VAN, status: 'rejected' });
  await drivers.delete({ userId });
  const again = await drivers.create({ ...VAN, seats: 9, email: driver.email });
  expect(again).toMatchObject({ seats: 9, approved: true });
});
