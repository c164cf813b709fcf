import { millis, MINUTE } from '@island-ride/core/time';
import type { TourBooking } from '@island-ride/core/tours';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import type { ReactNode } from 'react';
import { useNow } from '../../../api';
import { useText } from '../../../i18n';
import { useNavigator } from '../../../navigation';
import { Card, Row, Section } from '../../../ui';
import { OpenRides } from '../../rides';
import { RideQuestions } from './RideQuestion';
import { tourRideText } from './text';
import { useTourRides } from './useTourRides';

/** A tour booking's rides, and the offer of one. */
export function TourRides({ booking }: { booking: TourBooking }): ReactNode {
  const navigator = useNavigator();
  const text = useText(tourRideText);
  const now = useNow(MINUTE);
  const { booked, unseated } = useTourRides(booking);
  const isOffered =
    booking.status === 'confirmed' && millis(booking.startsAt) > now && unseated > 0;
  if (!booked || (booked.length === 0 && !isOffered)) return null;

  const offer =
    booked.length === 0
      ? { title: text.title, detail: text.offer }
      : { title: text.another, detail: text.withoutSeat(unseated) };
  return (
    <Section title={text.gettingThere}>
      <RideQuestions tourRides={booked} />
      {booked.length > 0 && <OpenRides rides={booked.map(({ ride }) => ride)} />}
      {isOffered && (
        <Card padding="rows">
          <Row
            icon={CarTaxiFront}
            {...offer}
            onPress={() => navigator.navigate('TourRide', { id: booking.id })}
          />
        </Card>
      )}
    </Section>
  );
}
