import type { ChatMessage, Ride } from '@island-ride/core/rides';
import { sql } from 'kysely';
import type { Db } from '../../../db';
import { toMessage } from '../chat';
import { selectRides, toRide } from '../reading';

interface RideData {
  rides: Ride[];
  ratingsGiven: { rideId: string; stars: number; comment: string; createdAt: Date }[];
  messages: ChatMessage[];
  tracks: { rideId: string; fixes: { lat: number; lon: number; at: string }[] }[];
}

/** The rides that a person took or drove, with nothing that they could not already see. */
export async function exportRides(db: Db, userId: string): Promise<RideData> {
  // Read as a rider, so that an operator's own file holds no one else's phone number.
  const reader = { id: userId, role: 'rider' } as const;
  const theirs = sql<boolean>`(rides.rider_id = ${userId} or rides.driver_id = ${userId})`;

  const rides = await selectRides(db, reader).where(theirs).orderBy('seq').execute();
  const ofTheirRides = sql<boolean>`ride_id = any(${rides.map(({ id }) => id)})`;
  const ratingsGiven = await db
    .selectFrom('ratings')
    .select(['ride_id as rideId', 'stars', 'comment', 'created_at as createdAt'])
    .where('from_user_id', '=', userId)
    .orderBy('created_at')
    .execute();
  const messages = await db
    .selectFrom('chat_messages')
    .selectAll()
    .where(ofTheirRides)
    .orderBy('seq')
    .execute();
  const tracks = await db
    .selectFrom('fixes')
    .innerJoin('rides', 'rides.id', 'ride_id')
    .select([
      'ride_id as rideId',
      sql<RideData['tracks'][number]['fixes']>`
        json_agg(json_build_object('lat', lat, 'lon', lon, 'at', at) order by at)`.as('fixes'),
    ])
    .where(ofTheirRides)
    // The way to the pickup is the driver's alone.
    .where((eb) => eb('fixes.driver_id', '=', userId).or('at', '>=', eb.ref('started_at')))
    .groupBy('ride_id')
    .execute();

  return {
    rides: rides.map((ride) => toRide(ride, reader)),
    ratingsGiven,
    messages: messages.map(toMessage),
    tracks,
  };
}
