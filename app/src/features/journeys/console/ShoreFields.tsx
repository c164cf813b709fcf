import { MAX_TIMETABLE_LINES, type NewCrossing, SHORE_OF } from '@island-ride/core/journeys';
import type { Island } from '@island-ride/core/places';
import { EVERY_DAY } from '@island-ride/core/time';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useText } from '../../../i18n';
import {
  Button,
  Card,
  Chip,
  Field,
  type Form,
  Inline,
  Row,
  Section,
  Stack,
  useField,
  useFontScale,
  WeekdayChoice,
  WhenPicker,
} from '../../../ui';
import { usePickPlace } from '../../places';
import { crossingsText } from './text';

interface DeparturesProps {
  form: Form<NewCrossing>;
  name: `${(typeof SHORE_OF)[Island]}.departures.${number}`;
  onRemove: () => void;
}

function DeparturesFields({ form, name, onRemove }: DeparturesProps): ReactNode {
  const text = useText(crossingsText);
  const { value: times, onChange, error } = useField(form, `${name}.times`);
  const [next, setNext] = useState('09:00');
  const minWidth = 140 * useFontScale();
  return (
    <Card>
      <WeekdayChoice label={text.days} {...useField(form, `${name}.weekdays`)} />
      <Inline wrap align="flex-end">
        <Stack grow style={{ minWidth }}>
          <WhenPicker mode="time" label={text.newTime} value={next} onChange={setNext} />
        </Stack>
        <Button
          kind="secondary"
          label={text.addTime(next)}
          onPress={() => onChange([...new Set([...times, next])].sort())}
        />
      </Inline>
      <Field
        label={text.times}
        hint={times.length > 0 ? text.timesHint : text.noDepartures}
        error={error}
      >
        <Inline wrap>
          {times.map((time) => (
            <Chip
              key={time}
              icon={X}
              label={time}
              onPress={() => onChange(times.filter((other) => other !== time))}
            />
          ))}
        </Inline>
      </Field>
      <Button kind="plain" size="compact" label={text.removeDays} onPress={onRemove} />
    </Card>
  );
}

/** One island's pier, and the boats that leave from it. */
export function ShoreFields({
  form,
  island,
}: {
  form: Form<NewCrossing>;
  island: Island;
}): ReactNode {
  const text = useText(crossingsText);
  const pick = usePickPlace();
  const name = `${SHORE_OF[island]}.departures` as const;
  const pier = useField(form, `${SHORE_OF[island]}.pier`);
  const { fields, append, remove } = useFieldArray({ control: form.control, name });

  function addLine(): void {
    const covered = form.getValues(name).flatMap(({ weekdays }) => weekdays);
    append({ weekdays: EVERY_DAY.filter((day) => !covered.includes(day)), times: [] });
  }

  return (
    <Section title={text.from(island)}>
      <Card padding="rows">
        <Row
          icon={MapPin}
          title={pier.value.address}
          detail={text.pier(island)}
          onPress={() => pick({ purpose: 'place', near: pier.value, onPicked: pier.onChange })}
        />
      </Card>
      {fields.map(({ id }, index) => (
        <DeparturesFields
          key={id}
          form={form}
          name={`${name}.${index}`}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_TIMETABLE_LINES && (
        <Button
          kind="secondary"
          size="compact"
          icon={Plus}
          label={fields.length > 0 ? text.addOtherDays : text.addDays(island)}
          onPress={addLine}
        />
      )}
    </Section>
  );
}
