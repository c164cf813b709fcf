import { listRoutes } from '@island-ride/core/api';
import { LOGGED_FIELDS } from '@island-ride/core/audit';
import { expect } from 'vitest';
import { test } from '../../support/test';
import { OFFICE_DAY } from './officeDay';

/** Previews change nothing, and nor does a photo until it is saved with a tour or product. */
const CHANGE_NOTHING = [
  'desk.storm.preview',
  'store.console.products.previewImport',
  'photos.upload',
];

const WRITES = listRoutes()
  .filter(({ access, method }) => access === 'operator' && method !== 'GET')
  .map(({ keys }) => keys.join('.'))
  .filter((name) => !CHANGE_NOTHING.includes(name));

/** The same API, but for noting the entries that each write adds to the log. */
function watchingTheLog(api, entriesOf) {
  const newest = async () => (await api.audit.list({ limit: 1 })).items[0];
  const watched = {};
  for (const { keys } of listRoutes()) {
    const name = keys.join('.');
    const call = keys.reduce((group, key) => group[key], api);
    const group = keys.slice(0, -1).reduce((parent, key) => (parent[key] ??= {}), watched);
    group[keys.at(-1)] = async (...input) => {
      if (!WRITES.includes(name)) return call(...input);
      const [before, answer, entry] = [await newest(), await call(...input), await newest()];
      if (entry?.id !== before?.id) (entriesOf[name] ??= []).push(entry);
      return answer;
    };
  }
  return watched;
}

test("every operator's write in the contract is logged, with fields that have words", async ({
  world,
}) => {
  const entriesOf = {};
  const operator = await world.operator();
  operator.api = watchingTheLog(operator.api, entriesOf);
  for (const part of OFFICE_DAY) await part(world, operator.api);

  const unlogged = WRITES.filter((name) => !entriesOf[name]);
  expect(unlogged, 'Log these, and call them in officeDay.ts').toEqual([]);
  for (const [name, entries] of Object.entries(entriesOf)) {
    for (const entry of entries) expect(entry.operatorName, name).toBe('Office Desk');
    if (name.startsWith('fares.tariff.')) continue;
    const fields = entries.flatMap(({ changes }) => changes).map(({ field }) => field);
    expect(
      fields.filter((field) => !LOGGED_FIELDS.has(field)),
      name,
    ).toEqual([]);
  }
});

test("the log is read in its reader's language, whoever wrote it", async ({ world }) => {
  const { tariff } = (await world.operator()).api.fares;
  const { version, draft } = await tariff.get();
  await tariff.saveDraft({ version, draft: { ...draft, active: !draft.active } });
  const { items } = await (await world.newOperator({ language: 'es' })).api.audit.list({});
  expect(items).toMatchObject([
    { summary: 'Editó el borrador del tarifario', changes: [{ field: 'Tarifas fijas' }] },
  ]);
});
