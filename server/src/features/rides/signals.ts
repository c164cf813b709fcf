import type { Position } from '@island-ride/core/drivers';
import type { Island } from '@island-ride/core/places';
import type { Signal } from '../../realtime';

export interface Trip {
  rideId: string;
  driverId: string;
  island: Island;
  marker: Position | null;
}

/** A driver's fixes may reach any process, so each one keeps its own list of trips. */
export const tripBegan: Signal<Trip> = { name: 'tripBegan', reach: 'every process' };

export const tripEnded: Signal<Pick<Trip, 'rideId' | 'driverId'>> = {
  name: 'tripEnded',
  reach: 'every process',
};

/** A ride needs a driver, or a driver has come free. */
export const dispatchDue: Signal<null> = { name: 'dispatchDue', reach: 'this process' };
