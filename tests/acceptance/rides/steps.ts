import { fireEvent } from '@testing-library/react-native';
import { northOf, PORT_ZANTE } from '../../support/places';
import { launch, newPhone, startWorld } from '../support/phone';

/** A signed-in rider's phone, not yet launched. */
export async function riderPhone(options, profile) {
  const world = await startWorld();
  const person = await world.rider({ fullName: 'Ann Liburd', ...profile });
  return { world, person, phone: newPhone(world, { person, ...options }) };
}

/** A rider's and a nearby driver's phones, both running. */
export async function bothSides() {
  const { world, person: rider, phone } = await riderPhone();
  const at = northOf(PORT_ZANTE, 900);
  const driver = await world.driver({ fullName: 'Desmond Hanley', at });
  const taxi = newPhone(world, { person: driver, at });
  await launch(phone, taxi);
  return { world, rider, driver, phone, taxi };
}

export async function searchFor(phone, name) {
  await phone.type('Search for a place', name);
  await phone.tap(new RegExp(`^${name},`));
}

export async function placePin(phone, { lat, lon }) {
  await phone.sees('Use this point');
  await fireEvent(phone.screen.getByTestId('map'), 'press', { lat, lon });
  await phone.tap('Use this point');
}

export async function quoteTo(phone, name = 'Frigate Bay') {
  await phone.tap('Where to?');
  await searchFor(phone, name);
  await phone.sees('Your ride');
}

export async function lastRideOf({ api }) {
  return (await api.rides.list({})).items[0];
}

/** Both phones on a ride that was booked and accepted through their screens. */
export async function acceptedRide() {
  const sides = await bothSides();
  await quoteTo(sides.phone);
  await sides.phone.tap('Confirm');
  await sides.taxi.tap('Accept');
  await sides.phone.sees('TA 482');
  return { ...sides, id: (await lastRideOf(sides.rider)).id };
}

export async function signIn(phone, world, email) {
  await phone.type('E-mail address', email);
  await phone.tap('Send code');
  await phone.sees('Check your e-mail');
  await phone.type('Code', world.mail.codeFor(email));
  await phone.tap('Sign in');
}

export async function setUpProfile(phone) {
  await phone.type('Full name', 'Ann Liburd');
  await phone.type('Phone', '465 2521');
  await phone.tap('Continue');
}

export function carOn(phone) {
  return phone.screen.getAllByTestId('marker').find(({ props }) => props.glides).props.point;
}

/** The connection stays open, and nothing more arrives on it. */
export function silenceSockets(phone) {
  for (const socket of phone.line.sockets) socket.onmessage = null;
}
