import { type DriverAtWork, FIX_INTERVAL } from '@island-ride/core/drivers';
import type { Point } from '@island-ride/core/places';
import { OFFER_TIME, type Ride } from '@island-ride/core/rides';
import { iso, millis, MINUTE, type Moment, SECOND } from '@island-ride/core/time';
import type { Clock } from '@island-ride/server/ports';
import { overLand, stepsAlong } from '../../demo/driving';
import type { Person } from '../people';
import { planAhead } from './reservations';
import { keepUpChat } from './smallTalk';

export const TURN = SECOND;
const PLANNING_INTERVAL = 15 * SECOND;

/** A whole ride takes about two minutes, however far it goes. */
const TIME_TO = {
  accept: 3 * SECOND,
  reachPickup: 35 * SECOND,
  board: 10 * SECOND,
  reachDropoff: 55 * SECOND,
  pay: 5 * SECOND,
};

/**
 * Does through the public API what a driver does with the app. Each turn starts from what the
 * server says is in hand, so a cancellation or a restart needs no handling of its own.
 */
export class SimulatedDriver {
  private leg?: { name: string; steps: Iterator<Point, undefined> };
  private mayBeOwed = true;
  private plannedAt: number | null = null;

  constructor(
    private readonly person: Person,
    private readonly stand: Point,
    private readonly clock: Clock,
  ) {}

  async takeTurn(isWorking: boolean): Promise<void> {
    const { api } = this.person;
    const me = await api.drivers.me();
    if (me.rideId) await this.carryOn(await api.rides.get({ id: me.rideId }));
    else await this.waitForWork(me, isWorking);
  }

  private async waitForWork(me: DriverAtWork, isWorking: boolean): Promise<void> {
    const { api } = this.person;
    if (this.mayBeOwed && !(await this.settleUp())) return;
    if (isWorking && this.since(me.lastFixAt) >= FIX_INTERVAL) await this.report(this.stand);
    if (me.online !== isWorking) await api.drivers.setOnline({ online: isWorking });
    else if (me.offer) {
      const offeredFor = OFFER_TIME + this.since(me.offer.expiresAt);
      if (offeredFor >= TIME_TO.accept) await api.rides.accept({ id: me.offer.rideId });
    } else if (isWorking && this.since(this.plannedAt) >= PLANNING_INTERVAL) {
      this.plannedAt = millis(this.clock.now());
      await planAhead(api, this.plannedAt);
    }
  }

  private async carryOn(ride: Ride): Promise<void> {
    const { rides } = this.person.api;
    const { id, status } = ride;
    // A ride that was booked ahead is not sped up until its time comes.
    const untilPickup = -this.since(ride.pickupAt);
    this.mayBeOwed = true;
    await keepUpChat(this.person, ride, millis(this.clock.now()));

    if (status === 'accepted') {
      const time = Math.max(TIME_TO.reachPickup, untilPickup - MINUTE);
      if (await this.driveOn(ride, time)) await rides.arrive({ id });
    } else if (status === 'arrived') {
      if (this.since(ride.arrivedAt) >= TIME_TO.board && untilPickup <= 0)
        await rides.start({ id });
    } else if (await this.driveOn(ride, TIME_TO.reachDropoff)) await rides.complete({ id });
  }

  /** Moves one step towards the next stop, and says whether the car was already there. */
  private async driveOn({ id, status }: Ride, time: number): Promise<boolean> {
    const name = `${id} ${status}`;
    if (this.leg?.name !== name) {
      const { line } = await this.person.api.rides.leg({ id });
      this.leg = { name, steps: stepsAlong(overLand(line), time / TURN) };
    }
    const next = this.leg.steps.next().value;
    if (next) await this.report(next);
    return !next;
  }

  /** Takes payment for finished rides and rates their riders. Says whether that is all done. */
  private async settleUp(): Promise<boolean> {
    const { duty, rides } = this.person.api;
    for (const { id, endedAt, myStars } of (await duty.unpaid({})).items) {
      if (this.since(endedAt) < TIME_TO.pay) return false;
      await rides.recordPayment({ id, paymentState: 'paid' });
      if (myStars === null) await rides.rate({ id, stars: 5 });
    }
    this.mayBeOwed = false;
    return true;
  }

  private async report({ lat, lon }: Point): Promise<void> {
    await this.person.api.rides.sendFixes({ fixes: [{ lat, lon, at: iso(this.clock.now()) }] });
  }

  private since(moment: Moment | null): number {
    return moment === null ? Infinity : millis(this.clock.now()) - millis(moment);
  }
}
