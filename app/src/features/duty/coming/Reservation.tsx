import type { ComingRide } from '@island-ride/core/duty';
import { MATCHING_LEAD, SET_OFF_LEAD } from '@island-ride/core/rides';
import { earlier, millis, SECOND } from '@island-ride/core/time';
import type { ReactNode } from 'react';
import { useClient, useNow, useRead, useShown } from '../../../api';
import { useDates, useText } from '../../../i18n';
import { ActionButton, Inline, Text } from '../../../ui';
import { acceptRide } from '../offer/offers';
import { ComingRideCard } from './ComingRideCard';
import { comingText } from './text';

/** The soonest hundred. */
export function useReservations(): ComingRide[] {
  return (
    useRead('duty.reserved', { limit: 100 }, { keep: true, alsoOn: ['rides'] }).data?.items ?? []
  );
}

function useMaySetOff({ pickupAt }: ComingRide): boolean {
  return useNow(10 * SECOND) >= millis(pickupAt) - SET_OFF_LEAD;
}

export function Reservation({ ride }: { ride: ComingRide }): ReactNode {
  const client = useClient();
  const shown = useShown('duty');
  const text = useText(comingText);
  const dates = useDates();
  const maySetOff = useMaySetOff(ride);
  const before = (lead: number): string => dates.time(earlier(ride.pickupAt, lead));

  return (
    <ComingRideCard ride={ride}>
      <Text size="small" tone="muted">
        {text.setOffBetween(before(SET_OFF_LEAD), before(MATCHING_LEAD))}
      </Text>
      <Inline wrap align="flex-end">
        <ActionButton
          grow
          kind="secondary"
          label={text.giveBack}
          confirm={text.askGiveBack}
          action={() => shown(client.api.rides.giveBack({ id: ride.id }))}
        />
        {maySetOff && (
          <ActionButton grow label={text.onMyWay} action={() => acceptRide(client, ride.id)} />
        )}
      </Inline>
    </ComingRideCard>
  );
}

/** Shows a reservation from the moment that its driver may set off. */
export function DueReservation({ ride }: { ride: ComingRide }): ReactNode {
  return useMaySetOff(ride) && <Reservation ride={ride} />;
}
