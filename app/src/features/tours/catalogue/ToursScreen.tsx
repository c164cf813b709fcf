import { formatAsUsd, formatXcd } from '@island-ride/core/money';
import { type Island, ISLANDS } from '@island-ride/core/places';
import { MINUTE } from '@island-ride/core/time';
import type { ListedTour } from '@island-ride/core/tours';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePages } from '../../../api';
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
} from '../../../ui';
import { Photo } from '../../photos';
import { TOUR_PHOTO } from '../looks';
import { formatDuration, toursText } from '../text';
import { TourHeading } from './TourHeading';

const NARROWEST_CARD = 380;

function TourCard({ tour }: { tour: ListedTour }): ReactNode {
  const navigator = useNavigator();
  const text = useText(toursText);
  const dates = useDates();
  const price = `${formatXcd(tour.pricePerPerson)} (${formatAsUsd(tour.pricePerPerson)}) ${text.perPerson}`;
  const next = tour.nextStartsAt ? text.next(dates.dayAndTime(tour.nextStartsAt)) : text.noDates;
  return (
    <Touchable
      label={[tour.title, tour.island, formatDuration(tour.durationMin), next, price].join(', ')}
      onPress={() => navigator.navigate('Tour', { id: tour.id })}
      style={{ gap: space.sm }}
    >
      <Photo {...TOUR_PHOTO} url={tour.photoUrl} rounded />
      <TourHeading tour={tour}>
        <Text size="small" tone="muted">
          {next}
        </Text>
      </TourHeading>
    </Touchable>
  );
}

export function ToursScreen(): ReactNode {
  const text = useText(toursText);
  const [island, setIsland] = useState<Island>();
  const isFocused = useIsFocused();
  const tours = usePages(
    'tours.list',
    { island },
    { keep: true, enabled: isFocused, refetchInterval: 5 * MINUTE },
  );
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
        {(tour) => <TourCard tour={tour} />}
      </PagedList>
    </Screen>
  );
}
