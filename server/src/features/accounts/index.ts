export { once } from './idempotency';
export { mailNow } from './mailNow';
export { deleteAccount, exportAccount } from './personalData';
export { startAccounts } from './routes';
export { findOrCreateUser, lockUser, toUser, touchAccount, updateUser } from './users';
