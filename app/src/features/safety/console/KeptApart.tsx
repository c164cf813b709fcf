import type { Report } from '@island-ride/core/safety';
import type { ReactNode } from 'react';
import { useClient, useShown } from '../../../api';
import { useText } from '../../../i18n';
import { ActionButton, Stack, Text } from '../../../ui';
import { consoleText } from './text';

export function KeptApart({ report }: { report: Report }): ReactNode {
  const { api } = useClient();
  const shown = useShown('safety');
  const text = useText(consoleText);
  const { id, keptApart, raisedBy } = report;
  if (!keptApart) return null;
  return (
    <Stack gap="none">
      <Text size="small" tone="muted" center>
        {text.keptApart}
      </Text>
      <ActionButton
        kind="plain"
        size="compact"
        label={text.unblock}
        confirm={{ ...text.askUnblock, message: text.onlyIfAsked[raisedBy] }}
        action={() => shown(api.safety.reports.unblock({ id }))}
      />
    </Stack>
  );
}
