import type { ReactNode } from 'react';
import { Chip } from '../actions/Chip';
import type { Glyph } from '../content/Icon';
import { Inline } from '../layout/Stack';
import { Field, type FieldProps } from './Field';

export interface ChoiceProps<Value> extends FieldProps {
  options: readonly { value: Value; label: string; icon?: Glyph }[];
  value: Value;
  onChange: (value: Value) => void;
  /** For a filter, whose options explain themselves. Screen readers still hear the label. */
  hideLabel?: boolean;
  /** Shares the width among the options. */
  fill?: boolean;
}

/** One of a few options, all in view. */
export function Choice<const Value>({
  options,
  value,
  onChange,
  hideLabel,
  fill,
  ...field
}: ChoiceProps<Value>): ReactNode {
  const group = (
    <Inline wrap role="radiogroup" aria-label={field.label}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          icon={option.icon}
          checked={option.value === value}
          grow={fill}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Inline>
  );
  return hideLabel ? group : <Field {...field}>{group}</Field>;
}
