import { randomUUID } from 'node:crypto';
import { refusals } from '@island-ride/core/protocol';
import { DAY, earlier } from '@island-ride/core/time';
import { sql } from 'kysely';
import type { Change } from '../../change';
import type { Attempt } from '../../http';

const KEY_LIFETIME = 7 * DAY;

/**
 * Creates something at most once for each Idempotency-Key, and returns its id. A repeat that
 * arrives while the first is still running waits for it.
 */
export async function once(
  tx: Change,
  attempt: Attempt | undefined,
  create: (id: string) => Promise<unknown>,
): Promise<string> {
  const id = randomUUID();
  if (attempt) {
    const { userId, key, fingerprint } = attempt;
    // The user's row is locked first, as everywhere, or a deletion could deadlock with the key.
    const { rows } = await sql<{ fingerprint: Buffer; created_id: string }>`
      insert into idempotency_keys (user_id, key, fingerprint, created_id, created_at)
      select id, ${key}, ${fingerprint}, ${id}, ${tx.now} from users
      where id = ${userId} for no key update
      on conflict (user_id, key) do update set created_at = excluded.created_at
      returning fingerprint, created_id`.execute(tx.db);
    const [first] = rows;
    if (!first) throw refusals.NOT_SIGNED_IN();
    if (!first.fingerprint.equals(fingerprint)) throw refusals.IDEMPOTENCY_KEY_REUSED();
    if (first.created_id !== id) return first.created_id;
  }
  await create(id);
  return id;
}

export async function purgeKeys(tx: Change): Promise<void> {
  await tx.db
    .deleteFrom('idempotency_keys')
    .where('created_at', '<=', earlier(tx.now, KEY_LIFETIME))
    .execute();
}
