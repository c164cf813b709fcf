import type { Point } from '@island-ride/core/places';
import { DEMO_ACCOUNTS } from '../../demo/cast';
import { ST_KITTS } from '../../demo/places';
import { type Person, type Running, signInAs } from '../../server/people';
import type { Shots } from '../shot';
import { driver } from './driver';
import { signedOut, withoutHistory, withoutProfile } from './newcomer';
import { operator } from './operator';
import { rider } from './rider';

/** The shots that are taken on one person's device. */
export interface Album {
  shots: Shots;
  /** Where the device is, if not at Port Zante. */
  place?: Point;
  signIn?: (server: Running) => Promise<Person>;
}

async function newRider(server: Running): Promise<Person> {
  const person = await signInAs(server, 'noel.archibald@example.com');
  const profile = { fullName: 'Noel Archibald', phone: '555-0150' };
  return { ...person, ...(await person.api.accounts.editProfile(profile)) };
}

export const ALBUMS: Album[] = [
  { shots: rider, signIn: (server) => signInAs(server, DEMO_ACCOUNTS.rider.email) },
  {
    shots: driver,
    place: ST_KITTS.supermarket,
    signIn: (server) => signInAs(server, DEMO_ACCOUNTS.driver.email),
  },
  { shots: signedOut },
  { shots: withoutProfile, signIn: (server) => signInAs(server, 'newcomer@example.com') },
  { shots: withoutHistory, place: ST_KITTS.brimstoneHill, signIn: newRider },
  { shots: operator, signIn: (server) => signInAs(server, DEMO_ACCOUNTS.operator.email) },
];
