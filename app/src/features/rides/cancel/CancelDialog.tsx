import {
  CANCEL_REASONS,
  NO_SHOW,
  noShowAllowedFrom,
  type Ride,
  UNDER_WAY,
} from '@island-ride/core/rides';
import { millis, SECOND } from '@island-ride/core/time';
import { type ReactNode, useState } from 'react';
import { useClient, useNow, useUser } from '../../../api';
import { useDates, useText } from '../../../i18n';
import { ActionButton, Button, Choice, Dialog, Field, Input, Stack, Text } from '../../../ui';
import { partyTo, putRide } from '../ride/useRide';
import { cancelText } from './text';

const TYPED = 'typed';

/** Asks before either side cancels. Once a driver has the ride, it asks why as well. */
export function CancelDialog({ ride, onClose }: { ride: Ride; onClose: () => void }): ReactNode {
  const client = useClient();
  const text = useText(cancelText);
  const dates = useDates();
  const now = useNow(SECOND);
  const [picked, setPicked] = useState('');
  const [typed, setTyped] = useState('');

  const side = partyTo(ride, useUser()) === 'driver' ? 'driver' : 'rider';
  const needsReason = UNDER_WAY.includes(ride.status);
  const reason = picked === TYPED ? typed.trim() : picked;
  const noShowFrom =
    side === 'driver' && ride.arrivedAt ? noShowAllowedFrom(ride.arrivedAt, ride.pickupAt) : null;
  const hasWaited = noShowFrom !== null && now >= millis(noShowFrom);
  const listed = CANCEL_REASONS[side]
    .filter((value) => value !== NO_SHOW || hasWaited)
    .map((value) => ({ value, label: text.reasons[value] }));

  async function cancel(): Promise<void> {
    putRide(client, await client.api.rides.cancel({ id: ride.id, ...(needsReason && { reason }) }));
    onClose();
  }

  return (
    <Dialog title={text.question} onClose={onClose}>
      {side === 'rider' && <Text tone="muted">{text.free}</Text>}
      {needsReason && (
        <Choice<string>
          fill
          label={text.why}
          hint={noShowFrom && !hasWaited ? text.noShowFrom(dates.time(noShowFrom)) : undefined}
          options={[...listed, { value: TYPED, label: text.another }]}
          value={picked}
          onChange={setPicked}
        />
      )}
      {picked === TYPED && (
        <Field label={text.yourReason}>
          <Input
            autoFocus
            label={text.yourReason}
            maxLength={300}
            value={typed}
            onChangeText={setTyped}
          />
        </Field>
      )}
      <Stack gap="sm">
        <ActionButton
          kind="alarm"
          label={text.yes}
          blockedBy={needsReason && reason === '' && text.needsReason}
          action={cancel}
        />
        <Button kind="secondary" label={text.keep} onPress={onClose} />
      </Stack>
    </Dialog>
  );
}
