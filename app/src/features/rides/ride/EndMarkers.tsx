import type { Point } from '@island-ride/core/places';
import type { ReactNode } from 'react';
import { DropoffMarker, PickupMarker } from '../../places';
import type { End } from './TripEnds';

export function EndMarkers({ trip }: { trip: Record<End, Point> }): ReactNode {
  return (
    <>
      <PickupMarker point={trip.pickup} />
      <DropoffMarker point={trip.dropoff} />
    </>
  );
}
