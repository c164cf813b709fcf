import type { Offer } from '@island-ride/core/drivers';
import { millis } from '@island-ride/core/time';
import { makeAutoObservable, observableRef } from 'mobx';
import { type Client, defineStore } from '../../../api';
import { amendDriver } from '../../drivers';
import { putRide } from '../../rides';

/** Takes on an offer or a reserved ride. The watcher then opens the trip. */
export async function acceptRide(client: Client, id: string): Promise<void> {
  putRide(client, await client.api.rides.accept({ id }));
  amendDriver(client, { offer: null, rideId: id });
}

class Offers {
  /** Driver home holds the offer itself. Over any other screen it is a dialog. */
  isHomeInFront = false;
  /** The ride of the last offer that the driver turned down, whose withdrawal is no news. */
  declinedRideId: string | null = null;
  private lapsed: Offer | null = null;

  constructor(private readonly client: Client) {
    makeAutoObservable<this, 'lapsed'>(this, { lapsed: observableRef });
  }

  /** With no signal, nothing but the clock says that an offer is over. */
  ifOpen(offer: Offer | null): Offer | null {
    const { rideId, expiresAt } = this.lapsed ?? {};
    if (!offer || (offer.rideId === rideId && offer.expiresAt === expiresAt)) return null;
    return millis(offer.expiresAt) > this.client.serverClock.now() ? offer : null;
  }

  lapse(offer: Offer): void {
    this.lapsed = offer;
  }

  async decline({ rideId }: Offer): Promise<void> {
    this.declinedRideId = rideId;
    await this.client.api.rides.decline({ id: rideId });
    await this.client.cache.refresh('drivers');
  }

  setHomeInFront(isInFront: boolean): void {
    this.isHomeInFront = isInFront;
  }
}

export const useOffers = defineStore((client) => new Offers(client));
