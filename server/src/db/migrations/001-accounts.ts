export default /* sql */ `
create table users (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity unique,
  email text not null unique,
  full_name text not null default '',
  phone text not null default '',
  role text not null default 'rider' check (role in ('rider', 'driver', 'operator')),
  language text not null default 'en',
  default_payment text not null default 'cash' check (default_payment in ('card', 'cash')),
  show_usd boolean not null default false,
  suspended_at timestamptz,
  deletion_requested_at timestamptz,
  review_code_hmac bytea,
  review_ends_at timestamptz,
  created_at timestamptz not null,
  constraint operators_are_not_suspended check (role <> 'operator' or suspended_at is null),
  constraint reviewers_are_not_operators check (role <> 'operator' or review_ends_at is null)
);
create index on users (role, seq);
create index on users (deletion_requested_at, seq) where deletion_requested_at is not null;
create index on users (seq) where review_ends_at is not null;

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  push_token text,
  last_seen_at timestamptz not null
);
create index on sessions (user_id);
-- Partial, so that changing a token does not block the deliveries that refer to its session.
create unique index on sessions (push_token) where push_token is not null;

create table sign_in_codes (
  seq bigint generated always as identity primary key,
  email text not null,
  code_hmac bytea not null,
  ip_hmac bytea not null,
  wrong_guesses integer not null default 0,
  used boolean not null default false,
  created_at timestamptz not null
);
create index on sign_in_codes (email);
create index on sign_in_codes (ip_hmac, created_at);

create table saved_places (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users on delete cascade,
  label text not null,
  lat double precision not null,
  lon double precision not null,
  address text not null,
  note text not null default ''
);
create index on saved_places (user_id);

create table idempotency_keys (
  user_id uuid not null references users on delete cascade,
  key text not null,
  fingerprint bytea not null,
  created_id uuid not null,
  created_at timestamptz not null,
  primary key (user_id, key)
);
`;
