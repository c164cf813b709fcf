import { nameOf } from '@island-ride/core/accounts';
import type { DeletionCase } from '@island-ride/core/privacy';
import { Refusal } from '@island-ride/core/protocol';
import { type ReactNode, useState } from 'react';
import { useClient, useRead } from '../../../api';
import { useDates, useText } from '../../../i18n';
import { type ScreenProps, useNavigator } from '../../../navigation';
import { ActionButton, Card, Fact, Loaded, Screen, Status, Text, toast, Toggle } from '../../../ui';
import { PersonRows } from '../../accounts';
import { useDeadline } from './deadlines';
import { Obstacles } from './Obstacles';
import { consoleText } from './text';

function Deletion({ request }: { request: DeletionCase }): ReactNode {
  const { userId, asCaller } = request;
  const { api, cache } = useClient();
  const navigator = useNavigator();
  const text = useText(consoleText);
  const dates = useDates();
  const deadline = useDeadline();
  const [erasesCaller, setErasesCaller] = useState(true);
  const obstacles = [...request.obstacles, ...(erasesCaller ? asCaller.obstacles : [])];

  async function complete(): Promise<void> {
    await api.privacy.requests.complete({ userId, keepCallerRecords: !erasesCaller });
    toast.success(text.erased);
    navigator.goBack();
    void cache.refresh('accounts');
  }

  return (
    <Screen
      title={text.request}
      footer={
        <ActionButton
          kind="alarm"
          label={text.complete}
          blockedBy={obstacles.length > 0 && text.waits}
          confirm={text.completeQuestion(nameOf(request))}
          action={complete}
        />
      }
    >
      <Card padding="rows">
        <PersonRows person={request} />
      </Card>
      <Obstacles obstacles={obstacles} />
      <Card>
        <Fact label={text.asked}>{dates.date(request.requestedAt)}</Fact>
        <Fact label={text.deadline}>
          <Status {...deadline(request.daysLeft)} />
        </Fact>
      </Card>
      {asCaller.names.length > 0 && (
        <Card padding="rows">
          <Toggle
            label={text.alsoAsCaller}
            hint={`${asCaller.names.join(', ')}: ${text.records(asCaller.rides, asCaller.orders)}`}
            value={erasesCaller}
            onChange={setErasesCaller}
          />
        </Card>
      )}
      <Text size="small" tone="muted">
        {text.whatHappens}
      </Text>
    </Screen>
  );
}

export function DeletionScreen({ route }: ScreenProps<'ConsoleDeletion'>): ReactNode {
  const text = useText(consoleText);
  const { data, error, refetch } = useRead('privacy.requests.get', route.params, {
    alsoOn: ['accounts', 'rides', 'store', 'tours'],
  });
  // Once a request is withdrawn or completed, the earlier answer must not stay on screen.
  if (data && !(error instanceof Refusal)) return <Deletion request={data} />;
  return (
    <Screen title={text.request}>
      <Loaded read={{ data: undefined, error, refetch }} />
    </Screen>
  );
}
