export default /* sql */ `
create table notifications (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users on delete cascade,
  about_user_id uuid references users on delete cascade,
  title text not null,
  body text not null,
  target_type text not null check (target_type in ('ride', 'tour', 'order')),
  target_id uuid not null,
  prospective boolean not null,
  channel text not null,
  mail_if_unpushed boolean not null default false,
  expires_at timestamptz,
  read_at timestamptz,
  created_at timestamptz not null
);
create index on notifications (user_id, seq);
create index on notifications (user_id) where read_at is null;
create index on notifications (about_user_id) where about_user_id is not null;
create index on notifications (target_id) where expires_at is not null;
create index on notifications (target_id) where channel = 'chat';

create table deliveries (
  seq bigint generated always as identity primary key,
  notification_id uuid not null references notifications on delete cascade,
  step text not null check (step in ('push', 'receipt', 'mail')),
  session_id uuid references sessions on delete cascade,
  ticket text,
  attempts integer not null default 0,
  due_at timestamptz not null
);
create index on deliveries (step, due_at);
create index on deliveries (notification_id);
create index on deliveries (session_id) where session_id is not null;
`;
