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

interface OpenRides {
  rides: Ride[] | undefined;
  /** The server has answered, or cannot. */
  wasAsked: boolean;
  /** They are its answer, and not what the phone had kept. */
  areFresh: boolean;
}

/** Live and scheduled rides, soonest first. */
export function useOpenRides(): OpenRides {
  const read = useRead('rides.open', undefined, { enabled: useUser() !== null, keep: true });
  const wasAsked = read.isFetchedAfterMount;
  return { rides: read.data?.items, wasAsked, areFresh: read.isSuccess && wasAsked };
}
