import { readFile } from 'node:fs/promises';
import { honey } from '@island-ride/dev/demo/productPictures/pantry';
import sharp from 'sharp';
import { expect } from 'vitest';
import { buy, openShop } from '../api/store/shop';
import { LAPTOP } from './support/tab';
import { test } from './support/test';

async function choose(tab, button, file) {
  const [chooser] = await Promise.all([tab.page.waitForEvent('filechooser'), tab.tap(button)]);
  await chooser.setFiles(file);
}

function priceList(rumPrice) {
  const rows = [
    'Name;Category;Price;Stock',
    `Cane rum;Drinks;${rumPrice};4`,
    'Nevis honey;;30,00;',
  ];
  return { name: 'prices.csv', mimeType: 'text/csv', buffer: Buffer.from(rows.join('\r\n')) };
}

test('an operator stocks the store, a visitor signs in to order, and the operator fulfils', async ({
  world,
  open,
}) => {
  const shop = await openShop(world);
  const desk = await open({
    person: shop.operator,
    path: '/app/console/products',
    viewport: LAPTOP,
  });
  await desk.sees('Store is empty');
  await desk.tap('Add a product');
  await desk.type('Name', 'Nevis honey');
  await desk.type('Category', 'Pantry');
  await desk.type('Price in EC$', '28.5');
  await desk.type('Stock', '10');
  const buffer = await sharp(Buffer.from(honey())).jpeg().toBuffer();
  await choose(desk, 'Add a photo', { name: 'honey.jpg', mimeType: 'image/jpeg', buffer });
  await desk.sees('Change photo');
  await desk.check('console-new-product');
  await desk.tap('Save');

  await desk.tap('Import CSV');
  await desk.sees('You see what will change');
  await desk.check('console-import');
  await choose(desk, 'Choose a CSV file', priceList('1.250'));
  await desk.sees('Row 2, column “Price”');
  await desk.check('console-import-problems');
  await choose(desk, 'Choose a CSV file', priceList('EC$95'));
  await desk.sees('EC$28.50 → EC$30.00');
  await desk.check('console-import-preview');
  await desk.tap('Import 2 products');
  await desk.control('Cane rum').waitFor();
  await desk.check('console-products');
  const [download] = await Promise.all([
    desk.page.waitForEvent('download'),
    desk.tap('Export CSV'),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^\ufeffName,.*\r\nCane rum,Drinks,95.00,4,/,
  );

  const { email } = await world.rider({ fullName: 'Ann Liburd' });
  const phone = await open({ path: '/app/store' });
  await phone.tap('Look around first');
  await phone.page.waitForFunction(
    () => document.querySelector('img[src*="/photos/"]')?.naturalWidth > 0,
  );
  await phone.check('store');
  await phone.tap('Pantry');
  await phone.control(/^Cane rum/).waitFor({ state: 'detached' });
  await phone.tap(/^Nevis honey, EC\$30.00/);
  await phone.tap('Quantity: more');
  await phone.check('product');
  await phone.tap('Add to cart');
  await phone.tap('View cart (2)');
  await phone.type('Delivery address', 'Yellow house above the church, Cayon');
  await phone.sees('Total with delivery');
  await phone.tap('Sign in to order');
  await phone.type('E-mail address', email);
  await phone.tap('Send code');
  await phone.sees(email);
  await phone.type('Code', world.mail.codeFor(email));
  await phone.tap('Sign in');
  await phone.sees('EC$75.00');
  await phone.check('cart');
  await phone.tap('Place order');
  await phone.sees('Order S1001');
  await phone.check('order');

  await desk.page.goto(`${world.url}/app/console/orders`);
  await desk.sees('2 × Nevis honey');
  await desk.check('console-orders');
  await desk.tap('S1001, Ann Liburd');
  for (const step of ['Start preparing', 'Mark as ready', 'Send out for delivery'])
    await desk.tap(step);
  await phone.sees('It is on its way to you.');
  await desk.check('console-order');
  await desk.tap('Mark as completed');
  await desk.check('console-order-payment');
  await desk.tap('Paid: complete it');
  await phone.sees('Completed');
  await phone.sees(/^Paid$/);
  await phone.tap('Back');
  await phone.tap(/^Bookings/);
  await phone.tap('Orders');
  await phone.control(/S1001, Completed/).waitFor();
  await phone.check('bookings-orders');
});

test("an operator renames a product as it sells, then takes, edits and deletes a caller's order", async ({
  world,
  open,
}) => {
  const shop = await openShop(world);
  const product = await shop.add({ stock: 10 });
  const desk = await open({ person: shop.operator, path: '/app/console/products' });
  await desk.tap('Nevis honey');
  await desk.type('Name', 'Wild honey');
  const order = await buy(await world.rider(), [product, 2]);
  await expect.poll(() => desk.page.getByRole('textbox', { name: 'Stock' }).inputValue()).toBe('8');
  await desk.check('console-product');
  await desk.tap('Save');
  await desk.control('Wild honey').waitFor();
  expect(await shop.stockOf(product)).toBe(8);

  await desk.tap('Wild honey');
  await desk.type('Stock', '20');
  await shop.moveThrough(order, 'cancelled');
  await desk.sees('Now 10 in stock');
  await desk.tap('Save');
  await desk.sees('The stock changed to 10 while you were editing.');
  expect(desk.complaints.splice(0)).toEqual([expect.stringContaining('409')]);
  await desk.tap('Save');
  await desk.control('Wild honey').waitFor();

  await desk.page.goto(`${world.url}/app/console/orders`);
  await desk.tap('Take an order');
  await desk.tap('Choose the customer');
  await desk.sees('Office Desk');
  await desk.check('console-order-customer');
  await desk.tap('No account');
  await desk.type('Full name', 'Eunice Hanley');
  await desk.type('Phone', '465 2521');
  await desk.tap('Done');
  await desk.tap('Add a product');
  await desk.tap(/^Wild honey, /);
  await desk.sees('EC$28.50 each');
  await desk.check('console-new-order');
  await desk.tap('Place order');

  await desk.tap('Edit order');
  await desk.tap('Wild honey: more');
  await desk.tap('Wild honey: more');
  await desk.tap('Save');
  await desk.sees('3 × Wild honey');
  expect(await shop.stockOf(product)).toBe(17);

  await desk.tap('Cancel order');
  await desk.type('Reason', 'She rang back');
  await desk.tap('Yes, cancel the order');
  await desk.sees('Nothing to pay');
  await desk.check('console-order-cancelled');
  await desk.tap('Delete order');
  await desk.tap('Yes, delete it');
  await desk.tap('All');
  await desk.control(/^S1001/).waitFor();
  await desk.check('console-orders-phone');
  expect((await shop.orders.list({})).items).toMatchObject([{ reference: 'S1001' }]);
  expect(await shop.stockOf(product)).toBe(20);
});
