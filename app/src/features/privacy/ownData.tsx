import { deletionDeadline } from '@island-ride/core/privacy';
import Download from 'lucide-react-native/icons/download';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useClient } from '../../api';
import { useDates, useText } from '../../i18n';
import { ActionButton, Banner, toast } from '../../ui';
import { privacyText } from './text';

export function DownloadButton(): ReactNode {
  const { api, ports } = useClient();
  return (
    <ActionButton
      kind="secondary"
      icon={Download}
      label={useText(privacyText).download}
      action={async () => ports.files.save(await api.privacy.download())}
    />
  );
}

export function RequestBanner({ requestedAt }: { requestedAt: string }): ReactNode {
  const deadline = useDates().date(deletionDeadline(requestedAt));
  return (
    <Banner tone="warning" icon={Hourglass} message={useText(privacyText).requested(deadline)} />
  );
}

export function WithdrawButton(): ReactNode {
  const { api, session } = useClient();
  const text = useText(privacyText);

  async function withdraw(): Promise<void> {
    session.setUser(await api.privacy.withdrawDeletion());
    toast.success(text.withdrawn);
  }

  return <ActionButton label={text.withdraw} action={withdraw} />;
}
