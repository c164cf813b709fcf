import { CRUISE_PORTS, type ShipCall } from '@island-ride/core/journeys';
import { atIslandTime, islandDay, islandTime, iso, type Moment } from '@island-ride/core/time';

/** What a cruise visitor's phone holds. Late in the day, their ship stays until midnight. */
export function sampleShoreDay(now: Moment): ShipCall & { passengers: number } {
  const time = islandTime(now) < '14:00' ? '16:30' : '23:59';
  return {
    port: CRUISE_PORTS[0],
    allAboardAt: iso(atIslandTime(islandDay(now), time)),
    passengers: 2,
  };
}
