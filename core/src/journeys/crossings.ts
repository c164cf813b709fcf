import { type } from 'arktype';
import { Rate } from '../fares';
import { Money } from '../money';
import { ChosenPlace, Island, islandAt, ISLANDS, Place } from '../places';
import { requiredText, TimeOfDay } from '../protocol';
import {
  atIslandTime,
  DAY,
  islandDay,
  islandWeekday,
  iso,
  later,
  millis,
  MINUTE,
  type Moment,
} from '../time';
import { journeyRefusals } from './refusals';

export const MAX_CROSSINGS = 20;
export const MAX_TIMETABLE_LINES = 7;

/** "Mon to Fri at 07:00 and 09:30", in island time. Monday is 1. */
const Departures = type({
  weekdays: type('1 <= number.integer <= 7').array().atLeastLength(1).atMostLength(7),
  times: TimeOfDay.array().atLeastLength(1).atMostLength(150),
});

/** A pier, and the boats that leave from it. */
const Shore = type({
  pier: ChosenPlace,
  departures: Departures.array().atMostLength(MAX_TIMETABLE_LINES),
});

export const NewCrossing = type({
  name: requiredText(60),
  minutes: '1 <= number.integer <= 240',
  /** For one person, paid at the pier. */
  price: Rate,
  stKitts: Shore,
  nevis: Shore,
});
export type NewCrossing = typeof NewCrossing.infer;

const KeptShore = Shore.merge({ pier: Place });

export const Crossing = NewCrossing.merge({
  id: 'string',
  name: 'string',
  price: Money,
  stKitts: KeptShore,
  nevis: KeptShore,
});
export type Crossing = typeof Crossing.infer;

export const SHORE_OF = { 'St Kitts': 'stKitts', Nevis: 'nevis' } as const;

export function checkPiers(crossing: NewCrossing): void {
  for (const island of ISLANDS) {
    const { pier } = crossing[SHORE_OF[island]];
    if (islandAt(pier) !== island)
      throw journeyRefusals.PIER_ELSEWHERE({ pier: pier.address, island });
  }
}

/** One boat on one day. */
export const Sailing = type({
  crossingId: 'string',
  name: 'string',
  /** The island that it leaves. */
  island: Island,
  from: Place,
  to: Place,
  departsAt: 'string',
  landsAt: 'string',
  price: Money,
});
export type Sailing = typeof Sailing.infer;

type SailingKey = Pick<Sailing, 'crossingId' | 'departsAt'>;

export function isSameSailing(one: SailingKey, other: SailingKey): boolean {
  return one.crossingId === other.crossingId && one.departsAt === other.departsAt;
}

/** Today and the seven days after it, so that a weekly boat which has just left is found again. */
const DAYS_AHEAD = [0, 1, 2, 3, 4, 5, 6, 7];

/** The boats that leave an island in the week from a moment on, soonest first. */
export function sailingsFrom(crossing: Crossing, island: Island, from: Moment): Sailing[] {
  const { id, name, price, minutes, stKitts, nevis } = crossing;
  const [near, far] = island === 'Nevis' ? [nevis, stKitts] : [stKitts, nevis];
  return DAYS_AHEAD.flatMap((days) => {
    const day = later(from, days * DAY);
    const running = near.departures.filter(({ weekdays }) => weekdays.includes(islandWeekday(day)));
    const times = new Set(running.flatMap((line) => line.times));
    return [...times].sort().map((time) => atIslandTime(islandDay(day), time));
  })
    .filter((departure) => millis(departure) >= millis(from))
    .map((departure) => ({
      crossingId: id,
      name,
      island,
      from: near.pier,
      to: far.pier,
      departsAt: iso(departure),
      landsAt: iso(later(departure, minutes * MINUTE)),
      price,
    }));
}
