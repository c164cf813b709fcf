import { later, MINUTE, SECOND } from '@island-ride/core/time';
import { type Selectable, sql } from 'kysely';
import { json, type Tables } from '../../db';
import type { PushOutcome } from '../../ports';
import type { Services } from '../../services';
import type { DeliveryStep } from './tables';

/** If the process that claimed a delivery dies, another takes it after this long. */
const LEASE = 30 * SECOND;
const RECEIPT_DELAY = 15 * MINUTE;
/** The waits between attempts double from 2 s up to this, and add up to about four hours. */
const LONGEST_WAIT = 30 * MINUTE;
const MAX_ATTEMPTS = 18;

export interface Delivery extends Pick<
  Selectable<Tables['notifications']>,
  'title' | 'body' | 'target_type' | 'target_id' | 'prospective' | 'channel' | 'expires_at'
> {
  seq: number;
  step: DeliveryStep;
  attempts: number;
  ticket: string | null;
  push_token: string | null;
  email: string;
}

export async function claimDue(
  { db, clock }: Services,
  step: DeliveryStep,
  limit: number,
): Promise<Delivery[]> {
  const now = clock.now();
  const { rows } = await sql<Delivery>`
    with due as materialized (
      select seq from deliveries where step = ${step} and due_at <= ${now}
      order by due_at limit ${limit} for update skip locked
    ), claimed as (
      update deliveries set due_at = ${later(now, LEASE)}, attempts = attempts + 1
      from due where deliveries.seq = due.seq
      returning deliveries.*
    )
    select n.title, n.body, n.target_type, n.target_id, n.prospective, n.channel, n.expires_at,
      claimed.seq, claimed.step, claimed.attempts, claimed.ticket, sessions.push_token, users.email
    from claimed
    join notifications n on n.id = claimed.notification_id
    join users on users.id = n.user_id
    left join sessions on sessions.id = claimed.session_id
    order by claimed.seq`.execute(db);
  return rows;
}

type NextStep = Pick<Delivery, 'seq' | 'step' | 'ticket'> & { due_at: Date };

function nextStep(
  { seq, step, attempts }: Delivery,
  outcome: PushOutcome,
  now: Date,
): NextStep | null {
  if (attempts >= MAX_ATTEMPTS) return null;
  if (outcome.status === 'accepted') {
    return { seq, step: 'receipt', ticket: outcome.ticket, due_at: later(now, RECEIPT_DELAY) };
  }
  if (outcome.status !== 'failed') return null;
  const wait = Math.min(2 ** attempts * SECOND, LONGEST_WAIT);
  return { seq, step: step === 'mail' ? 'mail' : 'push', ticket: null, due_at: later(now, wait) };
}

export interface Result {
  delivery: Delivery;
  outcome: PushOutcome;
}

/** Moves each claimed delivery on to its receipt or its retry, or removes it. */
export async function settle({ db, clock, log }: Services, results: Result[]): Promise<void> {
  if (results.length === 0) return;
  const next: NextStep[] = [];
  const finished: number[] = [];
  const deadTokens: (string | null)[] = [];
  for (const { delivery, outcome } of results) {
    const { seq, step, attempts } = delivery;
    if (outcome.status === 'failed')
      log.warn({ step, attempts, reason: outcome.reason }, 'A delivery failed');
    if (outcome.status === 'unregistered') deadTokens.push(delivery.push_token);
    const following = nextStep(delivery, outcome, clock.now());
    if (following) next.push(following);
    else finished.push(seq);
  }

  if (deadTokens.length > 0) {
    await db
      .updateTable('sessions')
      .set({ push_token: null })
      .where('push_token', 'in', deadTokens)
      .execute();
  }
  await sql`
    with finished as (delete from deliveries where seq = any(${finished}))
    update deliveries set step = next.step, ticket = next.ticket, due_at = next.due_at
    from jsonb_to_recordset(${json(next)}) as next(seq bigint, step text, ticket text, due_at timestamptz)
    where deliveries.seq = next.seq`.execute(db);
}
