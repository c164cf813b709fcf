import type { PaymentMethod } from '@island-ride/core/money';
import { millis, MINUTE } from '@island-ride/core/time';
import { cancelDeadline, type TourSlot } from '@island-ride/core/tours';
import type { ReactNode } from 'react';
import { useNow } from '../../../api';
import { useDates, useText } from '../../../i18n';
import { PaymentChoice, space, Stack, Stepper, Text } from '../../../ui';
import { toursText } from '../text';

interface Props {
  slot: TourSlot;
  people: { value: number; onChange: (people: number) => void };
  payment: { value: PaymentMethod; onChange: (method: PaymentMethod) => void };
}

export function PartyFields({ slot, people, payment }: Props): ReactNode {
  const text = useText(toursText);
  const dates = useDates();
  const deadline = cancelDeadline(slot.startsAt);
  const isFinal = useNow(MINUTE) > millis(deadline);
  return (
    <Stack gap="md" style={{ padding: space.xs }}>
      <Stepper label={text.people} max={slot.seatsLeft} {...people} />
      <PaymentChoice hideLabel {...payment} />
      <Text size="small" tone={isFinal ? 'warning' : 'muted'}>
        {text.payAtDesk}{' '}
        {isFinal ? text.startsTooSoon : text.cancelUntil(dates.dayAndTime(deadline))}
      </Text>
    </Stack>
  );
}
