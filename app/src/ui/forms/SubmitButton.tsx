import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Attempt } from '../../api';
import { ActionButton, type ActionButtonProps } from '../actions/ActionButton';
import type { Form } from './useForm';

interface Props<Typed extends FieldValues, Parsed> extends Omit<
  ActionButtonProps,
  'action' | 'trigger'
> {
  form: Form<Typed, Parsed>;
  /** Runs only when every field is valid. */
  action: (values: Parsed, attempt: Attempt) => unknown;
}

export function SubmitButton<Typed extends FieldValues, Parsed>({
  form,
  action,
  ...button
}: Props<Typed, Parsed>): ReactNode {
  function submit(attempt: Attempt): Promise<void> {
    return form.handleSubmit(async (values) => {
      await action(values, attempt);
      // What is in the fields now counts as saved.
      form.reset(form.getValues(), { keepValues: true });
    })();
  }
  return <ActionButton {...button} trigger={form.submitter} action={submit} />;
}
