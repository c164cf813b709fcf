import { LIVE } from '@island-ride/core/rides';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useUser } from '../../../api';
import { useText } from '../../../i18n';
import { Slot } from '../../../navigation';
import { MapScreen, Row, Section } from '../../../ui';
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
  const live = rides.filter(({ status }) => LIVE.includes(status));
  const scheduled = rides.filter(({ status }) => status === 'scheduled');
  const [firstName] = user?.fullName.split(' ') ?? [];

  return (
    <MapScreen
      title={firstName ? text.hello(firstName) : text.welcome}
      map={{ label: text.map, focus: point ? [point] : [] }}
      markers={<MeMarker />}
    >
      {live.length > 0 && <OpenRides rides={live} />}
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
      <Slot name="home" with={{}} />
    </MapScreen>
  );
});
