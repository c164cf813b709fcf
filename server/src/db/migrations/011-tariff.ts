export default /* sql */ `
create table tariffs (
  only_row boolean primary key default true check (only_row),
  version integer not null default 0,
  draft jsonb not null,
  live jsonb not null,
  live_id uuid not null default gen_random_uuid()
);
insert into tariffs (draft, live)
select blank, blank from cast('{
  "active": false, "zones": [], "fares": [],
  "nightPercent": 0, "nightFrom": "22:00", "nightUntil": "06:00",
  "includedPassengers": 4, "perExtraPassenger": "0.00"
}' as jsonb) as blank;
`;
