export { once } from './idempotency';
export { mailNow } from './mailNow';
export { deleteAccount, exportAccount } from './personalData';
export { startAccounts } from './routes';
export { isUser } from './searching';
export {
  editProfile,
  findOrCreateUser,
  lockUser,
  readUser,
  toUser,
  touchAccount,
  updateUser,
} from './users';
