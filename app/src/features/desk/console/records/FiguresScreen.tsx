import type { DayFigures } from '@island-ride/core/desk';
import { sum } from '@island-ride/core/money';
import { atIslandTime, MINUTE } from '@island-ride/core/time';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { useRead } from '../../../../api';
import { useDates, useText } from '../../../../i18n';
import {
  Card,
  Choice,
  Inline,
  Loaded,
  Price,
  Screen,
  Stack,
  Text,
  useFontScale,
  usePriceText,
} from '../../../../ui';
import { deskText } from '../text';
import { DayChart } from './DayChart';
import { recordsText } from './text';

const PERIODS = [7, 30, 90];
const COUNTS = ['completed', 'unmatched'] as const;
const NARROWEST_TABLE = 320;
const SHARES = [3, 2, 3, 4];

function Totals({ days }: { days: DayFigures[] }): ReactNode {
  const text = useText(recordsText);
  return (
    <Inline wrap gap="xl" align="flex-start" style={{ rowGap: 0 }}>
      {COUNTS.map((count) => (
        <Stack key={count} gap="none">
          <Text size="caption" tone="muted">
            {text[count]}
          </Text>
          <Text size="title">{days.reduce((total, day) => total + day[count], 0)}</Text>
        </Stack>
      ))}
      <Stack gap="none">
        <Text size="caption" tone="muted">
          {text.takings}
        </Text>
        <Price size="title" amount={sum(days.map(({ takings }) => takings))} />
      </Stack>
    </Inline>
  );
}

function TableRow({
  cells,
  isHeader,
}: {
  cells: (string | number)[];
  isHeader?: boolean;
}): ReactNode {
  return (
    <Inline role="row" gap="xs">
      {cells.map((cell, column) => (
        <Text
          key={column}
          role={isHeader ? 'columnheader' : 'cell'}
          size="caption"
          tone={isHeader ? 'muted' : 'text'}
          style={{ flex: SHARES[column], textAlign: column === 0 ? 'left' : 'right' }}
        >
          {cell}
        </Text>
      ))}
    </Inline>
  );
}

function DayTable({ days }: { days: DayFigures[] }): ReactNode {
  const text = useText(recordsText);
  const dates = useDates();
  const priceText = usePriceText();
  const minWidth = NARROWEST_TABLE * useFontScale();
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={{ width: '100%', minWidth }}>
      <Stack role="table" gap="md" grow>
        <TableRow isHeader cells={[text.day, text.completed, text.unmatched, text.takings]} />
        {[...days].reverse().map(({ day, completed, unmatched, takings }) => (
          <TableRow
            key={day}
            cells={[dates.day(atIslandTime(day)), completed, unmatched, priceText(takings)]}
          />
        ))}
      </Stack>
    </ScrollView>
  );
}

export function FiguresScreen(): ReactNode {
  const text = useText(recordsText);
  const { title } = useText(deskText).screens.ConsoleFigures;
  const [days, setDays] = useState(30);
  const read = useRead('desk.figures', { days }, { smooth: true, refetchInterval: MINUTE });
  return (
    <Screen title={title}>
      <Choice
        hideLabel
        fill
        label={text.period}
        options={PERIODS.map((value) => ({ value, label: text.days(value) }))}
        value={days}
        onChange={setDays}
      />
      <Loaded read={read}>
        {({ items }) => (
          <>
            <Card>
              <Totals days={items} />
              <DayChart days={items} />
              <Text size="caption" tone="muted">
                {text.meaning}
              </Text>
            </Card>
            <Card>
              <DayTable days={items} />
            </Card>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
