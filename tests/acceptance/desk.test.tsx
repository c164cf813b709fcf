import { DAY, HOUR, iso, later, MINUTE } from '@island-ride/core/time';
import { act, waitFor } from '@testing-library/react-native';
import { bookForCaller } from '../support/desk';
import { northOf, PORT_ZANTE } from '../support/places';
import { bookAhead, offersTo } from '../support/rides';
import { launch, newPhone, startWorld } from './support/phone';

test('Dispatch desk: a caller gets the chosen driver, and the stuck ride is settled', async () => {
  const world = await startWorld();
  await world.driver();
  const chosen = await world.driver({ at: northOf(PORT_ZANTE, 2000), vehiclePlate: 'T 77' });
  const desk = newPhone(world, { person: await world.operator() });
  await launch(desk);
  await desk.tap(/^Console/);
  await desk.tap(/^Dispatch desk/);
  await desk.sees('Free: 2');
  expect(desk.screen.getAllByTestId('map').at(-1).props.dots).toHaveLength(2);

  await desk.tap('Book for a caller');
  await desk.type('Caller’s phone', '465 2521');
  await desk.type('Caller’s name', 'Ivy Pemberton');
  await desk.type('Pickup', 'port zante');
  await desk.tap(/^Port Zante,/);
  await desk.type('Drop-off', 'frigate bay');
  await desk.tap(/^Frigate Bay,/);
  await desk.tap(/^Book the ride · EC\$/);
  await desk.tap('Offer to T 77');
  await desk.sees(/^Waiting for an answer from .* T 77/);
  const [id] = await offersTo(world, chosen);
  expect((await chosen.api.rides.accept({ id })).rider.phone).toBe('+18694652521');
  await desk.sees('T 77');
  await desk.sees('4 min');

  await act(() => world.pass(5 * MINUTE));
  await desk.sees('Driver has no signal');
  await desk.tap('Complete at the estimate');
  await desk.type('Reason', 'The phone died');
  await desk.tap('Complete at the estimate');
  await desk.tap('Record the payment');
  await desk.tap('Record the payment');
  await desk.sees('Paid');
});

test('a known number fills in the caller, and correcting it takes them out again', async () => {
  const world = await startWorld();
  await bookForCaller(world, { note: 'Yellow house' });
  const desk = newPhone(world, { person: await world.operator() });
  const fields = () =>
    ['Caller’s name', 'Pickup', 'Drop-off', 'Note for the driver'].map(
      (label) => desk.screen.getAllByLabelText(label)[0].props.value,
    );
  await launch(desk);
  await desk.tap(/^Console/);
  await desk.tap(/^Book for a caller/);

  await desk.type('Caller’s phone', '4652521');
  await desk.sees(/^They already have ride R1001/);
  await waitFor(() =>
    expect(fields()).toEqual(['Ivy Pemberton', 'Port Zante', 'Frigate Bay', 'Yellow house']),
  );
  await desk.type('Caller’s phone', '4652522');
  await waitFor(() => expect(fields()).toEqual(['', '', '', '']));

  await desk.type('Caller’s phone', '4652521');
  await desk.tap('Swap the ends');
  await waitFor(() => expect(fields()).toEqual(['Ivy Pemberton', 'Frigate Bay', 'Port Zante', '']));
});

test('Storm switch: the island closes after a preview, everyone is told, and it reopens', async () => {
  const world = await startWorld();
  const person = await world.rider();
  const { id } = await bookAhead(world, person, 3 * HOUR);
  await bookAhead(world, person, 3 * DAY);
  await bookForCaller(world, { pickupAt: iso(later(world.clock.now(), 4 * HOUR)) });
  const desk = newPhone(world, { person: await world.operator() });
  const rider = newPhone(world, { person });
  const visitor = newPhone(world);
  await launch(desk, rider, visitor);

  await desk.tap(/^Console/);
  await desk.tap(/^Storm switch/);
  await desk.tap('Close an island');
  await desk.tap('St Kitts');
  await desk.type('Message for everyone', 'Hurricane warning');
  await desk.tap('See what it cancels');
  await desk.sees(/^R1001/);
  expect(desk.screen.queryByText(/^R1002/)).toBeNull();
  expect((await person.api.rides.get({ id })).status).toBe('scheduled');
  await desk.tap('Close and cancel');

  await rider.sees(/^St Kitts: closed until Tue 12 Jan/);
  await desk.sees('+1 869 465 2521');
  expect((await person.api.rides.get({ id })).status).toBe('cancelled');
  await desk.tap('I have told them');
  await desk.stopsSeeing('Callers to phone');
  await visitor.tap(/^Look around/);
  await visitor.sees('Hurricane warning');

  await waitFor(() =>
    expect(rider.ports.storage.items.get('cache')).toContain('"message":"Hurricane'),
  );
  rider.line.cut();
  await launch(desk, rider);
  await rider.sees(/^St Kitts: closed until/);

  await desk.tap(/^Console/);
  await desk.tap(/^Storm switch/);
  await desk.tap('Reopen now');
  await desk.tap('Reopen now');
  await desk.sees('Both islands are open');
  await desk.stopsSeeing('Hurricane warning');
});
