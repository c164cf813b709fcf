import type { User } from '@island-ride/core/accounts';
import type { ReactNode } from 'react';
import { useClient } from '../../api';
import { useText } from '../../i18n';
import { Screen, SubmitButton, Text } from '../../ui';
import { ProfileForm, useProfileForm } from './ProfileForm';
import { SignOutButton } from './SignOutButton';
import { accountsText } from './text';

export function ProfileSetupScreen({ user }: { user: User }): ReactNode {
  const { api, session } = useClient();
  const text = useText(accountsText);
  const form = useProfileForm(user);
  return (
    <Screen
      title={text.setUp}
      footer={
        <SubmitButton
          form={form}
          label={text.continue}
          action={async (profile) => session.setUser(await api.accounts.editProfile(profile))}
        />
      }
    >
      <Text tone="muted">{text.setUpHint}</Text>
      <ProfileForm form={form} />
      <SignOutButton />
    </Screen>
  );
}
