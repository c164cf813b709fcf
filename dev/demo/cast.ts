import type { Profile, Role } from '@island-ride/core/accounts';
import type { Vehicle } from '@island-ride/core/drivers';
import type { Point } from '@island-ride/core/places';
import { NEVIS, ST_KITTS } from './places';

/** Everyone here is made up. Numbers from 555-0100 to 555-0199 are kept for fiction. */
export type Character = Partial<Profile> & { email: string; fullName: string };

const vehicle = (vehicleMake: string, vehiclePlate: string, seats: number): Vehicle => ({
  vehicleMake,
  vehiclePlate,
  seats,
});

function character(fullName: string, phone: string, profile?: Partial<Character>): Character {
  const email = `${fullName.toLowerCase().replace(' ', '.')}@example.com`;
  return { email, fullName, phone, ...profile };
}

export const DEMO_ACCOUNTS: Record<Role, Character> = {
  rider: character('Alicia Browne', '555-0101', { email: 'rider@example.com' }),
  driver: character('Marcus Liburd', '555-0102', { email: 'driver@example.com' }),
  operator: character('Denise Warner', '555-0103', { email: 'operator@example.com' }),
};
export const DEMO_VEHICLE = vehicle('Toyota HiAce', 'TA 482', 10);

export const CUSTOMERS = [
  character('Joyce Hanley', '555-0111'),
  character('Kelvin Phipps', '555-0112'),
  character('Megan Carter', '+1 212 555 0113', { defaultPayment: 'card', showUsd: true }),
  character('Elena Rosario', '+1 305 555 0114', { language: 'es', showUsd: true }),
];

export const APPLICANT = {
  profile: character('Tyrone Maynard', '555-0120'),
  vehicle: vehicle('Nissan Serena', 'T 917', 7),
};

function taxi(
  profile: Character,
  driven: Vehicle,
  stand: Point,
): { profile: Character; vehicle: Vehicle; stand: Point } {
  return { profile, vehicle: driven, stand };
}

/** No stand is a place that the panel's GPS offers, so a person driving there is always nearer. */
export const SIMULATED_TAXIS = [
  taxi(
    character('Winston Francis', '555-0131'),
    vehicle('Toyota HiAce', 'TA 215', 10),
    ST_KITTS.supermarket,
  ),
  taxi(
    character('Sandra Isaac', '555-0132'),
    vehicle('Toyota Noah', 'T 638', 7),
    ST_KITTS.marriott,
  ),
  taxi(
    character('Leroy Matthew', '555-0133'),
    vehicle('Nissan Caravan', 'TA 371', 12),
    ST_KITTS.romneyManor,
  ),
  taxi(character('Calvin Rogers', '555-0134'), vehicle('Toyota Voxy', 'T 754', 6), ST_KITTS.cayon),
  taxi(character('Yvonne Claxton', '555-0135'), vehicle('Toyota Noah', 'T 129', 7), NEVIS.pinneys),
  taxi(character('Elroy Jeffers', '555-0136'), vehicle('Hyundai H-1', 'TA 806', 9), NEVIS.airport),
  taxi(
    character('Devon Huggins', '555-0137'),
    vehicle('Toyota Voxy', 'T 543', 6),
    NEVIS.gingerland,
  ),
];
