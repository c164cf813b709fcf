import { type Ride, UNDER_WAY } from '@island-ride/core/rides';
import { millis, MINUTE } from '@island-ride/core/time';
import { observable, runInAction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useEffect, useState } from 'react';
import { defineStore, useAccount, useClient } from '../../../api';
import { useText } from '../../../i18n';
import { lazyScreen, type ScreenProps, useNavigator } from '../../../navigation';
import { Loaded, Screen } from '../../../ui';
import { useNewsSeen } from '../../notifications';
import { LiveTrip } from '../live/LiveTrip';
import { Matching } from '../matching/Matching';
import { WithoutDriver } from '../matching/WithoutDriver';
import { RateAndPay } from '../rating/RateAndPay';
import { Receipt } from '../receipt/Receipt';
import { ScheduledRide } from '../scheduled/ScheduledRide';
import { hasEnds } from './hasEnds';
import { rideText } from './text';
import { partyTo, useRide } from './useRide';

const RideForOperator = lazyScreen(() => import('../console/RideForOperator'), 'RideForOperator');

/** After this long an ended ride is history: it no longer asks for a rating or another driver. */
const FRESH_FOR = 30 * MINUTE;

const useSkippedRatings = defineStore(() => observable.set<string>());

const RideForRider = observer(function RideForRider({ ride }: { ride: Ride }): ReactNode {
  const { serverClock } = useClient();
  const skipped = useSkippedRatings();
  const [openedAt] = useState(() => serverClock.now());
  useNewsSeen(ride);
  const { id, status, endedAt } = ride;
  const isHistory = endedAt !== null && openedAt - millis(endedAt) > FRESH_FOR;

  if (isHistory || !hasEnds(ride)) return <Receipt ride={ride} />;
  if (status === 'scheduled') return <ScheduledRide ride={ride} />;
  if (status === 'requested') return <Matching ride={ride} />;
  if (UNDER_WAY.includes(status)) return <LiveTrip ride={ride} />;
  if (status === 'expired' || (status === 'cancelled' && ride.endedBy === 'driver'))
    return <WithoutDriver ride={ride} />;
  if (status === 'completed' && ride.myStars === null && !skipped.has(id))
    return <RateAndPay ride={ride} onSkip={() => runInAction(() => skipped.add(id))} />;
  return <Receipt ride={ride} />;
});

function RideForDriver({ ride: { id } }: { ride: Ride }): null {
  const navigator = useNavigator();
  useEffect(() => navigator.popTo('DriverTrip', { id }), [navigator, id]);
  return null;
}

const VIEWS = { rider: RideForRider, driver: RideForDriver, operator: RideForOperator };

/** The one address of a ride. What it shows depends on who reads it, and on the ride's status. */
export function RideScreen({ route }: ScreenProps<'Ride'>): ReactNode {
  const reader = useAccount();
  const text = useText(rideText);
  const read = useRide(route.params.id);
  if (!read.data) {
    return (
      <Screen title={text.ride}>
        <Loaded read={read} />
      </Screen>
    );
  }
  const View = VIEWS[partyTo(read.data, reader)];
  return <View key={read.data.id} ride={read.data} />;
}
