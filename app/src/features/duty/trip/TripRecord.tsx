import type { Ride } from '@island-ride/core/rides';
import type { ReactNode } from 'react';
import { useDates, useText } from '../../../i18n';
import { Card, Fact, Section } from '../../../ui';
import { FareBreakdown } from '../../fares';
import { rideText, TripEnds } from '../../rides';

/** Who went where, and the fare line by line for a rider who asks. */
export function TripRecord({ ride }: { ride: Ride }): ReactNode {
  const text = useText(rideText);
  const dates = useDates();
  return (
    <Section title={text.named(ride.reference)}>
      <Card>
        <TripEnds pickup={ride.pickup} dropoff={ride.dropoff} />
        {ride.rider && <Fact label={text.traveller}>{ride.rider.fullName}</Fact>}
        <Fact label={text.when}>{dates.dayAndTime(ride.endedAt ?? ride.requestedAt)}</Fact>
      </Card>
      {ride.fareBasis && (
        <Card>
          <FareBreakdown lines={ride.fareLines} basis={ride.fareBasis} />
        </Card>
      )}
    </Section>
  );
}
