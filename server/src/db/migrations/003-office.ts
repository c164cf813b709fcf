export default /* sql */ `
create table fare_config (
  only_row boolean primary key default true check (only_row),
  base_cents integer not null check (base_cents >= 0),
  per_km_cents integer not null check (per_km_cents >= 0),
  per_min_cents integer not null check (per_min_cents >= 0),
  minimum_cents integer not null check (minimum_cents >= 0),
  airport_surcharge_cents integer not null check (airport_surcharge_cents >= 0),
  delivery_fee_cents integer not null check (delivery_fee_cents >= 0)
);
insert into fare_config values (true, 1200, 450, 50, 2500, 1000, 1500);

create table office (
  only_row boolean primary key default true check (only_row),
  phone text not null default '',
  address text not null default '',
  hours text not null default ''
);
insert into office default values;

create table operator_log (
  seq bigint generated always as identity primary key,
  operator_id uuid references users on delete set null,
  person_id uuid references users on delete set null,
  summary jsonb not null,
  changes jsonb not null,
  at timestamptz not null
);
create index on operator_log (operator_id);
create index on operator_log (person_id);
`;
