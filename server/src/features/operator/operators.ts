import { type Account, operatorRefusals } from '@island-ride/core/operator';
import { refusals } from '@island-ride/core/protocol';
import { sql } from 'kysely';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import type { Db } from '../../db';
import { findOrCreateUser, lockUser, updateUser } from '../accounts';
import { logChange } from '../audit';
import { findDriver } from '../drivers';
import { readAccount } from './accounts';

async function operatorIds(db: Db): Promise<string[]> {
  const rows = await db.selectFrom('users').select('id').where('role', '=', 'operator').execute();
  return rows.map((row) => row.id);
}

export async function isLastOperator(db: Db, userId: string): Promise<boolean> {
  const [first, second] = await operatorIds(db);
  return first === userId && !second;
}

/**
 * Whatever can change who the operators are takes turns, before any user's lock. Of two who remove
 * each other at once, the second is then no longer an operator.
 */
export async function takeOperatorsTurn(tx: Change, operator: Caller): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended('operators', 0))`.execute(tx.db);
  if (!(await operatorIds(tx.db)).includes(operator.id)) throw refusals.FORBIDDEN();
}

export async function addOperator(tx: Change, operator: Caller, email: string): Promise<Account> {
  await takeOperatorsTurn(tx, operator);
  const { id, role, suspended } = await findOrCreateUser(tx, email);
  if (suspended) throw operatorRefusals.SUSPENDED_CANNOT_OPERATE();
  if (role !== 'operator') {
    await updateUser(tx, id, { role: 'operator' });
    await logChange(tx, operator, {
      summary: { en: 'Made an operator', es: 'Nombró a un operador' },
      personId: id,
    });
  }
  return readAccount(tx.db, id);
}

export async function removeOperator(tx: Change, operator: Caller, userId: string): Promise<void> {
  await takeOperatorsTurn(tx, operator);
  if ((await lockUser(tx, userId)).role !== 'operator') return;
  if (await isLastOperator(tx.db, userId)) throw operatorRefusals.LAST_OPERATOR();

  const driver = await findDriver(tx.db, userId);
  await updateUser(tx, userId, { role: driver?.approved ? 'driver' : 'rider' });
  await logChange(tx, operator, {
    summary: { en: 'Removed an operator', es: 'Quitó a un operador' },
    personId: userId,
  });
}
