import { CALENDAR } from '@island-ride/core/language';
import type { ReactNode } from 'react';
import { useText } from '../../i18n';
import { Chip } from '../actions/Chip';
import { Inline } from '../layout/Stack';
import { Field, type FieldProps } from './Field';

interface Props extends FieldProps {
  /** Monday is 1. */
  value: number[];
  onChange: (days: number[]) => void;
}

export function WeekdayChoice({ value, onChange, ...field }: Props): ReactNode {
  const toggle = (day: number): void =>
    onChange(value.includes(day) ? value.filter((other) => other !== day) : [...value, day].sort());
  return (
    <Field {...field}>
      <Inline wrap role="group" aria-label={field.label}>
        {useText(CALENDAR).weekdays.map((name, index) => (
          <Chip
            key={name}
            role="checkbox"
            label={name}
            checked={value.includes(index + 1)}
            onPress={() => toggle(index + 1)}
          />
        ))}
      </Inline>
    </Field>
  );
}
