import type { Role } from '@island-ride/core/accounts';
import type { Language } from '@island-ride/core/language';
import type { PaymentMethod } from '@island-ride/core/money';
import type { Generated, GeneratedAlways } from 'kysely';

export interface UsersTable {
  id: Generated<string>;
  seq: GeneratedAlways<number>;
  email: string;
  full_name: Generated<string>;
  phone: Generated<string>;
  role: Generated<Role>;
  language: Generated<Language>;
  default_payment: Generated<PaymentMethod>;
  show_usd: Generated<boolean>;
  suspended_at: Date | null;
  deletion_requested_at: Date | null;
  /** Both are set only on a store reviewer's account. */
  review_code_hmac: Buffer | null;
  review_ends_at: Date | null;
  created_at: Date;
}

declare module '../../db/tables' {
  interface Tables {
    users: UsersTable;
    sessions: {
      id: Generated<string>;
      user_id: string;
      push_token: string | null;
      last_seen_at: Date;
    };
    sign_in_codes: {
      seq: GeneratedAlways<number>;
      email: string;
      code_hmac: Buffer;
      ip_hmac: Buffer;
      wrong_guesses: Generated<number>;
      used: Generated<boolean>;
      created_at: Date;
    };
    saved_places: {
      id: Generated<string>;
      seq: GeneratedAlways<number>;
      user_id: string;
      label: string;
      lat: number;
      lon: number;
      address: string;
      note: Generated<string>;
    };
    idempotency_keys: {
      user_id: string;
      key: string;
      fingerprint: Buffer;
      created_id: string;
      created_at: Date;
    };
  }
}
