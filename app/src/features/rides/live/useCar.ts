import type { Position } from '@island-ride/core/drivers';
import { markerFollows, type Ride } from '@island-ride/core/rides';
import { makeAutoObservable, observableRef } from 'mobx';
import { useEffect, useState } from 'react';
import { useRoom } from '../../../api';

/** Observable, so that a fix redraws only the parts that read it. */
class TrackedCar {
  constructor(public position: Position | null) {
    makeAutoObservable(this, { position: observableRef });
  }

  report({ lat, lon, at }: Position): void {
    if (markerFollows(this.position, { lat, lon, at })) this.position = { lat, lon, at };
  }
}

export type { TrackedCar };

/** Follows the ride's car by socket, and by the ride itself while the app has to poll. */
export function useCar({ id, driverPosition }: Ride): TrackedCar {
  const [car] = useState(() => new TrackedCar(driverPosition));
  useRoom(`ride:${id}`, (message) => {
    if (message.type === 'location') car.report(message);
  });
  useEffect(() => {
    if (driverPosition) car.report(driverPosition);
  }, [car, driverPosition]);
  return car;
}
