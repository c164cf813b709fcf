import { Phone, type User } from '@island-ride/core/accounts';
import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useClient } from '../../api';
import { useText } from '../../i18n';
import { Screen, SubmitButton, Text } from '../../ui';
import { ProfileForm, useProfileForm } from './ProfileForm';
import { SignOutButton } from './SignOutButton';
import { accountsText } from './text';

function isForeign(typed: string): boolean {
  const phone = Phone(typed);
  return typeof phone === 'string' && !phone.startsWith('+1869');
}

export function ProfileSetupScreen({ user }: { user: User }): ReactNode {
  const { api, session } = useClient();
  const text = useText(accountsText);
  const form = useProfileForm(user);
  const isVisitor = isForeign(useWatch({ control: form.control, name: 'phone' }));
  const { getValues, setValue } = form;
  useEffect(() => {
    if (!isVisitor || getValues('showUsd')) return undefined;
    setValue('showUsd', true);
    // A local number can pass for a foreign one while it is a digit short.
    return () => setValue('showUsd', false);
  }, [isVisitor, getValues, setValue]);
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
