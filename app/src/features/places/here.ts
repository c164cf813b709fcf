import { islandAt, type Place, type Point } from '@island-ride/core/places';
import { SECOND } from '@island-ride/core/time';
import { makeAutoObservable, observableRef } from 'mobx';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { type Client, defineStore } from '../../api';
import { placeAt } from './gazetteer';

/** `away` is abroad or at sea, and `unavailable` is a device that may tell its position but cannot. */
type Status = 'locating' | 'unasked' | 'denied' | 'unavailable' | 'away' | 'found';

/** Indoors, a phone can look for satellites without end. */
const PATIENCE = 15 * SECOND;

/** For this long, a position is good enough to send a taxi to. */
const FRESH_FOR = 30 * SECOND;

/** Where the device is. */
class Here {
  status: Status = 'locating';
  /** Only ever a point on one of the islands. */
  point: Point | null = null;
  private reading: Promise<Point> | null = null;
  private readAt = 0;

  constructor(private readonly client: Client) {
    makeAutoObservable<this, 'reading' | 'readAt'>(this, {
      point: observableRef,
      reading: false,
      readAt: false,
    });
    // The phone may have moved meanwhile, or the permission been changed in Settings.
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') void this.locate({ mayAsk: false });
    });
    client.untilClosed(() => foreground.remove());
  }

  get place(): Place | null {
    return this.point && placeAt(this.client, this.point);
  }

  /** The place, if it was read a moment ago and no newer reading is on its way. */
  placeJustRead(): Place | null {
    const age = this.client.ports.clock.now() - this.readAt;
    return age < FRESH_FOR && !this.reading ? this.place : null;
  }

  /** Reads the position afresh. Pass `mayAsk` when its use is plain, as it is for a pickup. */
  async locate({ mayAsk }: { mayAsk: boolean }): Promise<Place | null> {
    const { location } = this.client.ports;
    try {
      let permission = await location.permission();
      if (mayAsk && permission === 'undetermined') permission = await location.requestPermission();
      if (permission === 'granted') {
        const point = await this.read();
        if (islandAt(point)) this.settle('found', point);
        else this.settle('away');
      } else if (permission === 'denied') this.settle('denied');
      // Safari forgets a permission at once, but the position that it gave still holds.
      else if (!this.point) this.settle('unasked');
    } catch {
      this.settle('unavailable');
    }
    return this.place;
  }

  /** Everything that asks during one reading shares it. */
  private read(): Promise<Point> {
    const { location, clock } = this.client.ports;
    if (this.status === 'unasked' || this.status === 'denied') this.status = 'locating';
    return (this.reading ??= new Promise<Point>((resolve, reject) => {
      const stopWaiting = clock.after(PATIENCE, () => reject(new Error('No position was found')));
      void location.current().then(resolve, reject).finally(stopWaiting);
    }).finally(() => (this.reading = null)));
  }

  private settle(status: Status, point: Point | null = null): void {
    this.status = status;
    this.readAt = this.client.ports.clock.now();
    if (point?.lat !== this.point?.lat || point?.lon !== this.point?.lon) this.point = point;
  }
}

const useStore = defineStore((client) => new Here(client));

/** The device's location, read as the screen opens where that needs no question. */
export function useHere(): Here {
  const here = useStore();
  useEffect(() => void here.locate({ mayAsk: false }), [here]);
  return here;
}

/** Whether the last reading put the device abroad or at sea. */
export function useIsAway(): boolean {
  return useStore().status === 'away';
}
