import { MAX_SAVED_PLACES } from '@island-ride/core/accounts';
import { signUp } from '@island-ride/dev/server/people';
import { expect } from 'vitest';
import { FRIGATE_BAY, OPEN_SEA } from '../../support/places';
import { bookRide } from '../../support/rides';
import { many, outcome, tally, test } from '../../support/test';

test('booking takes a name and a phone, and a profile edit can change nothing else', async ({
  world,
}) => {
  const ann = await signUp(world, { email: 'ann@example.com' });
  const edit = (profile) => ann.api.accounts.editProfile(profile);
  await edit({ fullName: ' Ann Liburd ' });
  expect(await outcome(bookRide(ann))).toBe('PROFILE_INCOMPLETE');
  for (const bad of [{ fullName: ' ' }, { phone: '12' }, { language: 'fr' }]) {
    expect(await outcome(edit(bad))).toBe('INVALID_INPUT');
  }

  expect(await edit({ phone: '765-1234', role: 'operator', email: 'x@example.com' })).toMatchObject(
    {
      fullName: 'Ann Liburd',
      phone: '+18697651234',
      role: 'rider',
      email: 'ann@example.com',
    },
  );
  expect(await outcome(bookRide(ann))).toBe('OK');
});

test('saved places lie on land, keep a note, and are limited', async ({ world }) => {
  const rider = await world.rider();
  const { places } = rider.api.accounts;
  const home = { ...FRIGATE_BAY, label: 'Home' };
  const { id } = await places.save(home);
  await places.edit({ id, note: 'Yellow house above the church' });

  expect(await outcome(places.save({ ...home, ...OPEN_SEA }))).toBe('OFF_ISLAND');
  expect(await outcome(places.edit({ id, lat: 17 }))).toBe('OFF_ISLAND');
  expect(await outcome(places.edit({ id, label: 'x'.repeat(31) }))).toBe('INVALID_INPUT');
  expect((await places.list()).items).toEqual([
    { ...home, id, userId: rider.id, note: 'Yellow house above the church' },
  ]);

  await places.remove({ id });
  const saving = many(MAX_SAVED_PLACES + 2, () => places.save(home));
  expect(await tally(saving)).toEqual({ OK: MAX_SAVED_PLACES, TOO_MANY_PLACES: 2 });
});
