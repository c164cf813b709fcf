export default /* sql */ `
-- Words without case, accents or punctuation, each after a space, so that a trigram index finds
-- one by its start.
create function plain_words(words text) returns text language sql immutable parallel safe
return regexp_replace(
  regexp_replace(' ' || lower(normalize(words, nfkd)), '[\\u0300-\\u036f''’]', '', 'g'),
  '[[:punct:][:space:]]+', ' ', 'g');

-- A number is found with its country code, with its area code, or by its last seven digits.
create function person_words(name text, phone text) returns text language sql immutable parallel safe
return plain_words(name) || ' ' || ltrim(phone, '+') || ' ' || right(phone, 10) || ' ' || right(phone, 7);

alter table users add column found_by text generated always as (person_words(full_name, phone)) stored;
-- The usual sample of 100 can miss even a common name.
alter table users alter found_by set statistics 1000;
create index on users using gin (found_by gin_trgm_ops) with (gin_pending_list_limit = 256);
create index passengers_by_words on rides
  using gin (person_words(passenger ->> 'fullName', passenger ->> 'phone') gin_trgm_ops)
  with (gin_pending_list_limit = 256) where passenger is not null;
-- The planner ignores a partial index's own statistics, and must tell a common name from a rare one.
create statistics passenger_words
  on (person_words(passenger ->> 'fullName', passenger ->> 'phone')) from rides;

-- Holds all that the daily figures need, so that they read no ride.
create index rides_by_pickup on rides (coalesce(pickup_at, requested_at), seq)
  include (pickup_at, requested_at, status, fare_final_cents);
create index scheduled_rides on rides (seq) where status = 'scheduled';
create index unpaid_rides on rides (seq) where status = 'completed' and payment_state <> 'paid';

create table closures_to_enforce (
  closure_id uuid primary key references closures on delete cascade
);

create table callers_to_tell (
  ride_id uuid primary key references rides
);
`;
