import { type Language, translated } from '../language';
import { formatXcd } from '../money';
import { amountFrom, outlineOf, pairOf, type Tariff, type Zone, type ZoneFare } from './tariff';

const WORDS = translated({
  en: {
    active: 'Fixed fares',
    on: 'On',
    off: 'Off',
    night: 'Night surcharge',
    passengers: 'Extra passengers',
    beyond: (amount: string, included: number) => `${amount} each beyond ${included}`,
    zone: (name: string) => `Zone: ${name}`,
    corners: (count: number) => `${count} corners`,
    redrawn: 'redrawn',
    back: 'back',
  },
  es: {
    active: 'Tarifas fijas',
    on: 'Activadas',
    off: 'Desactivadas',
    night: 'Recargo nocturno',
    passengers: 'Pasajeros extra',
    beyond: (amount, included) => `${amount} por cada uno que pase de ${included}`,
    zone: (name) => `Zona: ${name}`,
    corners: (count) => `${count} esquinas`,
    redrawn: 'redibujada',
    back: 'de vuelta',
  },
});

/** `from` is empty for something new, and `to` for something removed. */
export interface TariffChange {
  field: string;
  from: string;
  to: string;
}

/** Everything that is in either list, as it was and as it is. */
function paired<Item>(
  before: Item[],
  after: Item[],
  keyOf: (item: Item) => string,
): { was?: Item; is?: Item; latest: Item }[] {
  const byKey = (items: Item[]): Map<string, Item> => new Map(items.map((it) => [keyOf(it), it]));
  const [old, current] = [byKey(before), byKey(after)];
  return [...new Map([...old, ...current])].map(([key, latest]) => ({
    was: old.get(key),
    is: current.get(key),
    latest,
  }));
}

/** Returns what names a fare by its zones. Of two zones with one id, the later counts. */
export function fareNamer(zones: Zone[]): (fare: ZoneFare) => string {
  const names = new Map(zones.map(({ id, name }) => [id, name]));
  return ({ from, to }) => [...new Set([from, to])].map((id) => names.get(id)).join(' – ');
}

/** A tariff's two surcharges in words. One that adds nothing has no `value`. */
export function wordSurcharges(
  tariff: Tariff,
  language: Language,
): { label: string; value: string }[] {
  const words = WORDS[language];
  const { nightPercent, nightFrom, nightUntil, perExtraPassenger, includedPassengers } = tariff;
  const perPassenger = words.beyond(formatXcd(perExtraPassenger), includedPassengers);
  return [
    {
      label: words.night,
      value: nightPercent ? `${nightPercent}%, ${nightFrom}–${nightUntil}` : '',
    },
    { label: words.passengers, value: Number(perExtraPassenger) ? perPassenger : '' },
  ];
}

/** What differs between two tariffs, for the operator's preview and for the log. */
export function tariffChanges(before: Tariff, after: Tariff, language: Language): TariffChange[] {
  const words = WORDS[language];
  const nameOf = fareNamer([...before.zones, ...after.zones]);
  const rulesOf = (tariff: Tariff): ReturnType<typeof wordSurcharges> => [
    { label: words.active, value: tariff.active ? words.on : words.off },
    ...wordSurcharges(tariff, language),
  ];

  function wordZone(zone: Zone | undefined, other: Zone | undefined, note: string[]): string {
    if (!zone) return '';
    if (!other) return words.corners(zone.corners.length);
    const isRedrawn = JSON.stringify(outlineOf(zone)) !== JSON.stringify(outlineOf(other));
    const border = isRedrawn ? [words.corners(zone.corners.length), ...note] : [];
    return [...(zone.name === other.name ? [] : [zone.name]), ...border].join(', ');
  }

  function wordFare(fare: ZoneFare | undefined, { from, to }: ZoneFare): string {
    if (!fare) return '';
    const [out, back] = [formatXcd(amountFrom(fare, from)), formatXcd(amountFrom(fare, to))];
    return out === back ? out : `${out}, ${back} ${words.back}`;
  }

  return [
    ...paired(rulesOf(before), rulesOf(after), ({ label }) => label).map(({ was, is, latest }) => ({
      field: latest.label,
      from: was?.value ?? '',
      to: is?.value ?? '',
    })),
    ...paired(before.zones, after.zones, ({ id }) => id).map(({ was, is, latest }) => ({
      field: words.zone(latest.name),
      from: wordZone(was, is, []),
      to: wordZone(is, was, [words.redrawn]),
    })),
    ...paired(before.fares, after.fares, pairOf).map(({ was, is, latest }) => ({
      field: nameOf(latest),
      from: wordFare(was, latest),
      to: wordFare(is, latest),
    })),
  ].filter(({ from, to }) => from !== to);
}
