import type { Notification } from '@island-ride/core/notifications';
import type { Page, PageRequest } from '@island-ride/core/protocol';
import { iso } from '@island-ride/core/time';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Change } from '../../change';
import { type Db, newestFirst, notFound, type Tables } from '../../db';
import { changed } from '../../realtime';

/** A badge shows "99+" from here on, so counting further would be wasted. */
const MAX_COUNTED = 100;

type Row = Selectable<Tables['notifications']>;

function toNotification(row: Row): Notification {
  return {
    id: row.id,
    title: row.title,
    body: row.body,
    targetType: row.target_type,
    targetId: row.target_id,
    prospective: row.prospective,
    readAt: iso(row.read_at),
    createdAt: iso(row.created_at),
  };
}

function inboxOf(db: Db, userId: string): SelectQueryBuilder<Tables, 'notifications', object> {
  return db
    .selectFrom('notifications')
    .where('user_id', '=', userId)
    .where('expires_at', 'is', null);
}

export function listNotifications(
  db: Db,
  userId: string,
  page: PageRequest,
): Promise<Page<Notification>> {
  return newestFirst(inboxOf(db, userId).selectAll(), 'seq', page, toNotification);
}

export async function exportNotifications(db: Db, userId: string): Promise<Notification[]> {
  return (await inboxOf(db, userId).selectAll().orderBy('seq').execute()).map(toNotification);
}

export async function countUnread(db: Db, userId: string): Promise<number> {
  const unread = await inboxOf(db, userId)
    .select('seq')
    .where('read_at', 'is', null)
    .limit(MAX_COUNTED)
    .execute();
  return unread.length;
}

export async function markRead(tx: Change, userId: string, id: string): Promise<void> {
  await tx.db
    .updateTable('notifications')
    .set((eb) => ({ read_at: eb.fn.coalesce('read_at', eb.val(tx.now)) }))
    .where('id', '=', id)
    .where('user_id', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
  tx.publish(`user:${userId}`, changed('notifications'));
}

export async function markAllRead(tx: Change, userId: string, targetId?: string): Promise<void> {
  const { numUpdatedRows } = await tx.db
    .updateTable('notifications')
    .set({ read_at: tx.now })
    .where((eb) => eb.and({ user_id: userId, target_id: targetId }))
    .where('read_at', 'is', null)
    .where('expires_at', 'is', null)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) tx.publish(`user:${userId}`, changed('notifications'));
}
