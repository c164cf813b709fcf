export { type Notice, notify, type Wording, withdrawExpiring } from './notify';
export { startNotifications } from './routes';
