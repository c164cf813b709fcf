import type { Currency } from '@island-ride/core/money';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  checkTariff,
  fareRefusals,
  type Tariff,
  type TariffChange,
  tariffChanges,
  type Tariffs,
  withFares,
} from '@island-ride/core/fares';
import type { Language, Translated } from '@island-ride/core/language';
import type { SheetProblem } from '@island-ride/core/spreadsheets';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import type { Db } from '../../db';
import { changed } from '../../realtime';
import type { Sheet } from '../../spreadsheets';
import { logChange } from '../audit';
import { readFares } from './importing/readFares';

const FIELDS = ['version', 'live', 'draft'] as const;
const MAX_LOGGED_CHANGES = 100;

export function readTariffs(db: Db): Promise<Tariffs> {
  return db.selectFrom('tariffs').select(FIELDS).executeTakeFirstOrThrow();
}

function lockTariffs({ db }: Change): Promise<Tariffs> {
  return db.selectFrom('tariffs').select(FIELDS).forNoKeyUpdate().executeTakeFirstOrThrow();
}

function changesToLog(before: Tariff, after: Tariff): Translated<TariffChange[]> {
  function wordedIn(language: Language): TariffChange[] {
    const changes = tariffChanges(before, after, language);
    const rest = changes.splice(MAX_LOGGED_CHANGES).length;
    return rest > 0 ? [...changes, { field: '…', from: '', to: `+${rest}` }] : changes;
  }
  return { en: wordedIn('en'), es: wordedIn('es') };
}

async function writeDraft(
  tx: Change,
  operator: Caller,
  stored: Tariffs,
  draft: Tariff,
): Promise<Tariffs> {
  checkTariff(draft);
  const version = stored.version + 1;
  await tx.db.updateTable('tariffs').set({ version, draft }).execute();
  await logChange(tx, operator, {
    summary: { en: "Edited the tariff's draft", es: 'Editó el borrador del tarifario' },
    changes: changesToLog(stored.draft, draft),
  });
  tx.publish('operator', changed('fares'));
  return { ...stored, version, draft };
}

export async function saveDraft(
  tx: Change,
  operator: Caller,
  { version, draft }: Omit<Tariffs, 'live'>,
): Promise<Tariffs> {
  const stored = await lockTariffs(tx);
  if (isDeepStrictEqual(draft, stored.draft)) return stored;
  if (version !== stored.version) throw fareRefusals.TARIFF_CHANGED();
  return writeDraft(tx, operator, stored, draft);
}

export async function importFares(
  tx: Change,
  operator: Caller,
  sheet: Sheet,
  currency?: Currency,
): Promise<{ imported: number; problems: SheetProblem[] }> {
  const stored = await lockTariffs(tx);
  const fares = readFares(sheet, stored.draft.zones, currency);
  if (sheet.problems.length > 0) return { imported: 0, problems: sheet.problems };
  await writeDraft(tx, operator, stored, withFares(stored.draft, fares));
  return { imported: fares.length, problems: [] };
}

export async function publishDraft(
  tx: Change,
  operator: Caller,
  version: number,
): Promise<Tariffs> {
  const stored = await lockTariffs(tx);
  const { live, draft } = stored;
  if (version !== stored.version) throw fareRefusals.TARIFF_CHANGED();
  if (isDeepStrictEqual(live, draft)) return stored;

  await tx.db.updateTable('tariffs').set({ live: draft, live_id: randomUUID() }).execute();
  await logChange(tx, operator, {
    summary: { en: 'Published the tariff', es: 'Publicó el tarifario' },
    changes: changesToLog(live, draft),
  });
  tx.publish('everyone', changed('fares'));
  return { version, live: draft, draft };
}
