export { once } from './idempotency';
export { mailNow } from './mailNow';
export { startAccounts } from './routes';
export { signedOut } from './sessions';
export { forgetCodes } from './signIn';
export { findOrCreateUser, lockUser, toUser, touchAccount, updateUser } from './users';
