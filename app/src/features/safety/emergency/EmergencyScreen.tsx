import { FIX_INTERVAL } from '@island-ride/core/drivers';
import type { Point } from '@island-ride/core/places';
import type { Ride } from '@island-ride/core/rides';
import { EMERGENCY_NUMBER, locateSide } from '@island-ride/core/safety';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useEffect, useState } from 'react';
import { every, useAccount, useClient } from '../../../api';
import { useText } from '../../../i18n';
import type { ScreenProps } from '../../../navigation';
import { Banner, BannersContext, Button, Card, dial, Screen, Section, Text } from '../../../ui';
import { OfficeCard } from '../../office';
import { useHere } from '../../places';
import { Plate, useCar, useRide } from '../../rides';
import { sideOf } from '../sideOf';
import { useAlerts } from './alerts';
import { PlaceToReadOut } from './PlaceToReadOut';
import { emergencyText } from './text';

const TONES = {
  sending: 'muted',
  waiting: 'warning',
  received: 'primary',
  refused: 'danger',
} as const;

/** Only readings taken since the screen opened: the last one before that was at the pickup. */
function useFreshPosition(): Point | null {
  const here = useHere();
  const { clock } = useClient().ports;
  const [point, setPoint] = useState<Point | null>(null);
  useEffect(() => {
    const read = (): void => void here.locate({ mayAsk: false }).then(setPoint);
    read();
    return every(clock, FIX_INTERVAL, read);
  }, [here, clock]);
  return point;
}

const ReadOut = observer(function ReadOut({
  ride,
  phone,
}: {
  ride: Ride;
  phone: Point | null;
}): ReactNode {
  const text = useText(emergencyText);
  const driverPosition = useCar(ride).position;
  const at = locateSide({ ...ride, driverPosition }, sideOf(ride, useAccount()), phone);
  const { driver } = ride;
  return (
    <Section title={text.readOut}>
      <Card>
        {at && <PlaceToReadOut at={at} />}
        {driver && (
          <>
            <Plate plate={driver.vehiclePlate} />
            <Text center>{`${driver.vehicleMake} · ${driver.fullName}`}</Text>
          </>
        )}
      </Card>
    </Section>
  );
});

/** Nothing here waits for the server, or for the ride to have loaded. */
export const EmergencyScreen = observer(function EmergencyScreen({
  route,
}: ScreenProps<'Emergency'>): ReactNode {
  const { id } = route.params;
  const text = useText(emergencyText);
  const ride = useRide(id).data;
  const here = useHere();
  const phone = useFreshPosition();
  const alerts = useAlerts();
  const state = alerts.stateOf(id);

  async function alertOffice(): Promise<void> {
    alerts.raise(id, phone);
    const foundLater = phone ? null : await here.locate({ mayAsk: false });
    if (foundLater) alerts.raise(id, foundLater);
  }

  function call(): void {
    void alertOffice();
    dial(EMERGENCY_NUMBER);
  }

  return (
    // The usual banners would push the place and the plate out of view.
    <BannersContext value={null}>
      <Screen
        title={text.title}
        footer={
          <>
            <Button kind="alarm" size="large" icon={PhoneCall} label={text.call} onPress={call} />
            <Button kind="danger" label={text.alertOnly} onPress={() => void alertOffice()} />
          </>
        }
      >
        {state && <Banner tone={TONES[state]} message={text.alert[state]} />}
        {ride && <ReadOut ride={ride} phone={phone} />}
        <Text size="small" tone="muted">
          {text.both}
        </Text>
        <OfficeCard />
      </Screen>
    </BannersContext>
  );
});
