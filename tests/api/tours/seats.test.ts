import { HOUR, iso, later } from '@island-ride/core/time';
import fc from 'fast-check';
import { expect } from 'vitest';
import { many, outcome, test } from '../../support/test';
import { scheduleTour, THURSDAY } from '../../support/tours';

const atOnce = (count, make) => Promise.all(many(count, make));

test.for([
  { attempts: 200, people: 25, capacity: 20 },
  { attempts: 50, people: 50, capacity: 5 },
])(
  '$attempts bookings at once for $capacity seats sell exactly that many',
  async ({ attempts, people, capacity }, { world }) => {
    const { book, seatsTaken } = await scheduleTour(world, { capacity });
    const riders = await atOnce(people, () => world.rider());

    const answers = await atOnce(attempts, (index) =>
      book(riders[index % people]).then(
        ({ status }) => status,
        ({ message }) => message,
      ),
    );

    expect(answers.toSorted()).toEqual([
      ...Array(attempts - capacity).fill('Slot just filled'),
      ...Array(capacity).fill('confirmed'),
    ]);
    expect(await seatsTaken()).toBe(capacity);
    expect(await world.db.selectFrom('notifications').select('id').execute()).toHaveLength(
      capacity,
    );
  },
);

test('seats, refunds and notices add up after concurrent mixes of bookings, edits and cancellations', async ({
  world,
}) => {
  const riders = await atOnce(12, () => world.rider());
  const step = fc.record({
    deed: fc.constantFrom('book', 'book', 'book', 'cancel', 'drop', 'pay', 'resize', 'move'),
    n: fc.nat(1000),
  });
  const mixes = fc.sample(fc.array(step, { minLength: 60, maxLength: 60 }), {
    seed: 3,
    numRuns: 5,
    unbiased: true,
  });

  for (const mix of mixes) {
    const { office, bySlot, book, seatsTaken } = await scheduleTour(world, { capacity: 20 });
    const made = [await book(riders[0])];
    const some = (n) => made[n % made.length];
    const deeds = {
      book: async (n) => made.push(await book(riders[n % 12], { people: 1 + (n % 3) })),
      cancel: (n) =>
        riders
          .find(({ id }) => id === some(n).userId)
          .api.tours.bookings.cancel({ id: some(n).id }),
      drop: (n) => office.guests.cancel({ id: some(n).id }),
      pay: (n) => office.guests.recordPayment({ id: some(n).id, paymentState: 'paid' }),
      resize: (n) => office.slots.edit({ ...bySlot, capacity: 5 + (n % 40) }),
      move: (n) => office.slots.edit({ ...bySlot, startsAt: iso(later(THURSDAY, n * HOUR)) }),
      callOff: () => office.slots.delete(bySlot),
    };
    const atOnce = async (steps) =>
      expect(await Promise.all(steps.map(({ deed, n }) => outcome(deeds[deed](n))))).not.toContain(
        'INTERNAL',
      );
    const stored = () =>
      world.db
        .selectFrom('tour_bookings')
        .selectAll()
        .where('slot_id', '=', bySlot.slotId)
        .execute();

    for (const start of [0, 20]) {
      await atOnce(mix.slice(start, start + 20));
      const open = (await stored()).filter(({ status }) => status === 'confirmed');
      expect(await seatsTaken()).toBe(open.reduce((seats, { people }) => seats + people, 0));
    }
    await atOnce(mix.slice(40).toSpliced(8, 0, { deed: 'callOff' }));

    const ended = await stored();
    expect(await seatsTaken()).toBe(0);
    expect(ended.map(({ status }) => status)).toEqual(made.map(() => 'cancelled'));
    expect(ended.map(({ payment_state }) => payment_state)).not.toContain('paid');
    const told = await world.db
      .selectFrom('notifications')
      .select('id')
      .where('title', '=', 'Your tour is cancelled')
      .where(
        'target_id',
        'in',
        ended.map(({ id }) => id),
      )
      .execute();
    expect(told).toHaveLength(made.length);
  }
});

test('an account holds at most 10 open bookings, even when it asks for more at once', async ({
  world,
}) => {
  const { book, seatsTaken } = await scheduleTour(world, { capacity: 50 });
  const rider = await world.rider();
  const outcomes = await atOnce(14, () => outcome(book(rider)));
  expect(outcomes.filter((code) => code === 'TOO_MANY_TOUR_BOOKINGS')).toHaveLength(4);
  expect(await seatsTaken()).toBe(10);
});

test('a booking that is sent again takes the last seat once', async ({ world }) => {
  const { book, seatsTaken } = await scheduleTour(world, { capacity: 1 });
  const rider = await world.rider();
  const [first, ...repeats] = await atOnce(3, () => book(rider, { idempotencyKey: 'tap' }));
  expect(repeats).toEqual([first, first]);
  expect(await seatsTaken()).toBe(1);
});
