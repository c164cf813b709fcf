import { change } from '@island-ride/server/change';
import {
  eraseOrders,
  newOrders,
  orderRefundsDue,
  ordersBlockingDeletion,
  exportOrders,
} from '@island-ride/server/features/store/index';
import { expect } from 'vitest';
import { toldTo } from '../../support/people';
import { outcome, test } from '../../support/test';
import { buy, CALLER, openShop, orderOf } from './shop';

test('a delivery goes through each step in turn, and its customer hears of each once', async ({
  world,
}) => {
  const [shop, rider] = [await openShop(world), await world.rider()];
  const honey = await shop.add();
  const request = { ...orderOf([honey, 2]), fulfilment: 'delivery', total: '72.00' };
  const place = (fields) => rider.api.store.orders.place({ ...request, ...fields });
  expect(await outcome(place({ address: '  ' }))).toBe('ADDRESS_REQUIRED');

  const order = await place({ address: 'Yellow house, Cayon' });
  const { id } = order;
  expect(order).toMatchObject({ reference: 'S1001', subtotal: '57.00', deliveryFee: '15.00' });
  expect(await outcome(shop.orders.move({ id, status: 'ready' }))).toBe('WRONG_ORDER_STATUS');
  await shop.moveThrough(order, 'preparing', 'preparing');
  expect(await outcome(rider.api.store.orders.cancel({ id }))).toBe('WRONG_ORDER_STATUS');
  await shop.moveThrough(order, 'ready', 'out_for_delivery', 'completed');
  expect(await outcome(shop.orders.move({ id, status: 'cancelled' }))).toBe('WRONG_ORDER_STATUS');

  expect((await shop.orders.list({ only: 'unsettled' })).items).toMatchObject([{ id }]);
  await shop.orders.recordPayment({ id, paymentState: 'paid', paymentMethod: 'card' });
  expect((await shop.orders.list({ only: 'unsettled' })).items).toEqual([]);
  expect(await rider.api.store.orders.get({ id })).toMatchObject({ paymentMethod: 'card' });
  expect(await toldTo(rider)).toEqual([
    'We have your order',
    'Your order is being prepared',
    'Your order is ready',
    'Your order is on its way',
    'Your order is complete',
    'Payment received',
  ]);

  const pickup = await buy(rider, [honey, 1]);
  await shop.moveThrough(pickup, 'preparing', 'ready');
  expect(await outcome(shop.moveThrough(pickup, 'out_for_delivery'))).toBe('WRONG_ORDER_STATUS');
  expect(await outcome(shop.moveThrough(pickup, 'completed'))).toBe('OK');
});

test('a refused order takes no stock, and nobody else sees or cancels a placed one', async ({
  world,
}) => {
  const [shop, rider, stranger] = [await openShop(world), await world.rider(), await world.rider()];
  const honey = await shop.add({ stock: 20 });
  const hidden = await shop.add({ name: 'Sorrel', active: false });

  expect(await outcome(buy(rider, [honey, 21]))).toBe('NOT_ENOUGH_STOCK');
  expect(await outcome(buy(rider, [honey, 15], [honey, 6]))).toBe('NOT_ENOUGH_STOCK');
  expect(await outcome(buy(rider, [honey, 1], [hidden, 1]))).toBe('PRODUCT_UNAVAILABLE');
  expect(await outcome(buy(rider, [honey, 0]))).toBe('INVALID_INPUT');
  expect(await outcome(shop.orders.take(orderOf([honey, 1])))).toBe('INVALID_INPUT');
  await expect(buy(rider, [{ ...honey, price: '20.00' }, 2])).rejects.toMatchObject({
    code: 'PRICE_CHANGED',
    data: { price: '57.00' },
  });
  expect(await shop.stockOf(honey)).toBe(20);

  const tries = await Promise.all(
    Array.from({ length: 12 }, () => outcome(buy(rider, [honey, 1]))),
  );
  expect(tries.filter((code) => code === 'TOO_MANY_OPEN_ORDERS')).toHaveLength(2);
  const [{ id }] = (await rider.api.store.orders.list({})).items;
  expect(await outcome(stranger.api.store.orders.get({ id }))).toBe('NOT_FOUND');
  expect(await outcome(stranger.api.store.orders.cancel({ id }))).toBe('NOT_FOUND');
  expect(await shop.stockOf(honey)).toBe(10);
});

test('cancelling a paid order leaves a refund due until it is recorded', async ({ world }) => {
  const [shop, rider] = [await openShop(world), await world.rider()];
  const honey = await shop.add();
  const { id } = await buy(rider, [honey, 2]);
  const record = (paymentState) => outcome(shop.orders.recordPayment({ id, paymentState }));
  expect(await newOrders(world.db)).toMatchObject({ count: 1, items: [{ id }] });
  expect(await record('refunded')).toBe('WRONG_ORDER_STATUS');
  await record('paid');
  expect(await outcome(shop.orders.edit({ id, ...orderOf([honey, 3]) }))).toBe(
    'ORDER_ALREADY_PAID',
  );
  expect(await outcome(shop.orders.delete({ id }))).toBe('ORDER_REFUND_OUTSTANDING');
  expect(await shop.stockOf(honey)).toBe(8);

  await Promise.all([rider.api.store.orders.cancel({ id }), shop.moveThrough({ id }, 'cancelled')]);
  expect(await shop.stockOf(honey)).toBe(10);
  expect(await newOrders(world.db)).toEqual({ count: 0, items: [] });
  expect(await orderRefundsDue(world.db)).toMatchObject({ count: 1, items: [{ id }] });

  expect([await record('refunded'), await record('refunded')]).toEqual(['OK', 'OK']);
  expect(await record('paid')).toBe('WRONG_ORDER_STATUS');
  expect((await orderRefundsDue(world.db)).count).toBe(0);
  expect((await toldTo(rider)).slice(2)).toEqual(['Your order was cancelled', 'Refund made']);
});

test("a caller's order is edited at its agreed prices until it is ready", async ({ world }) => {
  const shop = await openShop(world);
  const [honey, rum] = [await shop.add(), await shop.add({ name: 'Rum', price: '60.00' })];
  const { id } = await shop.orders.take({ ...orderOf([honey, 8]), caller: CALLER });
  await shop.products.edit({ id: honey.id, price: '40.00' });
  const edit = (...pairs) => shop.orders.edit({ id, ...orderOf(...pairs) });

  expect((await edit([honey, 10], [rum, 1])).total).toBe('345.00');
  expect(await outcome(edit([honey, 11]))).toBe('NOT_ENOUGH_STOCK');
  expect([await shop.stockOf(honey), await shop.stockOf(rum)]).toEqual([0, 9]);

  await shop.products.delete({ id: honey.id });
  await edit([honey, 2]);
  expect(await outcome(edit([honey, 3]))).toBe('NOT_ENOUGH_STOCK');
  expect(await shop.stockOf(rum)).toBe(10);
  expect(await shop.orders.edit({ id, fulfilment: 'delivery', address: 'Cayon' })).toMatchObject({
    customer: { fullName: 'Eunice Hanley', phone: '+18694652521' },
    lines: [{ name: 'Nevis honey', qty: 2, unitPrice: '28.50' }],
    total: '72.00',
  });

  await shop.moveThrough({ id }, 'preparing', 'ready');
  expect(await outcome(edit([honey, 1]))).toBe('WRONG_ORDER_STATUS');
  const log = JSON.stringify(await shop.operator.api.audit.list({}));
  expect(log).toContain('Edited order S1001');
  expect(log).not.toMatch(/Eunice|4652521|Cayon/);
});

test('the console finds, exports and deletes orders', async ({ world }) => {
  const [shop, rider] = [await openShop(world), await world.rider({ fullName: 'José Peña' })];
  const [honey, rum] = [await shop.add(), await shop.add({ name: 'Spiced rum' })];
  const delivery = { fulfilment: 'delivery', address: '=1+1, "Old Road"', total: '43.50' };
  await shop.orders.take({ ...orderOf([honey, 1]), ...delivery, caller: CALLER });
  const { id } = await buy(rider, [rum, 2]);
  const found = async (search) =>
    (await shop.orders.list({ search })).items.map(({ reference }) => reference);

  for (const search of ['s1001', '1001', 'han', '(869) 465-2521', '465 25', 'old road', 'HONEY']) {
    expect(await found(search), search).toEqual(['S1001']);
  }
  expect(await found('jose pena rum')).toEqual(['S1002']);
  expect(await found('%')).toEqual([]);

  await shop.orders.delete({ id });
  await shop.orders.delete({ id });
  expect(await shop.stockOf(rum)).toBe(10);
  expect((await rider.api.store.orders.get({ id })).status).toBe('cancelled');
  expect((await (await shop.orders.export({})).text()).split('\r\n').slice(1)).toEqual([
    `S1001,2027-01-11 10:00,Placed,Eunice Hanley,'+18694652521,Delivery,"'=1+1, ""Old Road""",1 × Nevis honey,28.50,15.00,43.50,Cash,Not paid yet`,
    '',
  ]);
});

test('a deletion waits for an order under way or a refund, then frees stock and erases', async ({
  world,
}) => {
  const [shop, rider] = [await openShop(world), await world.rider()];
  const honey = await shop.add();
  const [packed, paid] = [await buy(rider, [honey, 1]), await buy(rider, [honey, 1])];
  await buy(rider, [honey, 3]);
  await shop.orders.take({ ...orderOf([honey, 2]), caller: CALLER });
  await shop.moveThrough(packed, 'preparing');
  await shop.orders.recordPayment({ id: paid.id, paymentState: 'paid' });
  const [account, caller] = [{ userId: rider.id }, { phone: '+18694652521' }];
  const erase = (person) => change(world.services, (tx) => eraseOrders(tx, person));

  expect(await ordersBlockingDeletion(world.db, account)).toMatchObject([
    { order: { id: packed.id }, why: 'under_way' },
    { order: { id: paid.id }, why: 'refund_due' },
  ]);
  await shop.moveThrough(packed, 'ready', 'completed');
  await shop.moveThrough(paid, 'cancelled');
  await shop.orders.recordPayment({ id: paid.id, paymentState: 'refunded' });
  expect(await ordersBlockingDeletion(world.db, account)).toEqual([]);
  expect(await exportOrders(world.db, account)).toHaveLength(3);

  expect(await erase(account)).toBe(3);
  expect(await shop.stockOf(honey)).toBe(7);
  expect([await erase(caller), await erase(caller)]).toEqual([1, 0]);
  expect(await shop.stockOf(honey)).toBe(9);
});
