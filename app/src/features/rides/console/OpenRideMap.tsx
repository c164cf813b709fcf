import type { ReactNode } from 'react';
import { useText } from '../../../i18n';
import { InlineMap } from '../../places';
import { CarMarker } from '../live/tracking';
import { useCar } from '../live/useCar';
import { EndMarkers } from '../ride/EndMarkers';
import type { RideWithEnds } from '../ride/hasEnds';
import { rideText } from '../ride/text';

export function OpenRideMap({ ride }: { ride: RideWithEnds }): ReactNode {
  const { pickup, dropoff, driverPosition } = ride;
  return (
    <InlineMap label={useText(rideText).map} focus={[pickup, dropoff, driverPosition ?? pickup]}>
      <EndMarkers trip={ride} />
      <CarMarker car={useCar(ride)} />
    </InlineMap>
  );
}
