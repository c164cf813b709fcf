import { later, MINUTE, SECOND } from '@island-ride/core/time';
import { type Selectable, sql } from 'kysely';
import { json, type Tables } from '../../db';
import type { PushOutcome } from '../../ports';
import type { Services } from '../../services';
import type { DeliveryStep } from './tables';

/** If the process that claimed a delivery dies, another takes it after this long. */
const LEASE = 30 * SECOND;
const RECEIPT_DELAY = 15 * MINUTE;
const FIRST_WAIT = 2 * SECOND;
/** Slow growth, so that what an outage held back follows within about a seventh of its length. */
const WAIT_GROWTH = 1.15;
/** The waits add up to four hours. */
const MAX_ATTEMPTS = 51;

export interface Delivery extends Pick<
  Selectable<Tables['notifications']>,
  | 'title'
  | 'body'
  | 'target_type'
  | 'target_id'
  | 'prospective'
  | 'channel'
  | 'expires_at'
  | 'created_at'
> {
  seq: number;
  notification_id: string;
  step: DeliveryStep;
  attempts: number;
  tried_at: Date;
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
  // Joins would be planned for a full batch, and read whole tables for the usual one or two rows.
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
      n.created_at, claimed.seq, claimed.notification_id, claimed.step, claimed.attempts,
      claimed.ticket, ${now}::timestamptz as tried_at,
      (select push_token from sessions where id = claimed.session_id),
      (select email from users where id = n.user_id)
    from claimed
    cross join lateral (select * from notifications where id = claimed.notification_id limit 1) n
    order by claimed.seq`.execute(db);
  return rows;
}

type NextStep = Pick<Delivery, 'seq' | 'step' | 'ticket'> & { due_at: Date };

function nextStep(
  { seq, step, attempts, tried_at }: Delivery,
  outcome: PushOutcome,
  now: Date,
): NextStep | null {
  if (attempts >= MAX_ATTEMPTS) return null;
  if (outcome.status === 'accepted') {
    return { seq, step: 'receipt', ticket: outcome.ticket, due_at: later(now, RECEIPT_DELAY) };
  }
  if (outcome.status !== 'failed') return null;
  // The time that an attempt spent hanging counts towards the wait.
  const due_at = later(tried_at, FIRST_WAIT * WAIT_GROWTH ** (attempts - 1));
  return { seq, step: step === 'mail' ? 'mail' : 'push', ticket: null, due_at };
}

export interface Result {
  delivery: Delivery;
  outcome: PushOutcome;
}

/** Drops dead tokens. What mattered goes by e-mail, once, to an account left with no device. */
async function giveUpDevices({ db, clock }: Services, undelivered: Delivery[]): Promise<void> {
  if (undelivered.length === 0) return;
  const tokens = undelivered.map((delivery) => delivery.push_token);
  const ids = undelivered.map((delivery) => delivery.notification_id);
  await sql`update sessions set push_token = null where push_token = any(${tokens})`.execute(db);
  await sql`
    with unpushed as (
      update notifications n set mail_if_unpushed = false
      where id = any(${ids}) and mail_if_unpushed
        and not exists (select from sessions where user_id = n.user_id and push_token is not null)
      returning id
    )
    insert into deliveries (notification_id, step, due_at)
    select id, 'mail', ${clock.now()} from unpushed`.execute(db);
}

/** Moves each claimed delivery on to its receipt or its retry, or removes it. */
export async function settle(services: Services, results: Result[]): Promise<void> {
  if (results.length === 0) return;
  const { db, clock, log } = services;
  const next: NextStep[] = [];
  const finished: number[] = [];
  const undelivered: Delivery[] = [];
  for (const { delivery, outcome } of results) {
    const { seq, step, attempts } = delivery;
    if (outcome.status === 'failed')
      log.warn({ step, attempts, reason: outcome.reason }, 'A delivery failed');
    if (outcome.status === 'unregistered') undelivered.push(delivery);
    const following = nextStep(delivery, outcome, clock.now());
    if (following) next.push(following);
    else finished.push(seq);
  }

  await giveUpDevices(services, undelivered);
  // A locked row is being deleted with its session or account, and waiting for it could deadlock.
  await sql`
    with free as materialized (
      select seq from deliveries where seq = any(${results.map(({ delivery }) => delivery.seq)})
      for update skip locked
    ), finished as (
      delete from deliveries where seq = any(${finished}) and seq in (table free)
    )
    update deliveries set step = next.step, ticket = next.ticket, due_at = next.due_at
    from jsonb_to_recordset(${json(next)}) as next(seq bigint, step text, ticket text, due_at timestamptz)
    where deliveries.seq = next.seq and next.seq in (table free)`.execute(db);
}
