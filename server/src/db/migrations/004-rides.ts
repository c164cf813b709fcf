export default /* sql */ `
create domain island as text check (value in ('St Kitts', 'Nevis'));

-- Positions are rewritten every few seconds. Spare room in each page, and no index on them,
-- keeps those updates cheap.
create table drivers (
  user_id uuid primary key references users on delete cascade,
  seq bigint generated always as identity unique,
  status text not null default 'pending'
    check (status in ('pending', 'approved', 'rejected', 'suspended')),
  vehicle_make text not null,
  vehicle_plate text not null,
  seats integer not null check (seats > 0),
  online_since timestamptz,
  offline_for_silence boolean not null default false,
  island island,
  last_lat double precision,
  last_lon double precision,
  last_fix_at timestamptz,
  rating_avg numeric(3, 2) not null default 0,
  rating_count integer not null default 0,
  constraint only_approved_drivers_are_online check (online_since is null or status = 'approved')
) with (fillfactor = 50);

create table rides (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity (start with 1001) unique,
  version integer not null default 1,
  status text not null check (status in (
    'scheduled', 'requested', 'accepted', 'arrived', 'in_progress', 'completed', 'cancelled', 'expired'
  )),
  rider_id uuid references users on delete set null,
  passenger jsonb,
  driver_id uuid references drivers on delete set null,
  reserved_by uuid references drivers on delete set null,
  skipped_drivers uuid[] not null default '{}',
  island island not null,
  pickup jsonb,
  dropoff jsonb,
  pickup_at timestamptz,
  flight_number text not null default '',
  passengers integer not null check (passengers > 0),
  note text not null default '',
  distance_km numeric(7, 2) not null,
  duration_min integer not null,
  approximate boolean not null,
  meter jsonb,
  fare_lines jsonb not null,
  fare_estimate_cents bigint not null,
  tracked_km numeric(7, 2),
  fare_final_cents bigint,
  fare_basis text,
  payment_method text not null check (payment_method in ('card', 'cash')),
  payment_state text not null default 'pending' check (payment_state in ('pending', 'paid', 'failed')),
  requested_at timestamptz not null,
  remind_at timestamptz,
  match_until timestamptz not null,
  accepted_at timestamptz,
  arrived_at timestamptz,
  started_at timestamptz,
  ended_at timestamptz,
  ended_by text check (ended_by in ('rider', 'driver', 'operator')),
  cancel_reason text,
  disputed boolean not null default false,
  constraint fare_is_capped check (fare_final_cents * 4 <= fare_estimate_cents * 5),
  constraint completed_rides_have_a_fare check ((status = 'completed') = (fare_final_cents is not null)),
  constraint open_rides_have_ends check (ended_at is not null or (pickup, dropoff) is not null),
  constraint only_scheduled_rides_are_reserved check (reserved_by is null or status = 'scheduled'),
  constraint nobody_drives_themselves check (driver_id <> rider_id)
);
create index on rides (rider_id, seq);
create index on rides (driver_id, seq);
create index open_rides on rides (status, pickup_at) where ended_at is null;
create index open_rides_of_rider on rides (rider_id) where ended_at is null;
create index on rides (reserved_by) where reserved_by is not null;
create index on rides (remind_at) where remind_at is not null;
create index on rides ((passenger ->> 'phone'), seq) where passenger is not null;
create index rides_that_skip_drivers on rides using gin (skipped_drivers) where skipped_drivers <> '{}';
create index disputed_rides on rides (seq) where disputed;
create index fares_owed on rides (ended_at) where status = 'completed' and payment_state <> 'paid';
create index rides_of_callers on rides (ended_at) where rider_id is null and passenger is not null;
create unique index one_ride_for_a_driver on rides (driver_id) where ended_at is null;

create table assignments (
  seq bigint generated always as identity primary key,
  ride_id uuid not null references rides,
  driver_id uuid not null references drivers on delete cascade,
  state text not null default 'offered'
    check (state in ('offered', 'accepted', 'declined', 'timed_out', 'withdrawn', 'finished')),
  open boolean generated always as (state in ('offered', 'accepted')) stored,
  pickup_distance_km numeric(7, 2) not null,
  expires_at timestamptz not null
);
create index on assignments (ride_id);
create index on assignments (driver_id);
create unique index one_assignment_for_a_ride on assignments (ride_id) where open;
create unique index one_assignment_for_a_driver on assignments (driver_id) where open;

-- Dispatch reads the indexes of open rows each second. By default, ended ones would stay in them
-- until they were a fifth of all rows.
alter table rides set (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 5000,
  vacuum_index_cleanup = on);
alter table assignments set (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 5000,
  vacuum_index_cleanup = on);

-- Two people who are never matched, whichever of them drives.
create table blocks (
  user_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  primary key (user_id, blocked_id)
);
create index on blocks (blocked_id);

create table fixes (
  driver_id uuid not null references drivers on delete cascade,
  at timestamptz not null,
  ride_id uuid not null references rides,
  lat double precision not null,
  lon double precision not null,
  accuracy double precision not null,
  primary key (driver_id, at)
);
create index on fixes (ride_id);
create index on fixes using brin (at);

create table ratings (
  id uuid primary key default gen_random_uuid(),
  ride_id uuid not null references rides,
  given_by text not null check (given_by in ('rider', 'driver')),
  from_user_id uuid references users on delete set null,
  to_user_id uuid references users on delete set null,
  stars integer not null check (stars between 1 and 5),
  comment text not null,
  created_at timestamptz not null,
  unique (ride_id, given_by)
);
create index on ratings (from_user_id);
create index on ratings (to_user_id, given_by) include (stars);

create table chat_messages (
  id uuid primary key,
  seq bigint generated always as identity,
  ride_id uuid not null references rides,
  sender_id uuid not null references users on delete cascade,
  text text not null,
  sent_at timestamptz not null
);
create index on chat_messages (ride_id, seq);
create index on chat_messages (sender_id);

create table receipt_mails (
  seq bigint generated always as identity primary key,
  user_id uuid not null references users on delete cascade,
  sent_at timestamptz not null
);
create index on receipt_mails (user_id);
`;
