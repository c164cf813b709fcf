import { driverRefusals, type Fix, FIX_INTERVAL } from '@island-ride/core/drivers';
import type { StepKind } from '@island-ride/core/duty';
import type { Ride } from '@island-ride/core/rides';
import { iso, MINUTE } from '@island-ride/core/time';
import { makeObservable, observableRef, reaction, runInAction } from 'mobx';
import { AppState } from 'react-native';
import { type Client, defineStore, every } from '../../../api';
import type { Reading, Stop } from '../../../ports';
import { putRide } from '../../rides';
import { addFixes, addStep } from './logbook';
import { Outbox } from './outbox';
import { toFix } from './toFix';

/** A socket gives no receipt, so a trip's fixes go again by HTTP once there is a minute of them. */
const MOST_UNCONFIRMED = MINUTE / FIX_INTERVAL;

/** Tells the server where the driver is and what they have tapped, now or when there is signal. */
class Reporter {
  readonly outbox: Outbox;
  lastFix: Fix | null = null;
  /** By the server's clock. Null while the position is not being watched. */
  watchingSince: number | null = null;

  constructor(private readonly client: Client) {
    this.outbox = new Outbox(client.api, client.storage, (ride) => this.show(ride));
    makeObservable(this, { lastFix: observableRef, watchingSince: observableRef });
  }

  /** Steps can be waiting after the duty is over, when no fix comes to carry them along. */
  keepTrying(): Stop {
    const { outbox, client } = this;
    const stopTimer = every(client.ports.clock, FIX_INTERVAL, () => {
      if (outbox.queue?.steps.length) void outbox.send();
    });
    const stopReacting = reaction(
      () => client.connectivity.isOnline,
      (isOnline) => void (isOnline ? outbox.send() : outbox.read()),
      { fireImmediately: true },
    );
    const stopGuarding = client.beforeSignOut(() => this.sendEveryStep());
    return () => {
      stopTimer();
      stopReacting();
      stopGuarding();
    };
  }

  watchPosition(): Stop {
    const { ports, serverClock } = this.client;
    runInAction(() => (this.watchingSince = serverClock.now()));
    const stop = ports.dutyLocation.watch((reading) => void this.report(reading));
    return () => {
      stop();
      runInAction(() => (this.watchingSince = this.lastFix = null));
    };
  }

  /** Resolves once the step is safe on the phone. */
  async take(kind: StepKind, rideId: string): Promise<void> {
    await this.outbox.edit(addStep({ kind, rideId, at: iso(this.client.serverClock.now()) }));
    void this.outbox.send();
  }

  /** Signing out empties the logbook, which may hold the only record of a finished trip. */
  private async sendEveryStep(): Promise<void> {
    await this.outbox.send();
    const { steps } = await this.outbox.read();
    if (steps.length > 0) throw driverRefusals.STEPS_UNSENT();
  }

  private async report(reading: Reading): Promise<void> {
    const { socket } = this.client;
    const fix = toFix(reading, this.client);
    runInAction(() => (this.lastFix = fix));

    // Timers stand still in the background, so no heartbeat would notice a dead socket there.
    const goesBySocket = socket.isConnected && AppState.currentState !== 'background';
    if (goesBySocket) socket.send({ type: 'location', ...fix });
    const { track } = await this.outbox.edit(addFixes([fix]));
    if (!goesBySocket || track.unsent.length >= MOST_UNCONFIRMED) await this.outbox.send();
  }

  private async show(ride: Ride | null): Promise<void> {
    const { cache } = this.client;
    if (ride) {
      putRide(this.client, ride);
      if (ride.endedAt) void Promise.all([cache.refresh('drivers'), cache.refresh('duty')]);
    } else {
      await Promise.all([cache.refresh('rides'), cache.refresh('drivers'), cache.refresh('duty')]);
    }
  }
}

export const useReporter = defineStore((client) => new Reporter(client));
