import type { User } from '@island-ride/core/accounts';
import {
  daysLeftToDelete,
  type DeletionCase,
  type DeletionRequest,
  privacyRefusals,
} from '@island-ride/core/privacy';
import type { Page, PageRequest } from '@island-ride/core/protocol';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import { soonestFirst } from '../../db';
import { lockUser, readUser, toUser, updateUser } from '../accounts';
import { logChange } from '../audit';
import { findCallerRecords } from './callers';
import { accountObstacles } from './obstacles';

type Reading = Pick<Change, 'db' | 'now'>;

/** Asking again does not put the deadline off. */
export async function requestDeletion(tx: Change, userId: string): Promise<User> {
  const user = await lockUser(tx, userId);
  if (user.deletionRequestedAt) return user;
  return updateUser(tx, userId, { deletion_requested_at: tx.now });
}

export function withdrawDeletion(tx: Change, userId: string): Promise<User> {
  return updateUser(tx, userId, { deletion_requested_at: null });
}

export async function recordRequest(tx: Change, operator: Caller, userId: string): Promise<void> {
  if ((await lockUser(tx, userId)).deletionRequestedAt) return;
  await requestDeletion(tx, userId);
  await logChange(tx, operator, {
    summary: { en: 'Recorded a deletion request', es: 'Registró una solicitud de eliminación' },
    personId: userId,
  });
}

function toRequest({ id, deletionRequestedAt, ...user }: User, now: Date): DeletionRequest {
  if (!deletionRequestedAt) throw privacyRefusals.DELETION_NOT_REQUESTED();
  return {
    userId: id,
    email: user.email,
    fullName: user.fullName,
    phone: user.phone,
    role: user.role,
    requestedAt: deletionRequestedAt,
    daysLeft: daysLeftToDelete(deletionRequestedAt, now),
  };
}

export function listRequests(
  { db, now }: Reading,
  page: PageRequest,
): Promise<Page<DeletionRequest>> {
  const asking = db.selectFrom('users').selectAll().where('deletion_requested_at', 'is not', null);
  return soonestFirst(asking, 'deletion_requested_at', page, (row) => toRequest(toUser(row), now));
}

export async function readCase({ db, now }: Reading, userId: string): Promise<DeletionCase> {
  const request = toRequest(await readUser(db, userId), now);
  return {
    ...request,
    obstacles: await accountObstacles(db, userId),
    asCaller: await findCallerRecords(db, request.phone),
  };
}
