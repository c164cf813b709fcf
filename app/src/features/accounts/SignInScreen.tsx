import { Email } from '@island-ride/core/accounts';
import { type } from 'arktype';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { useClient } from '../../api';
import { useText } from '../../i18n';
import { Slot } from '../../navigation';
import { Button, Screen, Stack, SubmitButton, Text, TextField, useForm } from '../../ui';
import { BookByPhone } from '../office';
import { CodeScreen } from './CodeScreen';
import { IslandScene } from './IslandScene';
import { LanguageChoice } from './LanguageChoice';
import { accountsText } from './text';

const EmailForm = type({ email: Email });

export const SignInScreen = observer(function SignInScreen({
  mayLookAround = true,
}: {
  mayLookAround?: boolean;
}): ReactNode {
  const { api, session } = useClient();
  const text = useText(accountsText);
  const form = useForm(EmailForm, { email: '' });
  const [sentTo, setSentTo] = useState<string | null>(null);

  async function sendCode({ email }: { email: string }): Promise<void> {
    await api.accounts.sendCode({ email, language: session.language });
    setSentTo(email);
  }

  if (sentTo) {
    return (
      <CodeScreen
        email={sentTo}
        onResend={() => sendCode({ email: sentTo })}
        onBack={() => setSentTo(null)}
      />
    );
  }
  return (
    <Screen
      title={text.signIn}
      footer={
        <>
          <SubmitButton form={form} label={text.sendCode} action={sendCode} />
          {mayLookAround && !session.isLookingAround && (
            <Button
              kind="plain"
              size="compact"
              label={text.lookAround}
              onPress={() => session.lookAround()}
            />
          )}
        </>
      }
    >
      <Stack>
        <IslandScene />
        <Stack gap="xs">
          <Text size="display">Island Ride</Text>
          <Text tone="muted">{text.welcome}</Text>
        </Stack>
      </Stack>
      <TextField form={form} name="email" kind="email" label={text.email} hint={text.emailHint} />
      <Stack gap="sm">
        <LanguageChoice
          hideLabel
          value={session.language}
          onChange={(language) => session.chooseLanguage(language)}
        />
        <BookByPhone />
        <Slot name="signIn" with={{}} />
      </Stack>
    </Screen>
  );
});
