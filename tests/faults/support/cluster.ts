import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import pg from 'pg';
import { startWorld } from '../../support/world';
import { SERVER_PROGRAM } from './build';
import { startExpo, startSmtp } from './providers';
import { startProxy } from './proxy';

/** A server in a process of its own, which reaches the database through `network`. */
async function prepareProcess(name, { world, smtp, expo, logs }) {
  const address = new URL(world.databaseUrl);
  const network = await startProxy({ host: address.hostname, port: Number(address.port) || 5432 });
  address.host = `127.0.0.1:${network.port}`;
  address.searchParams.set('application_name', name);
  const settings = {
    ...world.services.settings,
    databaseUrl: address.href,
    smtpUrl: `smtp://127.0.0.1:${smtp.port}`,
    mailFrom: 'rides@example.com',
  };
  const clockLead = () => world.clock.now() - Date.now();
  let child, exited;

  async function reply() {
    const [message] = await Promise.race([once(child, 'message'), exited.then(() => [])]);
    if (!message) throw new Error(`The ${name} server has crashed`);
    return message;
  }

  const server = {
    name,
    network,
    async start() {
      child = fork(SERVER_PROGRAM, {
        execArgv: [],
        stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
        env: {
          ...process.env,
          EXPO_BASE_URL: `http://127.0.0.1:${expo.port}`,
          SERVER_SETUP: JSON.stringify({ settings, clockLead: clockLead() }),
        },
      });
      exited = once(child, 'exit');
      createInterface(child.stdout).on('line', (line) => logs.push(JSON.parse(line)));
      server.url = await reply();
    },
    tellTime() {
      child.send(clockLead());
      return reply();
    },
    async kill() {
      server.url = undefined;
      child?.kill('SIGKILL');
      await exited;
    },
  };
  return server;
}

/**
 * Two server processes on one database. `populate` makes the people first, on a server in this
 * process, which then stops. What it returns becomes part of the cluster.
 */
export async function startCluster(populate) {
  const world = await startWorld({ ticking: true });
  const shared = { world, smtp: await startSmtp(), expo: await startExpo(), logs: [] };
  const servers = [await prepareProcess('first', shared), await prepareProcess('second', shared)];
  // Compiling the query of the invariants would take a hundred times as long as running it.
  const pool = new pg.Pool({ connectionString: world.databaseUrl, max: 2, options: '-c jit=off' });
  // The run may drop the database while these connections are still saying goodbye.
  pool.on('error', () => undefined);
  const running = () => servers.filter(({ url }) => url);

  const [people] = await Promise.all([populate(world), ...servers.map(({ start }) => start())]);
  await world.stop();
  return {
    ...people,
    ...shared,
    servers,
    running,
    pool,
    now: world.clock.now,
    rows: async (query, ...values) => (await pool.query(query, values)).rows,
    async pass(duration) {
      await world.clock.advance(duration);
      await Promise.all(running().map(({ tellTime }) => tellTime()));
    },
    async close() {
      await Promise.all(servers.map(({ kill }) => kill()));
      for (const { close } of [
        shared.smtp,
        shared.expo,
        ...servers.map(({ network }) => network),
      ]) {
        close();
      }
      await pool.end();
      await world.close();
    },
  };
}
