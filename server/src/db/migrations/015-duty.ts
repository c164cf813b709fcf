export default /* sql */ `
create index earnings on rides (driver_id, ended_at) where status = 'completed';
create index unpaid_trips_of_driver on rides (driver_id, seq)
  where status = 'completed' and payment_state <> 'paid';
create index coming_rides on rides (island, pickup_at, seq)
  where status = 'scheduled' and reserved_by is null;
`;
