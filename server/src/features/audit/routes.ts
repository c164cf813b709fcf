import type { Contract } from '@island-ride/core/api';
import type { Handlers } from '../../http';
import type { Services } from '../../services';
import { listLog } from './log';

export function startAudit({ db }: Services): Handlers<Contract['audit']> {
  return { list: ({ caller, input }) => listLog(db, caller.language, input) };
}
