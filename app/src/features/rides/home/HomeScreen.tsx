import { LIVE } from '@island-ride/core/rides';
import { islandDay, MINUTE } from '@island-ride/core/time';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useNow, useUser } from '../../../api';
import { useText } from '../../../i18n';
import { Slot } from '../../../navigation';
import { MapScreen, Row, Section, Stack } from '../../../ui';
import { BookByPhone } from '../../office';
import { LocationBanner, MeMarker, useHere } from '../../places';
import { useMyRides, useOpenRides } from '../ride/useMyRides';
import { OpenRides } from './OpenRides';
import { SavedPlaceChips } from './SavedPlaceChips';
import { homeText } from './text';
import { useStartTrip } from './useStartTrip';
import { WhereTo } from './WhereTo';

export const HomeScreen = observer(function HomeScreen(): ReactNode {
  const user = useUser();
  const text = useText(homeText);
  const { point } = useHere();
  const { askWhereTo, goTo, isLocating } = useStartTrip();
  const hasNoRides = useMyRides().data?.length === 0;
  const { rides = [] } = useOpenRides();
  const today = islandDay(useNow(MINUTE));
  const nextToday = rides.find(
    ({ status, pickupAt }) => status === 'scheduled' && pickupAt && islandDay(pickupAt) === today,
  );
  const pressing = rides.filter((ride) => LIVE.includes(ride.status) || ride === nextToday);
  const scheduled = rides.filter((ride) => !pressing.includes(ride));
  const [firstName] = user?.fullName.split(' ') ?? [];

  return (
    <MapScreen
      title={firstName ? text.hello(firstName) : text.welcome}
      map={{ label: text.map, focus: point ? [point] : [] }}
      markers={<MeMarker />}
    >
      {pressing.length > 0 && <OpenRides rides={pressing} />}
      <WhereTo isLocating={isLocating} onPress={askWhereTo} />
      <Slot name="homeLead" with={{}} />
      <LocationBanner />
      {user && <SavedPlaceChips onChoose={goTo} />}
      {scheduled.length > 0 && (
        <Section title={text.bookedAhead}>
          <OpenRides rides={scheduled} />
        </Section>
      )}
      {hasNoRides && (
        <Row icon={CarTaxiFront} tone="muted" title={text.noRides} detail={text.noRidesHint} />
      )}
      <Stack gap="none">
        <BookByPhone />
        <Slot name="home" with={{}} />
      </Stack>
    </MapScreen>
  );
});
