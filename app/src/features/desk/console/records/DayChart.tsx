import type { DayFigures } from '@island-ride/core/desk';
import { money } from '@island-ride/core/money';
import { atIslandTime } from '@island-ride/core/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDates, useText } from '../../../../i18n';
import { Inline, makeStyles, space, Stack, Text, usePriceText } from '../../../../ui';
import { recordsText } from './text';

type Series = Exclude<keyof DayFigures, 'day'>;

interface PlotProps {
  days: DayFigures[];
  /** Stacked from the bottom. */
  series: Series[];
  height: number;
  word: (value: number) => string;
}

/** Up to one significant digit: 340 becomes 400. */
function roundedUp(value: number): number {
  const unit = 10 ** Math.floor(Math.log10(value));
  return Math.ceil(value / unit) * unit;
}

function Plot({ days, series, height, word }: PlotProps): ReactNode {
  const styles = useStyles();
  const text = useText(recordsText);
  const totals = days.map((day) => series.reduce((total, name) => total + Number(day[name]), 0));
  const top = roundedUp(Math.max(1, ...totals));
  return (
    <Stack gap="xs">
      <Inline spread wrap>
        <Inline wrap gap="md">
          {series.map((name) => (
            <Inline key={name} gap="xs">
              <View style={[styles.swatch, styles[name]]} />
              <Text size="caption" bold>
                {text[name]}
              </Text>
            </Inline>
          ))}
        </Inline>
        <Text size="caption" tone="muted">
          {word(top)}
        </Text>
      </Inline>
      <View style={[styles.plot, { height }]}>
        <View style={styles.upperHalf} />
        {days.map((day) => (
          <View key={day.day} style={styles.day}>
            {series.map((name) => {
              const share = Number(day[name]) / top;
              return (
                share > 0 && (
                  <View key={name} style={[styles.bar, styles[name], { height: share * height }]} />
                )
              );
            })}
          </View>
        ))}
      </View>
    </Stack>
  );
}

/** Counts and dollars share the days but not a scale, so each has a plot of its own. */
export function DayChart({ days }: { days: DayFigures[] }): ReactNode {
  const text = useText(recordsText);
  const dates = useDates();
  const priceText = usePriceText();
  const labelled = days.filter((_, index) =>
    [0, Math.floor(days.length / 2), days.length - 1].includes(index),
  );
  return (
    <Stack accessible role="img" aria-label={text.chart} gap="md">
      <Plot days={days} series={['completed', 'unmatched']} height={160} word={String} />
      <Plot days={days} series={['takings']} height={110} word={(top) => priceText(money(top))} />
      <Inline spread>
        {labelled.map(({ day }) => (
          <Text key={day} size="caption" tone="muted">
            {dates.day(atIslandTime(day))}
          </Text>
        ))}
      </Inline>
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  plot: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.inputBorder },
  upperHalf: {
    position: 'absolute',
    width: '100%',
    height: '50%',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  day: { flex: 1, flexDirection: 'column-reverse', alignItems: 'center' },
  bar: { width: '72%', minHeight: 2 },
  swatch: { width: space.md, height: space.md },
  completed: { backgroundColor: colors.primary },
  // Hollow, so that it differs by more than its colour.
  unmatched: { backgroundColor: colors.dangerSoft, borderWidth: 1.5, borderColor: colors.danger },
  takings: { backgroundColor: colors.muted },
}));
