import { rideAt } from '../../support/rides';
import { launch, newPhone, startWorld } from '../support/phone';
import { serverSays } from './driving';

test('an unpaid EC$41.00 stays in view, US$20 gives EC$13.00 change, and it joins the earnings', async () => {
  const world = await startWorld();
  const { driver } = await rideAt(world, 'completed');
  await world.db.updateTable('rides').set({ fare_final_cents: 4100 }).execute();
  const phone = newPhone(world, { person: driver });
  await launch(phone);

  await phone.tap(/^Frigate Bay, EC\$41\.00, .*Not paid yet$/);
  await phone.sees('US$15.19');
  await phone.tap('US$20');
  await phone.sees('EC$13.00');
  await phone.tap('Other');
  await phone.type('Amount handed over', '14,5');
  await phone.sees('Still owed');
  await phone.sees('EC$1.85');

  await phone.tap('Cash received');
  await phone.tap('5 stars');
  await phone.tap('Submit');
  await phone.tap('Earnings, EC$41.00 today · 1 trip');
  await phone.stopsSeeing('Waiting for payment');
  await phone.tap(/^Frigate Bay, EC\$41\.00, .*Cash$/);
  expect(await phone.sees('Your rating of the rider')).toBeOnTheScreen();
});

test('a failed card is settled in cash, with no signal', async () => {
  const world = await startWorld();
  const { rider, driver, id } = await rideAt(world, 'in_progress', { paymentMethod: 'card' });
  const phone = newPhone(world, { person: driver });
  await launch(phone);
  await phone.sees('Drive to Frigate Bay');

  phone.line.cut();
  await phone.tap('Complete');
  await phone.tap('Card failed');
  await phone.tap('Cash received');
  await phone.sees('Paid in cash');
  await phone.tap('Done');
  await phone.sees('Waiting for signal');
  expect(phone.screen.queryByText('Back to the trip')).toBeNull();
  phone.line.restore();

  await serverSays(() => rider.api.rides.get({ id }), {
    paymentMethod: 'cash',
    paymentState: 'paid',
  });
});
