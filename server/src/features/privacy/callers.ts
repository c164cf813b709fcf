import type { CallerRecords } from '@island-ride/core/privacy';
import { sql } from 'kysely';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import type { Db } from '../../db';
import { changed } from '../../realtime';
import { logChange } from '../audit';
import { takeOperatorsTurn } from '../operator';
import { exportOrders } from '../store';
import { callerObstacles } from './obstacles';
import { eraseCaller } from './personalData';

export async function findCallerRecords(db: Db, phone: string): Promise<CallerRecords> {
  const rides = await db
    .selectFrom('rides')
    .select(sql<string>`passenger ->> 'fullName'`.as('fullName'))
    .where(sql<boolean>`passenger ->> 'phone' = ${phone} and passenger is not null`)
    .execute();
  const orders = await exportOrders(db, { phone });
  const named = [...rides, ...orders.map((order) => order.customer)];
  return {
    names: [...new Set(named.map(({ fullName }) => fullName))],
    rides: rides.length,
    orders: orders.length,
    obstacles: await callerObstacles(db, phone),
  };
}

export async function eraseCallerRecords(
  tx: Change,
  operator: Caller,
  phone: string,
): Promise<void> {
  // An account's deletion, which holds this turn, can be erasing the same number.
  await takeOperatorsTurn(tx, operator);
  if ((await eraseCaller(tx, phone)) === 0) return;
  await logChange(tx, operator, {
    summary: { en: "Erased a caller's data", es: 'Borró los datos de un cliente sin cuenta' },
  });
  tx.publish('operator', changed('privacy'));
}
