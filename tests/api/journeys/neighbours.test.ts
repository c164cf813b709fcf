import { expect } from 'vitest';
import { addFerry, bestPassage, bookPassage, bookTourRide } from '../../support/journeys';
import { toldTo } from '../../support/people';
import { CHARLESTOWN, OUALIE, PORT_ZANTE } from '../../support/places';
import { bookRide } from '../../support/rides';
import { everythingStored } from '../../support/stored';
import { outcome, test } from '../../support/test';
import { scheduleTour, THURSDAY } from '../../support/tours';

const STRANDED = 'Do you still want your taxi?';

async function close(world, island, startsAt) {
  const { api } = await world.operator();
  await api.desk.storm.close({
    islands: [island],
    startsAt,
    endsAt: '2027-01-16T00:00:00Z',
    message: 'Storm',
  });
}

test('a storm that catches a tour but not its ride asks the rider', async ({ world }) => {
  const rider = await world.rider();
  await bookTourRide(rider, await (await scheduleTour(world)).book(rider));
  await close(world, 'St Kitts', THURSDAY);
  expect(await toldTo(rider)).toContain('Do you still want your ride?');
});

test.for(['St Kitts', 'Nevis'])(
  'closing %s asks about the taxi on the other island',
  async (island, { world }) => {
    await addFerry(world);
    const [caught, afterwards] = [await world.rider(), await world.rider()];
    await bookPassage(caught, { pickupAt: THURSDAY });
    await bookPassage(afterwards, { pickupAt: '2027-01-18T12:00:00Z' });
    await close(world, island);
    expect((await toldTo(caught)).filter((title) => title === STRANDED)).toHaveLength(1);
    expect(await toldTo(afterwards)).not.toContain(STRANDED);
  },
);

test('a storm that catches only the boat asks about the taxi to it', async ({ world }) => {
  await addFerry(world);
  const rider = await world.rider();
  await bookPassage(rider, { pickupAt: THURSDAY, dropoff: CHARLESTOWN });
  await close(world, 'Nevis');
  expect(await toldTo(rider)).toContain(STRANDED);
});

test('the way back to a port counts the boat, and is refused from the sea', async ({ world }) => {
  const { api } = await world.rider();
  const backFrom = (from) =>
    api.journeys.timeWayBack({ from, port: PORT_ZANTE, leaveAt: '2027-01-11T17:00:00Z' });
  expect(await backFrom(OUALIE)).toEqual({ backAt: null });
  await addFerry(world);
  expect((await backFrom(OUALIE)).backAt).toMatch(/^2027-01-11T18:5/);
  expect(await outcome(backFrom({ lat: 0, lon: 0 }))).toBe('OFF_ISLAND');
});

test('no boat is offered to a closed island, even with no taxi on that side', async ({ world }) => {
  await addFerry(world);
  await close(world, 'Nevis');
  expect(await outcome(bestPassage(await world.rider(), { dropoff: CHARLESTOWN }))).toBe(
    'ISLAND_CLOSED',
  );
});

test('a ride booked in place of one that its driver cancelled is still the ride to the tour', async ({
  world,
}) => {
  const [rider, driver] = [await world.rider(), await world.driver()];
  const { book } = await scheduleTour(world, { startsAt: '2027-01-11T14:40:00Z' });
  const { id, pickup, dropoff } = (await bookTourRide(rider, await book(rider))).ride;
  await world.settle();
  await driver.api.rides.accept({ id });
  await driver.api.rides.cancel({ id, reason: 'Vehicle trouble' });

  const next = await bookRide(rider, { pickup, dropoff, replaces: id });
  expect((await rider.api.journeys.open()).tourRides).toMatchObject([{ ride: { id: next.id } }]);
});

test("a rider's journeys are in their download, and go with their account", async ({ world }) => {
  await addFerry(world);
  const rider = await world.rider();
  const { ride } = await bookTourRide(rider, await (await scheduleTour(world)).book(rider));
  const { sailing } = await bookPassage(rider);
  expect(JSON.parse(await (await rider.api.privacy.download()).text())).toMatchObject({
    boatTrips: [{ sailing }],
    ridesToTours: [{ rideId: ride.id }],
  });

  await rider.api.privacy.requestDeletion();
  await (await world.operator()).api.privacy.requests.complete({ userId: rider.id });
  expect(await everythingStored(world)).toMatchObject({ passages: [], tour_rides: [] });
});
