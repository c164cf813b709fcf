export default /* sql */ `
create table tours (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity unique,
  title text not null,
  description text not null,
  island text not null check (island in ('St Kitts', 'Nevis')),
  meet_lat double precision not null,
  meet_lon double precision not null,
  meet_address text not null,
  duration_min integer not null check (duration_min > 0),
  price_cents integer not null check (price_cents >= 0),
  photo_id uuid references photos,
  active boolean not null default true,
  retired boolean not null default false check (not (retired and active))
);
create index on tours (photo_id);

create table tour_slots (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  tour_id uuid not null references tours,
  starts_at timestamptz not null,
  capacity integer not null check (capacity > 0),
  seats_taken integer not null default 0,
  cancelled boolean not null default false,
  constraint seats_fit check (seats_taken between 0 and capacity),
  constraint cancelled_slots_are_empty check (not cancelled or seats_taken = 0)
);
create unique index one_slot_at_a_time on tour_slots (tour_id, starts_at) where not cancelled;
create index on tour_slots (tour_id, starts_at, seq);
create index on tour_slots (starts_at, seq);

create table tour_bookings (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity (start with 1001) unique,
  user_id uuid not null references users on delete cascade,
  slot_id uuid not null references tour_slots,
  people integer not null check (people > 0),
  price_cents integer not null check (price_cents >= 0),
  status text not null default 'confirmed' check (status in ('confirmed', 'cancelled', 'completed')),
  payment_method text not null check (payment_method in ('card', 'cash')),
  payment_state text not null default 'pending'
    check (payment_state in ('pending', 'paid', 'refund_due', 'refunded')),
  checked_in boolean not null default false,
  was_moved boolean not null default false,
  remind_at timestamptz check (remind_at is null or status = 'confirmed'),
  cancelled_by text check (cancelled_by in ('rider', 'operator')),
  cancel_reason text not null default '',
  created_at timestamptz not null
);
create index on tour_bookings (user_id, seq);
create index on tour_bookings (slot_id);
create index open_tour_bookings on tour_bookings (user_id) where status = 'confirmed';
create index tour_refunds_due on tour_bookings (seq) where payment_state = 'refund_due';
create index on tour_bookings (remind_at) where remind_at is not null;

-- Nothing else writes seats_taken, so it is always the sum of a slot's bookings.
create function count_seats() returns trigger language plpgsql as $$
begin
  update tour_slots set seats_taken = seats_taken
    + case when new.status <> 'cancelled' then new.people else 0 end
    - case when old.status <> 'cancelled' then old.people else 0 end
  where id = coalesce(new.slot_id, old.slot_id);
  return null;
end $$;

-- Seats are taken as the booking commits, so the row that everyone wants is never held across a
-- round trip to the server.
create constraint trigger take_seats after insert on tour_bookings
  initially deferred for each row execute function count_seats();
create trigger release_seats after update of status on tour_bookings
  for each row when (new.status = 'cancelled') execute function count_seats();
create trigger forget_seats after delete on tour_bookings
  for each row execute function count_seats();
`;
