import { DEMO_ACCOUNTS } from '../../demo/cast';
import { ST_KITTS } from '../../demo/places';
import { type Person, type Running, signInAs } from '../../server/people';
import type { Album } from '../shot';
import { driver } from './driver';
import { signedOut, withoutHistory, withoutProfile } from './newcomer';
import { operator } from './operator';
import { rider } from './rider';
import { inEachState } from './states';

async function newRider(server: Running): Promise<Person> {
  const person = await signInAs(server, 'noel.archibald@example.com');
  const profile = { fullName: 'Noel Archibald', phone: '555-0150' };
  return { ...person, ...(await person.api.accounts.editProfile(profile)) };
}

const OTHERS: Album[] = [
  { shots: rider, signIn: (server) => signInAs(server, DEMO_ACCOUNTS.rider.email) },
  {
    shots: driver,
    place: ST_KITTS.supermarket,
    signIn: (server) => signInAs(server, DEMO_ACCOUNTS.driver.email),
  },
  { shots: signedOut },
  { shots: withoutProfile, signIn: (server) => signInAs(server, 'newcomer@example.com') },
  { shots: withoutHistory, place: ST_KITTS.brimstoneHill, signIn: newRider },
];

const OPERATOR: Album = {
  shots: operator,
  signIn: (server) => signInAs(server, DEMO_ACCOUNTS.operator.email),
};

/** The operator's own shots come last, since they leave the islands changed. */
export const ALBUMS = [...OTHERS, ...[...OTHERS, OPERATOR].flatMap(inEachState), OPERATOR];
