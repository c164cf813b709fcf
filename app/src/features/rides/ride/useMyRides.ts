import type { Ride } from '@island-ride/core/rides';
import { type Pages, useClient, usePages, useRead, useUser } from '../../../api';
import { putRide } from './useRide';

/** The rides that the account has booked, newest first. Each of them then opens offline too. */
export function useMyRides(): Pages<Ride> {
  const client = useClient();
  return usePages(
    'rides.list',
    {},
    {
      enabled: useUser() !== null,
      keep: true,
      steady: true,
      onItem: (ride) => putRide(client, ride),
    },
  );
}

/** Live and scheduled rides, soonest first. `wasAsked` once the server has answered, or cannot. */
export function useOpenRides(): { rides: Ride[] | undefined; wasAsked: boolean } {
  const read = useRead('rides.open', undefined, { enabled: useUser() !== null, keep: true });
  return { rides: read.data?.items, wasAsked: read.isFetchedAfterMount };
}
