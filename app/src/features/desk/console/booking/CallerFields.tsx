import type { Ride } from '@island-ride/core/rides';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useDates, useText } from '../../../../i18n';
import { useNavigator } from '../../../../navigation';
import { Banner, Button, Columns, TextField } from '../../../../ui';
import { bookingText } from './text';
import type { CallForm } from './useCallForm';

/** Someone who rings again is often asking after their taxi, and does not want a second. */
export function LastRide({ ride }: { ride: Ride }): ReactNode {
  const navigator = useNavigator();
  const text = useText(bookingText);
  const when = useDates().dayAndTime(ride.pickupAt ?? ride.requestedAt);
  if (ride.endedAt) return <Banner icon={Repeat} message={text.returning(when)} />;
  return (
    <Banner tone="warning" message={text.hasRide(ride.reference, when)}>
      <Button
        kind="plain"
        size="compact"
        label={text.openRide}
        onPress={() => navigator.navigate('Ride', { id: ride.id })}
      />
    </Banner>
  );
}

/** Autofill is off, since it would offer the operator's own name and number. */
export function CallerFields({ form }: { form: CallForm }): ReactNode {
  const text = useText(bookingText);
  const field = { form, autoComplete: 'off', enterKeyHint: 'next' } as const;
  return (
    <Columns>
      <TextField
        {...field}
        autoFocus
        name="passenger.phone"
        kind="phone"
        label={text.phone}
        onSubmitEditing={() => form.setFocus('passenger.fullName')}
      />
      <TextField
        {...field}
        name="passenger.fullName"
        kind="name"
        label={text.name}
        onSubmitEditing={() => form.setFocus('pickup')}
      />
    </Columns>
  );
}
