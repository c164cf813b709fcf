import { SECOND } from '@island-ride/core/time';
import type { ReactNode } from 'react';
import { useRead } from '../../../api';
import { useText } from '../../../i18n';
import { Slot } from '../../../navigation';
import { Card, Inline, MapScreen } from '../../../ui';
import { CancelRideButton } from '../cancel/CancelRideButton';
import { ChatButton } from '../chat/ChatButton';
import { CallButton } from '../ride/CallButton';
import { DriverRow, Plate } from '../ride/Driver';
import { EndMarkers } from '../ride/EndMarkers';
import type { RideWithEnds } from '../ride/hasEnds';
import { rideText } from '../ride/text';
import { CarMarker, DelayBanner, Eta } from './tracking';
import { TripDetails } from './TripDetails';
import { useCar } from './useCar';

/** How often the way ahead is routed again, and the camera closes in on what is left of it. */
const REROUTE_INTERVAL = 30 * SECOND;

export function LiveTrip({ ride }: { ride: RideWithEnds }): ReactNode {
  const text = useText(rideText);
  const { id, status, driver, driverPosition } = ride;
  const car = useCar(ride);
  const leg = useRead('rides.leg', { id }, { refetchInterval: REROUTE_INTERVAL }).data;

  const nextStop = status === 'in_progress' ? ride.dropoff : ride.pickup;
  const line = status === 'arrived' ? undefined : leg?.line;
  const wayThere = line?.map(([lon, lat]) => ({ lat, lon })) ?? [driverPosition ?? ride.pickup];

  return (
    <MapScreen
      title={text.status[status]}
      map={{ label: text.map, focus: [...wayThere, nextStop], line }}
      markers={
        <>
          <EndMarkers trip={ride} />
          <CarMarker car={car} />
        </>
      }
      actions={<Slot name="liveTripActions" with={{ ride }} />}
      footer={
        <Inline wrap>
          <ChatButton ride={ride} />
          <CallButton phone={driver?.phone} />
        </Inline>
      }
    >
      <Inline wrap align="stretch">
        {driver && <Plate plate={driver.vehiclePlate} />}
        <Eta car={car} leg={leg} status={status} />
      </Inline>
      <DelayBanner car={car} />
      <Card padding="rows">
        {driver && <DriverRow driver={driver} detail={driver.vehicleMake} />}
        <TripDetails ride={ride} />
      </Card>
      <Slot name="liveTrip" with={{ ride }} />
      <CancelRideButton ride={ride} />
    </MapScreen>
  );
}
