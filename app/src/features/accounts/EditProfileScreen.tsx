import type { Profile } from '@island-ride/core/accounts';
import type { ReactNode } from 'react';
import { useAccount, useClient } from '../../api';
import { commonText, useText } from '../../i18n';
import { useNavigator } from '../../navigation';
import { Screen, SubmitButton, UnsavedGuard } from '../../ui';
import { ProfileForm, useProfileForm } from './ProfileForm';
import { accountsText } from './text';

export function EditProfileScreen(): ReactNode {
  const { api, session } = useClient();
  const navigator = useNavigator();
  const text = useText(accountsText);
  const common = useText(commonText);
  const form = useProfileForm(useAccount());

  async function save(profile: Profile): Promise<void> {
    session.setUser(await api.accounts.editProfile(profile));
    navigator.goBack();
  }

  return (
    <Screen
      title={text.editProfile}
      footer={<SubmitButton form={form} label={common.save} action={save} />}
    >
      <ProfileForm form={form} />
      <UnsavedGuard form={form} />
    </Screen>
  );
}
