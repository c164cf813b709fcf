import type { DriverAtWork } from '@island-ride/core/drivers';
import Power from 'lucide-react-native/icons/power';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useClient } from '../../../api';
import { useText } from '../../../i18n';
import { useNavigator } from '../../../navigation';
import { ActionButton, Button } from '../../../ui';
import { amendDriver } from '../../drivers';
import { usePushes } from '../../notifications';
import { useDisclosure, useLocationAccess } from '../reporting/locationAccess';
import { homeText } from './text';

export const DutyButtons = observer(function DutyButtons({
  driver: { online, rideId },
}: {
  driver: DriverAtWork;
}): ReactNode {
  const client = useClient();
  const navigator = useNavigator();
  const access = useLocationAccess();
  const disclosure = useDisclosure();
  const pushes = usePushes();
  const text = useText(homeText);

  async function setOnline(wanted: boolean): Promise<void> {
    await client.api.drivers.setOnline({ online: wanted });
    amendDriver(client, { online: wanted });
  }

  async function goOnline(): Promise<void> {
    if (access.permission !== 'granted' && (await access.request()) !== 'granted') return;
    await setOnline(true);
    pushes.ask();
  }

  return (
    <>
      {online ? (
        <ActionButton
          key="offline"
          kind="secondary"
          icon={Power}
          label={text.goOffline}
          action={() => setOnline(false)}
        />
      ) : (
        <ActionButton
          {...(rideId ? { kind: 'secondary' } : { size: 'large' })}
          icon={Power}
          label={text.goOnline}
          blockedBy={access.permission === null}
          confirm={access.permission === 'granted' ? undefined : disclosure}
          action={goOnline}
        />
      )}
      {rideId !== null && (
        <Button
          size="large"
          label={text.backToTrip}
          onPress={() => navigator.navigate('DriverTrip', { id: rideId })}
        />
      )}
    </>
  );
});
