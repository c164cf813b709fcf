/** Each side's words name the other, so an incident is deleted with either of them. */
const incidents = (table: string, columns: string): string => /* sql */ `
create table ${table} (
  id uuid primary key,
  seq bigint generated always as identity unique,
  ride_id uuid not null references rides,
  raised_by text not null check (raised_by in ('rider', 'driver')),
  user_id uuid not null references users on delete cascade,
  other_id uuid references users on delete cascade,
  raised_at timestamptz not null,
  resolved_at timestamptz,
  outcome text not null default '',
  ${columns}
);
create index on ${table} (seq) where resolved_at is null;
create index on ${table} (ride_id);
create index on ${table} (user_id);
create index on ${table} (other_id);`;

export default /* sql */ `
create table trip_links (
  ride_id uuid primary key references rides,
  user_id uuid not null references users on delete cascade,
  token text not null unique,
  created_at timestamptz not null
);

${incidents('emergencies', 'whereabouts jsonb')}
create unique index on emergencies (ride_id, raised_by) where resolved_at is null;

${incidents(
  'reports',
  `subject text not null check (subject in ('ride', 'chat')),
  category text not null,
  details text not null`,
)}
`;
