import type { Translated } from '@island-ride/core/language';
import { formatInBoth, formatXcd, type PriceText } from '@island-ride/core/money';
import type { PushChannel, Target } from '@island-ride/core/notifications';
import { sql } from 'kysely';
import type { Change } from '../../change';
import { json } from '../../db';
import { changed, type Signal } from '../../realtime';

export type Wording = Translated<{ title: string; body: string }>;

export interface Notice extends Target {
  /** Null tells nobody: a caller has no account, and a deleted person no longer has one. */
  userId: string | null;
  /** One that names an amount is handed the way to write it. */
  wording: Wording | ((price: PriceText) => Wording);
  /** Someone else whose name or words it holds. It is deleted with their data. */
  about?: string | null;
  channel?: PushChannel;
  /** Confirmations, cancellations and reminders go by e-mail to an account that has no push. */
  important?: boolean;
  /** Makes it a push alone, which is never listed and is not sent after this time. */
  expiresAt?: Date;
}

export const pushesDue: Signal<null> = { name: 'pushesDue', reach: 'this process' };

/** The query that stores a notice picks its reader's wording, so it is given every one. */
function spelledOut({ wording, ...notice }: Notice): Notice & { withUsd?: Wording } {
  return typeof wording === 'function'
    ? { ...notice, wording: wording(formatXcd), withUsd: wording(formatInBoth) }
    : { ...notice, wording };
}

/** Stores each notice in its reader's language and dollars, with its deliveries, in the change. */
export async function notify(tx: Change, ...notices: Notice[]): Promise<void> {
  const addressed = notices.filter((notice) => notice.userId !== null);
  if (addressed.length === 0) return;

  // PostgreSQL takes any JSON list for 100 rows, and for that many would read every user and
  // session. A subquery with a LIMIT is looked up row by row.
  const { rows: deliveries } = await sql<{ step: string }>`
    with notice as (
      select gen_random_uuid() as id, given.*,
        coalesce(case when show_usd then "withUsd" end, wording) -> users.language as words,
        (select true from sessions where user_id = "userId" and push_token is not null limit 1) as has_push
      from jsonb_to_recordset(${json(addressed.map(spelledOut))}) as given(
        "userId" uuid, wording jsonb, "withUsd" jsonb, about uuid, "targetType" text,
        "targetId" uuid, prospective boolean, channel text, important boolean, "expiresAt" timestamptz)
      cross join lateral (select language, show_usd from users where id = "userId" limit 1) users
    ), stored as (
      insert into notifications (id, user_id, about_user_id, title, body, target_type, target_id,
        prospective, channel, mail_if_unpushed, expires_at, created_at)
      select id, "userId", about, words ->> 'title', words ->> 'body', "targetType", "targetId",
        prospective is true, coalesce(channel, 'bookings'), (important and has_push) is true,
        "expiresAt", ${tx.now}
      from notice
    )
    insert into deliveries (notification_id, step, session_id, due_at)
    select notice.id, case when device.id is null then 'mail' else 'push' end, device.id, ${tx.now}
    from notice
    left join lateral (
      select id from sessions where user_id = notice."userId" and push_token is not null for key share
    ) device on true
    where device.id is not null or notice.important
    returning step`.execute(tx.db);

  if (deliveries.some(({ step }) => step === 'push')) tx.signal(pushesDue, null);
  for (const { userId, expiresAt } of addressed) {
    if (userId && !expiresAt) tx.publish(`user:${userId}`, changed('notifications'));
  }
}

/** Stops the expiring pushes about these bookings that have not left yet. */
export async function withdrawExpiring(tx: Change, targetIds: string[]): Promise<void> {
  await tx.db
    .updateTable('notifications')
    .set({ expires_at: tx.now })
    .where('target_id', 'in', targetIds)
    .where('expires_at', '>', tx.now)
    .execute();
}

/** Each stays until its receipt is read, which is how a dead token is found. */
export async function purgeExpired(tx: Change): Promise<void> {
  await tx.db
    .deleteFrom('notifications')
    .where('expires_at', '<=', tx.now)
    .where(
      sql<boolean>`not exists (select from deliveries where notification_id = notifications.id)`,
    )
    .execute();
}

/** Those about these bookings that quote them: chat holds words, and an offer addresses. */
export async function deleteQuotingNotifications(tx: Change, targetIds: string[]): Promise<void> {
  const deleted = await tx.db
    .deleteFrom('notifications')
    .where(
      sql<boolean>`target_id = any(${targetIds}) and (channel = 'chat' or expires_at is not null)`,
    )
    .returning('user_id')
    .execute();
  for (const userId of new Set(deleted.map((row) => row.user_id))) {
    tx.publish(`user:${userId}`, changed('notifications'));
  }
}
