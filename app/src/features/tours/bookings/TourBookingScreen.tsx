import { MINUTE } from '@island-ride/core/time';
import { slotEnds, type TourBooking, whyNotCancellable } from '@island-ride/core/tours';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useClient, useNow, useRead, useSeen } from '../../../api';
import { useDates, useText } from '../../../i18n';
import { type ScreenProps, Slot } from '../../../navigation';
import {
  ActionButton,
  Banner,
  Card,
  Fact,
  Inline,
  Loaded,
  Screen,
  Stack,
  Status,
  Text,
  useAnnouncement,
  usePriceText,
} from '../../../ui';
import { useNewsSeen } from '../../notifications';
import { OfficeCard } from '../../office';
import { Photo } from '../../photos';
import { BookingStatus, TOUR_PHOTO } from '../looks';
import { MeetingPoint } from '../catalogue/MeetingPoint';
import { TourReceipt } from './TourReceipt';
import { toursText } from '../text';
import { putTourBooking } from './keeping';

interface Props {
  booking: TourBooking;
}

function Ticket({ booking }: Props): ReactNode {
  const { tour, startsAt, status } = booking;
  const text = useText(toursText);
  const dates = useDates();
  useAnnouncement(text.status[status]);
  return (
    <Stack gap="md">
      <Photo {...TOUR_PHOTO} url={tour.photoUrl} ratio={2} rounded />
      <Inline wrap role="status">
        <BookingStatus status={status} />
        {booking.checkedIn && <Status icon={UserCheck} tone="primary" label={text.checkedIn} />}
      </Inline>
      <Stack gap="xs">
        <Text size="title" heading={2}>
          {tour.title}
        </Text>
        <Text>
          {dates.dayAndTime(startsAt)}–{dates.time(slotEnds(startsAt, tour.durationMin))}
        </Text>
        <Text tone="muted">{text.party(booking.people)}</Text>
      </Stack>
      <Card>
        <Fact label={text.reference}>
          <Text size="title" selectable>
            {booking.reference}
          </Text>
        </Fact>
      </Card>
    </Stack>
  );
}

function Details({ booking }: Props): ReactNode {
  const client = useClient();
  const text = useText(toursText);
  const priceText = usePriceText();
  const deadline = useDates().dayAndTime(booking.cancelUntil);
  const canCancel = !whyNotCancellable(booking, 'rider', useNow(MINUTE));
  useNewsSeen(booking);

  async function cancel(): Promise<void> {
    putTourBooking(client, await client.api.tours.bookings.cancel({ id: booking.id }));
    void client.cache.refresh('tours');
  }

  return (
    <>
      <Stack gap="md">
        <Ticket booking={booking} />
        {booking.cancelledBy === 'operator' && (
          <Banner
            tone="warning"
            message={`${text.cancelledByOffice}\n${booking.cancelReason}`.trim()}
          />
        )}
        {booking.paymentState === 'refund_due' && (
          <Banner message={text.refundDue(priceText(booking.total))} />
        )}
        {booking.status === 'confirmed' && (
          <Text size="small" tone="muted">
            {booking.paymentState === 'pending' && `${text.payAtDesk} `}
            {canCancel ? text.cancelUntil(deadline) : text.tooLate}
          </Text>
        )}
      </Stack>
      <Slot name="tourBooking" with={{ booking }} />
      {booking.status === 'confirmed' && <MeetingPoint tour={booking.tour} />}
      <TourReceipt booking={booking} />
      <OfficeCard />
      {canCancel && (
        <ActionButton
          kind="danger"
          label={text.cancel}
          confirm={text.cancelQuestion}
          action={cancel}
        />
      )}
    </>
  );
}

export function TourBookingScreen({ route }: ScreenProps<'TourBooking'>): ReactNode {
  const booking = useRead('tours.bookings.get', { id: route.params.id }, { keep: true });
  useSeen('/tour-bookings', booking.data?.createdAt);
  return (
    <Screen title={useText(toursText).booking}>
      <Loaded read={booking}>{(loaded) => <Details booking={loaded} />}</Loaded>
    </Screen>
  );
}
