import assert from 'node:assert';
import { Socket } from 'node:net';
import { SECOND } from '@island-ride/core/time';
import pg from 'pg';

const SUSPECT_AFTER = 2 * SECOND;
const PROBE_TIMEOUT = 3 * SECOND;

/** pg's types leave out the id of the process that serves a connection. */
type Client = pg.PoolClient & { processID?: number };

/** Asks, on a new connection, whether PostgreSQL is still working on this one's statement. */
async function isBeingServed(url: string, { processID }: Client): Promise<boolean> {
  const probe = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: PROBE_TIMEOUT,
    query_timeout: PROBE_TIMEOUT,
  });
  try {
    await probe.on('error', () => undefined).connect();
    const { rowCount } = await probe.query(
      `select from pg_stat_activity where pid = $1 and (
         wait_event_type is distinct from 'Client' or state_change > now() - interval '1 second')`,
      [processID],
    );
    return rowCount === 1;
  } catch (error) {
    // A refusal, such as for too many connections, comes from a database that is still there.
    return error instanceof pg.DatabaseError;
  } finally {
    void probe.end();
  }
}

/**
 * A network can lose a connection without telling either end. Its statement would then hold up a
 * request, or a job and all its later runs, for many minutes. A time limit cannot tell that from an
 * honestly slow statement, such as a migration's, so the database is asked.
 */
export function closeDeadConnections(pool: pg.Pool, url: string): void {
  const idle = new Set<Client>();
  pool.on('release', (_error, client) => idle.add(client));
  pool.on('acquire', (client) => idle.delete(client));
  pool.on('remove', (client) => idle.delete(client));

  pool.on('connect', (client) => {
    const socket = client.connection.stream;
    assert(socket instanceof Socket);
    let answered = socket.bytesWritten;
    client.on('drain', () => (answered = socket.bytesWritten));

    const investigate = async (): Promise<void> => {
      if (socket.bytesWritten === answered) return;
      const heard = socket.bytesRead;
      if ((await isBeingServed(url, client)) || socket.bytesRead > heard) {
        socket.setTimeout(SUSPECT_AFTER);
      } else {
        // The idle ones have most likely gone the same way, and are cheap to replace.
        for (const dead of [client, ...idle]) dead.connection.stream.destroy();
      }
    };
    socket.setTimeout(SUSPECT_AFTER).on('timeout', () => void investigate());
  });
}
