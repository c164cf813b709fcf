import type { Days } from '@island-ride/core/desk';
import { PAYMENT_WORDS } from '@island-ride/core/payments';
import { type Ride, RIDE_STATUS_WORDS, rideRefusals } from '@island-ride/core/rides';
import { atIslandTime, DAY, later } from '@island-ride/core/time';
import { type RawBuilder, sql } from 'kysely';
import type { Caller } from '../../../caller';
import type { Db } from '../../../db';
import { column, type ExportColumn, writeSheet } from '../../../spreadsheets';
import { PICKUP_TIME, selectRides, toRide } from '../../rides';

/** The file is made in memory, and the app waits 15 seconds for it. */
const MAX_ROWS = 50_000;
const BATCH_SIZE = 500;

const COLUMNS: ExportColumn<Ride>[] = [
  column('Reference', 'Referencia', (ride) => ride.reference),
  column('Pickup time', 'Hora de recogida', (ride) => new Date(ride.pickupAt ?? ride.requestedAt)),
  column('Status', 'Estado', (ride, language) => RIDE_STATUS_WORDS[language][ride.status]),
  column('Island', 'Isla', (ride) => ride.island),
  column('Rider', 'Pasajero', (ride) => ride.rider?.fullName ?? null),
  column('Phone', 'Teléfono', (ride) => ride.rider?.phone ?? null),
  column('Pickup', 'Recogida', (ride) => ride.pickup?.address ?? null),
  column('Drop-off', 'Destino', (ride) => ride.dropoff?.address ?? null),
  column('Passengers', 'Pasajeros', (ride) => ride.passengers),
  column('Driver', 'Conductor', (ride) => ride.driver?.fullName ?? null),
  column('Plate', 'Placa', (ride) => ride.driver?.vehiclePlate ?? null),
  column('Distance (km)', 'Distancia (km)', (ride) => ride.trackedKm ?? ride.distanceKm),
  column('Estimate (EC$)', 'Estimación (EC$)', (ride) => ({ amount: ride.fareEstimate })),
  column('Fare (EC$)', 'Tarifa (EC$)', ({ fareFinal }) =>
    fareFinal ? { amount: fareFinal } : null,
  ),
  column(
    'Payment method',
    'Forma de pago',
    (ride, language) => PAYMENT_WORDS[language][ride.paymentMethod],
  ),
  column('Paid', 'Pagado', (ride) => (ride.fareFinal ? ride.paymentState === 'paid' : null)),
  column('Ended', 'Fin', ({ endedAt }) => (endedAt ? new Date(endedAt) : null)),
  column('Reason', 'Motivo', (ride) => ride.cancelReason),
];

async function* inBatches(
  db: Db,
  operator: Caller,
  which: RawBuilder<boolean>,
): AsyncGenerator<Ride[]> {
  const rides = selectRides(db, operator)
    .where(which)
    .orderBy(PICKUP_TIME)
    .orderBy('seq')
    .limit(BATCH_SIZE);
  let rows = await rides.execute();
  for (let last = rows.at(-1); last; last = rows.at(-1)) {
    yield rows.map((row) => toRide(row, operator));
    const lastTime = sql`(select ${PICKUP_TIME} from rides where id = ${last.id})`;
    rows = await rides
      .where(sql<boolean>`(${PICKUP_TIME}, seq) > (${lastTime}, ${last.seq})`)
      .where(sql<boolean>`${PICKUP_TIME} >= ${lastTime}`)
      .execute();
  }
}

export async function writeRideSheet(db: Db, operator: Caller, days: Days): Promise<File> {
  const [from, to] = days.from <= days.to ? [days.from, days.to] : [days.to, days.from];
  const inPeriod = sql<boolean>`${PICKUP_TIME} >= ${atIslandTime(from)}
    and ${PICKUP_TIME} < ${later(atIslandTime(to), DAY)}`;
  const beyondLimit = db.selectFrom('rides').select('seq').where(inPeriod).orderBy(PICKUP_TIME);
  if (await beyondLimit.offset(MAX_ROWS).limit(1).executeTakeFirst()) {
    throw rideRefusals.TOO_MANY_RIDES_TO_EXPORT({ max: MAX_ROWS });
  }
  const sheet = { name: `rides-${from}-to-${to}`, language: operator.language };
  return writeSheet(sheet, COLUMNS, inBatches(db, operator, inPeriod));
}
