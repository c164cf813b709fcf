import { type } from 'arktype';
import { ById, pageOf, PageRequest, route } from '../protocol';
import { Notification } from './schemas';

export const notificationsContract = {
  list: route('account', 'GET /notifications', {
    summary: 'Notifications, newest first',
    input: PageRequest,
    output: pageOf(Notification),
  }),
  unread: route('account', 'GET /notifications/unread', {
    summary: 'How many are unread, counted up to 100',
    output: type({ count: 'number' }),
  }),
  read: route('account', 'POST /notifications/{id}/read', {
    summary: 'Mark one as read',
    input: ById,
  }),
  readAll: route('account', 'POST /notifications/read', {
    summary: 'Mark all as read, or all about one booking',
    input: type({ 'targetId?': 'string.uuid' }),
  }),
};
