import type { Page } from '@island-ride/core/protocol';
import type { Incident, IncidentsRequest, Resolution } from '@island-ride/core/safety';
import { iso } from '@island-ride/core/time';
import { type RawBuilder, type Selectable, sql } from 'kysely';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import { type Db, newestFirst, notFound, type Tables } from '../../db';
import { changed } from '../../realtime';
import { logChange } from '../audit';
import { rideReference } from '../rides';
import type { IncidentColumns } from './tables';

type Kind = 'emergencies' | 'reports';

const DEEDS = {
  emergencies: { en: 'Dealt with an emergency on ride', es: 'Atendió una emergencia del viaje' },
  reports: { en: 'Dealt with a report on ride', es: 'Atendió un reporte del viaje' },
};

/** Operators drive and ride too, and an alarm must never sound inside the taxi that it is about. */
function isNotAboard({ id }: Caller): RawBuilder<boolean> {
  return sql`(rides.ended_at is null and ${id} in (rides.rider_id, rides.driver_id)) is not true`;
}

/** Each item also holds its row's columns, of which the route's output keeps those that it declares. */
export function listIncidents<Table extends Kind>(
  db: Db,
  kind: Table,
  operator: Caller,
  request: IncidentsRequest,
): Promise<Page<Incident & Selectable<Tables[Table]>>>;
export function listIncidents(
  db: Db,
  kind: Kind,
  operator: Caller,
  { open, rideId, ...page }: IncidentsRequest,
): Promise<Page<Incident>> {
  let query = db
    .selectFrom(db.dynamic.table(kind).as('incident'))
    .innerJoin('rides', 'rides.id', 'incident.ride_id')
    .selectAll('incident')
    .select([
      'rides.seq as ride_seq',
      sql<Incident['rider']>`coalesce(rides.passenger, (
        select jsonb_build_object('fullName', full_name, 'phone', phone)
        from users where users.id = rides.rider_id))`.as('rider'),
      sql<Incident['driver']>`(
        select json_build_object('fullName', full_name, 'phone', phone,
          'vehicleMake', vehicle_make, 'vehiclePlate', vehicle_plate)
        from drivers join users on users.id = drivers.user_id
        where drivers.user_id = rides.driver_id)`.as('driver'),
    ])
    .where(isNotAboard(operator));
  if (open !== undefined) query = query.where('resolved_at', open ? 'is' : 'is not', null);
  if (rideId) query = query.where('ride_id', '=', rideId);

  return newestFirst(query, 'incident.seq', page, (row) => ({
    ...row,
    rideId: row.ride_id,
    reference: rideReference({ seq: row.ride_seq }),
    raisedBy: row.raised_by,
    raisedAt: iso(row.raised_at),
    resolvedAt: iso(row.resolved_at),
  }));
}

/** Returns null where someone had already dealt with it, and then changes nothing. */
export async function resolveIncident(
  tx: Change,
  kind: Kind,
  operator: Caller,
  { id, outcome = '' }: Resolution & { id: string },
): Promise<Pick<IncidentColumns, 'user_id' | 'ride_id'> | null> {
  const incident = await tx.db
    .selectFrom(tx.db.dynamic.table(kind).as('incident'))
    .innerJoin('rides', 'rides.id', 'incident.ride_id')
    .select(['user_id', 'ride_id', 'resolved_at', 'rides.seq'])
    .where('incident.id', '=', id)
    .where(isNotAboard(operator))
    .forNoKeyUpdate('incident')
    .executeTakeFirstOrThrow(notFound);
  if (incident.resolved_at) return null;

  await tx.db
    .updateTable(kind)
    .set({ resolved_at: tx.now, outcome })
    .where('id', '=', id)
    .execute();
  const reference = rideReference(incident);
  await logChange(tx, operator, {
    summary: { en: `${DEEDS[kind].en} ${reference}`, es: `${DEEDS[kind].es} ${reference}` },
    personId: incident.user_id,
  });
  tx.publish('operator', changed('safety'));
  return incident;
}
