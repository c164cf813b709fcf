import type { Db } from '../../db';

/** Nothing is needed to erase these: they are deleted with their user and their tour booking. */
export async function exportJourneys(
  db: Db,
  userId: string,
): Promise<Record<'boatTrips' | 'ridesToTours', object[]>> {
  return {
    boatTrips: await db
      .selectFrom('passages')
      .select(['sailing', 'to_pier_id as rideToPierId', 'from_pier_id as rideFromPierId'])
      .where('user_id', '=', userId)
      .execute(),
    ridesToTours: await db
      .selectFrom('tour_rides')
      .innerJoin('rides', 'rides.id', 'ride_id')
      .select(['booking_id as tourBookingId', 'ride_id as rideId'])
      .where('rider_id', '=', userId)
      .execute(),
  };
}
