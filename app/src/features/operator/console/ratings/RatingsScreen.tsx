import type { Rating } from '@island-ride/core/rides';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { usePages, useRead } from '../../../../api';
import { useDates, useText } from '../../../../i18n';
import { type ScreenProps, useNavigator } from '../../../../navigation';
import { type Column, EmptyState, Screen, Table, Text } from '../../../../ui';
import { ABOUT_PEOPLE } from '../people';
import { TwoLines } from '../TwoLines';
import { ratingsText } from './text';

export function RatingsScreen({ route }: ScreenProps<'ConsoleRatings'>): ReactNode {
  const text = useText(ratingsText);
  const dates = useDates();
  const navigator = useNavigator();
  const person = useRead('operator.accounts.get', route.params, ABOUT_PEOPLE).data;
  const pages = usePages('operator.accounts.ratings', route.params, { alsoOn: ['rides'] });

  const columns: Column<Rating>[] = [
    {
      title: text.rating,
      share: 3,
      cell: ({ stars, comment }) => <TwoLines first={text.stars(stars)} second={comment} />,
    },
    { title: text.when, cell: ({ createdAt }) => dates.date(createdAt) },
  ];

  return (
    <Screen title={text.title} wide scroll={false}>
      <Table
        pages={pages}
        columns={columns}
        keyOf={({ id }) => id}
        open={{
          label: ({ createdAt }) => text.openRide(dates.dayAndTime(createdAt)),
          onPress: ({ rideId }) => navigator.navigate('Ride', { id: rideId }),
        }}
        header={person && <Text tone="muted">{text.about(person.fullName || person.email)}</Text>}
        empty={<EmptyState icon={Star} title={text.none} hint={text.noneHint} />}
      />
    </Screen>
  );
}
