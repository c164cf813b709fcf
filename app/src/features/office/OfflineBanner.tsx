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
  const { connectivity, session } = useClient();
  const office = useOffice();
  const text = useText(officeText);
  const common = useText(commonText);
  const [isOfficeShown, setOfficeShown] = useState(false);
  if (connectivity.isOnline) return null;
  const call = Boolean(office?.phone) && session.user?.role !== 'operator' && (
    <Button kind="plain" size="compact" label={text.call} onPress={() => setOfficeShown(true)} />
  );
  return (
    <Banner tone="warning" icon={WifiOff} message={common.offlineBanner} aside={call}>
      {isOfficeShown && (
        <Dialog title={common.offline} onClose={() => setOfficeShown(false)}>
          <OfficeCard />
        </Dialog>
      )}
    </Banner>
  );
});
