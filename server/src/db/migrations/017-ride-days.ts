export default /* sql */ `
-- What each ride adds to the island day of its pickup. Both statuses are final.
create view ride_outcomes as
select id, date_trunc('day', coalesce(pickup_at, requested_at), 'America/St_Kitts') as midnight,
  (status = 'completed')::integer as completed, (status = 'expired')::integer as unmatched,
  coalesce(fare_final_cents, 0) as takings_cents
from rides where status in ('completed', 'expired');

create table ride_days (
  midnight timestamptz primary key,
  completed integer not null,
  unmatched integer not null,
  takings_cents bigint not null
);
insert into ride_days
select midnight, sum(completed), sum(unmatched), sum(takings_cents) from ride_outcomes group by 1;

create function count_ride() returns trigger language plpgsql as $$
begin
  insert into ride_days as day
  select midnight, completed, unmatched, takings_cents from ride_outcomes where id = new.id
  on conflict (midnight) do update set completed = day.completed + excluded.completed,
    unmatched = day.unmatched + excluded.unmatched,
    takings_cents = day.takings_cents + excluded.takings_cents;
  return null;
end $$;

-- A ride is counted as it commits, so the day's row is never held across a round trip.
create constraint trigger count_ride after update of status on rides
  initially deferred for each row
  when (new.status <> old.status and new.status in ('completed', 'expired'))
  execute function count_ride();

drop index rides_by_pickup;
create index rides_by_pickup on rides (coalesce(pickup_at, requested_at), seq);
`;
