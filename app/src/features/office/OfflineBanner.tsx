import Phone from 'lucide-react-native/icons/phone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { useClient } from '../../api';
import { commonText, useText } from '../../i18n';
import { Banner, Button, Dialog } from '../../ui';
import { OfficeCard } from './OfficeCard';
import { officeText } from './text';
import { useOffice } from './useOffice';

export const OfflineBanner = observer(function OfflineBanner(): ReactNode {
  const { isOnline } = useClient().connectivity;
  const office = useOffice();
  const text = useText(officeText);
  const common = useText(commonText);
  const [isOfficeShown, setOfficeShown] = useState(false);
  if (isOnline) return null;
  return (
    <Banner tone="warning" icon={WifiOff} message={common.offlineBanner}>
      {Boolean(office?.phone) && (
        <Button
          kind="plain"
          size="compact"
          icon={Phone}
          label={text.call}
          onPress={() => setOfficeShown(true)}
        />
      )}
      {isOfficeShown && (
        <Dialog title={common.offline} onClose={() => setOfficeShown(false)}>
          <OfficeCard />
        </Dialog>
      )}
    </Banner>
  );
});
