import { islandAt, metresBetween, MIN_TRIP_METRES } from '@island-ride/core/places';
import { meetingPoint } from '@island-ride/core/tours';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { useRead } from '../../../api';
import { useText } from '../../../i18n';
import type { ScreenProps } from '../../../navigation';
import { Banner, Button, EmptyState, Loaded, Screen } from '../../../ui';
import { LocationBanner, type PickedPlace, useAsSaved, useHere, usePickPlace } from '../../places';
import { FixedDestination } from '../FixedDestination';
import { tourRideText } from './text';
import { TourByBoat } from './TourByBoat';
import { TourTaxiQuote } from './TourTaxiQuote';

export const TourRideScreen = observer(function TourRideScreen({
  route,
}: ScreenProps<'TourRide'>): ReactNode {
  const text = useText(tourRideText);
  const here = useHere();
  const asSaved = useAsSaved();
  const pick = usePickPlace();
  const read = useRead('tours.bookings.get', { id: route.params.id }, { keep: true });
  const [picked, setPicked] = useState<PickedPlace>();
  const { data: booking } = read;
  if (!booking) {
    return (
      <Screen title={text.title}>
        <Loaded read={read} />
      </Screen>
    );
  }

  const pickup = picked ?? (here.place && asSaved(here.place));
  const dropoff = meetingPoint(booking.tour);
  const choosePickup = (): void => pick({ purpose: 'pickup', near: dropoff, onPicked: setPicked });
  const ends = pickup && (
    <FixedDestination pickup={pickup} dropoff={dropoff} onChangePickup={choosePickup} />
  );

  const isAcross = pickup && islandAt(pickup) !== booking.tour.island;
  if (pickup && !isAcross && metresBetween(pickup, dropoff) >= MIN_TRIP_METRES) {
    return <TourTaxiQuote booking={booking} pickup={pickup} ends={ends} />;
  }
  return (
    <Screen title={text.title} footer={<Button label={text.choosePickup} onPress={choosePickup} />}>
      {ends ?? (
        <>
          <EmptyState icon={MapPinned} title={text.whereFrom} />
          <LocationBanner />
        </>
      )}
      {isAcross && <TourByBoat booking={booking} pickup={pickup} />}
      {pickup && !isAcross && <Banner icon={Footprints} message={text.walk} />}
    </Screen>
  );
});
