import { FIX_DELAYED_AFTER } from '@island-ride/core/drivers';
import { type Leg, minutesLeft, type RideStatus } from '@island-ride/core/rides';
import { millis, SECOND } from '@island-ride/core/time';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNow } from '../../../api';
import { useText } from '../../../i18n';
import { Banner, makeStyles, radius, space, Text } from '../../../ui';
import { Car } from '../../places';
import { liveText } from './text';
import type { TrackedCar } from './useCar';

export const CarMarker = observer(function CarMarker({ car }: { car: TrackedCar }): ReactNode {
  return car.position && <Car point={car.position} />;
});

export const DelayBanner = observer(function DelayBanner({ car }: { car: TrackedCar }): ReactNode {
  const text = useText(liveText);
  const now = useNow(SECOND);
  const isDelayed = !car.position || now - millis(car.position.at) > FIX_DELAYED_AFTER;
  return isDelayed && <Banner tone="warning" icon={SatelliteDish} message={text.delayed} />;
});

interface EtaProps {
  car: TrackedCar;
  leg: Leg | undefined;
  status: RideStatus;
}

export const Eta = observer(function Eta({ car, leg, status }: EtaProps): ReactNode {
  const styles = useStyles();
  const text = useText(liveText);
  const hasArrived = status === 'arrived';
  const minutes = leg && car.position ? text.minutes(minutesLeft(leg, car.position)) : '…';
  const toStop = status === 'accepted' ? text.toPickup : text.toDropoff;
  return (
    <View accessible style={styles.eta}>
      <Text size="title" tone="onPrimary">
        {hasArrived ? text.here : minutes}
      </Text>
      <Text size="caption" tone="onPrimary">
        {hasArrived ? text.checkPlate : toStop}
      </Text>
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  eta: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.primary,
  },
}));
