import {
  fareTotal,
  meteredFare,
  type Quote,
  type QuoteRequest,
  shownFigures,
} from '@island-ride/core/fares';
import { CURRENCY } from '@island-ride/core/money';
import { isAtAirport, islandOfTrip } from '@island-ride/core/places';
import type { Change } from '../../change';
import type { Router } from '../../ports';
import { checkIslandOpen } from '../closures';
import { readPricing } from './pricing';

export async function quoteTrip(
  { db, now }: Pick<Change, 'db' | 'now'>,
  router: Router,
  { pickup, dropoff, passengers, pickupAt }: QuoteRequest,
): Promise<Quote> {
  const island = islandOfTrip(pickup, dropoff);
  await checkIslandOpen(db, island, pickupAt ?? now);

  const drive = router.route(pickup, dropoff);
  const { config, fixedFare } = await readPricing(db);
  const fixedLines = fixedFare({ pickup, dropoff, passengers, pickupAt: pickupAt ?? now });
  const { deliveryFee, ...rates } = config;
  const meter = {
    ...rates,
    speedKmh: drive.speedKmh,
    atAirport: [pickup, dropoff].some(isAtAirport),
  };
  const fareLines = fixedLines ?? meteredFare(meter, drive.distanceKm);
  return {
    island,
    ...shownFigures(drive),
    approximate: drive.approximate,
    line: drive.line,
    currency: CURRENCY,
    fareEstimate: fareTotal(fareLines),
    fareLines,
    meter: fixedLines ? null : meter,
  };
}
