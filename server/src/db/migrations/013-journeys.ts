export default /* sql */ `
create table crossings (
  id uuid primary key,
  seq bigint generated always as identity,
  name text not null,
  minutes integer not null check (minutes > 0),
  price_cents integer not null check (price_cents >= 0),
  st_kitts jsonb not null,
  nevis jsonb not null
);

create table passages (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  sailing jsonb not null,
  to_pier_id uuid unique references rides,
  from_pier_id uuid unique references rides,
  constraint passage_has_a_taxi check (coalesce(to_pier_id, from_pier_id) is not null)
);
create index on passages (user_id);
create index passages_by_departure on passages ((sailing ->> 'departsAt'));

create table tour_rides (
  id uuid primary key,
  booking_id uuid not null references tour_bookings on delete cascade,
  ride_id uuid not null unique references rides,
  in_question boolean not null default false
);
create index on tour_rides (booking_id);
`;
