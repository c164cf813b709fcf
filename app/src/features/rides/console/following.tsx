import type { Ride } from '@island-ride/core/rides';
import { MINUTE } from '@island-ride/core/time';
import type { ReactNode } from 'react';
import { useRead } from '../../../api';
import { useText } from '../../../i18n';
import { Inline } from '../../../ui';
import { InlineMap } from '../../places';
import { CarMarker, DelayBanner, Eta } from '../live/tracking';
import { useCar } from '../live/useCar';
import { Plate } from '../ride/Driver';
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

/** What a caller asks: which taxi is it, and how long will it be? */
export function TaxiToReadOut({ ride }: { ride: Ride }): ReactNode {
  const { id, status, driver } = ride;
  const car = useCar(ride);
  const leg = useRead('rides.leg', { id }, { refetchInterval: MINUTE }).data;
  return (
    <>
      <Inline wrap align="stretch">
        {driver && <Plate plate={driver.vehiclePlate} />}
        <Eta car={car} leg={leg} status={status} />
      </Inline>
      <DelayBanner car={car} />
    </>
  );
}
