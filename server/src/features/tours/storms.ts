import type { Island } from '@island-ride/core/places';
import { millis, type Moment } from '@island-ride/core/time';
import type { TitledSlot } from '@island-ride/core/tours';
import type { Change } from '../../change';
import { cancelSlots } from './cancelling';
import { titledSlots, toTitledSlot } from './slots';
import type { TourHooks } from './writing';

interface Period {
  islands: Island[];
  startsAt: Moment;
  endsAt: Moment;
}

/** A tour that is already under way is left to finish. */
function startingIn(
  { db, now }: Pick<Change, 'db' | 'now'>,
  { islands, startsAt, endsAt }: Period,
): ReturnType<typeof titledSlots> {
  return titledSlots(db)
    .where((eb) => eb('island', '=', eb.fn.any(eb.val(islands))))
    .where('cancelled', '=', false)
    .where('starts_at', '>=', new Date(Math.max(millis(startsAt), millis(now))))
    .where('starts_at', '<', new Date(endsAt));
}

/** What `cancelSlotsIn` would cancel. */
export async function listSlotsIn(
  reader: Pick<Change, 'db' | 'now'>,
  period: Period,
): Promise<TitledSlot[]> {
  return (await startingIn(reader, period).orderBy('starts_at').execute()).map(toTitledSlot);
}

/** Tells each guest the reason, and returns the slots as they were before. */
export async function cancelSlotsIn(
  tx: Change,
  hooks: TourHooks,
  period: Period,
  reason: string,
): Promise<TitledSlot[]> {
  const slots = await startingIn(tx, period)
    .orderBy('tour_slots.id')
    .forUpdate('tour_slots')
    .execute();
  const slotIds = slots.map(({ id }) => id);
  await cancelSlots(tx, hooks, slotIds, reason);
  return slots.map(toTitledSlot);
}
