import { afterSteps } from '@island-ride/core/duty';
import { nextDriverStep } from '@island-ride/core/rides';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useEffect } from 'react';
import { useAccount } from '../../../api';
import { useText } from '../../../i18n';
import { type ScreenProps, useNavigator } from '../../../navigation';
import { Loaded, Screen } from '../../../ui';
import { rideText, useRide } from '../../rides';
import { useReporter } from '../reporting/reporter';
import { CollectFare } from './CollectFare';
import { EndedTrip } from './EndedTrip';
import { TripUnderWay } from './TripUnderWay';

/** A ride from its driver's side, with the steps that still wait for signal counted as taken. */
export const DriverTripScreen = observer(function DriverTripScreen({
  route,
}: ScreenProps<'DriverTrip'>): ReactNode {
  const { id } = route.params;
  const me = useAccount();
  const navigator = useNavigator();
  const read = useRide(id);
  const { queue } = useReporter().outbox;
  const text = useText(rideText);

  const isAnothers = read.data !== undefined && read.data.driverId !== me.id;
  useEffect(() => {
    if (isAnothers) navigator.replace('Ride', { id });
  }, [navigator, isAnothers, id]);

  if (!read.data || !queue || isAnothers) {
    return (
      <Screen title={text.ride}>
        <Loaded read={read} />
      </Screen>
    );
  }
  const ride = afterSteps(read.data, queue.steps);
  const step = nextDriverStep(ride.status);
  if (step) return <TripUnderWay key={id} ride={ride} step={step} />;
  if (ride.fareFinal && ride.paymentState !== 'paid')
    return <CollectFare key={id} ride={ride} fare={ride.fareFinal} />;
  return <EndedTrip key={id} ride={ride} />;
});
