import type { Contract } from '@island-ride/core/api';
import type { ListedDriver, Waiting } from '@island-ride/core/operator';
import { change } from '../../change';
import type { Db } from '../../db';
import type { Call, Handlers } from '../../http';
import type { Services } from '../../services';
import type { Verdict } from '../drivers';
import { listRatingsOf } from '../rides';
import { newOrders, orderRefundsDue } from '../store';
import { countTourRefundsDue, findGuests } from '../tours';
import { readAccount, searchAccounts, setSuspended } from './accounts';
import { driversWaiting, readListedDriver, searchDrivers } from './driverList';
import { addDriver, editDriver, judgeDriver } from './drivers';
import { addOperator, removeOperator } from './operators';

async function readWaiting(db: Db): Promise<Waiting> {
  return {
    drivers: await driversWaiting(db),
    orders: await newOrders(db),
    orderRefunds: await orderRefundsDue(db),
    tourRefunds: {
      count: await countTourRefundsDue(db),
      items: (await findGuests(db, { refundDue: true })).items,
    },
  };
}

export function startOperator(services: Services): Handlers<Contract['operator']> {
  const { db } = services;
  const judge = (
    verdict: Verdict,
    { caller, input }: Call<{ userId: string }>,
  ): Promise<ListedDriver> =>
    change(services, (tx) => judgeDriver(tx, caller, input.userId, verdict));

  return {
    waiting: () => readWaiting(db),
    drivers: {
      list: ({ input }) => searchDrivers(db, input),
      get: ({ input }) => readListedDriver(db, input.userId),
      create: ({ caller, input }) => change(services, (tx) => addDriver(tx, caller, input)),
      edit: ({ caller, input }) => change(services, (tx) => editDriver(tx, caller, input)),
      delete: async (call) => {
        await judge('retired', call);
      },
      approve: (call) => judge('approved', call),
      reject: (call) => judge('rejected', call),
      suspend: (call) => judge('suspended', call),
    },
    accounts: {
      list: ({ input }) => searchAccounts(db, input),
      get: ({ input }) => readAccount(db, input.userId),
      ratings: ({ input }) => listRatingsOf(db, input),
      suspend: ({ caller, input }) =>
        change(services, (tx) => setSuspended(tx, caller, input.userId, true)),
      restore: ({ caller, input }) =>
        change(services, (tx) => setSuspended(tx, caller, input.userId, false)),
    },
    operators: {
      add: ({ caller, input }) => change(services, (tx) => addOperator(tx, caller, input.email)),
      remove: ({ caller, input }) =>
        change(services, (tx) => removeOperator(tx, caller, input.userId)),
    },
  };
}
