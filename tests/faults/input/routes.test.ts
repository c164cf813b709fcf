import { listRoutes } from '@island-ride/core/api';
import { DAY } from '@island-ride/core/time';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { buy, csvFile, openShop } from '../../api/store/shop';
import { FRIGATE_BAY } from '../../support/places';
import { bookAhead, rideAt } from '../../support/rides';
import { everythingStored } from '../../support/stored';
import { many } from '../../support/test';
import { scheduleTour } from '../../support/tours';
import { startWorld } from '../../support/world';
import { badRequests, send } from './requests';
import { sampleOf } from './samples';

/** Routes that can close, end or delete something come later, so that the others still find it. */
function rank({ method, path, access }) {
  if (path.endsWith('sign-out')) return 3;
  if (method === 'DELETE' || /(cancel|closures|complete|reject|settle|suspend)$/.test(path))
    return 2;
  return Number(access === 'operator');
}

const routes = listRoutes()
  .sort((one, other) => rank(one) - rank(other))
  .map((route) => [`${route.method} ${route.path}`, route]);

let world, rider, driver, operators, records, rides, photo;

beforeAll(async () => {
  world = await startWorld();
  const completed = await rideAt(world, 'completed');
  ({ rider, driver } = completed);
  rides = [
    [/(rating|payment|receipt)$/, completed],
    [/(reschedule|reservation)$/, await bookAhead(world, rider, DAY)],
    [/./, await rideAt(world, 'in_progress', { rider, driver })],
  ];
  // Several, since one account may make only 6,000 requests a minute.
  operators = await Promise.all(many(8, () => world.newOperator()));
  const { tour, slot, book } = await scheduleTour(world);
  const product = await (await openShop(world)).add({ stock: 1000 });
  const booking = await book(rider);
  await buy(rider, [product, 1]);
  await rider.api.accounts.places.save({ ...FRIGATE_BAY, label: 'Home' });
  records = {
    userId: (await world.driver({ online: false })).id,
    driverId: driver.id,
    rideId: completed.id,
    replaces: completed.id,
    fareEstimate: completed.ride.fareEstimate,
    tourId: tour.id,
    slotId: slot.id,
    startsAt: slot.startsAt,
    bookingId: booking.id,
    productId: product.id,
    productIds: product.id,
    total: product.price,
  };
  const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } });
  photo = new File([await picture.png().toBuffer()], 'a.png', { type: 'image/png' });
  await world.settle();
});

afterAll(() => world.close());

function callerOf(route) {
  const index = routes.findIndex(([, listed]) => listed === route);
  return { operator: operators[index % operators.length], driver }[route.access] ?? rider;
}

/** A path's `{id}` is that of the first item in the list at the path before it. */
async function findId(route) {
  const [list, rest] = route.path.split('/{id}');
  if (rest === undefined) return undefined;
  if (list.endsWith('/rides')) return rides.find(([suits]) => suits.test(route.path))[1].id;
  const { said } = await send(world.url, callerOf(route).token, { method: 'GET', path: list });
  return JSON.parse(said).items?.[0]?.id;
}

/** Sends the route's invalid requests, or its odd but valid ones, and describes each wrong answer. */
async function wrongAnswers(route, areValid, isRight) {
  const file = route.path.includes('photo')
    ? photo
    : csvFile('Name,Category,Price,Stock', 'Salt,Pantry,4,9');
  const sample = route.input
    ? sampleOf(route.input, { ...records, file, id: await findId(route) })
    : {};
  const wrong = [];
  world.logs.length = 0;
  for (const request of badRequests(route, sample)) {
    if (Boolean(request.isValid) !== areValid) continue;
    const { status, said } = await send(world.url, callerOf(route).token, request);
    const wasKeptOut =
      /NOT_SIGNED_IN|TOO_MANY_REQUESTS/.test(said) &&
      status > 400 &&
      !request.headers?.authorization;
    if (!isRight(status) || wasKeptOut)
      wrong.push(`${request.fault}: ${status} ${said.slice(0, 100)}`);
  }
  await world.settle();
  return [...wrong, ...world.logs.filter(({ level }) => level >= 50).map(({ err }) => err?.stack)];
}

describe('bad input is refused, and changes nothing', () => {
  let stored;
  test.each(routes)('%s', async (_, route) => {
    const before = stored ?? (await everythingStored(world));
    // Any other refusal would mean that the input got as far as the route's own rules.
    const wrong = await wrongAnswers(route, false, (status) => [400, 401, 413].includes(status));
    stored = await everythingStored(world);
    expect(wrong).toEqual([]);
    expect(stored).toEqual(before);
  });
});

describe('the oddest input that the contract allows causes no failure', () => {
  test.each(routes)('%s', async (_, route) => {
    expect(await wrongAnswers(route, true, (status) => status >= 200 && status < 500)).toEqual([]);
  });
});
