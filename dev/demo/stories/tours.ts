import { times } from '@island-ride/core/money';
import { earlier, islandDay, MINUTE } from '@island-ride/core/time';
import type { Person } from '../../server/people';
import { HISTORY_DAYS, pick, type Stage, type Story } from '../story';
import { addDemoTours, topUpDemoSlots } from '../tours';

/** Books the first slot from a day on. The party turns up and pays, if that is in the past. */
async function bookTour(stage: Stage, guest: Person, turn: number, from: number): Promise<void> {
  const { tours } = guest.api;
  const { slots, pricePerPerson } = await tours.get({
    id: pick((await tours.list({})).items, turn).id,
    from: islandDay(stage.day(from, '12:00')),
  });
  const slot = pick(slots, 0);
  const people = pick([2, 1, 4, 2, 3], turn);
  const { id } = await tours.bookings.create({
    slotId: slot.id,
    people,
    paymentMethod: guest.defaultPayment,
    total: times(pricePerPerson, people),
  });

  const { guests } = stage.operator.api.tours;
  stage.at(earlier(slot.startsAt, 10 * MINUTE), async () => {
    await guests.checkIn({ id, checkedIn: true });
    await guests.recordPayment({ id, paymentState: 'paid' });
  });
}

export const tours: Story = async (stage) => {
  const { at, day, operator, rider, customers } = stage;
  await addDemoTours(operator.api);
  await topUpDemoSlots(operator.api, stage.now());

  for (let ago = HISTORY_DAYS; ago > 1; ago -= 1) {
    at(day(-ago, '19:20'), () => bookTour(stage, pick(customers, ago), ago, 1 - ago));
  }
  at(day(-9, '21:00'), () => bookTour(stage, rider, 1, -6));
  at(day(-2, '21:00'), () => bookTour(stage, rider, 0, 3));
  // One coming slot has a guest list worth looking at.
  for (const guest of customers) at(day(-1, '19:30'), () => bookTour(stage, guest, 0, 1));
};
