import type { Crossing } from '@island-ride/core/journeys';
import { CALENDAR } from '@island-ride/core/language';
import Plus from 'lucide-react-native/icons/plus';
import Ship from 'lucide-react-native/icons/ship';
import type { ReactNode } from 'react';
import { useClient, useRead, useShown } from '../../../api';
import { commonText, useText } from '../../../i18n';
import { useNavigator } from '../../../navigation';
import {
  ActionButton,
  Button,
  Card,
  EmptyState,
  Inline,
  Loaded,
  Row,
  Screen,
  Stack,
  Text,
  usePriceText,
} from '../../../ui';
import { crossingsText } from './text';

export function CrossingsRow(): ReactNode {
  const navigator = useNavigator();
  const text = useText(crossingsText);
  return (
    <Row
      icon={Ship}
      title={text.title}
      detail={text.menuDetail}
      onPress={() => navigator.navigate('ConsoleCrossings')}
    />
  );
}

/** "Mon–Sat" for a run of days, and otherwise "Mon Wed Fri". */
function daysInWords(weekdays: number[], names: readonly string[]): string {
  const days = names.filter((_, index) => weekdays.includes(index + 1));
  const isRun = Math.max(...weekdays) - Math.min(...weekdays) === days.length - 1;
  return isRun && days.length > 2 ? [days[0], days.at(-1)].join('–') : days.join(' ');
}

function Timetable({ pier, departures }: Crossing['nevis']): ReactNode {
  const text = useText(crossingsText);
  const names = useText(CALENDAR).weekdays;
  const lines = departures.map(
    ({ weekdays, times }) => `${daysInWords(weekdays, names)}: ${times.join(', ')}`,
  );
  return (
    <Stack gap="xs">
      <Text size="small" bold>
        {text.from(pier.address)}
      </Text>
      <Text size="small" tone="muted">
        {lines.join('\n') || text.noDepartures}
      </Text>
    </Stack>
  );
}

function CrossingCard({ id, name, minutes, price, stKitts, nevis }: Crossing): ReactNode {
  const { api } = useClient();
  const shown = useShown('journeys');
  const navigator = useNavigator();
  const text = useText(crossingsText);
  const common = useText(commonText);
  return (
    <Card>
      <Row icon={Ship} title={name} detail={text.summary(minutes, usePriceText()(price))} />
      <Timetable {...stKitts} />
      <Timetable {...nevis} />
      <Inline wrap>
        <Button
          kind="secondary"
          size="compact"
          label={common.edit}
          onPress={() => navigator.navigate('ConsoleCrossing', { id })}
        />
        <ActionButton
          kind="danger"
          size="compact"
          label={common.delete}
          confirm={text.deleteQuestion(name)}
          action={() => shown(api.journeys.crossings.remove({ id }))}
        />
      </Inline>
    </Card>
  );
}

export function CrossingsScreen(): ReactNode {
  const navigator = useNavigator();
  const text = useText(crossingsText);
  const crossings = useRead('journeys.crossings.list', undefined);
  return (
    <Screen
      title={text.title}
      footer={
        <Button
          icon={Plus}
          label={text.add}
          onPress={() => navigator.navigate('ConsoleNewCrossing')}
        />
      }
    >
      <Loaded read={crossings}>
        {({ items }) =>
          items.length > 0 ? (
            items.map((crossing) => <CrossingCard key={crossing.id} {...crossing} />)
          ) : (
            <EmptyState icon={Ship} title={text.none} hint={text.noneHint} />
          )
        }
      </Loaded>
    </Screen>
  );
}
