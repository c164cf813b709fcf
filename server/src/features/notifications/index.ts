export { exportNotifications } from './inbox';
export {
  deleteQuotingNotifications,
  type Notice,
  notify,
  type Wording,
  withdrawExpiring,
} from './notify';
export { startNotifications } from './routes';
