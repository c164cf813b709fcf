import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import type { ReactNode } from 'react';
import { useText } from '../../../i18n';
import { Button, EmptyState, PagedList, Skeleton } from '../../../ui';
import { homeText } from '../home/text';
import { useStartTrip } from '../home/useStartTrip';
import { useOpenQuote } from '../quote/useOpenQuote';
import { useMyRides } from '../ride/useMyRides';
import { RideCard } from './RideCard';

function NoRides(): ReactNode {
  const text = useText(homeText);
  const { askWhereTo, isLocating } = useStartTrip();
  return (
    <EmptyState icon={CarTaxiFront} title={text.noBookings} hint={text.noRides}>
      <Button label={text.bookRide} busy={isLocating} onPress={askWhereTo} />
    </EmptyState>
  );
}

/** The account's rides, newest first. */
export function RideList(): ReactNode {
  const openQuote = useOpenQuote();
  return (
    <PagedList
      pages={useMyRides()}
      keyOf={({ id }) => id}
      skeleton={<Skeleton rows={3} height={176} />}
      empty={<NoRides />}
    >
      {(ride) => <RideCard ride={ride} openQuote={openQuote} />}
    </PagedList>
  );
}
