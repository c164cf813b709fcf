import { apiAt, signUp } from '@island-ride/dev/server/people';
import { updateUser } from '@island-ride/server/features/accounts/index';

/** The same session, talking to another server. */
export function through(server, person) {
  return { ...person, api: apiAt(server.url, person.token) };
}

export function onAnotherDevice(world, { email }) {
  return signUp(world, { email });
}

export function suspend(world, { id }) {
  return world.change((tx) => updateUser(tx, id, { suspended_at: tx.now }));
}

/** The titles of someone's notifications, oldest first. */
export async function toldTo({ api }) {
  const { items } = await api.notifications.list({ limit: 100 });
  return items.map(({ title }) => title).reverse();
}

/** The subjects of their e-mails, sign-in codes aside. */
export function mailedTo(world, { email }) {
  const theirs = world.mail.sent.filter(({ to }) => to === email);
  return theirs.map(({ subject }) => subject).filter((subject) => !/^\d{6} /.test(subject));
}
