import { type } from 'arktype';
import { exceeds, Money, Price } from '../money';
import { ChosenPlace, Island, Line } from '../places';
import { Instant } from '../protocol';

const Rates = type({
  base: Money,
  perKm: Money,
  perMin: Money,
  minimum: Money,
  airportSurcharge: Money,
});

export const FareConfig = Rates.merge({ deliveryFee: Money });
export type FareConfig = typeof FareConfig.infer;

/** Far above any real fare, and low enough that no ride's total overflows its column. */
export const MAX_RATE = '9999.99';

/** An amount that an operator sets. */
export const Rate = Price.narrow(
  (amount, ctx) =>
    !exceeds(amount, MAX_RATE) || ctx.reject({ code: 'max', rule: Number(MAX_RATE) }),
);

export const GivenFareConfig = type({
  base: Rate,
  perKm: Rate,
  perMin: Rate,
  minimum: Rate,
  airportSurcharge: Rate,
  deliveryFee: Rate,
});

/** What turns a distance into a fare. A ride keeps the meter that it was quoted under. */
export const Meter = Rates.merge({ speedKmh: 'number', atAirport: 'boolean' });
export type Meter = typeof Meter.infer;

/** A fare's lines add up to its total. */
export const FareLine = type({
  kind: "'base' | 'distance' | 'time' | 'minimum' | 'airport' | 'cap' | 'zones' | 'passengers' | 'night'",
  amount: Money,
  /** Kilometres, minutes, passengers or, at night, per cent. */
  'quantity?': 'number',
  'rate?': Money,
  /** The names of the zones that a fixed fare joins. */
  'zones?': 'string[]',
});
export type FareLine = typeof FareLine.infer;

export const FareBasis = type("'tracked' | 'capped' | 'estimated' | 'fixed'");
export type FareBasis = typeof FareBasis.infer;

export const MAX_PASSENGERS = 6;

export const QuoteRequest = type({
  pickup: ChosenPlace,
  dropoff: ChosenPlace,
  passengers: `1 <= number.integer <= ${MAX_PASSENGERS}`,
  'pickupAt?': Instant,
});
export type QuoteRequest = typeof QuoteRequest.infer;

export const Quote = type({
  island: Island,
  distanceKm: 'number',
  durationMin: 'number',
  approximate: 'boolean',
  line: Line,
  currency: "'XCD'",
  fareEstimate: Money,
  fareLines: FareLine.array(),
  /** Null for a fixed fare. */
  meter: Meter.or('null'),
});
export type Quote = typeof Quote.infer;
