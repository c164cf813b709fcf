import { Client } from '@island-ride/app/src/api';
import { SECOND } from '@island-ride/core/time';
import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { bookRide } from '../support/rides';
import { lastRideOf, quoteTo, riderPhone } from './rides/steps';
import { launch, newPhone, startWorld } from './support/phone';

const never = () => new Promise(() => undefined);
const stops = [];
afterEach(() => stops.splice(0).forEach((stop) => stop()));

/** Each answer to a request ("GET /me") passes through the function that is set under its name. */
function tamperWith({ ports }) {
  const { fetch } = ports;
  const fates = {};
  ports.fetch = async (url, init) => {
    const fate = fates[`${init.method} ${new URL(url).pathname}`];
    const answer = await fetch(url, init);
    return fate ? fate(answer) : answer;
  };
  return fates;
}

/** The app's link to its server, with no screens. */
async function openClient({ ports }) {
  const client = new Client(ports);
  stops.push(client.open({}));
  await waitFor(() => expect(client.session.isRestored).toBe(true));
  return client;
}

test('a Confirm that is answered after going back leaves the rider on Home, with the ride', async () => {
  const { person, phone } = await riderPhone();
  let letThrough;
  tamperWith(phone)['POST /rides'] = (answer) =>
    new Promise((resolve) => (letThrough = () => resolve(answer)));
  await launch(phone);
  await quoteTo(phone);
  await phone.tap('Confirm');
  await waitFor(() => expect(letThrough).toBeDefined());

  await phone.tap('Back');
  letThrough();
  await waitFor(() => expect(phone.ports.storage.items.get('rideDraft')).toBe('null'));

  await phone.tap(/^Finding a driver/);
  await phone.sees((await lastRideOf(person)).reference);
  await phone.tap('Back');
  expect(await phone.sees('Where to?')).toBeOnTheScreen();
});

test('an answer that stops after its headers is given up after 15 s', async () => {
  const { world, phone } = await riderPhone();
  const text = jest.fn(never);
  tamperWith(phone)['GET /office'] = ({ ok, status, headers }) => ({ ok, status, headers, text });
  const { api } = await openClient(phone);
  const outcome = api.office.get().catch((error) => error);
  await waitFor(() => expect(text).toHaveBeenCalled());

  await world.clock.advance(15 * SECOND);

  expect((await outcome).why).toBe('slow');
});

test('a request from a dead spot that times out after it does not take the app offline', async () => {
  const { world, phone } = await riderPhone();
  tamperWith(phone)['HEAD /health'] = never;
  const { api, connectivity } = await openClient(phone);
  await api.office.get();

  await world.clock.advance(15 * SECOND);

  expect(connectivity.isOnline).toBe(true);
});

test('an account that is read again unchanged stays the object that screens hold', async () => {
  const { phone } = await riderPhone();
  const { api, session } = await openClient(phone);
  const held = session.user;

  session.setUser(await api.accounts.me());

  expect(session.user).toBe(held);
});

test('a read of the account that is cut short does not undo an edit', async () => {
  const { phone } = await riderPhone();
  const fates = tamperWith(phone);
  const { api, cache, session, socket } = await openClient(phone);
  await waitFor(() => expect(socket.isConnected).toBe(true));
  await cache.refresh();
  fates['GET /me'] = jest.fn(never);

  session.setUser(await api.accounts.editProfile({ fullName: 'Ann Maynard' }));
  void cache.refresh('accounts');
  await waitFor(() => expect(fates['GET /me']).toHaveBeenCalled());
  await cache.queries.cancelQueries();

  expect(session.user.fullName).toBe('Ann Maynard');
});

test('a list that was once scrolled far back starts short again', async () => {
  const { person, phone } = await riderPhone();
  for (const passengers of [1, 2, 3]) await bookRide(person, { passengers });
  const queryKey = ['rides', 'list', {}, 'pages'];
  await (
    await openClient(phone)
  ).cache.queries.fetchInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: cursor }) => person.api.rides.list({ cursor, limit: 1 }),
    getNextPageParam: (page) => page.nextCursor,
    meta: { kept: true },
    pages: 3,
  });
  await waitFor(() => expect(phone.ports.storage.items.get('cache')).toContain('"passengers":2'));

  const { pages } = (await openClient(phone)).cache.queries.getQueryData(queryKey);

  expect(pages.map(({ items }) => items[0].passengers)).toEqual([3, 2]);
});

test("a visitor's phone learns the office's new number when the app starts", async () => {
  const world = await startWorld();
  const { office } = (await world.operator()).api;
  const phone = newPhone(world);

  for (const number of ['4651000', '4652000']) {
    await office.edit({ phone: number });
    await launch(phone);
    await waitFor(() => expect(phone.ports.storage.items.get('cache')).toContain(number));
  }
});

/** A screen that shows each of these topics. `asked` lists the reads that wait for an answer. */
function showTopics({ cache }, topics) {
  const asked = [];
  for (const topic of topics) {
    const observer = new QueryObserver(cache.queries, {
      queryKey: [topic],
      queryFn: () => new Promise((answer) => asked.push({ topic, answer })),
      initialData: 'old',
      staleTime: Infinity,
    });
    stops.push(observer.subscribe(() => undefined));
  }
  return asked;
}

test('after a gap, rides are read first and the rest two at a time', async () => {
  const client = await openClient(newPhone(await startWorld()));
  const topics = ['rides', 'drivers', 'office', 'tours', 'store'];
  const asked = showTopics(client, topics);

  const resync = client.cache.refresh();
  for (const turn of [['drivers', 'rides'], ['store', 'tours'], ['office']]) {
    await waitFor(() => expect(asked.map(({ topic }) => topic)).toEqual(turn));
    for (const { answer } of asked.splice(0)) answer('new');
  }
  await resync;

  for (const topic of topics) expect(client.cache.queries.getQueryData([topic])).toBe('new');
});

test('what a busy server would not tell is asked for again within 15 s', async () => {
  const { world, phone } = await riderPhone();
  const fates = tamperWith(phone);
  const { api, cache, session, socket } = await openClient(phone);
  await waitFor(() => expect([socket.isConnected, cache.queries.isFetching()]).toEqual([true, 0]));
  const text = async () => JSON.stringify({ code: 'UNAVAILABLE', message: 'Busy' });
  fates['GET /me'] = ({ headers }) => ({ status: 503, headers, text });
  await api.accounts.editProfile({ fullName: 'Ann Browne' });
  await cache.refresh();
  await waitFor(() => expect(cache.queries.isFetching()).toBe(0));
  expect(session.user.fullName).not.toBe('Ann Browne');

  delete fates['GET /me'];
  await world.clock.advance(15 * SECOND);

  await waitFor(() => expect(session.user.fullName).toBe('Ann Browne'));
});
