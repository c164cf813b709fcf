import { isOnDayOf, type ShipCall } from '@island-ride/core/journeys';
import type { Moment } from '@island-ride/core/time';
import { makeAutoObservable, observableRef } from 'mobx';
import { type Client, defineStore } from '../../../api';

export interface ShoreDay extends ShipCall {
  passengers: number;
}

const STORAGE_KEY = 'shoreDay';

/** A visitor's port and all-aboard time. They are kept on the phone alone, and for that day. */
class Ship {
  private day: ShoreDay | null = null;

  constructor(private readonly client: Client) {
    makeAutoObservable<this, 'day'>(this, { day: observableRef });
    void client.storage
      .getItem(STORAGE_KEY)
      .then((saved) => saved && this.restore(JSON.parse(saved) as ShoreDay));
  }

  dayAt(now: Moment): ShoreDay | null {
    return this.day && isOnDayOf(this.day, now) ? this.day : null;
  }

  remember(day: ShoreDay): void {
    this.day = day;
    void this.client.storage.setItem(STORAGE_KEY, JSON.stringify(day));
  }

  forget(): void {
    this.day = null;
    void this.client.storage.removeItem(STORAGE_KEY);
  }

  private restore(saved: ShoreDay): void {
    if (isOnDayOf(saved, this.client.serverClock.now())) this.day ??= saved;
    else this.forget();
  }
}

export const useShip = defineStore((client) => new Ship(client));
