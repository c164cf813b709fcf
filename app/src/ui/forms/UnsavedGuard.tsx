import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { commonText, useText } from '../../i18n';
import { ConfirmDialog } from '../layout/Dialog';
import type { Form } from './useForm';

/** Asks before its screen is left with changes that have not been saved. */
export function UnsavedGuard<Typed extends FieldValues, Parsed>({
  form,
}: {
  form: Form<Typed, Parsed>;
}): ReactNode {
  const navigation = useNavigation();
  const text = useText(commonText);
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty && !isSubmitting, ({ data }) => setLeaving(data.action));
  return (
    leaving && (
      <ConfirmDialog
        {...text.unsaved}
        onYes={() => navigation.dispatch(leaving)}
        onNo={() => setLeaving(null)}
      />
    )
  );
}
