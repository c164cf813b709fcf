import { nameOf } from '@island-ride/core/accounts';
import type { DeletionCase } from '@island-ride/core/privacy';
import { type ReactNode, useState } from 'react';
import { useClient, useRead } from '../../../api';
import { useDates, useText } from '../../../i18n';
import { type Remove, type ScreenProps, useRemoval } from '../../../navigation';
import { ActionButton, Card, Choice, Fact, Loaded, Screen, Status, Text, toast } from '../../../ui';
import { PersonRows } from '../../accounts';
import { unlessGone } from '../../operator';
import { useDeadline } from './deadlines';
import { Obstacles } from './Obstacles';
import { consoleText } from './text';

function Deletion({ request, remove }: { request: DeletionCase; remove: Remove }): ReactNode {
  const { userId, asCaller } = request;
  const { api } = useClient();
  const text = useText(consoleText);
  const dates = useDates();
  const deadline = useDeadline();
  const [ownsCallerRecords, setOwnsCallerRecords] = useState<boolean>();
  const hasCallerRecords = asCaller.names.length > 0;
  const isUnchecked = hasCallerRecords && ownsCallerRecords === undefined;
  const obstacles = [...request.obstacles, ...(ownsCallerRecords ? asCaller.obstacles : [])];

  async function complete(): Promise<void> {
    await remove(() => api.privacy.requests.complete({ userId, ownsCallerRecords }));
    toast.success(text.erased);
  }

  return (
    <Screen
      title={text.request}
      footer={
        <ActionButton
          kind="alarm"
          label={text.complete}
          blockedBy={obstacles.length > 0 ? text.waits : isUnchecked && text.sayWhose}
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
      {hasCallerRecords && (
        <Card>
          <Text
            bold
          >{`${asCaller.names.join(', ')}: ${text.records(asCaller.rides, asCaller.orders)}`}</Text>
          <Choice<boolean | undefined>
            fill
            label={text.whose}
            hint={text.whoseHint}
            options={[
              { value: true, label: text.theirs },
              { value: false, label: text.anothers },
            ]}
            value={ownsCallerRecords}
            onChange={setOwnsCallerRecords}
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
  const { isRemoving, remove } = useRemoval('accounts');
  const read = unlessGone(
    useRead('privacy.requests.get', route.params, {
      alsoOn: ['accounts', 'rides', 'safety', 'store', 'tours'],
      enabled: !isRemoving,
    }),
  );
  if (read.data) return <Deletion request={read.data} remove={remove} />;
  return (
    <Screen title={text.request}>
      <Loaded read={read} />
    </Screen>
  );
}
