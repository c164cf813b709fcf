import { apiAt, makeOperator, signUp } from '@island-ride/dev/server/people';
import { createMailbox, createPushBox } from '@island-ride/dev/server/standIns';
import { createLog } from '@island-ride/server/adapters/log';
import { straightLineRouter } from '@island-ride/server/adapters/straightLineRouter';
import { change } from '@island-ride/server/change';
import { createServer } from '@island-ride/server/createServer';
import { serveWebClient } from '@island-ride/server/http/index';
import { createMovableClock } from './clock';
import { borrowDatabase } from './databases';
import { PORT_ZANTE } from './places';
import { openSocket } from './socket';

/** A real server with a database to itself, with the people and the clock of one test. */
export async function startWorld({ ticking = false, webClient, ports, settings, database } = {}) {
  database ??= await borrowDatabase();
  const clock = createMovableClock({ ticking });
  const [mail, push, logs] = [createMailbox(), createPushBox(), []];
  const servers = [];
  const log = createLog('info', { write: (line) => logs.push(JSON.parse(line)) });

  /** Another server on the same database and clock. */
  async function addServer(port = 0) {
    const { http, services } = await createServer(
      { clock, mail, push, log, router: straightLineRouter, ...ports },
      {
        databaseUrl: database.url,
        publicUrl: 'http://localhost',
        sessionSecret: 's'.repeat(32),
        ...settings,
      },
    );
    if (webClient) await serveWebClient(http, webClient);
    const server = { http, services, url: await http.listen({ host: '127.0.0.1', port }) };
    servers.push(server);
    await services.jobs.idle();
    return server;
  }

  let first = await addServer();
  let people = 0;
  let office;

  const world = {
    url: first.url,
    databaseUrl: database.url,
    clock,
    mail,
    push,
    logs,
    addServer,
    /** The API with nobody signed in. */
    visitor: apiAt(first.url),
    get services() {
      return first.services;
    },
    get db() {
      return first.services.db;
    },

    /** Waits for the dispatch step and the pushes that earlier requests set off. */
    async settle() {
      for (const { services } of servers) await services.jobs.idle();
    },

    /** Moves the clock, and waits for all that it sets off. */
    async pass(duration) {
      await world.settle();
      await clock.advance(duration);
      await world.settle();
    },

    /** Runs one of the server's operations directly, and waits for all that it sets off. */
    async change(work) {
      const result = await change(first.services, work);
      await world.settle();
      return result;
    },

    /** Stops the first server, and then starts `servers` at once, one of them at its address. */
    async restart({ downFor = 0, servers: count = 1 } = {}) {
      await first.http.close();
      await clock.advance(downFor);
      const listenOn = [Number(new URL(world.url).port), ...Array(count - 1).fill(0)];
      [first] = await Promise.all(listenOn.map(addServer));
    },

    rider(profile) {
      people += 1;
      const phone = String(7650000 + people);
      return signUp(world, {
        email: `person${people}@example.com`,
        fullName: `Rider ${people}`,
        phone,
        ...profile,
      });
    },

    async newOperator(profile) {
      return makeOperator(
        first.services,
        await world.rider({ fullName: 'Office Desk', ...profile }),
      );
    },

    /** The same operator every time. */
    operator: () => (office ??= world.newOperator()),

    /** An approved driver, who is online at `at` unless `online` is false. */
    async driver({
      at = PORT_ZANTE,
      online = true,
      seats = 6,
      vehiclePlate = 'TA 482',
      ...profile
    } = {}) {
      const person = await world.rider({ fullName: `Driver ${people + 1}`, ...profile });
      await person.api.drivers.register({ vehicleMake: 'Toyota HiAce', vehiclePlate, seats });
      await (await world.operator()).api.operator.drivers.approve({ userId: person.id });
      const moveTo = ({ lat, lon }) =>
        person.api.rides.sendFixes({ fixes: [{ lat, lon, at: clock.now().toISOString() }] });
      /** Also the way back for a driver whom a jump of the clock has set offline. */
      async function goOnline(where = at) {
        await moveTo(where);
        await person.api.drivers.setOnline({ online: true });
      }
      if (online) await goOnline();
      return { ...person, role: 'driver', moveTo, goOnline };
    },

    /** A socket that is signed in and has joined `rooms`. */
    async socket(person, rooms = [], url = world.url) {
      const socket = await openSocket(url);
      socket.send({ type: 'auth', token: person.token });
      await socket.next('ready');
      for (const room of rooms) {
        socket.send({ type: 'join', room });
        await socket.next('joined');
      }
      return socket;
    },

    /** Stops every server, and leaves the database. */
    async stop() {
      for (const { http } of servers) {
        const closing = http.close();
        http.server.closeAllConnections();
        await closing;
      }
    },

    async close() {
      await world.stop();
      await database.drop();
    },
  };
  return world;
}
