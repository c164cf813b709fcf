import type { State } from '../network';
import type { Album, Shot } from '../shot';

const TROUBLES: State[] = ['loading', 'error', 'offline'];

/** A screen or two of each kind, with the states that it is taken in besides its usual one. */
const STATES: Partial<Record<string, State[]>> = {
  Home: TROUBLES,
  Quote: TROUBLES,
  'Ride.accepted': TROUBLES,
  Chat: ['offline', 'empty'],
  Tours: [...TROUBLES, 'empty'],
  Store: [...TROUBLES, 'empty'],
  Bookings: TROUBLES,
  Tour: TROUBLES,
  Profile: ['loading', 'error'],
  Drive: TROUBLES,
  'DriverTrip.accepted': TROUBLES,
  ComingRides: ['empty'],
  Console: ['loading', 'error'],
  Desk: TROUBLES,
  ConsoleOrders: [...TROUBLES, 'empty'],
  ConsoleFares: TROUBLES,
};

/** The screen comes up as usual, then the network changes, and then any controls are tapped. */
export function turning(state: State, shot: Shot, ...taps: string[]): Shot {
  return async (scene) => {
    await shot(scene);
    await scene.setState(state);
    scene.afterwards(() => scene.setState(undefined));
    await scene.tap(...taps);
  };
}

/**
 * An album's screens in one state, on a device of their own that has no earlier answers to show.
 * Only the signal is lost later, with the screen open.
 */
function inState({ shots, ...device }: Album, state: State): Album {
  const isLate = state === 'offline';
  const chosen = Object.entries(shots)
    .filter(([name]) => STATES[name]?.includes(state))
    .map(([name, shot]) => [`${name}.${state}`, isLate ? turning(state, shot) : shot] as const);
  return { ...device, shots: Object.fromEntries(chosen), state: isLate ? undefined : state };
}

export function inEachState(album: Album): Album[] {
  return [...TROUBLES, 'empty' as const].map((state) => inState(album, state));
}
