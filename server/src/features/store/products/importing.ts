import { createHash } from 'node:crypto';
import { type ImportPreview, storeRefusals } from '@island-ride/core/store';
import { sql } from 'kysely';
import type { Caller } from '../../../caller';
import type { Change } from '../../../change';
import { type Db, json } from '../../../db';
import { changed } from '../../../realtime';
import { logChange } from '../../audit';
import { detailsOf } from './editing';
import { planImport, type PlannedRow } from './importPlan';
import { catalogue } from './reading';
import type { ProductSheet } from './sheet';

const MAX_PREVIEW_ROWS = 200;

const hasChanges = ({ changes }: PlannedRow): boolean => changes.length > 0;

function summarise({ sheet, ignored }: ProductSheet, plan: PlannedRow[]): ImportPreview {
  const work = plan.filter(hasChanges);
  const additions = work.filter(({ isNew }) => isNew);
  const edits = work.filter(({ isNew }) => !isNew);
  return {
    problems: sheet.problems.toSorted((a, b) => (a.row ?? 0) - (b.row ?? 0)),
    ignoredColumns: ignored,
    added: additions.length,
    changed: edits.length,
    unchanged: plan.length - work.length,
    rows: [...edits, ...additions].slice(0, MAX_PREVIEW_ROWS),
    fingerprint: createHash('sha256')
      .update(JSON.stringify(work.map(({ id, changes }) => [id, changes])))
      .digest('hex'),
  };
}

export async function previewImport(
  db: Db,
  operator: Caller,
  file: ProductSheet,
): Promise<ImportPreview> {
  return summarise(file, planImport(file, await catalogue(db).execute(), operator.language));
}

async function saveAll(tx: Change, work: PlannedRow[]): Promise<void> {
  // The store lists the newest first, so the file's first row is added last.
  const rows = work.map(({ id, product }) => ({ id, ...detailsOf(product) })).reverse();
  await sql`
    insert into products (id, name, category, description, price_cents, stock, active)
    select coalesce(id, gen_random_uuid()), name, category, description, price_cents, stock, active
    from jsonb_populate_recordset(null::products, ${json(rows)})
    on conflict (id) do update set name = excluded.name, category = excluded.category,
      description = excluded.description, price_cents = excluded.price_cents,
      stock = excluded.stock, active = excluded.active
  `.execute(tx.db);
}

export async function importProducts(
  tx: Change,
  operator: Caller,
  file: ProductSheet,
  fingerprint: string,
): Promise<ImportPreview> {
  // Two imports at once would each add the same new products, which have no rows to lock yet.
  await sql`select pg_advisory_xact_lock(hashtext('product import'))`.execute(tx.db);
  const products = await catalogue(tx.db).orderBy('id').forNoKeyUpdate().execute();
  const plan = planImport(file, products, operator.language);
  const outcome = summarise(file, plan);

  const { problems, added, changed: edited } = outcome;
  if (problems.length > 0) throw storeRefusals.IMPORT_HAS_PROBLEMS({ problems });
  if (added + edited === 0) return outcome;
  if (outcome.fingerprint !== fingerprint) throw storeRefusals.IMPORT_OUTDATED();

  await saveAll(tx, plan.filter(hasChanges));
  await logChange(tx, operator, {
    summary: {
      en: `Imported products (added: ${added}, changed: ${edited})`,
      es: `Importó productos (añadidos: ${added}, modificados: ${edited})`,
    },
  });
  tx.publish('everyone', changed('store'));
  return outcome;
}
