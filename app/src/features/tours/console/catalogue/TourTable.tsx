import type { ListedTour, Tour } from '@island-ride/core/tours';
import Archive from 'lucide-react-native/icons/archive';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { usePages } from '../../../../api';
import { commonText, useDates, useText } from '../../../../i18n';
import { useNavigator } from '../../../../navigation';
import { Chip, type Column, EmptyState, Inline, Price, Status, Table, Text } from '../../../../ui';
import { Photo } from '../../../photos';
import { TOUR_PHOTO } from '../../looks';
import { toursText } from '../../text';
import { Filters } from '../Filters';
import { consoleText } from '../text';

export function TourStatus({ tour }: { tour: Tour }): ReactNode {
  const text = useText(consoleText);
  if (tour.retired) return <Status icon={Archive} tone="muted" label={text.retired} />;
  if (tour.active) return <Status icon={Eye} tone="primary" label={text.onOffer} />;
  return <Status icon={EyeOff} tone="warning" label={text.hidden} />;
}

export function TourTable({ header }: { header: ReactNode }): ReactNode {
  const navigator = useNavigator();
  const text = useText(consoleText);
  const words = useText(toursText);
  const common = useText(commonText);
  const dates = useDates();
  const [search, setSearch] = useState('');
  const [retired, setRetired] = useState(false);
  const nothing =
    search || retired
      ? { title: common.nothingFound }
      : { title: text.noTours, hint: text.noToursHint };

  const columns: Column<ListedTour>[] = [
    {
      title: words.tour,
      share: 3,
      cell: (tour) => (
        <Inline gap="md">
          <View style={{ width: 72 }}>
            <Photo {...TOUR_PHOTO} url={tour.photoUrl} rounded />
          </View>
          <Text bold>{tour.title}</Text>
        </Inline>
      ),
    },
    { title: words.island, share: 0.7, cell: (tour) => tour.island },
    { title: text.price, cell: (tour) => <Price amount={tour.pricePerPerson} size="small" /> },
    {
      title: text.nextSlot,
      share: 1.4,
      cell: ({ nextStartsAt }) => (nextStartsAt ? dates.dayAndTime(nextStartsAt) : '—'),
    },
    { title: text.state, cell: (tour) => <TourStatus tour={tour} /> },
  ];

  return (
    <Table
      pages={usePages('tours.console.list', { search, retired }, { smooth: true })}
      keyOf={({ id }) => id}
      columns={columns}
      open={{
        label: ({ title }) => title,
        onPress: ({ id }) => navigator.navigate('ConsoleTour', { id }),
      }}
      header={
        <Filters
          above={header}
          search={{ label: text.searchTours, value: search, onChange: setSearch }}
        >
          <Chip
            role="checkbox"
            icon={Archive}
            label={text.onlyRetired}
            checked={retired}
            onPress={() => setRetired(!retired)}
          />
        </Filters>
      }
      empty={<EmptyState icon={TOUR_PHOTO.icon} {...nothing} />}
    />
  );
}
