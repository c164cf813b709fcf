import { SECOND } from '@island-ride/core/time';
import { waitFor } from '@testing-library/react-native';
import { buy, openShop } from '../api/store/shop';
import { launch, newPhone, startWorld } from './support/phone';

async function storeWithThreeJars() {
  const world = await startWorld();
  const [shop, person] = [await openShop(world), await world.rider()];
  const honey = await shop.add({ stock: 3 });
  return { world, shop, person, honey, phone: newPhone(world, { person, push: 'undetermined' }) };
}

async function putTwoInTheCart(phone) {
  await launch(phone);
  await phone.tap('Store');
  await phone.tap(/^Nevis honey/);
  await phone.tap('Quantity: more');
  await phone.tap('Add to cart');
  await phone.tap('View cart (2)');
  await phone.tap('Pickup');
}

test('10. Store cancellation', async () => {
  const { shop, honey, phone } = await storeWithThreeJars();
  await putTwoInTheCart(phone);

  await phone.tap('Place order');
  await phone.sees('Order S1001');
  await phone.sees('We will tell you when it is ready.');
  await waitFor(() => expect(phone.ports.push.requestPermission).toHaveBeenCalled());
  expect(await shop.stockOf(honey)).toBe(1);

  await phone.tap('Cancel order');
  await phone.tap('Yes, cancel the order');
  await phone.sees('Cancelled');
  expect(await shop.stockOf(honey)).toBe(3);
});

async function loseTheAnswer() {
  const { world, shop, honey, phone } = await storeWithThreeJars();
  await putTwoInTheCart(phone);
  phone.line.loseNextAnswerTo('POST /orders');
  await phone.tap('Place order');
  await waitFor(async () => expect(await shop.stockOf(honey)).toBe(1));
  await world.clock.advance(15 * SECOND);
  await phone.sees('The server is taking too long to answer.');
  return { shop, honey, phone };
}

test('"Place order" times out after the commit and is tapped again: one order', async () => {
  const { shop, phone } = await loseTheAnswer();

  await phone.tap('Try again');

  await phone.sees('Order S1001');
  expect((await shop.orders.list({})).items).toHaveLength(1);
});

test('"Place order" times out, and the app is restarted before the next tap: one order', async () => {
  const { shop, honey, phone } = await loseTheAnswer();

  await launch(phone);
  await phone.tap('Store');
  await phone.tap('View cart (2)');
  await phone.sees('This order may already have reached us.');
  await phone.tap('Place order');

  await phone.sees('Order S1001');
  expect((await shop.orders.list({})).items).toHaveLength(1);
  expect(await shop.stockOf(honey)).toBe(1);
});

test("the cart survives a restart, and is checked against today's price and stock", async () => {
  const { shop, honey, phone } = await storeWithThreeJars();
  await putTwoInTheCart(phone);
  await shop.products.edit({ id: honey.id, price: '30.00', stock: 1 });

  await launch(phone);
  await phone.tap('Store');
  await phone.tap('View cart (2)');
  await phone.sees('New price. It was EC$28.50');
  expect(phone.screen.getByRole('button', { name: 'Place order' })).toBeDisabled();
  await phone.tap('Keep what is available');
  await phone.tap('Place order');

  await phone.sees('1 × Nevis honey');
  expect((await shop.orders.list({})).items[0].total).toBe('30.00');
});

test('an order that was never opened can be read offline', async () => {
  const { person, honey, phone } = await storeWithThreeJars();
  await buy(person, [honey, 2]);
  await launch(phone);
  await waitFor(() => expect(phone.ports.storage.items.get('cache')).toMatch(/S1001.*S1001/));

  phone.line.cut();
  await launch(phone);
  await phone.tap(/^Bookings/);
  await phone.tap('Orders');
  await phone.tap(/S1001/);

  expect(await phone.screen.findByRole('button', { name: 'Cancel order' })).toBeDisabled();
});
