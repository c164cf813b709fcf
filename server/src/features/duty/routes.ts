import type { Contract } from '@island-ride/core/api';
import { startOfIslandDay, startOfIslandWeek } from '@island-ride/core/time';
import type { Handlers } from '../../http';
import type { Services } from '../../services';
import { listComingRides, listReservations } from './comingRides';
import { listTrips, listUnpaidTrips, readTakings } from './earnings';

const START_OF = { today: startOfIslandDay, week: startOfIslandWeek };

export function startDuty({ db, clock }: Services): Handlers<Contract['duty']> {
  return {
    earnings: async ({ caller }) => ({
      today: await readTakings(db, caller, START_OF.today(clock.now())),
      week: await readTakings(db, caller, START_OF.week(clock.now())),
    }),
    trips: ({ caller, input: { period = 'week', ...page } }) =>
      listTrips(db, caller, START_OF[period](clock.now()), page),
    unpaid: ({ caller, input }) => listUnpaidTrips(db, caller, input),
    coming: ({ caller, input }) => listComingRides(db, caller, input),
    reserved: ({ caller, input }) => listReservations(db, caller, input),
  };
}
