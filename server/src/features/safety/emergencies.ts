import { locateSide, type NewEmergency, type Side } from '@island-ride/core/safety';
import { millis } from '@island-ride/core/time';
import type { Change } from '../../change';
import type { Call } from '../../http';
import { changed } from '../../realtime';
import { once } from '../accounts';
import { type Notice, notify } from '../notifications';
import { lockRideAs, otherSide, readRide, rideReference, type RideRow } from '../rides';

const WHO = {
  rider: { en: 'The rider', es: 'El pasajero' },
  driver: { en: 'The driver', es: 'El conductor' },
};

/** It names nobody and no place, so there is nothing in it to erase later. */
async function alertOperators(tx: Change, ride: RideRow, side: Side): Promise<void> {
  const reference = rideReference(ride);
  const alert: Omit<Notice, 'userId'> = {
    targetType: 'ride',
    targetId: ride.id,
    channel: 'emergencies',
    important: true,
    wording: {
      en: {
        title: `Emergency on ride ${reference}`,
        body: `${WHO[side].en} pressed the emergency button. Open the console now.`,
      },
      es: {
        title: `Emergencia en el viaje ${reference}`,
        body: `${WHO[side].es} pulsó el botón de emergencia. Abre la consola ahora.`,
      },
    },
  };
  const operators = tx.db.selectFrom('users').select('id').where('role', '=', 'operator');
  const notAboard = (await operators.execute()).filter(
    ({ id }) => id !== ride.rider_id && id !== ride.driver_id,
  );
  await notify(tx, ...notAboard.map(({ id }) => ({ ...alert, userId: id })));
}

/** Taken whatever the ride's status, since an alert from a dead spot can arrive after its end. */
export async function raiseEmergency(
  tx: Change,
  { caller, attempt, input: { id: rideId, at, position } }: Call<NewEmergency>,
): Promise<void> {
  await once(tx, attempt, async (id) => {
    const { ride, party } = await lockRideAs(tx, caller, rideId, ['rider', 'driver']);
    const whereabouts = locateSide(await readRide(tx.db, caller, rideId), party, position);
    const pressedAt = Math.max(millis(at ?? tx.now), millis(ride.requested_at));
    const open = await tx.db
      .insertInto('emergencies')
      .values({
        id,
        ride_id: rideId,
        raised_by: party,
        user_id: caller.id,
        other_id: otherSide(ride, party),
        raised_at: new Date(Math.min(pressedAt, millis(tx.now))),
        whereabouts,
      })
      .onConflict((raised) =>
        raised
          .columns(['ride_id', 'raised_by'])
          .where('resolved_at', 'is', null)
          // A guess never replaces what the phone itself has said.
          .doUpdateSet((eb) => ({
            whereabouts: eb.ref(position ? 'excluded.whereabouts' : 'emergencies.whereabouts'),
          })),
      )
      .returning('id')
      .executeTakeFirstOrThrow();
    if (open.id === id) await alertOperators(tx, ride, party);
    tx.publish('operator', changed('safety'));
  });
}
