import type { Contract } from '@island-ride/core/api';
import type { Office } from '@island-ride/core/office';
import type { Caller } from '../../caller';
import { type Change, change } from '../../change';
import type { Handlers } from '../../http';
import { changed } from '../../realtime';
import type { Services } from '../../services';
import { differences, logChange } from '../audit';

const FIELDS = ['phone', 'address', 'hours'] as const;

async function editOffice(tx: Change, operator: Caller, edit: Partial<Office>): Promise<Office> {
  const before = await tx.db
    .selectFrom('office')
    .select(FIELDS)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const office = { ...before, ...edit };
  await tx.db.updateTable('office').set(office).execute();
  await logChange(tx, operator, {
    summary: { en: "Edited the office's details", es: 'Editó los datos de la oficina' },
    changes: differences(before, edit),
  });
  tx.publish('everyone', changed('office'));
  return office;
}

export function startOffice(services: Services): Handlers<Contract['office']> {
  return {
    get: () => services.db.selectFrom('office').select(FIELDS).executeTakeFirstOrThrow(),
    edit: ({ caller, input }) => change(services, (tx) => editOffice(tx, caller, input)),
  };
}
