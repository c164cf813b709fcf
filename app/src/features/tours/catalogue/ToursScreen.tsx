import { formatInBoth } from '@island-ride/core/money';
import { type Island, ISLANDS } from '@island-ride/core/places';
import { islandDay, MINUTE } from '@island-ride/core/time';
import type { ListedTour } from '@island-ride/core/tours';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useNow } from '../../../api';
import { useDates, useText } from '../../../i18n';
import { useNavigator } from '../../../navigation';
import {
  Choice,
  EmptyState,
  PagedList,
  Screen,
  Skeleton,
  space,
  Text,
  Touchable,
  useFontScale,
  useIsWide,
} from '../../../ui';
import { Photo } from '../../photos';
import { TOUR_PHOTO } from '../looks';
import { formatDuration, toursText } from '../text';
import { TourHeading } from './TourHeading';
import { useListedTours } from './useListedTours';

const NARROWEST_CARD = 380;

function TourCard({ tour, today }: { tour: ListedTour; today: string }): ReactNode {
  const navigator = useNavigator();
  const text = useText(toursText);
  const dates = useDates();
  const price = `${formatInBoth(tour.pricePerPerson)} ${text.perPerson}`;
  const start = tour.nextStartsAt;
  const isToday = start !== null && islandDay(start) === today;
  const anotherDay = start ? text.next(dates.dayAndTime(start)) : text.noDates;
  const next = isToday ? text.nextToday(dates.time(start)) : anotherDay;
  return (
    <Touchable
      label={[tour.title, tour.island, formatDuration(tour.durationMin), next, price].join(', ')}
      onPress={() => navigator.navigate('Tour', { id: tour.id })}
      style={{ gap: space.sm }}
    >
      <Photo {...TOUR_PHOTO} url={tour.photoUrl} rounded />
      <TourHeading tour={tour}>
        <Text size="small" tone={isToday ? 'primary' : 'muted'} bold={isToday}>
          {next}
        </Text>
      </TourHeading>
    </Touchable>
  );
}

export function ToursScreen(): ReactNode {
  const text = useText(toursText);
  const [island, setIsland] = useState<Island>();
  const tours = useListedTours({ island, enabled: useIsFocused() });
  const today = islandDay(useNow(MINUTE));
  const room = useWindowDimensions().width / useFontScale();
  const islands = [
    { value: undefined, label: text.bothIslands },
    ...ISLANDS.map((value) => ({ value, label: value })),
  ];

  return (
    <Screen title={text.tours} scroll={false} wide>
      <PagedList
        pages={tours}
        keyOf={({ id }) => id}
        columns={Math.min(3, Math.floor(room / NARROWEST_CARD)) || 1}
        gap={space.xl}
        header={
          <Choice
            fill={!useIsWide()}
            hideLabel
            label={text.island}
            options={islands}
            value={island}
            onChange={setIsland}
          />
        }
        skeleton={<Skeleton rows={2} height={280} />}
        empty={
          <EmptyState
            icon={TOUR_PHOTO.icon}
            title={text.noTours}
            hint={island ? text.tryOtherIsland : text.noToursHint}
          />
        }
      >
        {(tour) => <TourCard tour={tour} today={today} />}
      </PagedList>
    </Screen>
  );
}
