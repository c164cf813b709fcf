import { Refusal } from '@island-ride/core/protocol';
import { DAY, EVERY_DAY, islandDay, later, MINUTE } from '@island-ride/core/time';
import { Series, seriesStarts } from '@island-ride/core/tours';
import { type ReactNode, useState } from 'react';
import { useClient, useNow, useShown } from '../../../../api';
import { useDates, useText } from '../../../../i18n';
import { type ScreenProps, useNavigator } from '../../../../navigation';
import {
  Card,
  Choice,
  Screen,
  Section,
  Stack,
  SubmitButton,
  Text,
  TextField,
  toast,
  UnsavedGuard,
  useErrorText,
  useField,
  useForm,
  WeekdayChoice,
  WhenPicker,
} from '../../../../ui';
import { consoleText } from '../text';

const PREVIEWED = 5;

function Preview({ starts }: { starts: Date[] }): ReactNode {
  const text = useText(consoleText);
  const dates = useDates();
  const last = starts.slice(PREVIEWED).at(-1);
  return (
    <Section title={text.preview}>
      <Card>
        <Text>{starts.slice(0, PREVIEWED).map(dates.dayAndTime).join('\n')}</Text>
        {last && (
          <Text tone="muted">{text.andMore(starts.length - PREVIEWED, dates.date(last))}</Text>
        )}
      </Card>
    </Section>
  );
}

export function NewSlotsScreen({ route }: ScreenProps<'ConsoleNewSlots'>): ReactNode {
  const navigator = useNavigator();
  const { tours } = useClient().api;
  const shown = useShown('tours');
  const text = useText(consoleText);
  const wordError = useErrorText();
  const now = useNow(MINUTE);
  const [isWeekly, setWeekly] = useState(false);
  const form = useForm(Series, {
    weekdays: [],
    time: '09:00',
    firstDay: islandDay(later(now, DAY)),
    lastDay: islandDay(later(now, 28 * DAY)),
    capacity: 12,
  });
  const weekdays = useField(form, 'weekdays');
  const time = useField(form, 'time');
  const firstDay = useField(form, 'firstDay');
  const lastDay = useField(form, 'lastDay');

  const when = {
    weekdays: isWeekly ? weekdays.value : EVERY_DAY,
    time: time.value,
    firstDay: firstDay.value,
    lastDay: isWeekly ? lastDay.value : firstDay.value,
  };
  const starts = seriesStarts(when, now);
  const button =
    starts instanceof Refusal
      ? {
          label: text.addSlots,
          blockedBy: when.weekdays.length === 0 ? text.weekdaysNeeded : wordError(starts),
        }
      : { label: text.add(starts.length) };

  async function add({ capacity }: Series): Promise<void> {
    const { added, skipped } = await shown(
      tours.slots.addSeries({ id: route.params.id, capacity, ...when }),
    );
    toast.success(
      skipped > 0 ? `${text.added(added)} ${text.skipped(skipped)}` : text.added(added),
    );
    navigator.goBack();
  }

  return (
    <Screen title={text.addSlots} footer={<SubmitButton form={form} action={add} {...button} />}>
      <Stack>
        <Choice
          fill
          hideLabel
          label={text.repeats}
          options={[
            { value: false, label: text.once },
            { value: true, label: text.weekly },
          ]}
          value={isWeekly}
          onChange={setWeekly}
        />
        {isWeekly && <WeekdayChoice label={text.weekdays} {...weekdays} />}
        <WhenPicker
          mode="date"
          label={isWeekly ? text.firstDay : text.day}
          min={islandDay(now)}
          {...firstDay}
        />
        {isWeekly && (
          <WhenPicker mode="date" label={text.lastDay} min={firstDay.value} {...lastDay} />
        )}
        <WhenPicker mode="time" label={text.time} {...time} />
        <TextField form={form} name="capacity" kind="count" label={text.seats} />
      </Stack>
      {Array.isArray(starts) && <Preview starts={starts} />}
      <UnsavedGuard form={form} />
    </Screen>
  );
}
