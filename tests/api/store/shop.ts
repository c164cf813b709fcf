import { sum, times } from '@island-ride/core/money';

const HONEY = { name: 'Nevis honey', category: 'Pantry', price: '28.50', stock: 10 };
export const CALLER = { fullName: 'Eunice Hanley', phone: '465-2521' };

/** The operator's side of the store, with shortcuts for what most tests need. */
export async function openShop(world) {
  const operator = await world.operator();
  const { products, orders } = operator.api.store.console;
  return {
    operator,
    products,
    orders,
    add: (fields) => products.create({ ...HONEY, ...fields }),
    stockOf: async ({ id }) => (await products.get({ id })).stock,
    async moveThrough({ id }, ...statuses) {
      for (const status of statuses) await orders.move({ id, status });
    },
  };
}

/** A pickup order, paid in cash, for pairs of product and quantity. */
export function orderOf(...pairs) {
  return {
    lines: pairs.map(([{ id }, qty]) => ({ productId: id, qty })),
    fulfilment: 'pickup',
    paymentMethod: 'cash',
    total: sum(pairs.map(([{ price }, qty]) => times(price, qty))),
  };
}

export function buy(person, ...pairs) {
  return person.api.store.orders.place(orderOf(...pairs));
}

export function csvFile(...lines) {
  return new File([lines.join('\n')], 'products.csv', { type: 'text/csv' });
}
