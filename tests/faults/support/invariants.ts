import { expect } from 'vitest';

const UNDER_WAY = `('accepted', 'arrived', 'in_progress')`;

/** Each query finds the rows that break its rule. */
const RULES = {
  'no driver has two rides': `
    select driver_id from rides where status in ${UNDER_WAY} group by 1 having count(*) > 1`,
  'no driver holds two offers, or an offer and a ride': `
    select driver_id from assignments where open group by 1 having count(*) > 1`,
  'no ride has two drivers': `
    select ride_id from assignments where open or state = 'finished' group by 1 having count(*) > 1`,
  'a driver is busy exactly while their ride is under way': `
    select id, ride_id from (select * from rides where status in ${UNDER_WAY}) ride
    full join (select * from assignments where state = 'accepted') held
      on ride_id = id and held.driver_id = ride.driver_id
    where id is null or ride_id is null`,
  'only a requested ride is on offer': `
    select id, status from rides join assignments on ride_id = id
    where state = 'offered' and status <> 'requested'`,
  'a ride that has ended stays ended': `
    select id, status from rides
    where (ended_at is not null) <> (status in ('completed', 'cancelled', 'expired'))`,
  'no fare passes its cap': `
    select id from rides where fare_final_cents > 1.25 * fare_estimate_cents`,
  'the figures of a day are the sum of its rides': `
    select (coalesce(pickup_at, requested_at) at time zone 'UTC' - interval '4 hours')::date,
      count(fare_final_cents), count(*) - count(fare_final_cents) as unmatched,
      coalesce(sum(fare_final_cents), 0)
    from rides where status in ('completed', 'expired') group by 1
    except select (midnight at time zone 'UTC')::date, completed, unmatched, takings_cents from ride_days`,
  'seats add up': `
    select id, seats_taken, booked, capacity from tour_slots slot, lateral (
      select coalesce(sum(people), 0) as booked from tour_bookings
      where slot_id = slot.id and status <> 'cancelled') bookings
    where seats_taken <> booked or booked > capacity`,
  'stock adds up': `
    select id, stock, sold, ordered from products, lateral (
      select coalesce(sum(qty), 0) as ordered
      from orders, jsonb_to_recordset(lines) as line("productId" uuid, qty integer)
      where "productId" = products.id and status <> 'cancelled') lines
    where stock < 0 or sold <> ordered or stock + ordered <> $1`,
};

const BREACHES = Object.entries(RULES)
  .map(([rule, query]) => `select '${rule}' as rule, to_json(found) as found from (${query}) found`)
  .join(' union all ');

/** One statement, so one snapshot: it can run in the midst of changes. Products began at `stocked`. */
export async function expectSoundTables({ rows }, stocked) {
  const breaches = await rows(BREACHES, stocked);
  expect(breaches, `Broken: ${breaches[0]?.rule}`).toEqual([]);
}
