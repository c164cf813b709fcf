import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useClient } from '../../api';
import { useText } from '../../i18n';
import { ActionButton } from '../../ui';
import { accountsText } from './text';

export function SignOutButton(): ReactNode {
  const client = useClient();
  const text = useText(accountsText);
  return (
    <ActionButton
      kind="plain"
      icon={LogOut}
      label={text.signOut}
      confirm={text.askSignOut}
      action={() => client.signOut()}
    />
  );
}
