import { nameOf } from '@island-ride/core/accounts';
import { NewOperator } from '@island-ride/core/operator';
import type { ReactNode } from 'react';
import { useClient, useShown } from '../../../../api';
import { useText } from '../../../../i18n';
import { Dialog, SubmitButton, Text, TextField, toast, useForm } from '../../../../ui';
import { accountsText } from './text';

export function AddOperatorDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { operators } = useClient().api.operator;
  const text = useText(accountsText);
  const shown = useShown('accounts');
  const form = useForm(NewOperator, { email: '' });

  async function add(operator: { email: string }): Promise<void> {
    toast.success(text.nowOperator(nameOf(await shown(operators.add(operator)))));
    onClose();
  }

  return (
    <Dialog title={text.addOperator} onClose={onClose}>
      <Text tone="muted">{text.promote.message}</Text>
      <TextField
        form={form}
        name="email"
        kind="email"
        autoComplete="off"
        label={text.operatorEmail}
        hint={text.operatorEmailHint}
      />
      <SubmitButton form={form} label={text.promote.label} action={add} />
    </Dialog>
  );
}
