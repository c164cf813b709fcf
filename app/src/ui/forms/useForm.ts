import { type Type, type } from 'arktype';
import { createRef, type RefObject, useEffect, useEffectEvent, useState } from 'react';
import {
  type DefaultValues,
  type FieldErrors,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  set,
  useController,
  useForm as useHookForm,
  type UseFormReturn,
} from 'react-hook-form';
import { useLanguage, wordIssue } from '../../i18n';

export interface Form<Typed extends FieldValues, Parsed = Typed> extends UseFormReturn<
  Typed,
  unknown,
  Parsed
> {
  /** Presses the form's `SubmitButton`. */
  submitter: RefObject<(() => void) | null>;
}

interface Schema {
  inferIn: FieldValues;
  infer: unknown;
}

/** A form that is checked by the same schema as its route, with each error worded at its field. */
export function useForm<Rules extends Schema>(
  schema: Rules,
  initial: DefaultValues<Rules['inferIn']>,
): Form<Rules['inferIn'], Rules['infer']> {
  const language = useLanguage();
  const [submitter] = useState(() => createRef<() => void>());
  const form = useHookForm<Rules['inferIn'], unknown, Rules['infer']>({
    defaultValues: initial,
    resolver(typed) {
      const values = (schema as unknown as Type)(typed);
      if (!(values instanceof type.errors)) return { values, errors: {} };
      const errors: FieldErrors<Rules['inferIn']> = {};
      for (const issue of values.issues) {
        set(errors, issue.path.join('.'), {
          type: issue.code,
          message: wordIssue(issue, language),
        });
      }
      return { values: {}, errors };
    },
  });

  const rewordErrors = useEffectEvent(() => {
    // Reading `formState.errors` would have the whole form redrawn for each field's error.
    const names = Object.keys(form.getValues()) as FieldPath<Rules['inferIn']>[];
    const atFault = names.filter((name) => form.getFieldState(name).invalid);
    if (atFault.length > 0) void form.trigger(atFault);
  });
  useEffect(() => rewordErrors(), [language]);
  return { ...form, submitter };
}

/** The props that tie a `Choice`, `Stepper`, `Toggle` or `WhenPicker` to a form's field. */
export function useField<Typed extends FieldValues, Parsed, Name extends FieldPath<Typed>>(
  form: Form<Typed, Parsed>,
  name: Name,
): {
  value: FieldPathValue<Typed, Name>;
  onChange: (value: FieldPathValue<Typed, Name>) => void;
  error?: string;
} {
  const { field, fieldState } = useController({ control: form.control, name });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}

/** What the person changed since the form opened. Sending the rest would undo others' edits. */
export function editsIn<Typed extends FieldValues, Parsed extends object>(
  form: Form<Typed, Parsed>,
  values: Parsed,
): Partial<Parsed> {
  const opened: FieldValues = form.formState.defaultValues ?? {};
  const typed = form.getValues();
  const edits = Object.entries(values).filter(
    ([name]) => JSON.stringify(typed[name]) !== JSON.stringify(opened[name]),
  );
  return Object.fromEntries(edits) as Partial<Parsed>;
}
