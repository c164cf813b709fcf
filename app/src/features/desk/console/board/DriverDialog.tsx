import { formatPhone } from '@island-ride/core/accounts';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useRead } from '../../../../api';
import { useDates, useText } from '../../../../i18n';
import { useNavigator } from '../../../../navigation';
import { Button, dial, Dialog, Fact, Loaded, Skeleton, Stack } from '../../../../ui';
import { useLiveReading } from '../useLiveReading';
import { boardText } from './text';

export function DriverDialog({ id, onClose }: { id: string; onClose: () => void }): ReactNode {
  const navigator = useNavigator();
  const text = useText(boardText);
  const dates = useDates();
  const read = useRead('desk.driver', { id }, useLiveReading());

  function openRide(rideId: string): void {
    onClose();
    navigator.navigate('Ride', { id: rideId });
  }

  return (
    <Dialog title={read.data?.fullName ?? text.driver} onClose={onClose}>
      <Loaded read={read} skeleton={<Skeleton rows={2} />}>
        {({ state, vehicleMake, vehiclePlate, seats, lastFixAt, phone, rideId }) => (
          <>
            <Stack gap="sm">
              <Fact label={text.status}>{text.dots[state]}</Fact>
              <Fact label={text.vehicle}>{`${vehicleMake} · ${vehiclePlate}`}</Fact>
              <Fact label={text.seats}>{seats}</Fact>
              {lastFixAt !== null && <Fact label={text.lastHeard}>{dates.time(lastFixAt)}</Fact>}
            </Stack>
            <Button
              kind="secondary"
              icon={Phone}
              label={formatPhone(phone)}
              onPress={() => dial(phone)}
            />
            {rideId !== null && <Button label={text.openRide} onPress={() => openRide(rideId)} />}
          </>
        )}
      </Loaded>
    </Dialog>
  );
}
