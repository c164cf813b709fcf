import { randomUUID } from 'node:crypto';
import { refusals } from '@island-ride/core/protocol';
import { DAY, earlier } from '@island-ride/core/time';
import type { Change } from '../../change';
import type { Attempt } from '../../http';

const KEY_LIFETIME = 7 * DAY;

/**
 * Creates something at most once for each Idempotency-Key, and returns its id. A repeat that
 * arrives while the first is still running waits for it on the key's row.
 */
export async function once(
  tx: Change,
  attempt: Attempt | undefined,
  create: (id: string) => Promise<unknown>,
): Promise<string> {
  const id = randomUUID();
  if (attempt) {
    const { userId, key, fingerprint } = attempt;
    const first = await tx.db
      .insertInto('idempotency_keys')
      .values({ user_id: userId, key, fingerprint, created_id: id, created_at: tx.now })
      .onConflict((conflict) =>
        conflict.columns(['user_id', 'key']).doUpdateSet({ created_at: tx.now }),
      )
      .returning(['fingerprint', 'created_id'])
      .executeTakeFirstOrThrow();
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
