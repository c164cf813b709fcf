import { FIX_DELAYED_AFTER, FIX_INTERVAL } from '@island-ride/core/drivers';
import { islandAt } from '@island-ride/core/places';
import { millis } from '@island-ride/core/time';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useClient, useNow } from '../../../api';
import { commonText, useText } from '../../../i18n';
import { ActionButton, Banner, Button } from '../../../ui';
import { useDisclosure, useLocationAccess } from './locationAccess';
import { useReporter } from './reporter';
import { reportingText } from './text';

function SettingsBanner({ message }: { message: string }): ReactNode {
  const { openSettings } = useClient().ports.dutyLocation;
  const common = useText(commonText);
  return (
    <Banner tone="danger" icon={LocateOff} message={message}>
      {openSettings && (
        <Button size="compact" label={common.openSettings} onPress={() => void openSettings()} />
      )}
    </Banner>
  );
}

/** Says why the server is not hearing where the driver is, and what to do about it. */
export const PositionBanner = observer(function PositionBanner({
  isOnDuty,
}: {
  isOnDuty: boolean;
}): ReactNode {
  const { lastFix, watchingSince } = useReporter();
  const access = useLocationAccess();
  const disclosure = useDisclosure();
  const text = useText(reportingText);
  const now = useNow(FIX_INTERVAL);

  if (access.permission === 'denied') return <SettingsBanner message={text.denied} />;
  if (!isOnDuty) return null;
  if (access.permission === 'undetermined') {
    return (
      <Banner tone="warning" icon={LocateOff} message={text.unasked}>
        <ActionButton
          worksOffline
          size="compact"
          label={text.share}
          confirm={disclosure}
          action={() => access.request()}
        />
      </Banner>
    );
  }
  if (now - millis(lastFix?.at ?? watchingSince ?? now) > FIX_DELAYED_AFTER)
    return <SettingsBanner message={text.stopped} />;
  return lastFix && !islandAt(lastFix) && <Banner tone="warning" message={text.offIsland} />;
});
