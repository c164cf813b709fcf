import { UNDER_WAY } from '@island-ride/core/rides';
import { expect } from 'vitest';

const CREATED_BY = {
  rides: /^POST \/rides$/,
  tour_bookings: /^POST \/tour-bookings$/,
  orders: /^POST \/orders$/,
  chat_messages: /^POST .*\/messages$/,
};
const cents = (amount) => Math.round(100 * amount);

/** Keeps what the servers told their clients, and finds where it contradicts itself or the tables. */
export function createLedger() {
  const facts = new Map();
  const created = Object.fromEntries(Object.keys(CREATED_BY).map((table) => [table, new Set()]));
  const rides = new Map();
  const refusals = new Set();
  const breaches = [];

  function staysTheSame(fact, value) {
    if (!facts.has(fact)) facts.set(fact, value);
    if (facts.get(fact) !== value) breaches.push(`${fact} was ${facts.get(fact)}, then ${value}`);
  }

  function witnessRide(ride) {
    const { id, version, status, driverId, fareFinal, fareEstimate } = ride;
    staysTheSame(`Version ${version} of ride ${id}`, `${status}, ${ride.paymentState}`);
    if (ride.acceptedAt) staysTheSame(`The driver of ride ${id}`, driverId);
    if (ride.endedAt) staysTheSame(`The end of ride ${id}`, `${status} at ${fareFinal}`);
    if (4 * cents(fareFinal) > 5 * cents(fareEstimate)) {
      breaches.push(`A fare of ${fareFinal} passes the cap on ${fareEstimate}`);
    }
    if (version > (rides.get(id)?.version ?? 0)) rides.set(id, ride);
  }

  return {
    refusals,
    rides,

    witness({ request, key, status, body }) {
      if (status >= 500 || body.code === 'INVALID_INPUT') {
        breaches.push(`${request} was answered ${status}: ${body.message}`);
      }
      if (status >= 400) return void refusals.add(body.code);
      if (key) staysTheSame(`What ${request} made for key ${key}`, body.id);
      for (const [table, route] of Object.entries(CREATED_BY)) {
        if (route.test(request)) created[table].add(body.id);
      }
      if (body.matchUntil) witnessRide(body);
      if (body.stock < 0 || body.slots?.some((slot) => slot.seatsTaken > slot.capacity)) {
        breaches.push(`${request} showed more sold than there was`);
      }
    },

    expectNoContradiction: () => expect(breaches, breaches[0]).toEqual([]),

    /** Asks again about rides last seen under way. No request may be on its way meanwhile. */
    async expectOneRideEach({ api }) {
      const isUnderWay = ({ status }) => UNDER_WAY.includes(status);
      const asked = [...rides.values()].filter(isUnderWay).map(({ id }) => api.rides.get({ id }));
      const drivers = (await Promise.all(asked)).filter(isUnderWay).map((ride) => ride.driverId);
      expect(drivers, 'Drivers said to be on a ride').toEqual([...new Set(drivers)]);
    },

    async expectStoredExactlyOnce({ rows }) {
      for (const [table, ids] of Object.entries(created)) {
        const stored = (await rows(`select id from ${table}`)).map(({ id }) => id);
        expect(stored.sort(), `The ${table} that were acknowledged`).toEqual([...ids].sort());
      }
      for (const { id, version, driver_id } of await rows('table rides')) {
        expect(version, `The version of ride ${id}`).toBeGreaterThanOrEqual(rides.get(id).version);
        if (rides.get(id).acceptedAt) expect(driver_id).toBe(rides.get(id).driverId);
      }
    },
  };
}
