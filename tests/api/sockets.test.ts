import { MAX_SOCKET_MESSAGE_BYTES, SESSION_REFUSED } from '@island-ride/core/api';
import { SECOND } from '@island-ride/core/time';
import { updateUser } from '@island-ride/server/features/accounts/index';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { northOf, PORT_ZANTE } from '../support/places';
import { bookRide } from '../support/rides';
import { openSocket } from '../support/socket';
import { test } from '../support/test';

const [ABRUPT, POLICY_VIOLATION, TOO_BIG, RECONNECT] = [1006, 1008, 1009, 1012];

async function answerTo(socket, message) {
  socket.send(message);
  const [answer] = await socket.drain();
  return answer.code ?? answer.type;
}

test('a socket signs in first, and joins only its own rooms', async ({ world }) => {
  for (const first of [
    { type: 'join', room: 'everyone' },
    { type: 'auth', token: 'forged' },
  ]) {
    const socket = await openSocket(world.url);
    socket.send(first);
    expect(await socket.closed).toBe(SESSION_REFUSED);
  }

  const [rider, offered] = [await world.rider(), await world.driver()];
  const { id } = await bookRide(rider);
  await world.settle();
  const rooms = [`ride:${id}`, `user:${rider.id}`, `driver:${offered.id}`, 'operator'];
  for (const [person, allowed] of [
    [rider, [rooms[0], rooms[1]]],
    [offered, [rooms[2]]],
    [await world.operator(), [rooms[0], rooms[3]]],
    [await world.rider(), []],
  ]) {
    const socket = await world.socket(person);
    for (const room of rooms) {
      const answer = await answerTo(socket, { type: 'join', room });
      expect(answer, room).toBe(allowed.includes(room) ? 'joined' : 'FORBIDDEN');
    }
  }

  const socket = await world.socket(rider, [rooms[0], rooms[0], rooms[1]]);
  socket.send({ type: 'leave', room: rooms[1] });
  await socket.drain();
  await rider.api.rides.cancel({ id });
  expect(await socket.drain()).toMatchObject([{ type: 'status', status: 'cancelled', version: 2 }]);
});

test('a bad message is refused, and a huge one or a flood ends the socket', async ({ world }) => {
  const driver = await world.driver();
  const fix = { type: 'location', ...PORT_ZANTE, at: world.clock.now() };
  const socket = await world.socket(driver);
  for (const bad of [
    'not JSON',
    'null',
    '[]',
    `{"type":"ping","x":${'['.repeat(500)}${']'.repeat(500)}}`,
    { type: 'dance' },
    { type: 'join', room: 'ride:1' },
    { type: 'join', room: 'accountChanged' },
    { ...fix, lat: 91 },
    { ...fix, at: 'yesterday' },
    { ...fix, accuracy: -1 },
  ]) {
    expect(await answerTo(socket, bad), JSON.stringify(bad)).toBe('INVALID_INPUT');
  }
  expect(await answerTo(await world.socket(await world.rider()), fix)).toBe('FORBIDDEN');

  socket.send('x'.repeat(MAX_SOCKET_MESSAGE_BYTES + 1));
  expect(await socket.closed).toBe(TOO_BIG);
  const flooding = await world.socket(driver);
  for (let sent = 0; sent < 1500; sent += 1) flooding.send(fix);
  expect(await flooding.closed).toBe(POLICY_VIOLATION);
});

test('a socket holds 50 rooms, and loses those of a role that ends', async ({ world }) => {
  const [rider, operator] = [await world.rider(), await world.operator()];
  const { id } = await bookRide(rider);
  const columns = sql.raw(`status, island, pickup, dropoff, passengers, distance_km, duration_min,
    approximate, fare_lines, fare_estimate_cents, payment_method, requested_at, match_until`);
  const copies = await sql`
    insert into rides (${columns}) select ${columns} from rides, generate_series(1, 48)
    returning id`.execute(world.db);
  const rideRooms = [{ id }, ...copies.rows].map((ride) => `ride:${ride.id}`);
  const socket = await world.socket(operator, ['operator', ...rideRooms]);
  expect(await answerTo(socket, { type: 'join', room: 'everyone' })).toBe('TOO_MANY_REQUESTS');

  await world.change((tx) => updateUser(tx, operator.id, { role: 'rider' }));
  await socket.drain();
  await rider.api.rides.cancel({ id });
  expect(await socket.drain()).toEqual([]);
  await expect(operator.api.audit.list({})).rejects.toMatchObject({ code: 'FORBIDDEN' });
});

test('a socket that goes silent, or never signs in, is dropped in a minute', async ({ world }) => {
  const rider = await world.rider();
  const [alive, silent] = [await world.socket(rider), await world.socket(rider)];
  const nameless = await openSocket(world.url);
  silent.link.pause();
  for (let checks = 0; checks < 4; checks += 1) {
    await Promise.all([alive.drain(), nameless.drain()]);
    await world.pass(15 * SECOND);
  }
  silent.link.resume();
  expect([await silent.closed, await nameless.closed]).toEqual([ABRUPT, ABRUPT]);
  expect(await alive.drain()).toEqual([]);
});

test('events cross between two servers, which resync clients after a lost link', async ({
  world,
}) => {
  const other = await world.addServer();
  const [rider, driver] = [await world.rider(), await world.driver()];
  const driverSocket = await world.socket(driver, [`driver:${driver.id}`], other.url);
  const { id } = await bookRide(rider);
  expect(await driverSocket.next('offer')).toMatchObject({ rideId: id });

  const here = await world.socket(rider, [`ride:${id}`]);
  const there = await world.socket(rider, [`ride:${id}`], other.url);
  await driver.api.rides.accept({ id });
  // Together these are more than one NOTIFY can carry.
  const texts = [...'🚕🌴🐒🌋⛵'].map((emoji) => emoji.repeat(500));
  await Promise.all(texts.map((text) => driver.api.rides.messages.send({ id, text })));
  expect(await there.next('status')).toMatchObject({ status: 'accepted' });
  const heard = [];
  while (heard.length < texts.length) heard.push((await there.next('chat')).text);
  expect(heard.sort()).toEqual(texts.sort());

  await world.pass(5 * SECOND);
  const { lat, lon } = northOf(PORT_ZANTE, 100);
  driverSocket.send({ type: 'location', lat, lon, at: world.clock.now() });
  expect(await here.next('location')).toMatchObject({ lat, lon });
  expect(await there.drain()).toMatchObject([{ type: 'location', lat, lon }]);

  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query like 'select pg_notify%'`.execute(world.db);
  expect([await here.closed, await there.closed]).toEqual([RECONNECT, RECONNECT]);
});
