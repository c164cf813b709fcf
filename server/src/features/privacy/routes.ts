import type { Contract } from '@island-ride/core/api';
import { islandDay } from '@island-ride/core/time';
import type { Caller } from '../../caller';
import { change } from '../../change';
import type { Handlers } from '../../http';
import type { Services } from '../../services';
import { eraseCallerRecords, findCallerRecords } from './callers';
import { completeDeletion } from './completing';
import { exportPerson } from './personalData';
import {
  listRequests,
  readCase,
  recordRequest,
  requestDeletion,
  withdrawDeletion,
} from './requests';

async function writeDownload({ db, clock }: Services, caller: Caller): Promise<File> {
  const exportedAt = clock.now();
  const data = { exportedAt, ...(await exportPerson(db, caller)) };
  const name = `island-ride-data-${islandDay(exportedAt)}.json`;
  return new File([JSON.stringify(data, null, 2)], name, { type: 'application/json' });
}

export function startPrivacy(services: Services): Handlers<Contract['privacy']> {
  const { db, clock } = services;
  return {
    download: ({ caller }) => writeDownload(services, caller),
    requestDeletion: ({ caller }) => change(services, (tx) => requestDeletion(tx, caller.id)),
    withdrawDeletion: ({ caller }) => change(services, (tx) => withdrawDeletion(tx, caller.id)),
    requests: {
      list: ({ input }) => listRequests({ db, now: clock.now() }, input),
      get: ({ input }) => readCase({ db, now: clock.now() }, input.userId),
      record: ({ caller, input }) =>
        change(services, (tx) => recordRequest(tx, caller, input.userId)),
      complete: ({ caller, input }) => completeDeletion(services, caller, input),
    },
    callers: {
      find: ({ input }) => findCallerRecords(db, input.phone),
      erase: ({ caller, input }) =>
        change(services, (tx) => eraseCallerRecords(tx, caller, input.phone)),
    },
  };
}
