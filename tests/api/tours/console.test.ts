import { change } from '@island-ride/server/change';
import {
  cancelSlotsIn,
  countTourRefundsDue,
  listSlotsIn,
} from '@island-ride/server/features/tours/index';
import { expect, vi } from 'vitest';
import { CHARLESTOWN, FRIGATE_BAY, OPEN_SEA } from '../../support/places';
import { outcome, test } from '../../support/test';
import { scheduleTour, THURSDAY } from '../../support/tours';

const meetingAt = ({ lat, lon, address }) => ({ meetLat: lat, meetLon: lon, meetAddress: address });
const ON_NEVIS = { title: 'Sugar mills', island: 'Nevis', ...meetingAt(CHARLESTOWN) };
const latestNotice = async ({ api }) => (await api.notifications.list({})).items[0];

test('visitors see active tours by island, each with its next slot that has a seat', async ({
  world,
}) => {
  const { tour, office, book } = await scheduleTour(world, { capacity: 1 });
  await office.slots.add({ id: tour.id, startsAt: '2027-01-15T13:00:00Z', capacity: 1 });
  await book(await world.rider());
  await scheduleTour(world, ON_NEVIS);
  const hidden = await scheduleTour(world, { active: false });
  const { tours } = world.visitor;

  expect((await tours.list({})).items).toMatchObject([
    { title: 'Sugar mills', nextStartsAt: THURSDAY },
    { title: 'Catamaran sail', nextStartsAt: '2027-01-15T13:00:00.000Z' },
  ]);
  expect((await tours.list({ island: 'Nevis' })).items).toMatchObject([{ title: 'Sugar mills' }]);
  expect((await tours.get({ id: tour.id })).slots).toMatchObject([
    { seatsLeft: 0 },
    { seatsLeft: 1 },
  ]);
  expect(await outcome(tours.get({ id: hidden.tour.id }))).toBe('NOT_FOUND');
});

test('a series skips the past and slots that exist, and all of it can be paged through', async ({
  world,
}) => {
  const {
    tour: { id },
    office,
  } = await scheduleTour(world, { startsAt: '2027-01-13T13:00:00Z' });
  const series = {
    id,
    weekdays: [1, 3, 5],
    time: '09:00',
    firstDay: '2027-01-11',
    lastDay: '2027-06-30',
    capacity: 8,
  };
  expect(await office.slots.addSeries(series)).toEqual({ added: 72, skipped: 1 });
  expect(await outcome(office.slots.addSeries({ ...series, weekdays: [] }))).toBe('SERIES_EMPTY');
  expect(await outcome(office.slots.addSeries({ ...series, lastDay: '2999-01-01' }))).toBe(
    'SERIES_TOO_LONG',
  );

  const first = await office.slots.ofTour({ id, limit: 50 });
  const rest = await office.slots.ofTour({ id, limit: 50, cursor: first.nextCursor });
  const starts = [...first.items, ...rest.items].map(({ startsAt }) => startsAt);
  expect([new Set(starts).size, starts.at(-1), rest.nextCursor]).toEqual([
    73,
    '2027-06-30T13:00:00.000Z',
    null,
  ]);
  expect((await world.visitor.tours.get({ id })).hasLaterSlots).toBe(true);
  expect((await world.visitor.tours.get({ id, from: '2027-06-28' })).slots).toHaveLength(2);
});

test('a moved slot tells its guests, who may then cancel until it starts', async ({ world }) => {
  const { office, bySlot, book } = await scheduleTour(world);
  const twin = await office.slots.add({
    id: bySlot.id,
    startsAt: '2027-01-20T13:00:00Z',
    capacity: 1,
  });
  const rider = await world.rider();
  const { id } = await book(rider, { people: 3 });
  const edit = (fields) => outcome(office.slots.edit({ ...bySlot, ...fields }));

  expect(await edit({ capacity: 2 })).toBe('CAPACITY_BELOW_SEATS_TAKEN');
  expect(await edit({ startsAt: twin.startsAt })).toBe('SLOT_EXISTS');
  expect(await edit({ startsAt: '2027-01-11T13:00:00Z' })).toBe('SLOT_IN_PAST');
  expect(await edit({ capacity: 3, startsAt: THURSDAY })).toBe('OK');
  expect((await latestNotice(rider)).title).toBe('Your tour is booked');

  await edit({ startsAt: '2027-01-11T15:30:00-04:00' });
  expect((await latestNotice(rider)).body).toContain('Mon 11 Jan, 15:30');
  expect((await rider.api.tours.bookings.cancel({ id })).status).toBe('cancelled');
});

test('cancelling a slot leaves a refund due until it is recorded', async ({ world }) => {
  const { office, bySlot, book } = await scheduleTour(world);
  const rider = await world.rider();
  const unpaid = await book(await world.rider());
  const { id } = await book(rider);
  const record = (payment) => outcome(office.guests.recordPayment(payment));
  await record({ id, paymentState: 'paid', paymentMethod: 'card' });
  expect(await record({ id, paymentState: 'refunded' })).toBe('NO_TOUR_REFUND_DUE');

  await office.slots.delete({ ...bySlot, reason: 'High seas' });

  expect((await latestNotice(rider)).body).toMatch(/We owe you EC\$100\.10\. High seas$/);
  expect((await office.guests.find({ refundDue: true })).items).toMatchObject([
    { id, paymentMethod: 'card' },
  ]);
  expect(await record({ id: unpaid.id, paymentState: 'paid' })).toBe('TOUR_BOOKING_CANCELLED');
  expect(await outcome(book(rider))).toBe('SLOT_WITHDRAWN');
  expect(await countTourRefundsDue(world.db)).toBe(1);
  await record({ id, paymentState: 'refunded' });
  expect(await countTourRefundsDue(world.db)).toBe(0);
});

test('an edit keeps the price that guests agreed to, and tells them of a new meeting point', async ({
  world,
}) => {
  const { tour, office, book } = await scheduleTour(world);
  const rider = await world.rider();
  const { id } = await book(rider);
  const edit = (fields) => outcome(office.console.edit({ id: tour.id, ...fields }));

  expect(await edit(meetingAt(OPEN_SEA))).toBe('OFF_ISLAND');
  expect(await edit(meetingAt(CHARLESTOWN))).toBe('MEETING_POINT_ELSEWHERE');
  await edit({ pricePerPerson: '150', meetLat: FRIGATE_BAY.lat, meetLon: FRIGATE_BAY.lon });

  expect((await rider.api.tours.bookings.get({ id })).total).toBe('100.10');
  expect((await latestNotice(rider)).body).toContain('Frigate Bay');
  const [entry] = (await (await world.operator()).api.audit.list({})).items;
  expect(entry.changes).toContainEqual({ field: 'pricePerPerson', from: '100.10', to: '150.00' });
});

test('a tour that was never booked is deleted, and one that was is retired', async ({ world }) => {
  const unbooked = await scheduleTour(world, ON_NEVIS);
  const { tour, office, book, seatsTaken } = await scheduleTour(world);
  await book(await world.rider());

  for (const { id } of [unbooked.tour, tour]) await office.console.delete({ id });

  expect((await world.visitor.tours.list({})).items).toEqual([]);
  expect((await office.console.list({})).items).toEqual([]);
  expect((await office.console.list({ retired: true })).items).toMatchObject([{ id: tour.id }]);
  expect(await seatsTaken()).toBe(1);
  expect(await office.console.edit({ id: tour.id, active: true })).toEqual(tour);
});

test('a booking is found as people say it, and a name stays text in the exported list', async ({
  world,
}) => {
  const { slot, office, book } = await scheduleTour(world);
  const { id } = await book(await world.rider({ fullName: 'Ann Liburd', phone: '4652521' }));
  await book(await world.rider({ fullName: '=1+1' }));

  for (const search of ['T1001', 't 1001', '1001', 'liburd ann', '465-2521', '(869) 465 2521']) {
    expect((await office.guests.find({ search })).items, search).toMatchObject([{ id }]);
  }
  const file = await office.guests.export({ id: slot.id });
  expect(file.name).toBe('guests-2027-01-14-0900.csv');
  expect(await file.text()).toMatch(
    /T1001,Ann Liburd,.+,1,100\.10,Cash,Not paid yet,.+,2027-01-14 09:00/,
  );
  expect(await file.text()).toMatch(/T1002,"?[^=",]=1\+1/);
});

test("a storm cancels only its islands' slots in its period, and tells the features above", async ({
  world,
}) => {
  const { slot, book } = await scheduleTour(world, ON_NEVIS);
  await scheduleTour(world, { ...ON_NEVIS, startsAt: '2027-01-15T00:00:00Z' });
  await scheduleTour(world);
  const { id } = await book(await world.rider());
  const period = { islands: ['Nevis'], startsAt: THURSDAY, endsAt: '2027-01-15T00:00:00Z' };
  const preview = () => listSlotsIn({ db: world.db, now: world.clock.now() }, period);
  const onPlansChanged = vi.fn();
  expect(await preview()).toMatchObject([{ id: slot.id, seatsTaken: 1 }]);

  await change(world.services, (tx) => cancelSlotsIn(tx, { onPlansChanged }, period, 'Storm'));

  expect(onPlansChanged.mock.lastCall[1]).toMatchObject([
    { id, status: 'cancelled', cancelReason: 'Storm' },
  ]);
  expect(await preview()).toEqual([]);
});
