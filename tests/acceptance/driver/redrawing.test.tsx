import { waitFor } from '@testing-library/react-native';
import { rideAt } from '../../support/rides';
import { carOn } from '../rides/steps';
import { launch, newPhone, startWorld } from '../support/phone';
import { drive, ROAD, ROAD_END } from './driving';

/**
 * An element gets new props whenever it is drawn. The app's first reads may still be drawing it, so
 * this drives on until one fix has moved the car and left the controls alone.
 */
async function expectFixToLeaveAlone(world, phone, labels) {
  const drawn = () => labels.map((label) => phone.screen.getByLabelText(label).props);
  let redrawn;
  for (const point of ROAD.slice(0, 20)) {
    const before = drawn();
    await drive(world, phone, [point]);
    await waitFor(() => expect(carOn(phone).lat).toBeCloseTo(point.lat, 4));
    redrawn = labels.filter((_, index) => drawn()[index] !== before[index]);
    if (redrawn.length === 0) break;
  }
  expect(redrawn).toEqual([]);
}

test("a driver's own fix moves the car on Driver home, and does not redraw the sheet", async () => {
  const world = await startWorld();
  const phone = newPhone(world, { person: await world.driver() });
  await launch(phone);
  await phone.sees('You are online');

  await expectFixToLeaveAlone(world, phone, [/^Earnings/, 'Go offline']);
});

test('on a trip it moves the car and the minutes to go, and does not redraw the sheet', async () => {
  const world = await startWorld();
  const { driver } = await rideAt(world, 'in_progress', { dropoff: ROAD_END });
  const phone = newPhone(world, { person: driver });
  await launch(phone);
  await phone.sees(/\b6 min to go/);

  await expectFixToLeaveAlone(world, phone, ['Navigate', 'Complete']);
  await drive(world, phone, [ROAD.at(-5)]);
  await phone.sees(/\b1 min to go/);
});

test('under another screen the car keeps its place and its heading, but does not glide', async () => {
  const world = await startWorld();
  const phone = newPhone(world, { person: await world.driver({ at: ROAD[9] }), at: ROAD[9] });
  const hidden = { includeHiddenElements: true };
  const marker = () => phone.screen.getByTestId('marker', hidden).props;
  await launch(phone);
  const drawing = await phone.screen.findByLabelText('Taxi');

  await phone.tap(/^Earnings/);
  await drive(world, phone, [ROAD[0]]);
  await waitFor(() => expect(marker().point.lat).toBeCloseTo(ROAD[0].lat, 4));
  expect(marker().glides).toBe(false);

  await phone.tap('Back');
  await waitFor(() => expect(marker().glides).toBe(true));
  // A car that was mounted anew would point north.
  expect(phone.screen.getByLabelText('Taxi') === drawing).toBe(true);
});
