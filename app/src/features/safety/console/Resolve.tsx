import { type Incident, Resolution } from '@island-ride/core/safety';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { useClient, useShown } from '../../../api';
import { useDates, useText } from '../../../i18n';
import { Banner, Button, Dialog, SubmitButton, TextField, useForm } from '../../../ui';
import { consoleText } from './text';

export type IncidentKind = 'emergencies' | 'reports';

/** The way to close an incident, or how it was closed. */
export function Resolve({ kind, incident }: { kind: IncidentKind; incident: Incident }): ReactNode {
  const { api } = useClient();
  const shown = useShown('safety');
  const text = useText(consoleText);
  const dates = useDates();
  const form = useForm(Resolution, { outcome: '' });
  const [isOpen, setOpen] = useState(false);
  const { id, resolvedAt, outcome } = incident;

  if (resolvedAt) {
    const when = text.dealtWithAt(dates.dayAndTime(resolvedAt));
    return <Banner icon={CircleCheck} message={outcome ? `${when}\n${outcome}` : when} />;
  }
  return (
    <>
      <Button label={text.resolve} onPress={() => setOpen(true)} />
      {isOpen && (
        <Dialog title={text.resolve} onClose={() => setOpen(false)}>
          <TextField
            form={form}
            name="outcome"
            label={text.outcome}
            hint={text.officeOnly}
            multiline
          />
          <SubmitButton
            form={form}
            label={text.resolve}
            action={(resolution) => shown(api.safety[kind].resolve({ id, ...resolution }))}
          />
        </Dialog>
      )}
    </>
  );
}
