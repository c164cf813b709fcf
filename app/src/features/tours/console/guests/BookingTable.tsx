import type { Guest } from '@island-ride/core/tours';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactNode, useState } from 'react';
import { usePages } from '../../../../api';
import { commonText, useDates, useText } from '../../../../i18n';
import { useNavigator } from '../../../../navigation';
import { Chip, type Column, EmptyState, Table } from '../../../../ui';
import { PaymentStatus } from '../../../payments';
import { BookingStatus } from '../../looks';
import { toursText } from '../../text';
import { Filters } from '../Filters';
import { consoleText } from '../text';

interface Props {
  header: ReactNode;
  refundDue: boolean;
  onToggleRefunds: () => void;
}

export function BookingTable({ header, refundDue, onToggleRefunds }: Props): ReactNode {
  const navigator = useNavigator();
  const text = useText(consoleText);
  const words = useText(toursText);
  const common = useText(commonText);
  const dates = useDates();
  const [search, setSearch] = useState('');

  const columns: Column<Guest>[] = [
    { title: text.guest, share: 1.3, cell: (guest) => guest.fullName },
    { title: words.reference, share: 0.7, cell: (guest) => guest.reference },
    { title: words.tour, share: 1.5, cell: (guest) => guest.tour.title },
    { title: text.starts, share: 1.3, cell: (guest) => dates.dayAndTime(guest.startsAt) },
    { title: text.state, cell: (guest) => <BookingStatus status={guest.status} /> },
    { title: common.payment, share: 1.1, cell: (guest) => <PaymentStatus booking={guest} /> },
  ];

  return (
    <Table
      pages={usePages('tours.guests.find', { search, refundDue }, { smooth: true })}
      keyOf={({ id }) => id}
      columns={columns}
      open={{
        label: ({ fullName, reference }) => `${fullName}, ${reference}`,
        onPress: ({ id }) => navigator.navigate('ConsoleTourBooking', { id }),
      }}
      header={
        <Filters
          above={header}
          search={{ label: text.searchGuests, value: search, onChange: setSearch }}
        >
          <Chip
            role="checkbox"
            icon={HandCoins}
            label={text.refundsDue}
            checked={refundDue}
            onPress={onToggleRefunds}
          />
        </Filters>
      }
      empty={<EmptyState icon={Ticket} title={common.nothingFound} />}
    />
  );
}
