import { randomUUID } from 'node:crypto';
import { FIX_INTERVAL } from '@island-ride/core/drivers';
import { times } from '@island-ride/core/money';
import { nextDriverStep, OPEN, UNDER_WAY } from '@island-ride/core/rides';
import { nextOrderStatus } from '@island-ride/core/store';
import { iso, later, MINUTE } from '@island-ride/core/time';
import { orderOf } from '../../api/store/shop';
import { AIRPORT, FRIGATE_BAY, northOf, PORT_ZANTE } from '../../support/places';
import { bookRide } from '../../support/rides';
import { many } from '../../support/test';

const withKey = () => ({ context: { idempotencyKey: randomUUID() } });
const reason = 'My plans changed';

/** A deed on one of the bookings that the actor's screen shows, which may be out of date. */
const onOne = (topic, statuses, deed) => (actor, day) => {
  const shown = actor.screen.shows[topic] ?? [];
  const booking = actor.dice.pick(shown.filter(({ status }) => statuses.includes(status)));
  return booking && deed(actor.api, booking, actor.dice, day);
};

function book({ api, dice }, pickupAt) {
  const trip = {
    pickup: dice.pick([PORT_ZANTE, AIRPORT]),
    dropoff: FRIGATE_BAY,
    passengers: dice.between(1, 6),
    paymentMethod: dice.pick(['cash', 'card']),
    pickupAt,
  };
  return bookRide({ api }, trip, withKey());
}

function basket(dice, { products }) {
  const shelf = dice.chance(0.5) ? products : products.toReversed();
  return orderOf(...shelf.slice(dice.between(0, 1)).map((each) => [each, dice.between(1, 4)]));
}

/** Each deed follows its weight. */
const RIDER_DEEDS = [
  [4, (rider) => book(rider)],
  [1, (rider, day) => book(rider, iso(later(day.nextRush, rider.dice.between(5, 50) * MINUTE)))],
  [2, onOne('rides', OPEN, (api, { id }) => api.rides.cancel({ id, reason }))],
  [
    2,
    onOne('rides', UNDER_WAY, (api, { id }) =>
      api.rides.messages.send({ id, text: 'At gate 2' }, withKey()),
    ),
  ],
  [1, onOne('rides', ['completed'], (api, { id }) => api.rides.rate({ id, stars: 4 }))],
  [1, onOne('rides', ['completed', ...UNDER_WAY], (api, { id }) => api.rides.payCash({ id }))],
  [
    3,
    async ({ api, dice }, { tour, slot }) => {
      const people = dice.between(1, 4);
      const total = times((await api.tours.get({ id: tour.id })).pricePerPerson, people);
      await api.tours.bookings.create(
        { slotId: slot.id, people, total, paymentMethod: 'cash' },
        withKey(),
      );
    },
  ],
  [2, onOne('tours', ['confirmed'], (api, { id }) => api.tours.bookings.cancel({ id }))],
  [
    3,
    async ({ api, dice }, day) => {
      await api.store.products.get({ id: dice.pick(day.products).id });
      await api.store.orders.place(basket(dice, day), withKey());
    },
  ],
  [2, onOne('store', ['placed'], (api, { id }) => api.store.orders.cancel({ id }))],
];

const OPEN_ORDER = ['placed', 'preparing', 'ready'];

const OPERATOR_DEEDS = [
  [
    4,
    onOne('store', OPEN_ORDER, (api, order) =>
      api.store.console.orders.move({ id: order.id, status: nextOrderStatus(order) }),
    ),
  ],
  [
    2,
    onOne('store', OPEN_ORDER, (api, { id }) =>
      api.store.console.orders.move({ id, status: 'cancelled' }),
    ),
  ],
  [
    2,
    onOne('store', OPEN_ORDER, (api, { id }, dice, day) =>
      api.store.console.orders.edit({ id, ...basket(dice, day) }),
    ),
  ],
  [
    1,
    onOne('store', OPEN_ORDER, (api, { id }) =>
      api.store.console.orders.recordPayment({ id, paymentState: 'paid' }),
    ),
  ],
  [2, onOne('tours', ['confirmed'], (api, { id }) => api.tours.guests.cancel({ id }))],
  [
    1,
    onOne('tours', ['confirmed'], (api, { id }) =>
      api.tours.guests.recordPayment({ id, paymentState: 'paid' }),
    ),
  ],
  [
    1,
    ({ api, dice }, { tour, slot }) =>
      api.tours.slots.edit({ id: tour.id, slotId: slot.id, capacity: dice.between(5, 12) }),
  ],
  [
    1,
    ({ api, dice }, { ledger }) => {
      const ride = dice.pick([...ledger.rides.values()].slice(-10));
      return ride && api.rides.cancel({ id: ride.id, reason });
    },
  ],
];

const oneOf = (deeds) => (actor, day) =>
  actor.dice.pick(deeds.flatMap(([weight, deed]) => Array(weight).fill(deed)))(actor, day);

/** Up to ten minutes up and down one road at 100 km/h, which is far past any cap. */
function detour({ pickup, startedAt }, now) {
  const count = Math.min(120, Math.floor((now - Date.parse(startedAt)) / FIX_INTERVAL));
  const fixes = many(count + 1, (index) => {
    const { lat, lon } = northOf(pickup, 140 * Math.abs(((index + 10) % 20) - 10));
    return { lat, lon, at: iso(later(startedAt, index * FIX_INTERVAL)) };
  });
  return { fixes, at: fixes.at(-1)?.at };
}

export async function driveOn({ api }, { now, isLastTurn }, id) {
  const ride = await api.rides.get({ id });
  const step = nextDriverStep(ride.status);
  if (step !== 'complete') return step && api.rides[step]({ id });
  // A trip that outlasts its rush has time for the whole detour.
  if (isLastTurn) return undefined;
  await api.rides.complete({ id, ...detour(ride, now()) });
  await api.rides.recordPayment({ id, paymentState: 'paid' });
}

async function lookAhead({ api, dice }, { ledger }) {
  const scheduled = [...ledger.rides.values()].filter(({ status }) => status === 'scheduled');
  const ride = dice.pick(scheduled.slice(-5));
  if (!ride) return;
  await api.rides.reserve({ id: ride.id });
  await api.rides[dice.chance(0.8) ? 'accept' : 'giveBack']({ id: ride.id });
}

function work(driver, day) {
  const { api, dice, screen } = driver;
  const { online, offer, rideId: id } = screen.shows.drivers ?? {};
  if (!online || dice.chance(0.04)) return api.drivers.setOnline({ online: !online });
  if (id) return dice.chance(0.05) ? api.rides.cancel({ id, reason }) : driveOn(driver, day, id);
  if (!offer || dice.chance(0.1)) return undefined;
  return api.rides[dice.chance(0.85) ? 'accept' : 'decline']({ id: offer.rideId });
}

function report({ api, dice }, { now }) {
  const { lat, lon } = northOf(PORT_ZANTE, dice.between(0, 900));
  return api.rides.sendFixes({ fixes: [{ lat, lon, at: iso(now()) }] });
}

/** What each role does in a turn, all at once. */
export const DEEDS = {
  rider: [oneOf(RIDER_DEEDS)],
  operator: [oneOf(OPERATOR_DEEDS)],
  driver: [report, work, (driver, day) => driver.dice.chance(0.2) && lookAhead(driver, day)],
};
