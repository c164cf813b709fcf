import type { User } from '@island-ride/core/accounts';
import type { Party, Ride } from '@island-ride/core/rides';
import type { UseQueryResult } from '@tanstack/react-query';
import { type Client, putAnswer, useClient, useRead, useRoom } from '../../../api';

/** An operator on their own trip is its rider or its driver. */
export function partyTo(ride: Ride, reader: User | null): Party {
  if (ride.riderId === reader?.id) return 'rider';
  return ride.driverId === reader?.id ? 'driver' : 'operator';
}

/** Other people's rides, which an operator may read, are not saved on the phone. */
function keepOwn({ session }: Client): { keep: (ride: Ride) => boolean } {
  return { keep: (ride) => partyTo(ride, session.user) !== 'operator' };
}

/** Shows a ride that came in a list, or in answer to a step, at once and offline. */
export function putRide(client: Client, ride: Ride): void {
  putAnswer(client, ['rides.get', { id: ride.id }], ride, keepOwn(client));
}

export function useRide(id: string): UseQueryResult<Ride> {
  const read = useRead('rides.get', { id }, keepOwn(useClient()));
  const { data: ride } = read;
  useRoom(ride && !ride.endedAt ? `ride:${id}` : null, (message) => {
    if (ride && message.type === 'status' && message.version > ride.version) void read.refetch();
  });
  return read;
}
