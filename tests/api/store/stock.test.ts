import fc from 'fast-check';
import { expect } from 'vitest';
import { outcome, test } from '../../support/test';
import { buy, CALLER, csvFile, openShop, orderOf } from './shop';

test('200 orders at once for a stock of 20 sell exactly 20', async ({ world }) => {
  const shop = await openShop(world);
  const honey = await shop.add({ stock: 20 });
  const riders = await Promise.all(Array.from({ length: 25 }, () => world.rider()));

  const codes = await Promise.all(
    Array.from({ length: 200 }, (_, turn) => outcome(buy(riders[turn % 25], [honey, 1]))),
  );

  expect(codes.filter((code) => code === 'OK')).toHaveLength(20);
  expect(codes.filter((code) => code === 'NOT_ENOUGH_STOCK')).toHaveLength(180);
  expect(await shop.stockOf(honey)).toBe(0);
  expect((await shop.orders.list({ limit: 100 })).items).toHaveLength(20);
});

test('the same order sent five times at once is placed once', async ({ world }) => {
  const [shop, rider] = [await openShop(world), await world.rider()];
  const honey = await shop.add({ stock: 2 });
  const send = () =>
    rider.api.store.orders.place(orderOf([honey, 2]), { context: { idempotencyKey: 'tap' } });

  const orders = await Promise.all(Array.from({ length: 5 }, send));

  expect(new Set(orders.map(({ id }) => id)).size).toBe(1);
  expect(await shop.stockOf(honey)).toBe(0);
});

/** Little enough to run out in whatever order the deeds arrive. */
const STOCK = 30;

const anyDeed = fc.record({
  kind: fc.constantFrom('place', 'take', 'edit', 'edit', 'cancel', 'callOff', 'prepare', 'import'),
  pick: fc.nat(999),
  lines: fc.array(fc.tuple(fc.nat(3), fc.integer({ min: 1, max: 6 })), {
    minLength: 1,
    maxLength: 4,
  }),
});

test.for([1, 2])(
  'stock adds up after concurrent mix %i, with no deadlock',
  async (seed, { world }) => {
    const shop = await openShop(world);
    const products = await Promise.all(
      [0, 1, 2, 3].map((n) => shop.add({ name: `Jar ${n}`, stock: STOCK })),
    );
    const riders = await Promise.all([0, 1, 2].map(() => world.rider()));
    const orders = [await buy(riders[0], [products[0], 1])];

    async function carryOut({ kind, pick, lines }) {
      const request = orderOf(...lines.map(([product, qty]) => [products[product], qty]));
      const { id, userId } = orders.at(-1 - (pick % Math.min(8, orders.length)));
      const owner = riders.find((rider) => rider.id === userId) ?? riders[0];
      if (kind === 'place') orders.push(await riders[pick % 3].api.store.orders.place(request));
      if (kind === 'take') orders.push(await shop.orders.take({ ...request, caller: CALLER }));
      if (kind === 'edit') await shop.orders.edit({ id, ...request });
      if (kind === 'cancel') await owner.api.store.orders.cancel({ id });
      if (kind === 'callOff') await shop.orders.delete({ id });
      if (kind === 'prepare') await shop.orders.move({ id, status: 'preparing' });
      if (kind === 'import') {
        const file = csvFile('Name,Description', `Jar 3,Batch ${pick}`, `Jar 0,Batch ${pick}`);
        const { fingerprint } = await shop.products.previewImport({ file });
        await shop.products.import({ file, fingerprint });
      }
    }

    const codes = [];
    for (const wave of fc.sample(fc.array(anyDeed, { minLength: 24, maxLength: 24 }), {
      seed,
      numRuns: 8,
    })) {
      codes.push(...(await Promise.all(wave.map((deed) => outcome(carryOut(deed))))));

      const stored = await world.db.selectFrom('orders').selectAll().execute();
      const held = stored.flatMap(({ status, lines }) => (status === 'cancelled' ? [] : lines));
      for (const { id, stock, sold } of await world.db
        .selectFrom('products')
        .selectAll()
        .execute()) {
        const ordered = held.reduce((all, line) => all + (line.productId === id ? line.qty : 0), 0);
        expect({ stock, sold }).toEqual({ stock: STOCK - ordered, sold: ordered });
      }
    }
    expect(codes).not.toContain('INTERNAL');
    expect(codes).toContain('NOT_ENOUGH_STOCK');
    expect(codes.filter((code) => code === 'OK').length).toBeGreaterThan(40);
  },
);
