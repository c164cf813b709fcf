import { type Incident, Outcome } from '@island-ride/core/safety';
import { type } from 'arktype';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useClient, useShown } from '../../../api';
import { useDates, useText } from '../../../i18n';
import { Banner, ReasonButton } from '../../../ui';
import { consoleText } from './text';

export type IncidentKind = 'emergencies' | 'reports';

const TypedOutcome = type({ reason: Outcome });

/** The way to close an incident, or how it was closed. */
export function Resolve({ kind, incident }: { kind: IncidentKind; incident: Incident }): ReactNode {
  const { api } = useClient();
  const shown = useShown('safety');
  const text = useText(consoleText);
  const dates = useDates();
  const { id, resolvedAt, outcome } = incident;

  if (resolvedAt) {
    const when = text.dealtWithAt(dates.dayAndTime(resolvedAt));
    return <Banner icon={CircleCheck} message={outcome ? `${when}\n${outcome}` : when} />;
  }
  return (
    <ReasonButton
      label={text.resolve}
      schema={TypedOutcome}
      question={{ title: text.resolve, label: text.resolve, kind: 'primary' }}
      field={{ label: text.outcome, hint: text.officeOnly, multiline: true }}
      action={(typed) => shown(api.safety[kind].resolve({ id, outcome: typed }))}
    />
  );
}
