import { times } from '@island-ride/core/money';
import { PORT_ZANTE } from './places';

/** Thursday 14 January at 09:00 on the islands, three days after a world begins. */
export const THURSDAY = '2027-01-14T13:00:00.000Z';

/** A tour with one slot. `book` books it for somebody, and `office` is an operator's tour routes. */
export async function scheduleTour(world, { startsAt = THURSDAY, capacity = 10, ...fields } = {}) {
  const office = (await world.operator()).api.tours;
  const tour = await office.console.create({
    title: 'Catamaran sail',
    description: 'Down the peninsula and back.',
    island: 'St Kitts',
    meetLat: PORT_ZANTE.lat,
    meetLon: PORT_ZANTE.lon,
    meetAddress: 'The marina gate',
    durationMin: 180,
    pricePerPerson: '100.10',
    ...fields,
  });
  const slot = await office.slots.add({ id: tour.id, startsAt, capacity });
  return {
    tour,
    slot,
    office,
    bySlot: { id: tour.id, slotId: slot.id },
    seatsTaken: async () => (await office.guests.list({ id: slot.id })).slot.seatsTaken,
    book: (person, { people = 1, idempotencyKey, ...rest } = {}) =>
      person.api.tours.bookings.create(
        {
          slotId: slot.id,
          people,
          paymentMethod: 'cash',
          total: times(tour.pricePerPerson, people),
          ...rest,
        },
        { context: { idempotencyKey } },
      ),
  };
}
