export default /* sql */ `
-- A deleted driver's row stays, since receipts and earnings rest on it.
alter table drivers
  add column retired boolean not null default false,
  add constraint retired_drivers_do_not_drive check (not retired or status = 'rejected');
create index on drivers (status, seq);
create index on users (email text_pattern_ops);
create index suspended_users on users (seq) where suspended_at is not null;
create index on operator_log using gin ((summary::text) gin_trgm_ops) with (gin_pending_list_limit = 256);
`;
