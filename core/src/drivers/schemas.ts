import { type } from 'arktype';
import { Money, PaymentMethod } from '../money';
import { Island, Place } from '../places';
import { requiredText } from '../protocol';

export const MAX_SEATS = 30;

export const Vehicle = type({
  vehicleMake: requiredText(60),
  vehiclePlate: requiredText(15).pipe((plate) => plate.toUpperCase()),
  seats: `1 <= number.integer <= ${MAX_SEATS}`,
});
export type Vehicle = typeof Vehicle.infer;

export function isSameVehicle(one: Vehicle, other: Vehicle): boolean {
  return (
    one.vehicleMake === other.vehicleMake &&
    one.vehiclePlate === other.vehiclePlate &&
    one.seats === other.seats
  );
}

export const DriverStatus = type("'pending' | 'approved' | 'rejected' | 'suspended'");
export type DriverStatus = typeof DriverStatus.infer;

export const Driver = type({
  userId: 'string',
  status: DriverStatus,
  approved: 'boolean',
  vehicleMake: 'string',
  vehiclePlate: 'string',
  seats: 'number',
  online: 'boolean',
  /** The server set them offline, since their fixes had stopped. */
  offlineForSilence: 'boolean',
  /** Where the last fix was. */
  island: Island.or('null'),
  lastLat: 'number | null',
  lastLon: 'number | null',
  lastFixAt: 'string | null',
  ratingAvg: 'number',
  ratingCount: 'number',
});
export type Driver = typeof Driver.infer;

/** What a driver sees before accepting. It does not say who the rider is. */
export const Offer = type({
  rideId: 'string',
  pickup: Place,
  dropoff: Place,
  pickupAt: 'string | null',
  pickupDistanceKm: 'number',
  distanceKm: 'number',
  passengers: 'number',
  paymentMethod: PaymentMethod,
  fare: Money,
  expiresAt: 'string',
});
export type Offer = typeof Offer.infer;

/** What a driver has in hand: an offer, a ride under way, or neither. */
export const Work = type({ offer: Offer.or('null'), rideId: 'string | null' });
export type Work = typeof Work.infer;

export const DriverAtWork = Driver.merge(Work);
export type DriverAtWork = typeof DriverAtWork.infer;
