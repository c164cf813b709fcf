export default /* sql */ `
create table closures (
  id uuid primary key default gen_random_uuid(),
  islands text[] not null check (islands <@ array['St Kitts', 'Nevis'] and islands <> '{}'),
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  message text not null
);
`;
