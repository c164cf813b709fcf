export default /* sql */ `
create table place_edits (
  id text primary key,
  name text not null check (name <> ''),
  aliases text[] not null,
  kind text not null,
  locality text not null,
  island text not null check (island in ('St Kitts', 'Nevis')),
  lat double precision not null,
  lon double precision not null,
  approximate boolean not null,
  hidden boolean not null,
  revision integer not null unique
);
`;
