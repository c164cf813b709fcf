import { memo, type ReactNode } from 'react';
import { commonText, useDates, useText } from '../../../i18n';
import { useNavigator } from '../../../navigation';
import { Card, Inline, Price, space, Text, Touchable, usePriceText } from '../../../ui';
import { BookAgainInList, type ListedRide } from '../receipt/BookAgainButton';
import { PaymentBadge } from '../receipt/Payment';
import { RideStatusBadge } from '../ride/RideStatusBadge';
import { rideText } from '../ride/text';
import { TripEnds } from '../ride/TripEnds';

/** A ride in the list of bookings. */
export const RideCard = memo(function RideCard({ ride, openQuote }: ListedRide): ReactNode {
  const navigator = useNavigator();
  const text = useText(rideText);
  const common = useText(commonText);
  const priceText = usePriceText();
  const when = useDates().dayAndTime(ride.pickupAt ?? ride.requestedAt);
  const fare = ride.endedAt ? ride.fareFinal : ride.fareEstimate;
  const isOwed = ride.status === 'completed' && ride.paymentState !== 'paid';
  const reservation = ride.status === 'scheduled' && text.reservation(ride.driver?.fullName);
  const spoken = [
    when,
    ride.reference,
    fare && priceText(fare),
    ride.pickup?.address,
    ride.dropoff?.address,
    text.status[ride.status],
    reservation,
    isOwed && common.paymentState[ride.paymentState],
  ];
  return (
    <Card>
      <Touchable
        label={spoken.filter(Boolean).join(', ')}
        onPress={() => navigator.navigate('Ride', { id: ride.id })}
        style={{ gap: space.sm }}
      >
        <Inline spread wrap>
          <Text size="small" tone="muted">
            {when} · {ride.reference}
          </Text>
          {fare !== null && <Price bold amount={fare} />}
        </Inline>
        <TripEnds pickup={ride.pickup} dropoff={ride.dropoff} />
      </Touchable>
      <Inline spread wrap>
        <Inline>
          {isOwed ? <PaymentBadge ride={ride} /> : <RideStatusBadge status={ride.status} />}
        </Inline>
        {reservation && (
          <Text size="small" tone="muted">
            {reservation}
          </Text>
        )}
        {ride.endedAt !== null && <BookAgainInList ride={ride} openQuote={openQuote} />}
      </Inline>
    </Card>
  );
});
