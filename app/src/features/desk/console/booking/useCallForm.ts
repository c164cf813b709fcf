import { formatPhone, Phone } from '@island-ride/core/accounts';
import { CallerRide } from '@island-ride/core/desk';
import type { Ride } from '@island-ride/core/rides';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useRead } from '../../../../api';
import { type Form, useForm } from '../../../../ui';

const Call = CallerRide.omit('fareEstimate', 'pickupAt');
export type Call = typeof Call.infer;
export type CallForm = Form<typeof Call.inferIn, Call>;

const REMEMBERED = ['passenger.fullName', 'pickup', 'dropoff', 'note'] as const;

/** The form, in which a returning caller's number fills whatever is still empty from `lastRide`. */
export function useCallForm(again?: Ride): { form: CallForm; lastRide: Ride | null } {
  const form = useForm(Call, {
    passenger: { fullName: '', phone: formatPhone(again?.rider?.phone ?? '') },
    pickup: again?.pickup ?? undefined,
    dropoff: again?.dropoff ?? undefined,
    passengers: again?.passengers ?? 1,
    paymentMethod: again?.paymentMethod ?? 'cash',
    note: again?.note ?? '',
    flightNumber: '',
  });
  const { control, getValues, setValue } = form;
  const phone = Phone(useWatch({ control, name: 'passenger.phone' }));
  const isNumber = typeof phone === 'string';
  const { data } = useRead(
    'desk.lastCall',
    { phone: isNumber ? phone : '' },
    { enabled: isNumber },
  );
  const lastRide = data?.lastRide ?? null;

  useEffect(() => {
    if (!lastRide?.rider || !lastRide.pickup || !lastRide.dropoff) return;
    const { rider, pickup, dropoff, note } = lastRide;
    const known = { 'passenger.fullName': rider.fullName, pickup, dropoff, note };
    // The note describes the pickup, so it does not come without it.
    const filled = REMEMBERED.filter(
      (name) => !getValues(name) && (name !== 'note' || !getValues('pickup')),
    );
    for (const name of filled) setValue(name, known[name], { shouldValidate: true });
    // A number that is then corrected must not leave a stranger's details behind.
    return () => {
      for (const name of filled) {
        if (JSON.stringify(getValues(name)) === JSON.stringify(known[name])) setValue(name, '');
      }
    };
  }, [lastRide, getValues, setValue]);

  const pickup = useWatch({ control, name: 'pickup' }) as Call['pickup'] | undefined;
  const isElsewhere = Boolean(pickup) && pickup?.address !== lastRide?.pickup?.address;
  useEffect(() => {
    if (isElsewhere && getValues('note') === lastRide?.note) setValue('note', '');
  }, [isElsewhere, lastRide, getValues, setValue]);

  return { form, lastRide };
}
