import { type ReactNode, useState } from 'react';
import { Button, type ButtonProps } from '../actions/Button';
import { Text } from '../content/Text';
import { Dialog, type Question } from '../layout/Dialog';
import { SubmitButton } from './SubmitButton';
import { TextField } from './TextField';
import { useForm } from './useForm';

interface Props extends Omit<ButtonProps, 'onPress'> {
  schema: Record<'inferIn' | 'infer', { reason?: string }>;
  question: Question;
  field: { label: string; hint?: string; autoFocus?: boolean; multiline?: boolean };
  action: (reason: string) => Promise<unknown>;
}

/** Asks why before it acts. */
export function ReasonButton({ schema, question, field, action, ...button }: Props): ReactNode {
  const { title, message, label, kind = 'alarm' } = question;
  const form = useForm(schema, { reason: '' });
  const [isAsking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  return (
    <>
      <Button {...button} onPress={() => setAsking(true)} />
      {isAsking && (
        <Dialog title={title} onClose={close}>
          {message !== undefined && <Text tone="muted">{message}</Text>}
          <TextField form={form} name="reason" {...field} />
          <SubmitButton
            form={form}
            kind={kind}
            label={label}
            action={({ reason = '' }) => action(reason).then(close)}
          />
        </Dialog>
      )}
    </>
  );
}
