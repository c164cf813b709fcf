import { sum } from '@island-ride/core/money';
import { millis, MINUTE } from '@island-ride/core/time';
import type { Guest, TitledSlot } from '@island-ride/core/tours';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useClient, useNow, useRead } from '../../../../api';
import { commonText, useDates, useText } from '../../../../i18n';
import { type Remove, type ScreenProps, useNavigator, useRemoval } from '../../../../navigation';
import {
  Card,
  EmptyState,
  Fact,
  Inline,
  Loaded,
  Price,
  Row,
  Screen,
  SearchInput,
  Section,
  space,
  Stack,
  Text,
} from '../../../../ui';
import { PaymentStatus } from '../../../payments';
import { ExportButton } from '../../../spreadsheets';
import { BookingStatus } from '../../looks';
import { toursText } from '../../text';
import { GuestActions } from './GuestActions';
import { SlotActions } from '../slots/SlotActions';
import { SlotStatus } from '../slots/SlotTable';
import { consoleText } from '../text';

/** A list no longer than this is read at a glance, and needs no search. */
const SHORT_LIST = 6;

interface GuestList {
  slot: TitledSlot;
  guests: Guest[];
}

function SlotSummary({ slot, guests, remove }: GuestList & { remove: Remove }): ReactNode {
  const text = useText(consoleText);
  const now = useNow(MINUTE);
  const arrived = guests.reduce((count, guest) => count + (guest.checkedIn ? guest.people : 0), 0);
  const unpaid = guests.filter(({ paymentState }) => paymentState === 'pending');
  return (
    <Card>
      <Inline spread wrap>
        <Text size="title">{useDates().dayAndTime(slot.startsAt)}</Text>
        <SlotStatus slot={slot} now={now} />
      </Inline>
      <Stack gap="xs" style={{ maxWidth: 420 }}>
        <Text bold>{slot.title}</Text>
        <Fact label={text.booked}>{text.taken(slot.seatsTaken, slot.capacity)}</Fact>
        <Fact label={useText(toursText).checkedIn}>{arrived}</Fact>
        <Fact label={text.toCollect}>
          <Price amount={sum(unpaid.map(({ total }) => total))} size="small" />
        </Fact>
      </Stack>
      {!slot.cancelled && now < millis(slot.endsAt) && (
        <Inline wrap align="flex-end">
          <SlotActions slot={slot} remove={remove} />
        </Inline>
      )}
    </Card>
  );
}

/** Its three parts stand side by side on a laptop, and wrap on a phone. */
function GuestCard({ guest }: { guest: Guest }): ReactNode {
  const navigator = useNavigator();
  const text = useText(toursText);
  const part = { flexGrow: 1, flexShrink: 1, flexBasis: 300 };
  return (
    <Card padding="rows">
      <Inline wrap style={{ columnGap: space.xl, rowGap: 0 }}>
        <View style={part}>
          <Row
            title={guest.fullName}
            detail={`${text.party(guest.people)} · ${guest.reference}`}
            onPress={() => navigator.navigate('ConsoleTourBooking', { id: guest.id })}
          />
        </View>
        <Inline wrap style={[part, { flexBasis: 220 }]}>
          <Price amount={guest.total} size="small" bold />
          {guest.status === 'cancelled' && <BookingStatus status="cancelled" />}
          <PaymentStatus booking={guest} />
        </Inline>
        <View style={[part, { paddingVertical: space.md }]}>
          <GuestActions size="compact" guest={guest} />
        </View>
      </Inline>
    </Card>
  );
}

function Guests({ slot: { id }, guests }: GuestList): ReactNode {
  const { api } = useClient();
  const text = useText(consoleText);
  const common = useText(commonText);
  const [search, setSearch] = useState('');
  const found = guests.filter(({ fullName, reference }) =>
    `${fullName} ${reference}`.toLowerCase().includes(search.trim().toLowerCase()),
  );
  if (guests.length === 0) return <EmptyState icon={Users} title={text.noGuests} />;
  return (
    <Section
      title={text.bookings}
      action={<ExportButton download={() => api.tours.guests.export({ id })} />}
    >
      {(guests.length > SHORT_LIST || search !== '') && (
        <SearchInput label={text.searchGuests} value={search} onChange={setSearch} />
      )}
      {found.map((guest) => (
        <GuestCard key={guest.id} guest={guest} />
      ))}
      {found.length === 0 && <EmptyState icon={Users} title={common.nothingFound} />}
    </Section>
  );
}

export function GuestListScreen({ route }: ScreenProps<'ConsoleSlot'>): ReactNode {
  const { isRemoving, remove } = useRemoval('tours');
  const read = useRead('tours.guests.list', { id: route.params.id }, { enabled: !isRemoving });
  return (
    <Screen title={useText(consoleText).guestList} wide>
      <Loaded read={read}>
        {(list) => (
          <>
            <SlotSummary {...list} remove={remove} />
            <Guests {...list} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
