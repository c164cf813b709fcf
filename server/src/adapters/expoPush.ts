import { URGENT_CHANNELS } from '@island-ride/core/notifications';
import { SECOND } from '@island-ride/core/time';
import { Expo, type ExpoPushErrorReceipt, type ExpoPushMessage } from 'expo-server-sdk';
import pTimeout from 'p-timeout';
import type { Push, PushOutcome, PushSender } from '../ports';

const TIMEOUT = { milliseconds: 8 * SECOND };

function toMessage({ token, title, body, channel, ttlSeconds, ...target }: Push): ExpoPushMessage {
  return {
    to: token,
    title,
    body,
    data: target,
    channelId: channel,
    priority: 'high',
    sound: 'default',
    ttl: ttlSeconds,
    tag: ttlSeconds ? target.targetId : undefined,
    interruptionLevel: URGENT_CHANNELS.includes(channel) ? 'time-sensitive' : 'active',
  };
}

/** Expo's own message quotes the token, so only its code is passed on to be logged. */
function toFailure({ details }: ExpoPushErrorReceipt): PushOutcome {
  return details?.error === 'DeviceNotRegistered'
    ? { status: 'unregistered' }
    : { status: 'failed', reason: details?.error ?? 'Unknown' };
}

export function createExpoPush(): PushSender {
  // A client allows six requests at once, and one that hangs keeps its place after our timeout.
  const expo = (): Expo => new Expo();

  async function send(pushes: Push[]): Promise<PushOutcome[]> {
    try {
      const sending = expo().sendPushNotificationsAsync(pushes.map(toMessage));
      return (await pTimeout(sending, TIMEOUT)).map((ticket) =>
        ticket.status === 'ok' ? { status: 'accepted', ticket: ticket.id } : toFailure(ticket),
      );
    } catch (error) {
      const { statusCode, code = 'BadRequest' } = error as { statusCode?: number; code?: string };
      if (statusCode !== 400) throw error;
      if (pushes.length === 1) return [{ status: 'failed', reason: code }];
      // Expo refuses a whole batch for one bad token, such as another project's.
      const half = Math.ceil(pushes.length / 2);
      return (await Promise.all([send(pushes.slice(0, half)), send(pushes.slice(half))])).flat();
    }
  }

  return {
    send,
    async receipts(tickets) {
      const receipts = await pTimeout(expo().getPushNotificationReceiptsAsync(tickets), TIMEOUT);
      return tickets.map((ticket) => {
        const receipt = receipts[ticket];
        if (!receipt) return { status: 'accepted', ticket };
        return receipt.status === 'ok' ? { status: 'delivered' } : toFailure(receipt);
      });
    },
  };
}
