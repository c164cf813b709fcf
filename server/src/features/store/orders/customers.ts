import type { User } from '@island-ride/core/accounts';
import type { Page, SearchRequest } from '@island-ride/core/protocol';
import { type Db, newestFirst } from '../../../db';
import { isUser, toUser } from '../../accounts';

export function findCustomers(db: Db, { search, ...page }: SearchRequest): Promise<Page<User>> {
  const accounts = db
    .selectFrom('users')
    .selectAll()
    .where('suspended_at', 'is', null)
    .where('full_name', '<>', '')
    .where('phone', '<>', '')
    .where(isUser(search));
  return newestFirst(accounts, 'seq', page, toUser);
}
