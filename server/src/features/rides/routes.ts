import { type Contract, isRefusal } from '@island-ride/core/api';
import type { Ride } from '@island-ride/core/rides';
import type { Caller } from '../../caller';
import { type Change, change } from '../../change';
import { wholeList } from '../../db';
import type { Call, Handlers } from '../../http';
import type { Services } from '../../services';
import { once } from '../accounts';
import { bookRide } from './booking';
import { cancelRide } from './cancelling';
import { listMessages, sendMessage } from './chat';
import { acceptRide, declineOffer } from './dispatch/answers';
import { startRideJobs } from './jobs';
import { currentLeg } from './leg';
import { recordPayment, switchToCash } from './payment';
import { rateRide } from './ratings';
import { listOpenRides, listRides, readRide } from './reading';
import { emailReceipt } from './receipts';
import { rescheduleRide } from './rescheduling';
import { giveBackRide, reserveRide } from './reservations';
import { arrive, completeTrip, flagIfStartedBeforeCancel, startTrip } from './steps';
import { startTracker, type Tracker } from './tracking/tracker';

interface Rides {
  routes: Handlers<Contract['rides']>;
  recordFixes: Tracker['record'];
}

type RideRoute = <Input extends { id: string }>(
  operation: (tx: Change, caller: Caller, input: Input) => Promise<void>,
) => (call: Call<Input>) => Promise<Ride>;

/** Makes routes that change a ride and answer with the ride as it then stands. */
export function changingRide(services: Services): RideRoute {
  return (operation) =>
    async ({ caller, input }) => {
      await change(services, (tx) => operation(tx, caller, input));
      return readRide(services.db, caller, input.id);
    };
}

interface RideHooks {
  /** Runs in the change that books a ride in place of one that lost its driver. */
  onRideReplaced: (tx: Change, oldId: string, newId: string) => Promise<void>;
}

function rideRoutes(services: Services, tracker: Tracker, hooks: RideHooks): Rides['routes'] {
  const { db, router } = services;
  const changing = changingRide(services);

  return {
    book: ({ caller, input, attempt }) =>
      change(services, async (tx) => {
        const rideId = await once(tx, attempt, async (id) => {
          await bookRide(tx, router, { ...input, id, riderId: caller.id });
          if (input.replaces) await hooks.onRideReplaced(tx, input.replaces, id);
        });
        return readRide(tx.db, caller, rideId);
      }),
    list: ({ caller, input }) => listRides(db, caller, input),
    open: async ({ caller }) => wholeList(await listOpenRides(db, caller)),
    get: ({ caller, input }) => readRide(db, caller, input.id),
    leg: async ({ caller, input }) => currentLeg(router, await readRide(db, caller, input.id)),
    reschedule: changing((tx, caller, input) => rescheduleRide(tx, router, caller, input)),
    reserve: ({ caller, input }) => change(services, (tx) => reserveRide(tx, caller, input.id)),
    giveBack: ({ caller, input }) => change(services, (tx) => giveBackRide(tx, caller, input.id)),
    accept: changing(acceptRide),
    decline: ({ caller, input }) => change(services, (tx) => declineOffer(tx, caller, input.id)),
    arrive: changing(arrive),
    start: (call) =>
      changing(startTrip)(call).catch(async (error: unknown) => {
        if (call.input.at && isRefusal(error, 'WRONG_RIDE_STATUS'))
          await changing(flagIfStartedBeforeCancel)(call);
        throw error;
      }),
    async complete(call) {
      await tracker.flush();
      const ride = await changing(completeTrip)(call);
      // Back from a dead spot, the last fix also says where the driver is now free.
      tracker.record(call.caller.id, call.input.fixes?.slice(-1) ?? []);
      return ride;
    },
    cancel: changing(cancelRide),
    recordPayment: changing(recordPayment),
    payCash: changing(switchToCash),
    rate: changing(rateRide),
    emailReceipt: ({ caller, input }) => emailReceipt(services, caller, input.id),
    sendFixes({ caller, input }) {
      tracker.record(caller.id, input.fixes);
      return tracker.flush();
    },
    messages: {
      list: ({ caller, input }) => listMessages(db, caller, input),
      send: ({ caller, input, attempt }) =>
        change(services, (tx) => sendMessage(tx, caller, input, attempt)),
    },
  };
}

export async function startRides(services: Services, hooks: RideHooks): Promise<Rides> {
  const tracker = await startTracker(services);
  startRideJobs(services, tracker);
  return { routes: rideRoutes(services, tracker, hooks), recordFixes: tracker.record };
}
