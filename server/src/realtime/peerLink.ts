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

interface PeerEvents {
  onMessage: (channel: string, json: string) => void;
  onRestored: () => void;
}

interface PeerLink {
  send: (channel: string, json: string) => void;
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
  let closed = false;

  function receive({ payload = '' }: pg.Notification): void {
    if (payload.startsWith(self)) return;
    for (const line of payload.split('\n').slice(1)) {
      const space = line.indexOf(' ');
      events.onMessage(line.slice(0, space), line.slice(space + 1));
    }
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

  let client: pg.Client | undefined = await connect();

  /** With nothing to send, this still proves that the connection is alive. */
  const exchange = coalesce(async () => {
    if (closed) return;
    const lines = backlog;
    backlog = [];
    batchTimer = undefined;
    try {
      if (!client) {
        client = await connect();
        events.onRestored();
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
  const checkTimer = setInterval(() => void exchange(), CHECK_INTERVAL);

  return {
    send(channel, json) {
      backlog.push(`${channel} ${json}`);
      if (client) batchTimer ??= setTimeout(() => void exchange(), BATCH_DELAY);
    },
    async close() {
      clearInterval(checkTimer);
      await exchange();
      closed = true;
      await client?.end();
    },
  };
}
