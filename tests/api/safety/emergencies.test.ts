import { HOUR, iso, later, MINUTE, SECOND } from '@island-ride/core/time';
import { expect } from 'vitest';
import { mailedTo, toldTo } from '../../support/people';
import { AIRPORT, FRIGATE_BAY, PORT_ZANTE } from '../../support/places';
import { rideAt } from '../../support/rides';
import { many, outcome, test } from '../../support/test';

const pointOf = ({ lat, lon }) => ({ lat, lon });
const openFor = async ({ api }) => (await api.safety.emergencies.list({ open: true })).items;

test('an alert reaches every operator once, stays until dealt with, and tells the other side nothing', async ({
  world,
}) => {
  const { rider, driver, ride, id } = await rideAt(world, 'in_progress');
  const [onPhone, onLaptop] = [await world.operator(), await world.newOperator()];
  await onPhone.api.accounts.setPushToken({ pushToken: 'ExponentPushToken[office]' });
  const desk = await world.socket(onLaptop, ['operator']);
  const toldBefore = await toldTo(driver);
  const raise = (idempotencyKey) =>
    rider.api.safety.emergencies.raise({ id, position: AIRPORT }, { context: { idempotencyKey } });

  await Promise.all(many(4, (index) => raise(`press-${index % 2}`)));
  await world.pass(SECOND);
  const title = `Emergency on ride ${ride.reference}`;
  expect(world.push.sent).toMatchObject([{ title, channel: 'emergencies' }]);
  expect(mailedTo(world, onLaptop)).toEqual([title]);
  expect(await desk.next('changed')).toMatchObject({ topic: 'safety' });
  expect(await toldTo(driver)).toEqual(toldBefore);

  await world.pass(HOUR);
  const open = await openFor(onLaptop);
  expect(open).toMatchObject([
    {
      raisedBy: 'rider',
      rider: { phone: rider.phone },
      driver: { phone: driver.phone, vehiclePlate: 'TA 482' },
      whereabouts: { ...pointOf(AIRPORT), source: 'phone' },
    },
  ]);

  await onLaptop.api.safety.emergencies.resolve({ id: open[0].id, outcome: 'Police came' });
  await onPhone.api.safety.emergencies.resolve({ id: open[0].id, outcome: 'Too late' });
  const { items } = await onPhone.api.safety.emergencies.list({ open: false });
  expect(items).toMatchObject([{ outcome: 'Police came' }]);
  expect((await onPhone.api.audit.list({ search: 'emergency' })).items).toHaveLength(1);

  await raise('press-0');
  expect(await openFor(onPhone)).toEqual([]);
  await raise('a new press');
  expect(await openFor(onPhone)).toHaveLength(1);
});

test("without a phone's position the office gets the best that is known, until the phone has one", async ({
  world,
}) => {
  const driver = await world.driver({ at: AIRPORT });
  const { rider, id } = await rideAt(world, 'accepted', { driver });
  const operator = await world.operator();
  const seen = async () => (await openFor(operator)).map(({ whereabouts }) => whereabouts);
  const inTaxi = { ...pointOf(AIRPORT), source: 'taxi' };

  await driver.api.safety.emergencies.raise({ id });
  await rider.api.safety.emergencies.raise({ id });
  expect(await seen()).toEqual([{ ...pointOf(PORT_ZANTE), source: 'pickup' }, inTaxi]);

  await rider.api.safety.emergencies.raise({ id, position: FRIGATE_BAY });
  await rider.api.safety.emergencies.raise({ id });
  expect(await seen()).toEqual([{ ...pointOf(FRIGATE_BAY), source: 'phone' }, inTaxi]);
});

test('an alert that arrives after the ride keeps its own time, but never one in the future', async ({
  world,
}) => {
  const { rider, driver, id } = await rideAt(world, 'completed');
  const pressedAt = iso(world.clock.now());
  await world.pass(10 * MINUTE);
  await rider.api.safety.emergencies.raise({ id, at: pressedAt });
  await driver.api.safety.emergencies.raise({ id, at: iso(later(pressedAt, HOUR)) });
  const times = (await openFor(await world.operator())).map(({ raisedAt }) => raisedAt);
  expect(times).toEqual([iso(world.clock.now()), pressedAt]);
});

test('no alarm goes to an operator who is in that taxi', async ({ world }) => {
  const aboard = await world.newOperator();
  const { driver, id } = await rideAt(world, 'in_progress', { rider: aboard });
  await driver.api.safety.emergencies.raise({ id });

  const [alert] = await openFor(await world.operator());
  expect(await openFor(aboard)).toEqual([]);
  expect((await toldTo(aboard)).join()).not.toContain('Emergency');
  expect(await outcome(aboard.api.safety.emergencies.resolve({ id: alert.id }))).toBe('NOT_FOUND');
});
