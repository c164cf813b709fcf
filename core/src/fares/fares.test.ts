import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { fromCents } from '../money';
import { fareTotal, finalFare, fixedFares, meteredFare, wordFareLine } from '.';

const SEEDED = { seed: 869, numRuns: 500 };
const FREE = {
  base: '0.00',
  perKm: '0.00',
  perMin: '0.00',
  minimum: '0.00',
  airportSurcharge: '0.00',
  speedKmh: 40,
  atAirport: false,
};

const cents = (amount) => Number(amount.replace('.', ''));
const centsOfLines = (lines) => lines.reduce((total, line) => total + cents(line.amount), 0);

function quoteFor(meter, km) {
  const fareLines = meteredFare(meter, km);
  return { meter, fareLines, fareEstimate: fareTotal(fareLines) };
}

test('half a cent rounds up, where floating point would round it down', () => {
  const quote = quoteFor({ ...FREE, base: '8.00', perKm: '2.35', perMin: '0.40' }, 6.5);
  expect(quote.fareEstimate).toBe('27.28');
  expect(quote.fareLines.map((line) => [wordFareLine(line, 'en'), line.amount])).toEqual([
    ['Base fare', '8.00'],
    ['6.50 km × EC$2.35', '15.28'],
    ['10 min × EC$0.40', '4.00'],
  ]);
});

test('the cap rounds down', () => {
  const quote = quoteFor({ ...FREE, base: '10.02', perKm: '2.00' }, 5);
  expect(quote.fareEstimate).toBe('20.02');
  expect(finalFare(quote, 30)).toMatchObject({ fareFinal: '25.02', fareBasis: 'capped' });
  expect(finalFare(quote, 7.5)).toMatchObject({ fareFinal: '25.02', fareBasis: 'tracked' });
  expect(finalFare(quote, null)).toMatchObject({ fareFinal: '20.02', fareBasis: 'estimated' });
});

describe('at any rates and distances', () => {
  const rate = fc.nat(5000).map(fromCents);
  const km = fc.nat(8000).map((hundredths) => hundredths / 100);
  const trackedKm = fc.option(fc.nat(300_000).map((metres) => metres / 1000));
  const meter = fc.record({
    base: rate,
    perKm: rate,
    perMin: rate,
    minimum: rate,
    airportSurcharge: rate,
    speedKmh: fc.integer({ min: 5, max: 90 }),
    atAirport: fc.boolean(),
  });

  test("a quote's lines add up to the formula", () => {
    const addsUp = fc.property(meter, km, (rates, distance) => {
      const hundredths = Math.round(distance * 100);
      const minutes = Math.ceil((hundredths * 60) / (rates.speedKmh * 100));
      const metered =
        cents(rates.base) +
        Math.round((cents(rates.perKm) * hundredths) / 100) +
        cents(rates.perMin) * minutes;
      const surcharge = rates.atAirport ? cents(rates.airportSurcharge) : 0;
      const { fareLines, fareEstimate } = quoteFor(rates, distance);
      expect(cents(fareEstimate)).toBe(Math.max(metered, cents(rates.minimum)) + surcharge);
      expect(centsOfLines(fareLines)).toBe(cents(fareEstimate));
    });
    fc.assert(addsUp, SEEDED);
  });

  test('a final fare is the sum of its lines, and never passes its cap', () => {
    const staysUnder = fc.property(meter, km, trackedKm, (rates, quoted, tracked) => {
      const quote = quoteFor(rates, quoted);
      const { fareFinal, fareLines } = finalFare(quote, tracked);
      expect(centsOfLines(fareLines)).toBe(cents(fareFinal));
      expect(cents(fareFinal) * 4).toBeLessThanOrEqual(cents(quote.fareEstimate) * 5);
    });
    fc.assert(staysUnder, SEEDED);
  });

  test("a fixed fare's lines add up to the tariff, however far the taxi drives", () => {
    const corners = [
      { lat: 0, lon: 0 },
      { lat: 0, lon: 3 },
      { lat: 3, lon: 0 },
    ];
    const inside = { lat: 1, lon: 1 };
    const trip = fc.record({
      fare: fc.integer({ min: 1, max: 50_000 }),
      perExtraPassenger: rate,
      nightPercent: fc.nat(200),
      includedPassengers: fc.integer({ min: 1, max: 6 }),
      passengers: fc.integer({ min: 1, max: 6 }),
      hour: fc.nat(23),
    });
    const holds = fc.property(trip, trackedKm, ({ fare, passengers, hour, ...rules }, tracked) => {
      const fareLines = fixedFares({
        ...rules,
        active: true,
        nightFrom: '22:00',
        nightUntil: '06:00',
        zones: [{ id: 'town', name: 'Town', corners }],
        fares: [{ from: 'town', to: 'town', amount: fromCents(fare) }],
      })({
        pickup: inside,
        dropoff: inside,
        passengers,
        pickupAt: new Date(Date.UTC(2027, 0, 8, hour + 4)),
      });

      const byDay =
        fare + Math.max(0, passengers - rules.includedPassengers) * cents(rules.perExtraPassenger);
      const percent = 100 + (hour >= 22 || hour < 6 ? rules.nightPercent : 0);
      const final = finalFare(
        { fareLines, fareEstimate: fareTotal(fareLines), meter: null },
        tracked,
      );
      expect(cents(final.fareFinal)).toBe(Math.round((byDay * percent) / 100));
      expect(centsOfLines(final.fareLines)).toBe(cents(final.fareFinal));
    });
    fc.assert(holds, SEEDED);
  });
});
