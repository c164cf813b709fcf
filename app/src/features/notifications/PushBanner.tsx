import BellOff from 'lucide-react-native/icons/bell-off';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useClient } from '../../api';
import { commonText, useText } from '../../i18n';
import { Banner, Button } from '../../ui';
import { usePushes } from './pushes';
import { notificationsText } from './text';

/** Says that pushes are off on a phone that could have them, with the way to turn them on. */
export const PushBanner = observer(function PushBanner(): ReactNode {
  const { push } = useClient().ports;
  const pushes = usePushes();
  const text = useText(notificationsText);
  const common = useText(commonText);
  if (!pushes.areOff) return null;
  return (
    <Banner tone="muted" icon={BellOff} message={text.pushOff}>
      {pushes.permission === 'denied' ? (
        <Button
          kind="plain"
          size="compact"
          label={common.openSettings}
          onPress={() => void push?.openSettings?.()}
        />
      ) : (
        <Button kind="plain" size="compact" label={text.turnOn} onPress={() => pushes.ask()} />
      )}
    </Banner>
  );
});
