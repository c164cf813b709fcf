import {
  accountRefusals,
  isReviewerEmail,
  type Profile,
  type User,
} from '@island-ride/core/accounts';
import type { Language } from '@island-ride/core/language';
import { iso } from '@island-ride/core/time';
import type { Selectable, Updateable } from 'kysely';
import type { Change } from '../../change';
import { type Db, notFound } from '../../db';
import { accountChanged, changed } from '../../realtime';
import type { UsersTable } from './tables';

export function toUser(row: Selectable<UsersTable>): User {
  return {
    id: row.id,
    email: row.email,
    fullName: row.full_name,
    phone: row.phone,
    role: row.role,
    language: row.language,
    defaultPayment: row.default_payment,
    showUsd: row.show_usd,
    suspended: row.suspended_at !== null,
    deletionRequestedAt: iso(row.deletion_requested_at),
    createdAt: iso(row.created_at),
  };
}

export async function readUser(db: Db, userId: string): Promise<User> {
  const query = db.selectFrom('users').selectAll().where('id', '=', userId);
  return toUser(await query.executeTakeFirstOrThrow(notFound));
}

/** Either way the user is locked. */
export async function findOrCreateUser(
  tx: Change,
  email: string,
  language?: Language,
): Promise<User> {
  const row = await tx.db
    .insertInto('users')
    .values({ email, language, created_at: tx.now })
    .onConflict((conflict) =>
      conflict.column('email').doUpdateSet((eb) => ({ created_at: eb.ref('users.created_at') })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  return toUser(row);
}

/** Makes an account's changes take turns, so that a limit on what it holds can be counted. */
export async function lockUser(tx: Change, userId: string): Promise<User> {
  const row = await tx.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
  return toUser(row);
}

/** Makes a change to what an account is or may do take effect at once, everywhere. */
export function touchAccount(tx: Change, userId: string): void {
  tx.signal(accountChanged, { userId });
  tx.publish(`user:${userId}`, changed('accounts'));
  tx.publish('operator', changed('accounts'));
}

export async function updateUser(
  tx: Change,
  userId: string,
  fields: Updateable<UsersTable>,
): Promise<User> {
  if (fields.role === 'operator' && isReviewerEmail((await lockUser(tx, userId)).email)) {
    throw accountRefusals.NOT_FOR_REVIEWERS();
  }
  const row = await tx.db
    .updateTable('users')
    .set({ ...fields, id: userId })
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow(notFound);
  touchAccount(tx, userId);
  return toUser(row);
}

export function editProfile(tx: Change, userId: string, profile: Partial<Profile>): Promise<User> {
  return updateUser(tx, userId, {
    full_name: profile.fullName,
    phone: profile.phone,
    language: profile.language,
    default_payment: profile.defaultPayment,
    show_usd: profile.showUsd,
  });
}
