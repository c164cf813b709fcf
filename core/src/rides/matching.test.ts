import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE } from '../time';
import { matchRides } from './matching';

const NOW = Date.parse('2027-01-11T14:00:00Z');
const north = (metres) => ({ lat: 17.3 + metres / 111_195, lon: -62.73 });
const TRIP = { pickup: north(0), dropoff: north(3000), durationMin: 10 };

function ride(details) {
  return { ...TRIP, island: 'St Kitts', passengers: 4, pickupAt: null, notFor: [], ...details };
}

function driver(id, metres, details) {
  return { id, ...north(metres), island: 'St Kitts', seats: 4, reservations: [], ...details };
}

const chosen = (rides, drivers) => matchRides(rides, drivers, NOW).map((match) => match.driver.id);
const reservedIn = (minutes) => ({ reservations: [{ ...TRIP, pickupAt: NOW + minutes * MINUTE }] });

test('each ride in turn gets the nearest driver left', () => {
  const drivers = [driver('far', 900), driver('near', -100), driver('middle', 400)];
  expect(chosen([ride(), ride()], drivers)).toEqual(['near', 'middle']);
});

test.each([
  ['has too few seats', { seats: 3 }, 'far'],
  ['is on the other island', { island: 'Nevis' }, 'far'],
  ['has declined', { id: 'declined' }, 'far'],
  ['would not be free in time to set off for a reservation', reservedIn(39), 'far'],
  ['has a reservation that leaves time', reservedIn(40), 'near'],
])('where the nearest driver %s', (_, details, wanted) => {
  const drivers = [driver('near', 0, details), driver('far', 5000)];
  expect(chosen([ride({ notFor: ['declined'] })], drivers)).toEqual([wanted]);
});

test('no driver gets two rides, and no ride waits while a driver who suits it is free', () => {
  const parties = fc.array(fc.integer({ min: 1, max: 6 }));
  const cars = fc.array(fc.tuple(fc.nat(9000), fc.integer({ min: 1, max: 6 })));
  fc.assert(
    fc.property(parties, cars, (sizes, fleet) => {
      const rides = sizes.map((passengers) => ride({ passengers }));
      const drivers = fleet.map(([metres, seats], id) => driver(id, metres, { seats }));
      const matches = matchRides(rides, drivers, NOW);
      const taken = new Set(matches.map((match) => match.driver));
      const mostFree = Math.max(...drivers.filter((d) => !taken.has(d)).map((d) => d.seats));

      expect(taken.size).toBe(matches.length);
      for (const each of rides) {
        const match = matches.find((made) => made.ride === each);
        if (match) expect(match.driver.seats).toBeGreaterThanOrEqual(each.passengers);
        else expect(mostFree).toBeLessThan(each.passengers);
      }
    }),
    { seed: 869 },
  );
});
