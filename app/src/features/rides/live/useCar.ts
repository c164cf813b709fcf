import type { Position } from '@island-ride/core/drivers';
import { markerFollows, type Ride } from '@island-ride/core/rides';
import { makeAutoObservable, observableRef } from 'mobx';
import { useEffect } from 'react';
import { defineStore, useRoom } from '../../../api';

export interface TrackedCar {
  readonly position: Position | null;
}

/** Observable, so that a fix redraws only the parts that read it. */
class ReportedCar implements TrackedCar {
  constructor(public position: Position | null) {
    makeAutoObservable(this, { position: observableRef });
  }

  report({ lat, lon, at }: Position): void {
    if (markerFollows(this.position, { lat, lon, at })) this.position = { lat, lon, at };
  }
}

/** One for each ride, so that a screen opened in a dead spot knows where the car was last seen. */
const useCarOf = defineStore(() => {
  const cars = new Map<string, ReportedCar>();
  return ({ id, driverPosition }: Ride): ReportedCar => {
    const car = cars.get(id) ?? new ReportedCar(driverPosition);
    cars.set(id, car);
    return car;
  };
});

/** Follows the ride's car by socket, and by the ride itself while the app has to poll. */
export function useCar(ride: Ride): TrackedCar {
  const { id, driverPosition } = ride;
  const car = useCarOf()(ride);
  useRoom(`ride:${id}`, (message) => {
    if (message.type === 'location') car.report(message);
  });
  useEffect(() => {
    if (driverPosition) car.report(driverPosition);
  }, [car, driverPosition]);
  return car;
}
