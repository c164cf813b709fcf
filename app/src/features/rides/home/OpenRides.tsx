import type { Ride } from '@island-ride/core/rides';
import type { ReactNode } from 'react';
import { useDates, useText } from '../../../i18n';
import { useNavigator } from '../../../navigation';
import { Card, Row } from '../../../ui';
import { RIDE_LOOKS } from '../ride/RideStatusBadge';
import { rideText } from '../ride/text';

function OpenRide({ ride }: { ride: Ride }): ReactNode {
  const navigator = useNavigator();
  const text = useText(rideText);
  const dates = useDates();
  const { id, status, driver, pickupAt } = ride;
  const to = text.to(ride.dropoff?.address ?? text.erased);
  const words =
    status === 'scheduled' && pickupAt
      ? {
          title: dates.dayAndTime(pickupAt),
          detail: `${to}\n${text.reservation(driver?.fullName)}`,
        }
      : { title: text.status[status], detail: driver ? `${driver.vehiclePlate} · ${to}` : to };
  return (
    <Row {...RIDE_LOOKS[status]} {...words} onPress={() => navigator.navigate('Ride', { id })} />
  );
}

export function OpenRides({ rides }: { rides: Ride[] }): ReactNode {
  return (
    <Card padding="rows">
      {rides.map((ride) => (
        <OpenRide key={ride.id} ride={ride} />
      ))}
    </Card>
  );
}
