import { Cancellation } from '@island-ride/core/tours';
import { type ReactNode, useState } from 'react';
import { useText } from '../../../i18n';
import { Button, Dialog, SubmitButton, Text, TextField, useForm } from '../../../ui';
import { toursText } from '../text';
import { consoleText } from './text';

interface Props {
  label: string;
  consequence: string;
  cancel: (cancellation: typeof Cancellation.infer) => Promise<unknown>;
}

/** Asks first, and takes a reason to pass on to the guests. */
export function CancelButton({ label, consequence, cancel }: Props): ReactNode {
  const text = useText(consoleText);
  const yes = useText(toursText).cancelQuestion.label;
  const form = useForm(Cancellation, { reason: '' });
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button kind="danger" size="compact" label={label} onPress={() => setAsking(true)} />
      {isAsking && (
        <Dialog title={label} onClose={() => setAsking(false)}>
          <Text tone="muted">{consequence}</Text>
          <TextField form={form} name="reason" label={text.reason} />
          <SubmitButton form={form} kind="alarm" label={yes} action={cancel} />
        </Dialog>
      )}
    </>
  );
}
