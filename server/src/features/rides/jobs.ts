import { FIX_STALE_AFTER } from '@island-ride/core/drivers';
import { HOUR, later, SECOND } from '@island-ride/core/time';
import { type Change, change } from '../../change';
import { accountChanged } from '../../realtime';
import type { Services } from '../../services';
import { availabilityChanged, setSilentDriversOffline } from '../drivers';
import { dispatch } from './dispatch/step';
import { purgeReceiptCounts } from './receipts';
import { dispatchDue } from './signals';
import { enforceSuspensions } from './suspensions';
import { purgeTracks, readTrips } from './tracking/fixes';
import type { Tracker } from './tracking/tracker';

export function startRideJobs(services: Services, tracker: Tracker): void {
  const { bus, clock, jobs } = services;

  function repeat(name: string, interval: number, work: (tx: Change) => Promise<void>): () => void {
    return jobs.repeat(name, interval, () => change(services, work));
  }

  jobs.repeat('store fixes', SECOND / 2, tracker.flush);
  jobs.atStop('store fixes', tracker.flush);
  const dispatchNow = repeat('dispatch', SECOND, dispatch);
  bus.on(dispatchDue, dispatchNow);
  bus.on(availabilityChanged, dispatchNow);
  bus.on(accountChanged, repeat('enforce suspensions', 5 * SECOND, enforceSuspensions));

  // After an outage the silence was the server's own, so phones get time to reconnect.
  const listeningFrom = later(clock.now(), FIX_STALE_AFTER);
  repeat('set silent drivers offline', 15 * SECOND, async (tx) => {
    if (tx.now < listeningFrom) return;
    const onTrips = (await readTrips(tx.db)).map((trip) => trip.driverId);
    await setSilentDriversOffline(tx, onTrips);
  });

  repeat('purge tracks', HOUR, purgeTracks);
  repeat('purge receipt counts', HOUR, purgeReceiptCounts);
}
