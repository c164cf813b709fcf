import type { Contract } from '@island-ride/core/api';
import { backAtPort } from '@island-ride/core/journeys';
import { change } from '../../change';
import { wholeList } from '../../db';
import type { Handlers } from '../../http';
import type { Services } from '../../services';
import { once } from '../accounts';
import { listCrossings, lockCrossing } from './crossings';
import { changeBoat, listLaterBoats } from './laterBoats';
import { bookPassage, listOpenPassages, readPassage } from './passages';
import { driveTimeBy, quoteArrival, quotePassages, type Reading } from './quotes';
import { addCrossing, deleteCrossing, editCrossing } from './timetable';
import {
  bookTourRide,
  keepTourRide,
  listOpenTourRides,
  moveTourRide,
  readTourRide,
} from './tourRides';

export function startJourneys(services: Services): Handlers<Contract['journeys']> {
  const { db, router, clock } = services;
  const reading = (): Reading => ({ db, now: clock.now() });

  return {
    open: async ({ caller }) => ({
      tourRides: await listOpenTourRides(db, caller),
      passages: await listOpenPassages(reading(), caller),
    }),
    quoteArrival: ({ input }) => quoteArrival(reading(), router, input),
    timeWayBack: async ({ input }) => {
      const crossings = await listCrossings(db);
      return {
        backAt: backAtPort(input, input.from, input.leaveAt, crossings, driveTimeBy(router)),
      };
    },
    tourRides: {
      book: ({ caller, input, attempt }) =>
        change(services, async (tx) => {
          const booked = await once(tx, attempt, (id) =>
            bookTourRide(tx, router, caller, { ...input, id, bookingId: input.id }),
          );
          return readTourRide(tx.db, caller, booked);
        }),
      move: ({ caller, input }) =>
        change(services, async (tx) => {
          await moveTourRide(tx, router, caller, input);
          return readTourRide(tx.db, caller, input.id);
        }),
      keep: ({ caller, input }) => change(services, (tx) => keepTourRide(tx, caller, input.id)),
    },
    passages: {
      quote: async ({ input }) => wholeList(await quotePassages(reading(), router, input)),
      book: ({ caller, input, attempt }) =>
        change(services, async (tx) => {
          const booked = await once(tx, attempt, (id) =>
            bookPassage(tx, router, caller, { ...input, id }),
          );
          return readPassage(tx.db, caller, booked);
        }),
      laterBoats: async ({ caller, input }) =>
        wholeList(await listLaterBoats(reading(), router, caller, input.id)),
      changeBoat: ({ caller, input }) =>
        change(services, async (tx) => {
          await changeBoat(tx, router, caller, input);
          return readPassage(tx.db, caller, input.id);
        }),
    },
    crossings: {
      list: async () => wholeList(await listCrossings(db)),
      create: ({ caller, input, attempt }) =>
        change(services, async (tx) => {
          const added = await once(tx, attempt, (id) => addCrossing(tx, caller, { ...input, id }));
          return lockCrossing(tx.db, added);
        }),
      edit: ({ caller, input }) => change(services, (tx) => editCrossing(tx, caller, input)),
      remove: ({ caller, input }) => change(services, (tx) => deleteCrossing(tx, caller, input.id)),
    },
  };
}
