import type { ReactNode } from 'react';
import { type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { Field } from './Field';
import { Input, type InputProps } from './Input';
import type { Form } from './useForm';

const KEYBOARDS = {
  text: {},
  name: { autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  amount: { inputMode: 'decimal' },
  count: { inputMode: 'numeric' },
} satisfies Record<string, Partial<InputProps>>;

type Kind = keyof typeof KEYBOARDS;

/** A count is stored as a number. Some decimal keypads have a comma and no point. */
function read(kind: Kind, typed: string): string | number {
  if (kind === 'count' && /^\d{1,9}$/.test(typed)) return Number(typed);
  return kind === 'amount' ? typed.replace(',', '.') : typed;
}

interface Props<Typed extends FieldValues, Parsed> extends InputProps {
  form: Form<Typed, Parsed>;
  name: FieldPath<Typed>;
  kind?: Kind;
  hint?: string;
}

export function TextField<Typed extends FieldValues, Parsed>({
  form,
  name,
  kind = 'text',
  hint,
  ...input
}: Props<Typed, Parsed>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <Field label={input.label} hint={hint} error={fieldState.error?.message}>
      <Input
        {...KEYBOARDS[kind]}
        ref={ref}
        value={(value as string | number | undefined)?.toString() ?? ''}
        invalid={fieldState.invalid}
        onChangeText={(typed) => onChange(read(kind, typed))}
        onBlur={onBlur}
        onSubmitEditing={() => form.submitter.current?.()}
        {...input}
      />
    </Field>
  );
}
