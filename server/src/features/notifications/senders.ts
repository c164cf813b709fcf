import { isReviewerEmail } from '@island-ride/core/accounts';
import { SECOND } from '@island-ride/core/time';
import type { Push, PushOutcome } from '../../ports';
import type { Services } from '../../services';
import { claimDue, type Delivery, type Result, settle } from './outbox';

/** Expo takes 100 messages in a request. */
const PUSH_BATCH = 100;
const MAIL_BATCH = 10;

const DONE: PushOutcome = { status: 'delivered' };
const NO_DEVICE: PushOutcome = { status: 'unregistered' };

/** Only the error's code is kept: its message can quote an address or a token. */
function failure(error: unknown): PushOutcome {
  const { code, name } = error as NodeJS.ErrnoException;
  return { status: 'failed', reason: code ?? name };
}

/** Null where the device has given up its token, or the push has outlived its use. */
function toPush(delivery: Delivery, now: Date): Push | null {
  const { push_token, expires_at, created_at } = delivery;
  // A clock that lags the one that made the push must not lengthen its life.
  const from = Math.max(+now, +created_at);
  const ttlSeconds = expires_at ? Math.floor((+expires_at - from) / SECOND) : undefined;
  if (!push_token || (ttlSeconds ?? 1) <= 0) return null;
  return {
    token: push_token,
    title: delivery.title,
    body: delivery.body,
    targetType: delivery.target_type,
    targetId: delivery.target_id,
    prospective: delivery.prospective,
    channel: delivery.channel,
    ttlSeconds,
  };
}

/** Sends one batch, and says whether more may be waiting. */
export async function sendPushes(services: Services): Promise<boolean> {
  const due = await claimDue(services, 'push', PUSH_BATCH);
  const batch = due.map((delivery) => ({ delivery, push: toPush(delivery, services.clock.now()) }));
  const pushes = batch.flatMap(({ push }) => push ?? []);
  const outcomes = pushes.length
    ? await services.push.send(pushes).catch((error: unknown) => pushes.map(() => failure(error)))
    : [];
  await settle(
    services,
    batch.map(({ delivery, push }) => ({
      delivery,
      outcome: (push && outcomes[pushes.indexOf(push)]) ?? (delivery.push_token ? DONE : NO_DEVICE),
    })),
  );
  return due.length === PUSH_BATCH;
}

export async function readReceipts(services: Services): Promise<void> {
  const due = await claimDue(services, 'receipt', 3 * PUSH_BATCH);
  if (due.length === 0) return;
  // If this fails, the lease runs out and the receipts are asked for again.
  const outcomes = await services.push.receipts(due.map(({ ticket }) => String(ticket)));
  await settle(
    services,
    due.map((delivery, index) => ({ delivery, outcome: outcomes[index] ?? DONE })),
  );
}

/** Sends one batch, and says whether more may be waiting. */
export async function sendMails(services: Services): Promise<boolean> {
  async function send(delivery: Delivery): Promise<Result> {
    if (isReviewerEmail(delivery.email)) return { delivery, outcome: DONE };
    const text = `${delivery.body}\n\n${services.settings.publicUrl}/app/bookings`;
    const sending = services.mail.send({ to: delivery.email, subject: delivery.title, text });
    return { delivery, outcome: await sending.then(() => DONE, failure) };
  }
  const due = await claimDue(services, 'mail', MAIL_BATCH);
  await settle(services, await Promise.all(due.map(send)));
  return due.length === MAIL_BATCH;
}
