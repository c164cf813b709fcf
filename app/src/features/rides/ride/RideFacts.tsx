import type { Ride } from '@island-ride/core/rides';
import type { ReactNode } from 'react';
import { commonText, useText } from '../../../i18n';
import { Fact, Price, Stack } from '../../../ui';
import { rideText } from './text';
import { TripEnds } from './TripEnds';

/** What was booked. The fare is left out once the ride has ended, since the receipt then has it. */
export function RideFacts({ ride }: { ride: Ride }): ReactNode {
  const text = useText(rideText);
  const common = useText(commonText);
  return (
    <>
      <TripEnds pickup={ride.pickup} dropoff={ride.dropoff} />
      <Stack gap="sm">
        {!ride.endedAt && (
          <>
            <Fact label={ride.meter ? text.estimatedFare : text.fixedFare}>
              <Price size="small" bold amount={ride.fareEstimate} />
            </Fact>
            <Fact label={common.payment}>{common.paymentMethod[ride.paymentMethod]}</Fact>
          </>
        )}
        {ride.forSomeoneElse && <Fact label={text.traveller}>{ride.rider?.fullName}</Fact>}
        <Fact label={text.passengers}>{ride.passengers}</Fact>
        {ride.flightNumber !== '' && <Fact label={text.flight}>{ride.flightNumber}</Fact>}
        {ride.note !== '' && <Fact label={text.note}>{ride.note}</Fact>}
        <Fact label={text.reference}>{ride.reference}</Fact>
      </Stack>
    </>
  );
}
