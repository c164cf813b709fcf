import { formatPhone, Profile, type User } from '@island-ride/core/accounts';
import type { ReactNode } from 'react';
import { useText } from '../../i18n';
import { type Form, PaymentChoice, Stack, TextField, Toggle, useField, useForm } from '../../ui';
import { LanguageChoice } from './LanguageChoice';
import { accountsText } from './text';

export function useProfileForm({
  fullName,
  phone,
  language,
  defaultPayment,
  showUsd,
}: User): Form<Profile> {
  return useForm(Profile, {
    fullName,
    phone: formatPhone(phone),
    language,
    defaultPayment,
    showUsd,
  });
}

export function ProfileForm({ form }: { form: Form<Profile> }): ReactNode {
  const text = useText(accountsText);
  return (
    <Stack>
      <TextField form={form} name="fullName" kind="name" label={text.fullName} />
      <TextField form={form} name="phone" kind="phone" label={text.phone} hint={text.phoneHint} />
      <LanguageChoice {...useField(form, 'language')} />
      <PaymentChoice label={text.defaultPayment} {...useField(form, 'defaultPayment')} />
      <Toggle label={text.showUsd} hint={text.showUsdHint} {...useField(form, 'showUsd')} />
    </Stack>
  );
}
