import { type } from 'arktype';
import { later, millis, MINUTE, type Moment } from '../time';

export const RideStatus = type(
  "'scheduled' | 'requested' | 'accepted' | 'arrived' | 'in_progress' | 'completed' | 'cancelled' | 'expired'",
);
export type RideStatus = typeof RideStatus.infer;

/** What a member of a ride is to it. */
export const Party = type("'rider' | 'driver' | 'operator'");
export type Party = typeof Party.infer;

/** A driver has the ride, so the two sides can chat, phone and follow the car. */
export const UNDER_WAY: readonly RideStatus[] = ['accepted', 'arrived', 'in_progress'];
export const LIVE: readonly RideStatus[] = ['requested', ...UNDER_WAY];
export const OPEN: readonly RideStatus[] = ['scheduled', ...LIVE];

type Mover = Party | 'dispatch';

interface Move {
  from: readonly RideStatus[];
  to: RideStatus;
  by: readonly Mover[];
}

/** The server enforces this table, and the app derives its buttons from it. */
export const RIDE_MOVES = {
  release: { from: ['scheduled'], to: 'requested', by: ['dispatch'] },
  reschedule: { from: ['scheduled', 'requested'], to: 'scheduled', by: ['rider', 'operator'] },
  expire: { from: ['requested'], to: 'expired', by: ['dispatch'] },
  accept: { from: ['scheduled', 'requested'], to: 'accepted', by: ['driver'] },
  arrive: { from: ['accepted'], to: 'arrived', by: ['driver'] },
  start: { from: ['arrived'], to: 'in_progress', by: ['driver'] },
  complete: { from: ['in_progress'], to: 'completed', by: ['driver'] },
  cancel: {
    from: ['scheduled', 'requested', 'accepted', 'arrived'],
    to: 'cancelled',
    by: ['rider', 'driver'],
  },
  callOff: { from: OPEN, to: 'cancelled', by: ['operator'] },
  settle: { from: [...UNDER_WAY, 'cancelled'], to: 'completed', by: ['operator'] },
} as const satisfies Record<string, Move>;

export type RideMove = keyof typeof RIDE_MOVES;

export function canMoveRide(status: RideStatus, move: RideMove, mover: Mover): boolean {
  const { from, by }: Move = RIDE_MOVES[move];
  return from.includes(status) && by.includes(mover);
}

const DRIVER_STEPS = ['arrive', 'start', 'complete'] as const;
export type DriverStep = (typeof DRIVER_STEPS)[number];

export function nextDriverStep(status: RideStatus): DriverStep | undefined {
  return DRIVER_STEPS.find((step) => canMoveRide(status, step, 'driver'));
}

/** Listed reasons travel in English, so that the API reads plainly; the app translates them. */
export const NO_SHOW = 'Rider did not show';

export const CANCEL_REASONS = {
  rider: ['My plans changed', 'The driver is taking too long', 'Wrong pickup or drop-off'],
  driver: ['Vehicle trouble', 'I cannot reach the pickup', NO_SHOW],
} as const;

/** A driver who comes early for a ride booked ahead starts waiting at its pickup time. */
export function noShowAllowedFrom(arrivedAt: Moment, pickupAt?: Moment | null): Date {
  return later(Math.max(millis(arrivedAt), millis(pickupAt ?? arrivedAt)), 5 * MINUTE);
}
