import { NewRating } from '@island-ride/core/rides';
import type { ReactNode } from 'react';
import { useClient } from '../../../api';
import { useText } from '../../../i18n';
import { type Form, Stack, SubmitButton, TextField, useField, useForm } from '../../../ui';
import { putRide } from '../ride/useRide';
import { StarInput } from './Stars';
import { ratingText } from './text';

interface Props {
  rideId: string;
  onRated?: () => void;
}

export function useRatingForm(): Form<NewRating> {
  return useForm(NewRating, { stars: 0, comment: '' });
}

export function RatingFields({ form }: { form: Form<NewRating> }): ReactNode {
  const text = useText(ratingText);
  return (
    <>
      <StarInput {...useField(form, 'stars')} />
      <TextField form={form} name="comment" label={text.comment} />
    </>
  );
}

export function SubmitRating({
  form,
  rideId,
  onRated,
}: Props & { form: Form<NewRating> }): ReactNode {
  const client = useClient();
  const text = useText(ratingText);
  const stars = useField(form, 'stars').value;

  async function rate(rating: NewRating): Promise<void> {
    putRide(client, await client.api.rides.rate({ id: rideId, ...rating }));
    onRated?.();
  }

  return (
    <SubmitButton
      form={form}
      label={text.submit}
      blockedBy={stars === 0 && text.needsStars}
      action={rate}
    />
  );
}

/** Stars, a comment and Submit, for either side of a completed ride. */
export function RatingForm(props: Props): ReactNode {
  const form = useRatingForm();
  return (
    <Stack>
      <RatingFields form={form} />
      <SubmitRating form={form} {...props} />
    </Stack>
  );
}
