import { socketUrl } from '@island-ride/core/api';
import { OPEN } from '@island-ride/core/rides';
import { coalesce } from '@island-ride/core/tasks';
import { apiAt } from '@island-ride/dev/server/people';
import { expect } from 'vitest';
import WebSocket from 'ws';

const RECONNECT_DELAY = 200;
const SHOWN = 10;
const newest = async (list) => (await list({ limit: SHOWN })).items;

const READS = {
  rider: {
    rides: (api) => newest(api.rides.list),
    tours: (api) => newest(api.tours.bookings.list),
    store: (api) => newest(api.store.orders.list),
  },
  driver: { drivers: (api) => api.drivers.me() },
  operator: {
    tours: (api) => newest(api.tours.guests.find),
    store: (api) => newest(api.store.console.orders.list),
  },
};

/**
 * What one person's app shows. It never polls: it reads only when its socket connects or names a
 * topic. `trips` holds the open rides that a rider follows, from their rooms' events.
 */
export function openScreen(cluster, person, preferred = cluster.servers[0]) {
  const reads = READS[person.role];
  const screen = { person, shows: {}, trips: new Map(), connections: 0 };
  let link, retry;

  function connect() {
    const { url } = preferred.url ? preferred : cluster.running()[0];
    const api = apiAt(url, person.token);
    const socket = (link = new WebSocket(socketUrl(url)));
    const send = (message) => socket.send(JSON.stringify(message));
    const startAgain = () => socket.terminate();
    const joined = new Set();

    function followRides(rides) {
      for (const { id, status } of rides) {
        if (OPEN.includes(status) && !screen.trips.has(id)) {
          screen.trips.set(id, { version: 0, chat: new Set() });
        }
      }
      for (const id of screen.trips.keys()) {
        if (!rides.some((ride) => ride.id === id)) {
          screen.trips.delete(id);
          send({ type: 'leave', room: `ride:${id}` });
        } else if (!joined.has(id)) send({ type: 'join', room: `ride:${id}` });
        joined.add(id);
      }
    }

    function learn(id, { status, version }, messages = []) {
      const trip = screen.trips.get(id);
      if (version > trip?.version) Object.assign(trip, { status, version });
      for (const message of messages) trip?.chat.add(message.id);
    }

    async function resyncTrip(id) {
      const chat = await api.rides.messages.list({ id, limit: 100 });
      learn(id, await api.rides.get({ id }), chat.items);
    }

    async function read(topic) {
      const answer = await reads[topic](api);
      if (socket !== link) return;
      screen.shows[topic] = answer;
      if (topic === 'rides') followRides(answer);
    }
    const refresh = Object.fromEntries(
      Object.keys(reads).map((topic) => [topic, coalesce(() => read(topic).catch(startAgain))]),
    );

    socket.on('open', () => {
      send({ type: 'auth', token: person.token });
      const ofRole = { rider: [], driver: [`driver:${person.id}`], operator: ['operator'] };
      for (const room of [`user:${person.id}`, ...ofRole[person.role], 'everyone']) {
        send({ type: 'join', room });
      }
    });
    socket.on('message', (data) => {
      const { type, room = '', ...event } = JSON.parse(data);
      const [kind, id] = room.split(':');
      if (type === 'changed') refresh[event.topic]?.();
      if (type.startsWith('offer')) refresh.drivers();
      if (type === 'status') learn(id, event);
      if (type === 'chat') learn(id, {}, [event]);
      if (type === 'joined' && kind === 'ride') resyncTrip(id).catch(startAgain);
      if (type === 'joined' && kind === 'everyone') {
        screen.connections += 1;
        for (const again of Object.values(refresh)) again();
      }
    });
    socket.on('error', () => undefined);
    socket.on('close', () => link && (retry = setTimeout(connect, RECONNECT_DELAY)));
  }

  connect();
  return Object.assign(screen, {
    loseSignal: () => link.terminate(),
    close() {
      clearTimeout(retry);
      link.terminate();
      link = undefined;
    },
  });
}

const TABLES = {
  rides: ['rides', 'rider_id'],
  tours: ['tour_bookings', 'user_id'],
  store: ['orders', 'user_id'],
};

async function expectDriverInStep({ rows }, { person, shows: { drivers } }) {
  const held = (state) =>
    `(select ride_id from assignments where driver_id = user_id and state = '${state}')`;
  const shown = {
    online: drivers?.online,
    offer: drivers?.offer?.rideId ?? null,
    ride: drivers?.rideId,
  };
  expect([shown], `The screen of ${person.fullName}`).toEqual(
    await rows(
      `select online_since is not null as online, ${held('offered')} as offer,
       ${held('accepted')} as ride from drivers where user_id = $1`,
      person.id,
    ),
  );
}

/** Fails unless the screen shows what the tables hold. */
export async function expectInStep(cluster, screen) {
  const { person, shows, trips } = screen;
  if (person.role === 'driver') return expectDriverInStep(cluster, screen);

  for (const topic of Object.keys(READS[person.role])) {
    const [table, owner] = TABLES[topic];
    const stored = await cluster.rows(
      `select id, status, payment_state as "paymentState" from ${table}
       where ${owner} = $1 or $2 order by seq desc limit ${SHOWN}`,
      person.id,
      person.role === 'operator',
    );
    expect(shows[topic], `The ${table} on the screen of ${person.fullName}`).toMatchObject(stored);
  }
  const followed = await cluster.rows(
    `select id, status, version, array(select id from chat_messages where ride_id = rides.id) as chat
     from rides where id = any($1)`,
    [...trips.keys()],
  );
  for (const { id, chat, ...ride } of followed) {
    expect(trips.get(id), `A trip of ${person.fullName}`).toEqual({ ...ride, chat: new Set(chat) });
  }
}
