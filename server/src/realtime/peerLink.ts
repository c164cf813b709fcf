import { randomUUID } from 'node:crypto';
import { SECOND } from '@island-ride/core/time';
import pg from 'pg';
import type { Logger } from 'pino';
import { coalesce } from '@island-ride/core/tasks';

/** NOTIFY takes a database-wide lock to commit, so messages leave in batches, after their change. */
const BATCH_DELAY = 20;
const MAX_PAYLOAD_BYTES = 7900;
/** How many messages wait for a database that is away. Clients resync whatever is dropped. */
const MAX_BACKLOG = 50_000;
const CHECK_INTERVAL = 2 * SECOND;
const TIMEOUT = 5 * SECOND;
/** On this channel a process says at each check that it is `here`, and at the end that it has `left`. */
const ROLL_CALL = 'roll-call';
const SILENT_CHECKS_BEFORE_LOST = 3;

interface PeerEvents {
  onMessage: (channel: string, json: string) => void;
  /** This link was down, or another process was lost, perhaps with messages still unsent. */
  onMissed: () => void;
}

interface PeerLink {
  send: (channel: string, json: string) => void;
  isAlone: () => boolean;
  isUp: () => boolean;
  close: () => Promise<void>;
}

/** Each payload starts with its sender, and then has one line for each message. */
function pack(sender: string, lines: string[]): string[] {
  const payloads: string[][] = [];
  let bytes = Infinity;
  for (const line of lines) {
    const size = Buffer.byteLength(line) + 1;
    if (bytes + size > MAX_PAYLOAD_BYTES) {
      payloads.push([sender]);
      bytes = sender.length;
    }
    payloads.at(-1)?.push(line);
    bytes += size;
  }
  return payloads.map((payload) => payload.join('\n'));
}

/**
 * Carries messages between server processes by LISTEN and NOTIFY, on a connection of its own.
 * Its timers concern the network and not the product's rules, so they do not use the `Clock`.
 */
export async function openPeerLink(
  url: string,
  log: Logger,
  events: PeerEvents,
): Promise<PeerLink> {
  const self = randomUUID();
  let backlog: string[] = [];
  let batchTimer: NodeJS.Timeout | undefined;
  let client: pg.Client | undefined;
  let closed = false;
  const silentChecks = new Map<string, number>();

  function send(channel: string, json: string): void {
    backlog.push(`${channel} ${json}`);
    if (client) batchTimer ??= setTimeout(() => void exchange(), BATCH_DELAY);
  }

  function receive({ payload = '' }: pg.Notification): void {
    if (payload.startsWith(self)) return;
    const [peer = '', ...lines] = payload.split('\n');
    // A process that has just started must know of this one, in order to miss it.
    if (!silentChecks.has(peer)) send(ROLL_CALL, 'here');
    silentChecks.set(peer, 0);
    for (const line of lines) {
      const space = line.indexOf(' ');
      if (line === `${ROLL_CALL} left`) silentChecks.delete(peer);
      else events.onMessage(line.slice(0, space), line.slice(space + 1));
    }
  }

  function callRoll(): void {
    for (const [peer, checks] of silentChecks) {
      silentChecks.set(peer, checks + 1);
      if (checks + 1 < SILENT_CHECKS_BEFORE_LOST) continue;
      log.warn('Another server process has gone silent');
      silentChecks.delete(peer);
      events.onMissed();
    }
    send(ROLL_CALL, 'here');
  }

  async function connect(): Promise<pg.Client> {
    const fresh = new pg.Client({
      connectionString: url,
      connectionTimeoutMillis: TIMEOUT,
      query_timeout: TIMEOUT,
    });
    // A lost connection fails the next exchange, which is where it is handled.
    fresh.on('error', () => undefined).on('notification', receive);
    await fresh.connect();
    await fresh.query('listen island_ride').catch((error: unknown) => {
      void fresh.end();
      throw error;
    });
    return fresh;
  }

  const exchange = coalesce(async () => {
    if (closed) return;
    const lines = backlog;
    backlog = [];
    batchTimer = undefined;
    try {
      if (!client) {
        client = await connect();
        silentChecks.forEach((_, peer) => silentChecks.set(peer, 0));
        events.onMissed();
      }
      await client.query("select pg_notify('island_ride', unnest($1::text[]))", [
        pack(self, lines),
      ]);
    } catch (err) {
      if (client) log.warn({ err }, 'The link to other server processes is down');
      void client?.end();
      client = undefined;
      backlog = [...lines, ...backlog].slice(-MAX_BACKLOG);
    }
  });

  client = await connect();
  callRoll();
  const checkTimer = setInterval(() => (client ? callRoll() : void exchange()), CHECK_INTERVAL);

  return {
    send,
    isAlone: () => silentChecks.size === 0,
    isUp: () => client !== undefined,
    async close() {
      clearInterval(checkTimer);
      send(ROLL_CALL, 'left');
      await exchange();
      closed = true;
      await client?.end();
    },
  };
}
