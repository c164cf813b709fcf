import type { Contract } from '@island-ride/core/api';
import { MINUTE, SECOND } from '@island-ride/core/time';
import { change } from '../../change';
import type { Handlers } from '../../http';
import type { Services } from '../../services';
import { countUnread, listNotifications, markAllRead, markRead } from './inbox';
import { purgeExpired, pushesDue } from './notify';
import { readReceipts, sendMails, sendPushes } from './senders';

export function startNotifications(services: Services): Handlers<Contract['notifications']> {
  const { db, bus, jobs } = services;
  const pushNow = jobs.repeat('send pushes', SECOND, async () => {
    if (await sendPushes(services)) pushNow();
  });
  bus.on(pushesDue, pushNow);
  jobs.repeat('read push receipts', 5 * SECOND, () => readReceipts(services));
  const mailNow = jobs.repeat('send e-mails', SECOND, async () => {
    if (await sendMails(services)) mailNow();
  });
  jobs.repeat('purge expired notifications', MINUTE, () => change(services, purgeExpired));

  return {
    list: ({ caller, input }) => listNotifications(db, caller.id, input),
    unread: async ({ caller }) => ({ count: await countUnread(db, caller.id) }),
    read: ({ caller, input }) => change(services, (tx) => markRead(tx, caller.id, input.id)),
    readAll: ({ caller, input }) =>
      change(services, (tx) => markAllRead(tx, caller.id, input.targetId)),
  };
}
