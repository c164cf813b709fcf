import { type Page, type PageRequest, refusals } from '@island-ride/core/protocol';
import {
  type ChatMessage,
  MAX_MESSAGES_PER_RIDE,
  rideRefusals,
  UNDER_WAY,
} from '@island-ride/core/rides';
import { iso } from '@island-ride/core/time';
import type { Selectable } from 'kysely';
import type { Caller } from '../../caller';
import type { Change } from '../../change';
import { type Db, newestFirst, notFound, type Tables } from '../../db';
import type { Attempt } from '../../http';
import { once } from '../accounts';
import { notify } from '../notifications';
import { isRideMember, lockRideAs, otherSide } from './members';
import { rideNotice } from './notices/rideNotice';

export function toMessage(row: Selectable<Tables['chat_messages']>): ChatMessage {
  return {
    id: row.id,
    rideId: row.ride_id,
    senderId: row.sender_id,
    text: row.text,
    sentAt: iso(row.sent_at),
  };
}

export async function listMessages(
  db: Db,
  caller: Caller,
  { id, ...page }: PageRequest & { id: string },
): Promise<Page<ChatMessage>> {
  if (!(await isRideMember(db, caller, id))) throw refusals.NOT_FOUND();
  const query = db.selectFrom('chat_messages').selectAll().where('ride_id', '=', id);
  return newestFirst(query, 'seq', page, toMessage);
}

async function postMessage(tx: Change, sender: Caller, message: ChatMessage): Promise<void> {
  const { id, rideId, text } = message;
  const { ride, party } = await lockRideAs(tx, sender, rideId, ['rider', 'driver']);
  if (!UNDER_WAY.includes(ride.status)) throw rideRefusals.CHAT_CLOSED();
  const { sent } = await tx.db
    .selectFrom('chat_messages')
    .select((eb) => eb.fn.countAll<number>().as('sent'))
    .where('ride_id', '=', rideId)
    .executeTakeFirstOrThrow();
  if (sent >= MAX_MESSAGES_PER_RIDE) throw rideRefusals.CHAT_FULL({ max: MAX_MESSAGES_PER_RIDE });

  await tx.db
    .insertInto('chat_messages')
    .values({ id, ride_id: rideId, sender_id: sender.id, text, sent_at: tx.now })
    .execute();
  tx.publish(`ride:${rideId}`, { type: 'chat', ...message });
  const words = { title: sender.fullName, body: text };
  await notify(tx, {
    ...rideNotice(ride, otherSide(ride, party), { en: words, es: words }),
    about: sender.id,
    channel: 'chat',
  });
}

export async function sendMessage(
  tx: Change,
  sender: Caller,
  { id: rideId, text }: { id: string; text: string },
  attempt: Attempt | undefined,
): Promise<ChatMessage> {
  const messageId = await once(tx, attempt, (id) =>
    postMessage(tx, sender, { id, rideId, senderId: sender.id, text, sentAt: iso(tx.now) }),
  );
  const query = tx.db.selectFrom('chat_messages').selectAll().where('id', '=', messageId);
  return toMessage(await query.executeTakeFirstOrThrow(notFound));
}
