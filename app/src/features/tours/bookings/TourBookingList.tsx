import { PAYMENT_WORDS } from '@island-ride/core/payments';
import type { TourBooking } from '@island-ride/core/tours';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDates, useText } from '../../../i18n';
import { useNavigator } from '../../../navigation';
import {
  Button,
  Card,
  EmptyState,
  Inline,
  PagedList,
  Price,
  Stack,
  Text,
  useIsLargeText,
  usePriceText,
} from '../../../ui';
import { PaymentStatus } from '../../payments';
import { Photo } from '../../photos';
import { BookingStatus, TOUR_PHOTO } from '../looks';
import { toursText } from '../text';
import { useTourBookings } from './keeping';

const BookingCard = memo(function BookingCard({ booking }: { booking: TourBooking }): ReactNode {
  const { id, tour, status, reference } = booking;
  const navigator = useNavigator();
  const text = useText(toursText);
  const isLargeText = useIsLargeText();
  const when = useDates().dayAndTime(booking.startsAt);
  const isOwed = booking.paymentState === 'refund_due';
  const refund = useText(PAYMENT_WORDS).refund_due;
  const total = usePriceText()(booking.total);
  const party = text.party(booking.people);
  const said = [tour.title, when, party, reference, text.status[status], isOwed && refund, total];
  return (
    <Card
      label={said.filter(Boolean).join(', ')}
      onPress={() => navigator.navigate('TourBooking', { id })}
    >
      <Inline gap="md" align="flex-start">
        {!isLargeText && (
          <View style={{ width: 72 }}>
            <Photo {...TOUR_PHOTO} url={tour.photoUrl} ratio={1} rounded />
          </View>
        )}
        <Stack gap="none" grow>
          <Text bold>{tour.title}</Text>
          <Text size="small">{when}</Text>
          <Text size="small" tone="muted">
            {party} · {reference}
          </Text>
        </Stack>
      </Inline>
      <Inline spread wrap>
        <BookingStatus status={status} />
        {isOwed && <PaymentStatus booking={booking} />}
        <Price amount={booking.total} bold />
      </Inline>
    </Card>
  );
});

export function TourBookingList(): ReactNode {
  const navigator = useNavigator();
  const text = useText(toursText);
  return (
    <PagedList
      pages={useTourBookings()}
      keyOf={({ id }) => id}
      empty={
        <EmptyState icon={TOUR_PHOTO.icon} title={text.noBookings} hint={text.noBookingsHint}>
          <Button
            label={text.browse}
            onPress={() => navigator.navigate('Tabs', { screen: 'Tours' })}
          />
        </EmptyState>
      }
    >
      {(booking) => <BookingCard booking={booking} />}
    </PagedList>
  );
}
