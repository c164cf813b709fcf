import type { Closure } from '@island-ride/core/closures';
import { millis } from '@island-ride/core/time';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { POLL_INTERVAL, useClient, useNow, useRead, useShown } from '../../../../api';
import { useText } from '../../../../i18n';
import { useNavigator } from '../../../../navigation';
import {
  ActionButton,
  Button,
  Card,
  EmptyState,
  Loaded,
  Screen,
  Status,
  Text,
} from '../../../../ui';
import { useClosureHeadline } from '../../../closures';
import { deskText } from '../text';
import { CallsToMake } from './CallsToMake';
import { stormText } from './text';

function ClosureCard({ closure }: { closure: Closure }): ReactNode {
  const { api } = useClient();
  const shown = useShown('closures');
  const text = useText(stormText);
  const now = useNow(POLL_INTERVAL);
  const headline = useClosureHeadline()(closure, now);
  const hasBegun = millis(closure.startsAt) <= now;
  const ending = hasBegun ? text.reopen : text.callOff;

  return (
    <Card>
      {hasBegun ? (
        <Status label={text.closed} icon={CloudLightning} tone="danger" />
      ) : (
        <Status label={text.planned} icon={CalendarClock} tone="warning" />
      )}
      <Text bold>{headline}</Text>
      <Text size="small">{closure.message}</Text>
      <ActionButton
        kind="secondary"
        label={ending.label}
        confirm={{ ...ending, message: text.reopenHint, kind: 'primary' }}
        action={() => shown(api.desk.storm.reopen({ id: closure.id }))}
      />
    </Card>
  );
}

export function StormScreen(): ReactNode {
  const navigator = useNavigator();
  const text = useText(stormText);
  const { title } = useText(deskText).screens.ConsoleClosures;
  const read = useRead('closures.list', undefined, { keep: true });
  return (
    <Screen
      title={title}
      footer={
        <Button
          icon={CloudLightning}
          label={text.close}
          onPress={() => navigator.navigate('ConsoleNewClosure')}
        />
      }
    >
      <CallsToMake />
      <Loaded read={read}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon={Sun} title={text.allOpen} hint={text.allOpenHint} />
          ) : (
            items.map((closure) => <ClosureCard key={closure.id} closure={closure} />)
          )
        }
      </Loaded>
    </Screen>
  );
}
