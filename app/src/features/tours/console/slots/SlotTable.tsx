import { islandDay, millis, MINUTE } from '@island-ride/core/time';
import type { TitledSlot } from '@island-ride/core/tours';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Footprints from 'lucide-react-native/icons/footprints';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useNow, usePages } from '../../../../api';
import { commonText, useDates, useText } from '../../../../i18n';
import { useNavigator } from '../../../../navigation';
import { type Column, EmptyState, Status, Table, WhenPicker } from '../../../../ui';
import { BookingStatus } from '../../looks';
import { toursText } from '../../text';
import { Filters } from '../Filters';
import { consoleText } from '../text';

export function SlotStatus({ slot, now }: { slot: TitledSlot; now: number }): ReactNode {
  const text = useText(consoleText);
  const { full } = useText(toursText);
  if (slot.cancelled) return <BookingStatus status="cancelled" />;
  if (now >= millis(slot.endsAt)) return <BookingStatus status="completed" />;
  if (now >= millis(slot.startsAt))
    return <Status icon={Footprints} tone="primary" label={text.underWay} />;
  if (slot.seatsLeft === 0) return <Status icon={Users} tone="warning" label={full} />;
  return <Status icon={CalendarDays} tone="primary" label={text.open} />;
}

/** The slots of one tour, or of all. */
export function SlotTable({ tourId, header }: { tourId?: string; header: ReactNode }): ReactNode {
  const navigator = useNavigator();
  const text = useText(consoleText);
  const words = useText(toursText);
  const common = useText(commonText);
  const { dayAndTime } = useDates();
  const now = useNow(MINUTE);
  const [search, setSearch] = useState('');
  const [from, setFrom] = useState(islandDay(now));
  const slots = usePages(
    tourId ? 'tours.slots.ofTour' : 'tours.slots.list',
    { id: tourId, search, from },
    { smooth: true },
  );
  const nothing = search
    ? { title: common.nothingFound }
    : { title: text.noSlots, hint: text.noSlotsHint };

  const columns: Column<TitledSlot>[] = [
    { title: text.starts, share: 1.4, cell: (slot) => dayAndTime(slot.startsAt) },
    ...(tourId ? [] : [{ title: words.tour, share: 2, cell: (slot: TitledSlot) => slot.title }]),
    { title: text.booked, cell: (slot) => text.taken(slot.seatsTaken, slot.capacity) },
    { title: text.state, cell: (slot) => <SlotStatus slot={slot} now={now} /> },
  ];

  return (
    <Table
      pages={slots}
      keyOf={({ id }) => id}
      columns={columns}
      open={{
        label: (slot) =>
          `${dayAndTime(slot.startsAt)}, ${slot.title}, ${text.taken(slot.seatsTaken, slot.capacity)}`,
        onPress: ({ id }) => navigator.navigate('ConsoleSlot', { id }),
      }}
      header={
        <Filters
          above={header}
          search={
            tourId ? undefined : { label: text.searchTours, value: search, onChange: setSearch }
          }
        >
          <WhenPicker mode="date" label={text.slotsFrom} value={from} onChange={setFrom} />
        </Filters>
      }
      empty={<EmptyState icon={CalendarDays} {...nothing} />}
    />
  );
}
