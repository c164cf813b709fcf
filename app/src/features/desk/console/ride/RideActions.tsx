import { CancelReason, canMoveRide, type Ride, UNDER_WAY } from '@island-ride/core/rides';
import { type } from 'arktype';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { type ReactNode, useState } from 'react';
import { useClient, useRead } from '../../../../api';
import { useText } from '../../../../i18n';
import { useNavigator } from '../../../../navigation';
import { ActionButton, Banner, Button, ReasonButton, Stack, usePriceText } from '../../../../ui';
import { hasEnds, MoveRideButton, putRide } from '../../../rides';
import { CONCERN_LOOKS } from '../concerns';
import { deskText } from '../text';
import { useLiveReading } from '../useLiveReading';
import { DriverChoice } from './DriverChoice';
import { actionsText } from './text';

const Explanation = type({ reason: CancelReason.to('string > 0') });

/** What is wrong with a ride, and all that the office can do about it. */
export function RideActions({ ride }: { ride: Ride }): ReactNode {
  const client = useClient();
  const navigator = useNavigator();
  const text = useText(actionsText);
  const { concerns, advice } = useText(deskText);
  const fare = usePriceText()(ride.fareFinal ?? ride.fareEstimate);
  const [search, setSearch] = useState('');
  const { id, status, disputed } = ride;
  const { rides, desk } = client.api;
  const standing = useRead(
    'desk.rides.standing',
    { id, search },
    { ...useLiveReading(), smooth: true },
  );
  const handing = status === 'scheduled' ? 'reserve' : 'offer';
  const concern = standing.data?.concern;
  const why = {
    schema: Explanation,
    field: { label: text.reason, hint: text.reasonHint, autoFocus: true },
  };

  async function show(change: Promise<Ride>): Promise<void> {
    putRide(client, await change);
    await client.cache.refresh('desk');
  }

  return (
    <>
      {concern && (
        <Banner {...CONCERN_LOOKS[concern]} message={`${concerns[concern]}\n${advice[concern]}`} />
      )}
      {!ride.driverId && !ride.endedAt && (
        <DriverChoice
          standing={standing}
          search={search}
          onSearch={setSearch}
          labelFor={text[handing]}
          choose={(driverId) => show(desk.rides[handing]({ id, driverId }))}
        />
      )}
      <Stack gap="sm">
        {hasEnds(ride) && <MoveRideButton ride={ride} />}
        {(disputed || UNDER_WAY.includes(status)) && (
          <ReasonButton
            {...why}
            kind="secondary"
            label={text.settle}
            question={{
              title: text.settle,
              message: text.settleHint(fare),
              label: text.settle,
              kind: 'primary',
            }}
            action={(reason) => show(desk.rides.settle({ id, reason }))}
          />
        )}
        {canMoveRide(status, 'callOff', 'operator') && (
          <ReasonButton
            {...why}
            kind="danger"
            label={text.cancel}
            question={{ title: text.cancel, message: text.cancelHint, label: text.cancel }}
            action={(reason) => show(rides.cancel({ id, reason }))}
          />
        )}
        {disputed && (
          <ActionButton
            kind="danger"
            label={text.dismiss.label}
            confirm={text.dismiss}
            action={() => show(desk.rides.dismissDispute({ id }))}
          />
        )}
        {status === 'completed' && ride.paymentState !== 'paid' && (
          <ActionButton
            icon={HandCoins}
            label={text.paid(fare).label}
            confirm={{ ...text.paid(fare), kind: 'primary' }}
            action={() => show(rides.recordPayment({ id, paymentState: 'paid' }))}
          />
        )}
        {ride.endedAt !== null && !ride.riderId && ride.rider && (
          <Button
            kind="secondary"
            label={text.bookAgain}
            onPress={() => navigator.replace('DeskBooking', { again: id })}
          />
        )}
      </Stack>
    </>
  );
}
