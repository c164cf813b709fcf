import Globe from 'lucide-react-native/icons/globe';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useClient } from '../../api';
import { commonText, useText } from '../../i18n';
import { Banner, Button } from '../../ui';
import { useHere } from './here';
import { placesText } from './text';

/** Says why the device's location cannot be the pickup, and what can be done about it. */
export const LocationBanner = observer(function LocationBanner(): ReactNode {
  const { openSettings } = useClient().ports.location;
  const here = useHere();
  const text = useText(placesText).location;
  const common = useText(commonText);
  const locate = (): void => void here.locate({ mayAsk: true });

  switch (here.status) {
    case 'unasked':
      return (
        <Button kind="plain" size="compact" icon={LocateFixed} label={text.use} onPress={locate} />
      );
    case 'denied':
      return openSettings ? (
        <Banner tone="muted" icon={LocateOff} message={text.denied}>
          <Button
            kind="plain"
            size="compact"
            label={common.openSettings}
            onPress={() => void openSettings()}
          />
        </Banner>
      ) : (
        <Banner tone="muted" icon={LocateOff} message={`${text.denied} ${text.allowInBrowser}`} />
      );
    case 'unavailable':
      return (
        <Banner tone="muted" icon={LocateOff} message={text.unavailable}>
          <Button kind="plain" size="compact" label={common.tryAgain} onPress={locate} />
        </Banner>
      );
    case 'away':
      return <Banner tone="muted" icon={Globe} message={text.away} />;
    default:
      return null;
  }
});
