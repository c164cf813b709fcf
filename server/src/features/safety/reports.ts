import {
  canReport,
  MAX_REPORTS_PER_RIDE,
  type NewReport,
  type Resolution,
  safetyRefusals,
} from '@island-ride/core/safety';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import type { Call } from '../../http';
import { changed } from '../../realtime';
import { once } from '../accounts';
import { notify, type Wording } from '../notifications';
import { blockPair, lockRideAs, otherSide, readRide } from '../rides';
import { resolveIncident } from './incidents';

const DEALT_WITH: Wording = {
  en: { title: 'The office has dealt with your report', body: 'Thank you for telling us.' },
  es: { title: 'La oficina atendió tu reporte', body: 'Gracias por avisarnos.' },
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
