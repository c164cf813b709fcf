export { once } from './idempotency';
export { startAccounts } from './routes';
export { signedOut } from './sessions';
export { forgetCodes } from './signIn';
export { findOrCreateUser, lockUser, toUser, touchAccount, updateUser } from './users';
