import { type } from 'arktype';
import { Island } from '../places';
import { Instant, requiredText } from '../protocol';
import { DAY, earlier, millis, MINUTE, type Moment } from '../time';
import { closureRefusals } from './refusals';

export const MAX_CLOSURES = 20;
const MAX_CLOSURE_DAYS = 90;
const MAX_CLOSURE_MESSAGE = 200;
/** About when a storm's track becomes certain. Until then, only a booking for that time is told. */
const ANNOUNCED_AHEAD = 3 * DAY;

export const Closure = type({
  id: 'string',
  islands: Island.array(),
  startsAt: 'string',
  endsAt: 'string',
  message: 'string',
});
export type Closure = typeof Closure.infer;

/** With no `startsAt`, it starts at once. */
export const ClosurePlan = type({
  islands: Island.array()
    .atLeastLength(1)
    .pipe((islands) => [...new Set(islands)]),
  'startsAt?': Instant,
  endsAt: Instant,
});
export type ClosurePlan = typeof ClosurePlan.infer;

const ClosureMessage = requiredText(MAX_CLOSURE_MESSAGE);
export const NewClosure = ClosurePlan.merge({ message: ClosureMessage });
export type NewClosure = typeof NewClosure.infer;

export interface ClosedPeriod {
  islands: Island[];
  startsAt: Moment;
  endsAt: Moment;
}

export function closedPeriod(plan: ClosurePlan, now: Moment): ClosedPeriod {
  const { islands, startsAt = now, endsAt } = plan;
  const isAhead = millis(startsAt) > millis(now);
  if (millis(endsAt) <= millis(isAhead ? startsAt : now)) throw closureRefusals.REOPENS_TOO_SOON();
  if (millis(endsAt) > millis(now) + MAX_CLOSURE_DAYS * DAY) {
    throw closureRefusals.REOPENS_TOO_LATE({ days: MAX_CLOSURE_DAYS });
  }
  // Dated back, to cover a request for "now" that read the clock just before this did.
  return { islands, startsAt: isAhead ? startsAt : earlier(now, MINUTE), endsAt };
}

/** Whether everyone is shown its message. */
export function isAnnounced({ startsAt, endsAt }: ClosedPeriod, now: Moment): boolean {
  return millis(startsAt) - ANNOUNCED_AHEAD <= millis(now) && millis(now) < millis(endsAt);
}
