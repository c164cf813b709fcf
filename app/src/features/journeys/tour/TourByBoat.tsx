import { MAX_PASSENGERS } from '@island-ride/core/fares';
import { dueAtTour } from '@island-ride/core/journeys';
import { meetingPoint, type TourBooking } from '@island-ride/core/tours';
import Ship from 'lucide-react-native/icons/ship';
import type { ReactNode } from 'react';
import { useDates, useText } from '../../../i18n';
import { Banner, Button, Loaded, Skeleton, Stack, Text } from '../../../ui';
import type { PickedPlace } from '../../places';
import { useOpenQuote } from '../../rides';
import { usePassageQuotes } from '../reading';
import { tourRideText } from './text';

/** Leads to the quote for the last boat that is in time for a tour on the other island. */
export function TourByBoat({
  booking,
  pickup,
}: {
  booking: TourBooking;
  pickup: PickedPlace;
}): ReactNode {
  const text = useText(tourRideText);
  const { dayAndTime } = useDates();
  const openQuote = useOpenQuote();
  const passengers = Math.min(booking.people, MAX_PASSENGERS);
  const trip = { pickup, dropoff: meetingPoint(booking.tour), passengers };
  const quotes = usePassageQuotes({ ...trip, arriveBy: dueAtTour(booking.startsAt) });
  return (
    <Stack>
      <Banner icon={Ship} message={text.otherIsland(booking.tour.island)} />
      <Loaded read={quotes} skeleton={<Skeleton rows={1} />}>
        {({ items: [best] }) =>
          best ? (
            <>
              <Text>{text.lastBoat(dayAndTime(best.leaveAt))}</Text>
              <Button
                kind="secondary"
                label={text.planCrossing}
                onPress={() => openQuote({ ...trip, pickupAt: best.leaveAt })}
              />
            </>
          ) : (
            <Text tone="muted">{text.noBoat}</Text>
          )
        }
      </Loaded>
    </Stack>
  );
}
