import { type } from 'arktype';
import { Phone, User } from '../accounts';
import { operatorRefusals } from '../operator';
import type { Refusal } from '../protocol';
import { privacyRefusals } from './refusals';

/** What a deletion waits for. `why` is the code that completing it would be refused with. */
export const Obstacle = type({
  why: type.enumerated(
    'WAITS_FOR_RIDE',
    'WAITS_FOR_INCIDENT',
    'WAITS_FOR_ORDER',
    'WAITS_FOR_ORDER_REFUND',
    'WAITS_FOR_TOUR_REFUND',
    'LAST_OPERATOR',
  ),
  /** Of the booking, or for the last operator, of their account. */
  id: 'string',
  'reference?': 'string',
});
export type Obstacle = typeof Obstacle.infer;

export function refusalFor({ why, reference }: Obstacle): Refusal {
  return { ...privacyRefusals, ...operatorRefusals }[why]({ reference });
}

export const ByPhone = type({ phone: Phone });

/** What the office, or another rider, has booked under a phone number. */
export const CallerRecords = type({
  names: 'string[]',
  rides: 'number',
  orders: 'number',
  obstacles: Obstacle.array(),
});
export type CallerRecords = typeof CallerRecords.infer;

export const DeletionRequest = User.pick('email', 'fullName', 'phone', 'role').merge({
  userId: 'string',
  requestedAt: 'string',
  daysLeft: 'number',
});
export type DeletionRequest = typeof DeletionRequest.infer;

export const DeletionCase = DeletionRequest.merge({
  obstacles: Obstacle.array(),
  asCaller: CallerRecords,
});
export type DeletionCase = typeof DeletionCase.infer;
