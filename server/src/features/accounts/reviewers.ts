import { randomBytes } from 'node:crypto';
import { type Reviewer, REVIEWER_DOMAIN } from '@island-ride/core/accounts';
import type { Page, PageRequest } from '@island-ride/core/protocol';
import { DAY, iso, later } from '@island-ride/core/time';
import type { NotNull } from 'kysely';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import { newestFirst, notFound } from '../../db';
import { changed } from '../../realtime';
import type { Settings } from '../../settings';
import { logChange } from '../audit';
import { codeHmac, randomCode } from './codes';
import { touchAccount } from './users';

/** The address is made up here, so that no existing account can be given a reusable code. */
export async function addReviewer(
  tx: Change,
  settings: Settings,
  operator: Caller,
  days: number,
): Promise<Reviewer & { code: string }> {
  const email = `${randomBytes(5).toString('hex')}@${REVIEWER_DOMAIN}`;
  const code = randomCode();
  const endsAt = later(tx.now, days * DAY);
  const { id } = await tx.db
    .insertInto('users')
    .values({
      email,
      review_code_hmac: codeHmac(settings, email, code),
      review_ends_at: endsAt,
      created_at: tx.now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await logChange(tx, operator, {
    summary: { en: 'Made a sign-in for a store reviewer', es: 'Creó un acceso de revisión' },
    personId: id,
  });
  tx.publish('operator', changed('accounts'));
  return { userId: id, email, code, endsAt: iso(endsAt) };
}

export function listReviewers(
  { db, now }: Pick<Change, 'db' | 'now'>,
  page: PageRequest,
): Promise<Page<Reviewer>> {
  const query = db
    .selectFrom('users')
    .select(['id', 'seq', 'email', 'review_ends_at'])
    .where('review_ends_at', '>', now)
    .$narrowType<{ review_ends_at: NotNull }>();
  return newestFirst(query, 'seq', page, ({ id, email, review_ends_at }) => ({
    userId: id,
    email,
    endsAt: iso(review_ends_at),
  }));
}

/** Null unless the address is a reviewer's whose sign-in still stands. */
export async function reviewerCodeHmac(tx: Change, email: string): Promise<Buffer | null> {
  const reviewer = await tx.db
    .selectFrom('users')
    .select('review_code_hmac')
    .where('email', '=', email)
    .where('review_ends_at', '>', tx.now)
    .executeTakeFirst();
  return reviewer?.review_code_hmac ?? null;
}

/** Their requests are refused from the moment a sign-in ends. This stops sockets and pushes too. */
export async function closeEndedReviews(tx: Change): Promise<void> {
  const ended = await tx.db
    .updateTable('users')
    .set({ review_code_hmac: null })
    .where('review_code_hmac', 'is not', null)
    .where('review_ends_at', '<=', tx.now)
    .returning('id')
    .execute();
  for (const { id } of ended) {
    await tx.db.deleteFrom('sessions').where('user_id', '=', id).execute();
    touchAccount(tx, id);
    tx.publish('operator', changed('accounts'));
  }
}

export async function endReview(tx: Change, operator: Caller, userId: string): Promise<void> {
  const { review_code_hmac } = await tx.db
    .updateTable('users')
    .set((eb) => ({ review_ends_at: eb.fn('least', ['review_ends_at', eb.val(tx.now)]) }))
    .where('id', '=', userId)
    .where('review_ends_at', 'is not', null)
    .returning('review_code_hmac')
    .executeTakeFirstOrThrow(notFound);
  if (!review_code_hmac) return;
  await closeEndedReviews(tx);
  await logChange(tx, operator, {
    summary: { en: "Ended a store reviewer's sign-in", es: 'Cerró un acceso de revisión' },
    personId: userId,
  });
}
