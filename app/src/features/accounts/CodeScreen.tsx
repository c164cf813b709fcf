import { SignInCode } from '@island-ride/core/accounts';
import { type } from 'arktype';
import type { ReactNode } from 'react';
import { useClient } from '../../api';
import { useText } from '../../i18n';
import {
  ActionButton,
  Button,
  Screen,
  Stack,
  SubmitButton,
  Text,
  TextField,
  toast,
  useForm,
} from '../../ui';
import { accountsText } from './text';

const CodeForm = type({ code: SignInCode });

interface Props {
  email: string;
  onResend: () => Promise<void>;
  onBack: () => void;
}

export function CodeScreen({ email, onResend, onBack }: Props): ReactNode {
  const { api, session } = useClient();
  const text = useText(accountsText);
  const form = useForm(CodeForm, { code: '' });

  async function verify({ code }: { code: string }): Promise<void> {
    const { token, user } = await api.accounts.verifyCode({
      email,
      code,
      language: session.language,
    });
    await session.begin(token, user);
  }

  async function resend(): Promise<void> {
    await onResend();
    toast.success(text.sentAgain);
  }

  return (
    <Screen
      title={text.checkMail}
      footer={<SubmitButton form={form} label={text.signIn} action={verify} />}
    >
      <Text tone="muted">{text.codeSent(email)}</Text>
      <TextField
        form={form}
        name="code"
        kind="code"
        label={text.code}
        autoFocus
        style={{ fontSize: 36, letterSpacing: 8, textAlign: 'center' }}
      />
      <Stack gap="xs">
        <ActionButton kind="plain" label={text.sendAgain} action={resend} />
        <Button kind="plain" label={text.otherEmail} onPress={onBack} />
      </Stack>
    </Screen>
  );
}
