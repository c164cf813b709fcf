import { area } from '@turf/area';
import { kinks } from '@turf/kinks';
import { type } from 'arktype';
import type { Polygon } from 'geojson';
import { exceeds, Money } from '../money';
import { Point, toPosition } from '../places';
import { requiredText, TimeOfDay } from '../protocol';
import { spellingKey } from '../spreadsheets';
import { fareRefusals } from './refusals';
import { MAX_PASSENGERS, Rate } from './schemas';

export const MAX_ZONES = 150;
const MAX_FARES = (MAX_ZONES * (MAX_ZONES + 1)) / 2;
export const MAX_CORNERS = 100;
export const MAX_TARIFF_BYTES = 3 * 1024 * 1024;

export const FareAmount = Rate.narrow(
  (amount, ctx) => exceeds(amount, '0') || ctx.reject({ code: 'min', rule: 0.01 }),
);

const ZoneId = type(/^[\w-]{1,36}$/);

const Zone = type({
  id: ZoneId,
  name: 'string',
  corners: Point.array().atLeastLength(3).atMostLength(MAX_CORNERS),
});
export type Zone = typeof Zone.infer;

export const GivenZone = Zone.merge({ name: requiredText(60) });

/** The fare between two zones, or within one. It holds both ways unless it has an `amountBack`. */
const ZoneFare = type({ from: ZoneId, to: ZoneId, amount: Money, 'amountBack?': Money });
export type ZoneFare = typeof ZoneFare.infer;

const Surcharges = type({
  nightPercent: '0 <= number.integer <= 200',
  nightFrom: TimeOfDay,
  nightUntil: TimeOfDay,
  includedPassengers: `1 <= number.integer <= ${MAX_PASSENGERS}`,
  perExtraPassenger: Money,
});

export const GivenSurcharges = Surcharges.merge({ perExtraPassenger: Rate });

export const Tariff = Surcharges.merge({
  active: 'boolean',
  zones: Zone.array(),
  fares: ZoneFare.array(),
});
export type Tariff = typeof Tariff.infer;

/** A tariff as an operator sends it. It is stored whole, so nothing else may come along. */
export const GivenTariff = Tariff.merge(GivenSurcharges)
  .merge({
    zones: GivenZone.array().atMostLength(MAX_ZONES),
    fares: ZoneFare.merge({ amount: FareAmount, 'amountBack?': FareAmount })
      .array()
      .atMostLength(MAX_FARES),
  })
  .onDeepUndeclaredKey('delete');

export const TariffVersion = type('0 <= number.integer < 2147483647');

/** Operators edit the draft. Riders are charged by the live tariff until the draft is published. */
export const Tariffs = type({ version: TariffVersion, live: Tariff, draft: Tariff });
export type Tariffs = typeof Tariffs.infer;

/** The same for both directions. */
export function pairOf({ from, to }: Pick<ZoneFare, 'from' | 'to'>): string {
  return from < to ? `${from} ${to}` : `${to} ${from}`;
}

/** What a fare comes to for somebody who starts in one of its zones. */
export function amountFrom(fare: ZoneFare, zoneId: string): Money {
  return fare.from === zoneId ? fare.amount : (fare.amountBack ?? fare.amount);
}

export function outlineOf({ corners }: Pick<Zone, 'corners'>): Polygon {
  return { type: 'Polygon', coordinates: [[...corners, ...corners.slice(0, 1)].map(toPosition)] };
}

/** A border that crosses itself has no true area, and areas decide between zones that overlap. */
export function isTangled(zone: Pick<Zone, 'corners'>): boolean {
  const outline = outlineOf(zone);
  return area(outline) < 1 || kinks(outline).features.length > 0;
}

/** Each of `fares` takes the place of any other between the same two zones. */
export function withFares(tariff: Tariff, fares: ZoneFare[]): Tariff {
  const byPair = new Map([...tariff.fares, ...fares].map((fare) => [pairOf(fare), fare]));
  return { ...tariff, fares: [...byPair.values()] };
}

export function withoutFare(tariff: Tariff, gone: ZoneFare): Tariff {
  return { ...tariff, fares: tariff.fares.filter((fare) => pairOf(fare) !== pairOf(gone)) };
}

export function withZone(tariff: Tariff, zone: Zone): Tariff {
  const byId = new Map([...tariff.zones, zone].map((each) => [each.id, each]));
  return { ...tariff, zones: [...byId.values()] };
}

export function withoutZone(tariff: Tariff, id: string): Tariff {
  return {
    ...tariff,
    zones: tariff.zones.filter((zone) => zone.id !== id),
    fares: tariff.fares.filter(({ from, to }) => from !== id && to !== id),
  };
}

function firstRepeat<Item>(items: Item[], keyOf: (item: Item) => string): Item | undefined {
  const seen = new Set<string>();
  return items.find((item) => seen.size === seen.add(keyOf(item)).size);
}

/** Refuses a tariff under which a trip's fare would be in doubt. */
export function checkTariff({ zones, fares }: Tariff): void {
  const namesake =
    firstRepeat(zones, ({ name }) => spellingKey(name)) ?? firstRepeat(zones, ({ id }) => id);
  if (namesake) throw fareRefusals.ZONE_REPEATED({ name: namesake.name });
  const tangled = zones.find(isTangled);
  if (tangled) throw fareRefusals.ZONE_TANGLED({ name: tangled.name });
  const ids = new Set(zones.map(({ id }) => id));
  if (fares.some(({ from, to }) => !ids.has(from) || !ids.has(to))) {
    throw fareRefusals.FARE_WITHOUT_ZONE();
  }
  if (firstRepeat(fares, pairOf)) throw fareRefusals.FARE_REPEATED();
}
