import type { DutyLocation, Location, Permission, Reading } from '@island-ride/app/src/ports';
import { FIX_INTERVAL } from '@island-ride/core/drivers';
import type { Line, Point } from '@island-ride/core/places';
import { SECOND } from '@island-ride/core/time';
import { action, makeObservable, observableRef } from 'mobx';
import { overLand, stepsAlong } from '../demo/driving';
import { ST_KITTS } from '../demo/places';
import type { Host } from './hosts';

const SECONDS_TO_NEXT_STOP = 20;

export class SimulatedGps {
  /** Null while location is denied. */
  point: Point | null = null;
  private way?: Iterator<Point, undefined>;
  private reportedAt = 0;
  private readonly listeners = new Set<(reading: Reading) => void>();

  readonly port: Location & DutyLocation = {
    permission: () => this.permission(),
    requestPermission: () => this.permission(),
    current: () =>
      this.point ? Promise.resolve(this.point) : Promise.reject(new Error('Location is denied')),
    watch: (listener) => {
      const timer = setInterval(() => this.reportIfDue(), SECOND);
      this.listeners.add(listener);
      this.report();
      return () => {
        clearInterval(timer);
        this.listeners.delete(listener);
      };
    },
  };

  constructor(private readonly memory: Host['memory']) {
    const kept = memory?.getItem('gps');
    this.place(kept ? (JSON.parse(kept) as Point | null) : ST_KITTS.airport);
    makeObservable<this, 'place'>(this, { point: observableRef, place: action });
    setInterval(() => this.driveOn(), SECOND);
  }

  jumpTo(point: Point | null): void {
    this.way = undefined;
    this.place(point);
  }

  drive(line: Line): void {
    this.way = stepsAlong(overLand(line), SECONDS_TO_NEXT_STOP);
  }

  reportIfDue(): void {
    if (Date.now() - this.reportedAt >= FIX_INTERVAL) this.report();
  }

  private driveOn(): void {
    const next = this.way?.next().value;
    if (next) this.place(next);
  }

  private place(point: Point | null): void {
    this.point = point && { lat: point.lat, lon: point.lon };
    this.memory?.setItem('gps', JSON.stringify(this.point));
    this.report();
  }

  private report(): void {
    if (!this.point) return;
    this.reportedAt = Date.now();
    const reading = { ...this.point, time: this.reportedAt, accuracy: 5 };
    for (const listener of this.listeners) listener(reading);
  }

  private permission(): Promise<Permission> {
    return Promise.resolve(this.point ? 'granted' : 'denied');
  }
}
