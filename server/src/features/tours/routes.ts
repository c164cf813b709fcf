import type { Contract } from '@island-ride/core/api';
import { MINUTE } from '@island-ride/core/time';
import type { Guest } from '@island-ride/core/tours';
import { type Change, change } from '../../change';
import type { Handlers } from '../../http';
import type { Services } from '../../services';
import { once } from '../accounts';
import { bookTour } from './booking';
import { cancelBooking } from './cancelling';
import { listTours, readTour, readTourOnOffer } from './catalogue';
import { completeEndedTours, remindGuests } from './deadlines';
import { createTour, deleteTour, editTour } from './editing';
import { checkIn, findGuests, guestsOf, readGuest, recordPayment } from './guests';
import { writeGuestSheet } from './guestSheet';
import { bookings, listBookings, readBooking } from './reading';
import { addSeries, addSlot, deleteSlot, editSlot } from './scheduling';
import { listSlots, readSlot } from './slots';
import type { TourHooks } from './writing';

export function startTours(services: Services, hooks: TourHooks): Handlers<Contract['tours']> {
  const { db, clock, jobs } = services;
  const allBookings = bookings(db);
  jobs.repeat('complete tours', MINUTE, () => change(services, completeEndedTours));
  jobs.repeat('remind guests', MINUTE, () => change(services, remindGuests));

  async function guestAfter(id: string, work: (tx: Change) => Promise<void>): Promise<Guest> {
    await change(services, work);
    return readGuest(db, id);
  }

  return {
    list: ({ input }) => listTours(db, clock.now(), { ...input, active: true }),
    get: ({ input }) => readTourOnOffer(db, clock.now(), input),
    bookings: {
      create: (call) => bookTour(services, call),
      list: ({ caller, input }) => listBookings(allBookings, caller.id, input),
      get: ({ caller, input }) =>
        readBooking(db, input.id, caller.role === 'operator' ? undefined : caller.id),
      async cancel({ caller, input: { id } }) {
        await change(services, (tx) => cancelBooking(tx, hooks, caller, { id, by: 'rider' }));
        return readBooking(db, id);
      },
    },
    console: {
      list: ({ input }) => listTours(db, clock.now(), input),
      get: ({ input }) => readTour(db, input.id),
      create: ({ caller, attempt, input }) =>
        change(services, async (tx) =>
          readTour(tx.db, await once(tx, attempt, (id) => createTour(tx, caller, id, input))),
        ),
      edit: ({ caller, input }) => change(services, (tx) => editTour(tx, hooks, caller, input)),
      delete: ({ caller, input }) => change(services, (tx) => deleteTour(tx, caller, input.id)),
    },
    slots: {
      list: ({ input }) => listSlots(db, clock.now(), input),
      ofTour: ({ input }) => listSlots(db, clock.now(), input),
      add: ({ caller, input }) => change(services, (tx) => addSlot(tx, caller, input)),
      addSeries: ({ caller, input }) => change(services, (tx) => addSeries(tx, caller, input)),
      edit: ({ caller, input }) => change(services, (tx) => editSlot(tx, hooks, caller, input)),
      delete: ({ caller, input }) => change(services, (tx) => deleteSlot(tx, hooks, caller, input)),
    },
    guests: {
      list: async ({ input: { id } }) => ({
        slot: await readSlot(db, id),
        guests: await guestsOf(db, id),
      }),
      export: ({ caller, input }) => writeGuestSheet(db, input.id, caller.language),
      find: ({ input }) => findGuests(db, input),
      get: ({ input }) => readGuest(db, input.id),
      checkIn: ({ caller, input }) => guestAfter(input.id, (tx) => checkIn(tx, caller, input)),
      recordPayment: ({ caller, input }) =>
        guestAfter(input.id, (tx) => recordPayment(tx, caller, input)),
      cancel: ({ caller, input }) =>
        guestAfter(input.id, (tx) =>
          cancelBooking(tx, hooks, caller, { ...input, by: 'operator' }),
        ),
    },
  };
}
