import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useClient } from '../../api';
import { useText } from '../../i18n';
import { ActionButton } from '../../ui';
import { accountsText } from './text';

/** Needs the server, which would otherwise go on pushing this account's news to the phone. */
export function SignOutButton(): ReactNode {
  const client = useClient();
  const text = useText(accountsText);

  async function signOut(): Promise<void> {
    await client.api.accounts.signOut();
    await client.forgetAccount();
  }

  return (
    <ActionButton
      kind="plain"
      icon={LogOut}
      label={text.signOut}
      confirm={text.askSignOut}
      action={signOut}
    />
  );
}
