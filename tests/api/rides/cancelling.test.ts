import { NO_SHOW } from '@island-ride/core/rides';
import { HOUR, MINUTE } from '@island-ride/core/time';
import { expect } from 'vitest';
import { toldTo } from '../../support/people';
import { bookAhead, rideAt } from '../../support/rides';
import { outcome, test } from '../../support/test';

test('either side cancels, with a reason, until the trip starts', async ({ world }) => {
  const people = { rider: await world.rider(), driver: await world.driver() };
  for (const status of ['accepted', 'arrived']) {
    for (const [by, other] of [
      ['rider', 'driver'],
      ['driver', 'rider'],
    ]) {
      const { id } = await rideAt(world, status, people);
      const cancel = (reason) => people[by].api.rides.cancel({ id, reason });
      expect(await outcome(cancel(' '))).toBe('REASON_REQUIRED');
      await cancel('Goats on the road');
      await cancel('Sent again');

      expect(await people[other].api.rides.get({ id })).toMatchObject({
        status: 'cancelled',
        endedBy: by,
        cancelReason: 'Goats on the road',
      });
      const [told] = (await people[other].api.notifications.list({})).items;
      expect(told).toMatchObject({ title: 'Ride cancelled', targetId: id });
      expect(await people.driver.api.drivers.me()).toMatchObject({ rideId: null });
      expect(await outcome(people.driver.api.rides.arrive({ id }))).toBe('WRONG_RIDE_STATUS');
    }
  }
  expect((await toldTo(people.driver)).filter((title) => title === 'Ride cancelled')).toHaveLength(
    2,
  );

  const { id } = await rideAt(world, 'in_progress', people);
  for (const { api } of Object.values(people)) {
    expect(await outcome(api.rides.cancel({ id, reason: 'Late' }))).toBe('WRONG_RIDE_STATUS');
  }
});

test('a no-show takes five minutes at the pickup, from its booked time on', async ({ world }) => {
  const { rider, driver, ride } = await rideAt(world, 'arrived');
  const noShow = ({ id }) => outcome(driver.api.rides.cancel({ id, reason: NO_SHOW }));
  await world.pass(5 * MINUTE - 1);
  expect(await noShow(ride)).toBe('NO_SHOW_TOO_EARLY');
  await world.pass(1);
  expect(await noShow(ride)).toBe('OK');

  const ahead = await bookAhead(world, rider, HOUR);
  for (const step of ['reserve', 'accept', 'arrive'])
    await driver.api.rides[step]({ id: ahead.id });
  await world.pass(HOUR + 4 * MINUTE);
  expect(await noShow(ahead)).toBe('NO_SHOW_TOO_EARLY');
  await world.pass(MINUTE);
  expect(await noShow(ahead)).toBe('OK');
});
