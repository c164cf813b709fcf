import { createGeocoder } from '@island-ride/app/src/adapters/geocoder';
import { createApp } from '@island-ride/app/src/createApp';
import { cleanup, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { View } from 'react-native';
import { toast } from 'sonner-native';
import { PORT_ZANTE } from '../../support/places';
import { fakeDuty } from './fakeDuty';
import { fakeFiles } from './fakeFiles';
import { fakeMap } from './fakeMap';
import { fakeLine, fakeLocation, fakePush, fakeStorage, fakeTokenStore } from './fakePhone';

const worlds = [];

afterEach(async () => {
  if (!screen.isDetached) toast.dismiss();
  await cleanup();
  for (const world of worlds.splice(0)) await world.close();
});

/** A real server and database, until the test ends. */
export async function startWorld(options) {
  worlds.push(await globalThis.node.startWorld({ ticking: true, ...options }));
  return worlds.at(-1);
}

let phones = 0;

/**
 * A phone with the app installed, and `person` signed in if one is given. Its controls are found by
 * the labels that a screen reader would say.
 */
export function newPhone(
  world,
  { person, at = PORT_ZANTE, location, push, clockFastBy, ports } = {},
) {
  phones += 1;
  const id = `phone-${phones}`;
  const line = fakeLine();
  const { token = null, api: _api, ...user } = person ?? {};
  const gps = fakeLocation(at, location);
  const clock = world.clock.onPhone(clockFastBy);
  const phone = {
    id,
    line,
    ports: {
      serverUrl: world.url,
      ...line.ports,
      clock,
      storage: fakeStorage(person && { user: JSON.stringify(user) }),
      tokenStore: fakeTokenStore(token),
      location: gps,
      push: fakePush(id, push),
      ...fakeDuty({ gps, clock }),
      files: fakeFiles(),
      geocoder: createGeocoder(),
      map: fakeMap,
      ...ports,
    },
    /** Testing Library's queries, for this phone's screen alone. */
    get screen() {
      return within(screen.getByTestId(id));
    },
    async sees(text, options) {
      return (await phone.screen.findAllByText(text, undefined, options))[0];
    },
    stopsSeeing: (text) => waitFor(() => expect(phone.screen.queryAllByText(text).length).toBe(0)),
    /** The last match is the one in front, where a dialog repeats a label. */
    async tap(name) {
      const controls = await phone.screen.findAllByRole(
        /^(button|tab|radio|checkbox|switch|link)$/,
        { name, disabled: false },
      );
      await fireEvent.press(controls.at(-1));
    },
    async type(label, text) {
      await fireEvent.changeText(await phone.screen.findByLabelText(label), text);
    },
  };
  return phone;
}

/** Starts, or restarts, the app on each phone. They share a tree, as only the last one takes taps. */
export async function launch(...started) {
  await cleanup();
  await render(
    <>
      {started.map(({ id, ports }) => {
        const App = createApp(ports);
        return (
          <View key={id} testID={id}>
            <App />
          </View>
        );
      })}
    </>,
  );
}
