import type { Profile, User } from '@island-ride/core/accounts';
import { type ApiClient, createApiClient } from '@island-ride/core/api';
import { change } from '@island-ride/server/change';
import { findOrCreateUser, updateUser } from '@island-ride/server/features/accounts/index';
import { openSession } from '@island-ride/server/features/accounts/sessions';
import type { Services } from '@island-ride/server/services';
import type { Mailbox } from './standIns';

/** Someone who is signed in. */
export interface Person extends User {
  token: string;
  api: ApiClient;
}

/** A server in this process, and where it listens. */
export interface Running {
  url: string;
  services: Services;
}

export function apiAt(serverUrl: string, token: string | null = null): ApiClient {
  return createApiClient({ serverUrl, fetch, token: () => token });
}

/** Signs in as the app does, with the code from the mailbox, and fills in the profile. */
export async function signUp(
  { url, mail }: { url: string; mail: Pick<Mailbox, 'codeFor'> },
  { email, ...profile }: Partial<Profile> & { email: string },
): Promise<Person> {
  await apiAt(url).accounts.sendCode({ email });
  const { token } = await apiAt(url).accounts.verifyCode({
    email,
    code: String(mail.codeFor(email)),
  });
  const api = apiAt(url, token);
  return { ...(await api.accounts.editProfile(profile)), token, api };
}

/** Opens a session with no code, so that no number of restarts uses up an address's ten an hour. */
export function signInAs({ url, services }: Running, email: string): Promise<Person> {
  return change(services, async (tx) => {
    const user = await findOrCreateUser(tx, email);
    const token = await openSession(tx, services.settings, user.id);
    return { ...user, token, api: apiAt(url, token) };
  });
}

/** No route makes the first operator, so this does what `npm run operator:add` does. */
export async function makeOperator(services: Services, person: Person): Promise<Person> {
  return {
    ...person,
    ...(await change(services, (tx) => updateUser(tx, person.id, { role: 'operator' }))),
  };
}
