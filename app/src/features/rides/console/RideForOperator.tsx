import { formatPhone } from '@island-ride/core/accounts';
import { type Ride, UNDER_WAY } from '@island-ride/core/rides';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { commonText, useDates, useText } from '../../../i18n';
import { Slot } from '../../../navigation';
import { Banner, Card, Columns, dial, Fact, Row, Screen, Section } from '../../../ui';
import { FareBreakdown } from '../../fares';
import { CancelledBanner } from '../cancel/CancelledBanner';
import { ReadChatRow } from '../receipt/PastDriver';
import { PaymentBadge } from '../receipt/Payment';
import { receiptText } from '../receipt/text';
import { hasEnds } from '../ride/hasEnds';
import { RideFacts } from '../ride/RideFacts';
import { RideStatusBadge } from '../ride/RideStatusBadge';
import { rideText } from '../ride/text';
import { OpenRideMap, TaxiToReadOut } from './following';
import { rideConsoleText } from './text';

const STEPS = [
  'requestedAt',
  'pickupAt',
  'acceptedAt',
  'arrivedAt',
  'startedAt',
  'endedAt',
] as const;

function PersonRow({
  person,
  about,
}: {
  person: NonNullable<Ride['rider']>;
  about: string;
}): ReactNode {
  const { fullName, phone } = person;
  return (
    <Row
      icon={Phone}
      title={fullName}
      detail={phone ? `${about}\n${formatPhone(phone)}` : about}
      onPress={phone ? () => dial(phone) : undefined}
    />
  );
}

export function RideForOperator({ ride }: { ride: Ride }): ReactNode {
  const text = useText(rideConsoleText);
  const { named } = useText(rideText);
  const { fare } = useText(receiptText);
  const common = useText(commonText);
  const dates = useDates();
  const { rider, driver } = ride;
  return (
    <Screen title={named(ride.reference)} wide>
      <Columns width={400}>
        <>
          {ride.disputed && <Banner tone="warning" message={text.disputed} />}
          <CancelledBanner ride={ride} />
          <Card>
            <RideStatusBadge status={ride.status} />
            {UNDER_WAY.includes(ride.status) && <TaxiToReadOut ride={ride} />}
            <RideFacts ride={ride} />
          </Card>
          <Slot name="operatorRide" with={{ ride }} />
        </>
        <>
          {(rider ?? driver) && (
            <Section title={text.people}>
              <Card padding="rows">
                {rider && <PersonRow person={rider} about={text.rider} />}
                {driver && (
                  <PersonRow
                    person={driver}
                    about={[text.driver, driver.vehicleMake, driver.vehiclePlate].join(' · ')}
                  />
                )}
                {ride.acceptedAt !== null && ride.riderId !== null && (
                  <ReadChatRow rideId={ride.id} />
                )}
              </Card>
            </Section>
          )}
          {!ride.endedAt && hasEnds(ride) && <OpenRideMap ride={ride} />}
          {ride.status === 'completed' && (
            <Section title={fare}>
              <Card>
                <FareBreakdown lines={ride.fareLines} basis={ride.fareBasis} />
                <Fact label={common.paymentMethod[ride.paymentMethod]}>
                  <PaymentBadge ride={ride} />
                </Fact>
              </Card>
            </Section>
          )}
          <Section title={text.history}>
            <Card>
              {STEPS.map((step) => {
                const at = ride[step];
                return (
                  at !== null && (
                    <Fact key={step} label={text.steps[step]}>
                      {dates.dayAndTime(at)}
                    </Fact>
                  )
                );
              })}
            </Card>
          </Section>
        </>
      </Columns>
    </Screen>
  );
}
