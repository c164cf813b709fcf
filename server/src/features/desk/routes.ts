import type { Contract } from '@island-ride/core/api';
import { MINUTE } from '@island-ride/core/time';
import { type Change, change } from '../../change';
import { wholeList } from '../../db';
import type { Handlers } from '../../http';
import type { Services } from '../../services';
import { changingRide, dismissDispute, offerRideTo, reserveRideFor, settleRide } from '../rides';
import { readAttention, readBoard } from './board';
import { bookForCaller, lastRideFor } from './callers';
import { readDeskDriver, readFleet, readStanding } from './fleet';
import { readFigures } from './records/figures';
import { searchRides } from './records/searching';
import { writeRideSheet } from './records/sheet';
import { listCalls, markTold } from './storm/calls';
import { enforceClosures, previewClosure, type StormHooks } from './storm/cancelling';
import { closeIslands, reopenIslands } from './storm/switching';

export function startDesk(services: Services, hooks: StormHooks): Handlers<Contract['desk']> {
  const { db, clock, jobs } = services;
  const present = (): Pick<Change, 'db' | 'now'> => ({ db, now: clock.now() });
  const changing = changingRide(services);
  jobs.repeat('enforce closures', MINUTE, () =>
    change(services, (tx) => enforceClosures(tx, hooks)),
  );

  return {
    board: ({ caller, input }) => readBoard(present(), caller, input.limit),
    attention: () => readAttention(present()),
    fleet: () => readFleet(present()),
    driver: ({ input }) => readDeskDriver(present(), input.id),
    lastCall: async ({ caller, input }) => ({
      lastRide: await lastRideFor(db, caller, input.phone),
    }),
    figures: async ({ input }) => wholeList(await readFigures(present(), input.days)),
    rides: {
      list: ({ caller, input }) => searchRides(db, caller, input),
      export: ({ caller, input }) => writeRideSheet(db, caller, input),
      book: (call) => bookForCaller(services, call),
      standing: ({ caller, input }) => readStanding(present(), caller, input),
      offer: changing(offerRideTo),
      reserve: changing(reserveRideFor),
      settle: changing(settleRide),
      dismissDispute: changing(dismissDispute),
    },
    storm: {
      preview: ({ caller, input }) => previewClosure(present(), caller, input),
      close: (call) => closeIslands(services, hooks, call),
      reopen: ({ caller, input }) => change(services, (tx) => reopenIslands(tx, caller, input.id)),
      calls: ({ caller, input }) => listCalls(db, caller, input),
      markTold: ({ caller, input }) => change(services, (tx) => markTold(tx, caller, input.id)),
    },
  };
}
