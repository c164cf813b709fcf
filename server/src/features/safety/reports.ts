import { type Page, refusals } from '@island-ride/core/protocol';
import {
  canReport,
  type IncidentsRequest,
  MAX_REPORTS_PER_RIDE,
  type NewReport,
  type Report,
  type Resolution,
  safetyRefusals,
} from '@island-ride/core/safety';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import { type Db, notFound } from '../../db';
import type { Call } from '../../http';
import { changed } from '../../realtime';
import { once } from '../accounts';
import { logChange } from '../audit';
import { notify, type Wording } from '../notifications';
import { blockPair, lockRideAs, otherSide, readRide, rideReference } from '../rides';
import { listIncidents, resolveIncident } from './incidents';

const DEALT_WITH: Wording = {
  en: { title: 'The office has dealt with your report', body: 'Thank you for telling us.' },
  es: { title: 'La oficina atendió tu reporte', body: 'Gracias por avisarnos.' },
};

const UNBLOCKED: Wording = {
  en: {
    title: 'You can be matched again with someone you reported',
    body: 'If you did not ask for this, call the office.',
  },
  es: {
    title: 'Puedes volver a coincidir con alguien a quien reportaste',
    body: 'Si no lo pediste, llama a la oficina.',
  },
};

/** The other side is told nothing. */
export async function fileReport(
  tx: Change,
  { caller, attempt, input }: Call<NewReport & { id: string }>,
): Promise<void> {
  const { id: rideId, subject, category, details = '' } = input;
  await once(tx, attempt, async (id) => {
    // Blocking takes the dispatch turn, which comes before a ride's lock. A refusal undoes it.
    const { riderId, driverId } = await readRide(tx.db, caller, rideId);
    const otherId = caller.id === riderId ? driverId : riderId;
    if (otherId) await blockPair(tx, caller.id, otherId);

    const { ride, party } = await lockRideAs(tx, caller, rideId, ['rider', 'driver']);
    if (!canReport(await readRide(tx.db, caller, rideId))) throw safetyRefusals.NOBODY_TO_REPORT();
    const earlier = await tx.db
      .selectFrom('reports')
      .select('id')
      .where('ride_id', '=', rideId)
      .where('raised_by', '=', party)
      .execute();
    if (earlier.length >= MAX_REPORTS_PER_RIDE) {
      throw safetyRefusals.TOO_MANY_REPORTS({ max: MAX_REPORTS_PER_RIDE });
    }

    const people = { raised_by: party, user_id: caller.id, other_id: otherSide(ride, party) };
    await tx.db
      .insertInto('reports')
      .values({ id, ride_id: rideId, raised_at: tx.now, ...people, subject, category, details })
      .execute();
    tx.publish('operator', changed('safety'));
  });
}

export async function listReports(
  db: Db,
  operator: Caller,
  request: IncidentsRequest,
): Promise<Page<Report>> {
  const { items, nextCursor } = await listIncidents(db, 'reports', operator, request);
  const blocks = await db
    .selectFrom('blocks')
    .selectAll()
    .where((eb) => eb('user_id', '=', eb.fn.any(eb.val(items.map((report) => report.user_id)))))
    .execute();
  return {
    items: items.map((report) => ({
      ...report,
      keptApart: blocks.some(
        (block) => block.user_id === report.user_id && block.blocked_id === report.other_id,
      ),
    })),
    nextCursor,
  };
}

/** The two stay apart, whatever the office finds. */
export async function resolveReport(
  tx: Change,
  operator: Caller,
  resolution: Resolution & { id: string },
): Promise<void> {
  const report = await resolveIncident(tx, 'reports', operator, resolution);
  if (!report) return;
  await notify(tx, {
    userId: report.user_id,
    targetType: 'ride',
    targetId: report.ride_id,
    wording: DEALT_WITH,
  });
}

/** Lifts only its maker's block: where each reported the other, each has to agree. */
export async function unblock(tx: Change, operator: Caller, id: string): Promise<void> {
  const report = await tx.db
    .selectFrom('reports')
    .innerJoin('rides', 'rides.id', 'reports.ride_id')
    .select(['user_id', 'other_id', 'ride_id', 'rides.seq'])
    .where('reports.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  // Operators drive and ride too.
  if (report.other_id === operator.id) throw refusals.FORBIDDEN();
  const lifted = await tx.db
    .deleteFrom('blocks')
    .where('user_id', '=', report.user_id)
    .where('blocked_id', '=', report.other_id)
    .returning('user_id')
    .executeTakeFirst();
  if (!lifted) return;

  const reference = rideReference(report);
  await logChange(tx, operator, {
    summary: {
      en: `Let the rider and driver of ride ${reference} be matched again`,
      es: `Permitió que el pasajero y el conductor del viaje ${reference} vuelvan a coincidir`,
    },
    personId: report.user_id,
  });
  await notify(tx, {
    userId: report.user_id,
    targetType: 'ride',
    targetId: report.ride_id,
    wording: UNBLOCKED,
  });
  tx.publish('operator', changed('safety'));
}
