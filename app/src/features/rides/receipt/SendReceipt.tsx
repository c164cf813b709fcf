import { type Ride, writeReceipt } from '@island-ride/core/rides';
import Mail from 'lucide-react-native/icons/mail';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useAccount, useClient } from '../../../api';
import { useText } from '../../../i18n';
import { ActionButton, Button, Inline, toast, useShare } from '../../../ui';
import { receiptText } from './text';

export function SendReceipt({ ride }: { ride: Ride }): ReactNode {
  const { api } = useClient();
  const user = useAccount();
  const text = useText(receiptText);
  const share = useShare();

  async function email(): Promise<void> {
    await api.rides.emailReceipt({ id: ride.id });
    toast.success(text.emailed(user.email));
  }

  return (
    <Inline wrap align="flex-end">
      <Button
        grow
        kind="secondary"
        icon={Share}
        label={text.share}
        onPress={() => share(writeReceipt(ride, user))}
      />
      <ActionButton grow kind="secondary" icon={Mail} label={text.email} action={email} />
    </Inline>
  );
}
