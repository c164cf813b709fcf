import { type } from 'arktype';
import { Language } from '../language';
import { PaymentMethod } from '../money';
import { ChosenPlace, Place } from '../places';
import { requiredText, text } from '../protocol';
import { Phone } from './contact';

export const Role = type("'rider' | 'driver' | 'operator'");
export type Role = typeof Role.infer;

export const User = type({
  id: 'string',
  email: 'string',
  fullName: 'string',
  phone: 'string',
  role: Role,
  language: Language,
  defaultPayment: PaymentMethod,
  showUsd: 'boolean',
  suspended: 'boolean',
  deletionRequestedAt: 'string | null',
  createdAt: 'string',
});
export type User = typeof User.infer;

export const FullName = requiredText(100);

export const Profile = type({
  fullName: FullName,
  phone: Phone,
  language: Language,
  defaultPayment: PaymentMethod,
  showUsd: 'boolean',
});
export type Profile = typeof Profile.infer;

export function hasProfile(user: Pick<User, 'fullName' | 'phone'>): boolean {
  return user.fullName !== '' && user.phone !== '';
}

/** An account has no name until its profile is set up. */
export function nameOf({ fullName, email }: Pick<User, 'fullName' | 'email'>): string {
  return fullName || email;
}

export const MAX_SAVED_PLACES = 50;

/** A landmark for the driver: "yellow house above the church". */
export const DriverNote = text(300);

export const SavedPlace = Place.merge({
  id: 'string',
  userId: 'string',
  label: 'string',
  note: 'string',
});
export type SavedPlace = typeof SavedPlace.infer;

export const NewSavedPlace = ChosenPlace.merge({ label: requiredText(30), 'note?': DriverNote });
export type NewSavedPlace = typeof NewSavedPlace.infer;
