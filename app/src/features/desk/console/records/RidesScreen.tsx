import type { Ride } from '@island-ride/core/rides';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { POLL_INTERVAL, usePages } from '../../../../api';
import { commonText, useDates, useText } from '../../../../i18n';
import { type ScreenProps, useNavigator } from '../../../../navigation';
import {
  Choice,
  type Column,
  EmptyState,
  Inline,
  Price,
  Screen,
  SearchInput,
  Table,
} from '../../../../ui';
import { PaymentBadge, RideStatusBadge, rideText } from '../../../rides';
import { driverName, rideName, RideSummary } from '../RideSummary';
import { deskText } from '../text';
import { useLiveReading } from '../useLiveReading';
import { ExportRides } from './ExportRides';
import { recordsText } from './text';

const NOTHING = '–';

function fareOf(ride: Ride): ReactNode {
  if (ride.endedAt && !ride.fareFinal) return NOTHING;
  return (
    <Inline wrap>
      <Price amount={ride.fareFinal ?? ride.fareEstimate} size="small" bold />
      {ride.status === 'completed' && <PaymentBadge ride={ride} />}
    </Inline>
  );
}

export function RidesScreen({ route }: ScreenProps<'ConsoleRides'>): ReactNode {
  const navigator = useNavigator();
  const text = useText(recordsText);
  const { screens, concerns } = useText(deskText);
  const words = useText(rideText);
  const common = useText(commonText);
  const dates = useDates();
  const [search, setSearch] = useState('');
  const [only, setOnly] = useState(route.params?.only);
  const pace = { ...useLiveReading(), refetchInterval: POLL_INTERVAL };
  const pages = usePages('desk.rides.list', { search, only }, { ...pace, smooth: true });

  const columns: Column<Ride>[] = [
    { title: words.ride, share: 2.2, cell: (ride) => <RideSummary ride={ride} /> },
    { title: words.when, cell: (ride) => dates.dayAndTime(ride.pickupAt ?? ride.requestedAt) },
    { title: text.status, cell: ({ status }) => <RideStatusBadge status={status} /> },
    { title: text.driver, share: 1.3, cell: (ride) => driverName(ride) ?? NOTHING },
    { title: text.fare, share: 1.3, cell: fareOf },
  ];

  return (
    <Screen title={screens.ConsoleRides.title} wide scroll={false}>
      <Table
        pages={pages}
        columns={columns}
        keyOf={({ id }) => id}
        open={{ label: rideName, onPress: ({ id }) => navigator.navigate('Ride', { id }) }}
        header={
          <>
            <SearchInput label={text.search} value={search} onChange={setSearch} />
            <Inline spread wrap>
              <Choice
                hideLabel
                label={text.show}
                options={[
                  { value: undefined, label: common.all },
                  { value: 'scheduled', label: words.status.scheduled },
                  { value: 'unpaid', label: concerns.unpaid },
                ]}
                value={only}
                onChange={setOnly}
              />
              <ExportRides />
            </Inline>
          </>
        }
        empty={
          search ? (
            <EmptyState icon={SearchX} title={common.nothingFound} hint={text.searchHint} />
          ) : (
            <EmptyState icon={CarTaxiFront} title={text.none} hint={text.noneHint} />
          )
        }
      />
    </Screen>
  );
}
