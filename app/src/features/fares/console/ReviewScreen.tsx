import { type TariffChange, tariffChanges } from '@island-ride/core/fares';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { putAnswer, useClient } from '../../../api';
import { useLanguage, useText } from '../../../i18n';
import { useNavigator } from '../../../navigation';
import { ActionButton, Banner, EmptyState, Row, Screen, Text, toast } from '../../../ui';
import { type Editor, WithEditor } from './draft';
import { LongList } from './LongList';
import { tariffText } from './text';

export function ReviewScreen(): ReactNode {
  const text = useText(tariffText);
  return <WithEditor title={text.reviewTitle}>{(editor) => <Review {...editor} />}</WithEditor>;
}

function Review({ version, live, draft, save }: Editor): ReactNode {
  const client = useClient();
  const navigator = useNavigator();
  const text = useText(tariffText);
  const changes = tariffChanges(live, draft, useLanguage());
  const priced = new Set(draft.fares.flatMap(({ from, to }) => [from, to]));
  const unpriced = draft.zones.filter(({ id }) => !priced.has(id)).map(({ name }) => name);

  async function publish(): Promise<void> {
    const published = await client.api.fares.tariff.publish({ version });
    navigator.popTo('ConsoleTariff');
    putAnswer(client, ['fares.tariff.get', undefined], published);
    toast.success(text.published);
  }

  if (changes.length === 0) {
    return (
      <Screen title={text.reviewTitle}>
        <EmptyState icon={CircleCheck} title={text.noChanges} hint={text.noChangesHint} />
      </Screen>
    );
  }
  return (
    <Screen
      title={text.reviewTitle}
      footer={<ActionButton label={text.publish} action={publish} />}
    >
      <Text size="small" tone="muted">
        {text.reviewHint}
      </Text>
      {!draft.active && !live.active && (
        <Banner tone="warning" message={text.staysOff}>
          <ActionButton
            size="compact"
            label={text.active}
            action={() => save({ ...draft, active: true })}
          />
        </Banner>
      )}
      {unpriced.length > 0 && (
        <Banner tone="warning" message={text.unpriced(unpriced.join(', '))} />
      )}
      <LongList items={changes}>{(change, index) => <Change key={index} {...change} />}</LongList>
      <ActionButton
        kind="danger"
        label={text.discard.label}
        confirm={text.discard}
        action={() => save(live).then(() => navigator.popTo('ConsoleTariff'))}
      />
    </Screen>
  );
}

function Change({ field, from, to }: TariffChange): ReactNode {
  const text = useText(tariffText);
  if (!from) return <Row icon={Plus} tone="primary" title={field} detail={text.added(to)} />;
  if (!to) return <Row icon={Minus} tone="danger" title={field} detail={text.removed(from)} />;
  return <Row icon={Pencil} tone="warning" title={field} detail={`${from}\n→ ${to}`} />;
}
