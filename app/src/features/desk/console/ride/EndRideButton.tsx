import { CancelReason } from '@island-ride/core/rides';
import { type } from 'arktype';
import { type ReactNode, useState } from 'react';
import { useText } from '../../../../i18n';
import { Button, Dialog, SubmitButton, Text, TextField, useForm } from '../../../../ui';
import { actionsText } from './text';

const Explanation = type({ reason: CancelReason.to('string > 0') });

interface Props {
  label: string;
  /** What it means for the fare. */
  outcome: string;
  isDestructive?: boolean;
  end: (reason: string) => Promise<void>;
}

/** Asks why first. Once the ride has ended the button goes, and its dialog with it. */
export function EndRideButton({ label, outcome, isDestructive, end }: Props): ReactNode {
  const text = useText(actionsText);
  const form = useForm(Explanation, { reason: '' });
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        kind={isDestructive ? 'danger' : 'secondary'}
        label={label}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Dialog title={label} onClose={() => setAsking(false)}>
          <Text tone="muted">{outcome}</Text>
          <TextField
            autoFocus
            form={form}
            name="reason"
            label={text.reason}
            hint={text.reasonHint}
          />
          <SubmitButton
            form={form}
            kind={isDestructive ? 'alarm' : 'primary'}
            label={label}
            action={({ reason }) => end(reason)}
          />
        </Dialog>
      )}
    </>
  );
}
