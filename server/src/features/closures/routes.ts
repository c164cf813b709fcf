import type { Contract } from '@island-ride/core/api';
import { wholeList } from '../../db';
import type { Handlers } from '../../http';
import type { Services } from '../../services';
import { listClosures } from './closures';

export function startClosures({ db, clock }: Services): Handlers<Contract['closures']> {
  return { list: async () => wholeList(await listClosures({ db, now: clock.now() })) };
}
