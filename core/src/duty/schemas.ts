import { type } from 'arktype';
import { Money } from '../money';

/** By the islands' calendar. A week starts on Monday. */
export const EarningsPeriod = type("'today' | 'week'");
export type EarningsPeriod = typeof EarningsPeriod.infer;

/** `total` is what has been received, in cash and by card. */
export const Takings = type({
  trips: 'number',
  total: Money,
  cash: Money,
  card: Money,
  unpaid: Money,
});
export type Takings = typeof Takings.infer;

/** All that a driver learns of a ride booked ahead, until they set off for it. */
export const ComingRide = type({
  id: 'string',
  pickupLocality: 'string',
  dropoffLocality: 'string',
  pickupAt: 'string',
  passengers: 'number',
  fare: Money,
});
export type ComingRide = typeof ComingRide.infer;
