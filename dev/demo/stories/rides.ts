import { islandAt, type Line, type Place } from '@island-ride/core/places';
import type { NewRide, Ride } from '@island-ride/core/rides';
import { earlier, HOUR, iso, later, MINUTE, SECOND } from '@island-ride/core/time';
import type { Person } from '../../server/people';
import { stepsAlong } from '../driving';
import { NEVIS, ST_KITTS } from '../places';
import { HISTORY_DAYS, pick, type Stage, type Story } from '../story';

type Trip = readonly [pickup: Place, dropoff: Place];

const TRIPS: Trip[] = [
  [ST_KITTS.airport, ST_KITTS.marriott],
  [ST_KITTS.birdRock, ST_KITTS.hospital],
  [ST_KITTS.portZante, ST_KITTS.cockleshell],
  [NEVIS.charlestown, NEVIS.oualie],
  [ST_KITTS.university, ST_KITTS.frigateBay],
  [ST_KITTS.portZante, ST_KITTS.brimstoneHill],
  [ST_KITTS.hospital, ST_KITTS.birdRock],
  [ST_KITTS.marriott, ST_KITTS.airport],
  [NEVIS.pinneys, NEVIS.gingerland],
  [ST_KITTS.supermarket, ST_KITTS.cayon],
  [ST_KITTS.romneyManor, ST_KITTS.portZante],
];
const TIMES = ['07:40', '16:20', '10:05', '13:15', '18:30', '11:40'];
/** Some days a ship is in. */
const RIDES_IN_A_DAY = [3, 5, 2, 4, 6, 3, 4, 2, 5];
const RATINGS = [
  { stars: 5, comment: 'On time, and helped with the bags.' },
  { stars: 5 },
  { stars: 4 },
  { stars: 5, comment: 'Told us all about the island on the way.' },
  { stars: 5 },
];
const FIX_SPACING = 20 * SECOND;

export async function book(
  rider: Person,
  [pickup, dropoff]: Trip,
  more?: Partial<NewRide>,
): Promise<Ride> {
  const trip = { pickup, dropoff, passengers: 1, paymentMethod: rider.defaultPayment, ...more };
  const { fareEstimate } = await rider.api.fares.quote(trip);
  return rider.api.rides.book({ ...trip, fareEstimate });
}

/** With no roads loaded a leg is a straight line. A bend makes it about as long as its quote. */
function asDriven(line: Line): Line {
  const [from, to, more] = line;
  if (!from || !to || more) return line;
  const [east, north] = [to[0] - from[0], to[1] - from[1]];
  return [from, [from[0] + east / 2 - north * 0.42, from[1] + north / 2 + east * 0.42], to];
}

/** Only this driver is online, so the offer is theirs. */
export async function takeRide(
  stage: Stage,
  { api }: Person,
  { id }: Ride,
  from: Place,
): Promise<void> {
  await api.rides.sendFixes({ fixes: [{ lat: from.lat, lon: from.lon, at: iso(stage.now()) }] });
  await api.drivers.setOnline({ online: true });
  await stage.pass(8 * SECOND);
  await api.rides.accept({ id });
}

export async function driveRide(
  stage: Stage,
  { api }: Person,
  { id, durationMin }: Ride,
): Promise<void> {
  await api.rides.arrive({ id });
  await stage.pass(MINUTE);
  await api.rides.start({ id });

  const { line } = await api.rides.leg({ id });
  const steps = [...stepsAlong(asDriven(line), (durationMin * MINUTE) / FIX_SPACING)];
  const fixes = steps.map((point, index) => ({
    ...point,
    at: iso(later(stage.now(), (index + 1) * FIX_SPACING)),
  }));
  await stage.pass(fixes.length * FIX_SPACING);
  await api.rides.complete({ id, fixes });
  await api.rides.recordPayment({ id, paymentState: 'paid' });
  await api.rides.rate({ id, stars: 5 });
  await api.drivers.setOnline({ online: false });
}

async function wholeRide(stage: Stage, turn: number): Promise<void> {
  const trip = pick(TRIPS, turn);
  const island = islandAt(trip[0]) ?? 'St Kitts';
  const rider = turn % 5 === 0 ? stage.rider : pick(stage.customers, turn);
  const isDemoDrivers = island === 'St Kitts' && turn % 3 !== 2;
  const driver = isDemoDrivers ? stage.driver : pick(stage.simulatedDrivers[island], turn);

  const ride = await book(rider, trip, { passengers: pick([1, 2, 1, 4, 2, 3], turn) });
  await takeRide(stage, driver, ride, trip[0]);
  await stage.pass(pick([4, 7, 3, 9], turn) * MINUTE);
  await driveRide(stage, driver, ride);
  await rider.api.rides.rate({ id: ride.id, ...pick(RATINGS, turn + Math.floor(turn / 5)) });
}

async function cancelledRide(stage: Stage): Promise<void> {
  const ride = await book(stage.rider, [ST_KITTS.birdRock, ST_KITTS.portZante]);
  await takeRide(stage, stage.driver, ride, ST_KITTS.frigateBay);
  await stage.pass(2 * MINUTE);
  await stage.rider.api.rides.cancel({ id: ride.id, reason: 'My plans changed' });
  await stage.driver.api.drivers.setOnline({ online: false });
}

/** Far enough ahead that simulated drivers leave them for a person to reserve. */
async function ridesBookedAhead({ customers, day }: Stage): Promise<void> {
  await book(pick(customers, 2), [ST_KITTS.airport, ST_KITTS.marriott], {
    pickupAt: iso(day(4, '14:30')),
    flightNumber: 'AA 318',
    passengers: 3,
  });
  await book(pick(customers, 0), [ST_KITTS.cayon, ST_KITTS.hospital], {
    pickupAt: iso(day(6, '08:15')),
  });
}

export const rides: Story = (stage) => {
  const { at, day, present } = stage;
  const moments = Array.from({ length: HISTORY_DAYS }, (_, index) =>
    TIMES.slice(0, pick(RIDES_IN_A_DAY, index)).map((time) => day(-1 - index, time)),
  ).flat();
  // The first is the demo rider's with the demo driver, so that both have a ride to show for today.
  for (const [turn, moment] of [earlier(present, HOUR), ...moments].entries()) {
    at(moment, () => wholeRide(stage, turn));
  }
  at(day(-3, '20:10'), () => cancelledRide(stage));
  at(day(-1, '20:30'), () => ridesBookedAhead(stage));
};
