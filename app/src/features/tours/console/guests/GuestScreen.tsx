import { formatPhone } from '@island-ride/core/accounts';
import { Cancellation, type Guest } from '@island-ride/core/tours';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useClient, useRead, useShown } from '../../../../api';
import { useDates, useText } from '../../../../i18n';
import { type ScreenProps, useNavigator } from '../../../../navigation';
import { Card, dial, Loaded, ReasonButton, Row, Screen, Stack, Text } from '../../../../ui';
import { BookingStatus } from '../../looks';
import { TourReceipt } from '../../bookings/TourReceipt';
import { toursText } from '../../text';
import { GuestActions } from './GuestActions';
import { consoleText } from '../text';

function Details({ guest }: { guest: Guest }): ReactNode {
  const navigator = useNavigator();
  const { tours } = useClient().api;
  const shown = useShown('tours');
  const text = useText(consoleText);
  const words = useText(toursText);
  return (
    <>
      <Stack gap="sm">
        <Text size="title" heading={2}>
          {guest.fullName}
        </Text>
        <BookingStatus status={guest.status} />
        {guest.cancelReason !== '' && <Text tone="muted">{guest.cancelReason}</Text>}
      </Stack>
      <Card padding="rows">
        <Row
          icon={CalendarDays}
          title={guest.tour.title}
          detail={useDates().dayAndTime(guest.startsAt)}
          onPress={() => navigator.navigate('ConsoleSlot', { id: guest.slotId }, { pop: true })}
        />
        <Row
          icon={Phone}
          title={text.call}
          detail={formatPhone(guest.phone)}
          onPress={() => dial(guest.phone)}
        />
      </Card>
      <TourReceipt booking={guest} />
      {guest.status === 'confirmed' && (
        <ReasonButton
          kind="danger"
          label={words.cancel}
          schema={Cancellation}
          question={{
            title: words.cancel,
            message: text.cancelBookingHint,
            label: words.cancelQuestion.label,
          }}
          field={{ label: text.reason }}
          action={(reason) => shown(tours.guests.cancel({ id: guest.id, reason }))}
        />
      )}
    </>
  );
}

export function GuestScreen({ route }: ScreenProps<'ConsoleTourBooking'>): ReactNode {
  const text = useText(consoleText);
  const read = useRead('tours.guests.get', { id: route.params.id });
  const guest = read.data;
  const isSettled = guest?.status === 'cancelled' && guest.paymentState !== 'refund_due';
  return (
    <Screen
      title={guest ? text.bookingNamed(guest.reference) : text.guest}
      footer={guest && !isSettled && <GuestActions guest={guest} />}
    >
      <Loaded read={read}>{(loaded) => <Details guest={loaded} />}</Loaded>
    </Screen>
  );
}
