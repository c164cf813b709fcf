import { islandStyle } from '@island-ride/app/src/adapters/map/style/islandStyle';
import { inGrey, usePalette } from '@island-ride/app/src/adapters/map/style/palettes';
import { useOverlays } from '@island-ride/app/src/adapters/map/useOverlays';
import { BUNDLED_PLACES, bundledPlace } from '@island-ride/core/places';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { fireEvent, renderHook, waitFor } from '@testing-library/react-native';
import { northOf } from '../support/places';
import { launch, newPhone, startWorld } from './support/phone';

test("the operator's place and a saved one are found offline, after a restart", async () => {
  const world = await startWorld();
  const person = await world.rider();
  await person.api.accounts.places.save({ ...bundledPlace('Keys'), label: 'Granny' });
  const office = await world.operator();
  await office.api.places.add({
    ...bundledPlace('Cayon'),
    name: 'Ivy Kitchen',
    kind: 'restaurant',
  });
  const phone = newPhone(world, { person });
  await launch(phone);
  const kept = () => [...phone.ports.storage.items.values()].join();
  await waitFor(() => expect(kept()).toContain('Ivy Kitchen'));
  await waitFor(() => expect(kept()).toContain('Granny'));

  const restarted = newPhone(world, { person, ports: { storage: phone.ports.storage } });
  restarted.line.cut();
  await launch(restarted);
  await restarted.tap('Where to?');

  expect(await restarted.screen.findByLabelText('Granny, Keys')).toBeOnTheScreen();
  await restarted.type('Search for a place', 'grann');
  expect(await restarted.screen.findByLabelText('Granny, Keys')).toBeOnTheScreen();
  await restarted.type('Search for a place', 'ivy');
  expect(await restarted.sees('Cayon, St Kitts')).toBeOnTheScreen();
});

test('a saved place keeps its name when its pin is put right, and can be deleted', async () => {
  const world = await startWorld();
  const person = await world.rider();
  const phone = newPhone(world, { person });
  const saved = async () => (await person.api.accounts.places.list()).items;
  const { lat, lon } = northOf(bundledPlace('Ocean Terrace Inn'), 400);
  await launch(phone);

  await phone.tap('Profile');
  await phone.tap(/^Add a place, /);
  await phone.type('Search for a place', 'oti');
  await phone.tap(/^Ocean Terrace Inn, /);
  await phone.tap('Save');
  await phone.sees('This is required');
  await phone.type('Name', 'Hotel');
  await phone.tap('Move the pin');
  await fireEvent(await phone.screen.findByTestId('map'), 'press', { lat, lon });
  await phone.tap('Use this point');
  await phone.tap('Save');

  await phone.tap('Hotel, Ocean Terrace Inn');
  expect(await saved()).toMatchObject([{ lat, lon }]);
  await phone.tap('Delete this place');
  await phone.tap('Delete');
  await phone.tap(/^Add a place, /);
  expect(await saved()).toEqual([]);
  expect(await phone.sees('Recent')).toBeOnTheScreen();
});

test('location is asked for only when the rider chooses to use it', async () => {
  const world = await startWorld();
  const phone = newPhone(world, { person: await world.rider(), location: 'undetermined' });
  const { current, requestPermission } = phone.ports.location;
  phone.ports.location.current = () => Promise.reject(new Error('Location services are off'));
  await launch(phone);
  await phone.sees('Use my location');
  expect(requestPermission).not.toHaveBeenCalled();

  await phone.tap('Use my location');
  await phone.sees(/^Your location could not be found/);
  phone.ports.location.current = current;
  await phone.tap('Try again');

  expect(await phone.screen.findByLabelText('You are here')).toBeOnTheScreen();
});

test("the built-in map is valid by the style specification of the phone's library", async () => {
  const { result } = await renderHook(() => [usePalette(), useOverlays({}, [])]);
  const [palette, overlays] = result.current;
  for (const style of [
    islandStyle(palette, BUNDLED_PLACES, 'https://rides.example.com'),
    islandStyle(inGrey(palette), BUNDLED_PLACES, null),
  ]) {
    for (const { id, data, layers } of overlays) {
      style.sources[id] = { type: 'geojson', data };
      style.layers.push(...layers);
    }
    expect(validateStyleMin(style)).toEqual([]);
  }
});
