import {
  type ClosedPeriod,
  closedPeriod,
  type Closure,
  type NewClosure,
} from '@island-ride/core/closures';
import { formatDayAndTime, type Language, type Translated } from '@island-ride/core/language';
import type { Caller } from '../../../caller';
import { type Change, change } from '../../../change';
import type { Call } from '../../../http';
import type { Services } from '../../../services';
import { once } from '../../accounts';
import { logChange } from '../../audit';
import { addClosure, readClosure, removeClosure } from '../../closures';
import { enforceClosures, type StormHooks } from './cancelling';

function deed(
  verb: Translated<string>,
  { islands, startsAt, endsAt }: ClosedPeriod,
): Translated<string> {
  const when = (language: Language): string =>
    [startsAt, endsAt].map((time) => formatDayAndTime(time, language)).join(' – ');
  return {
    en: `${verb.en} ${islands.join(' and ')} (${when('en')})`,
    es: `${verb.es} ${islands.join(' y ')} (${when('es')})`,
  };
}

/**
 * First stops new bookings, and then cancels those that were made. Should the server stop between
 * the two, a job does the second.
 */
export async function closeIslands(
  services: Services,
  hooks: StormHooks,
  { caller, input, attempt }: Call<NewClosure>,
): Promise<Closure> {
  const closureId = await change(services, (tx) =>
    once(tx, attempt, async (id) => {
      const period = closedPeriod(input, tx.now);
      await logChange(tx, caller, { summary: deed({ en: 'Closed', es: 'Cerró' }, period) });
      await addClosure(tx, { ...period, id, message: input.message });
      await tx.db.insertInto('closures_to_enforce').values({ closure_id: id }).execute();
    }),
  );
  await change(services, (tx) => enforceClosures(tx, hooks));
  return readClosure(services.db, closureId);
}

export async function reopenIslands(tx: Change, operator: Caller, id: string): Promise<void> {
  const closure = await removeClosure(tx, id);
  if (!closure) return;
  const summary = deed({ en: 'Lifted the closure of', es: 'Levantó el cierre de' }, closure);
  await logChange(tx, operator, { summary });
}
