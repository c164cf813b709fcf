import { expect } from 'vitest';
import { outcome, test } from '../../support/test';
import { buy, csvFile, openShop } from './shop';

async function importFile({ products }, file) {
  const { fingerprint } = await products.previewImport({ file });
  return products.import({ file, fingerprint });
}

test('visitors browse, search and filter what is on sale', async ({ world }) => {
  const shop = await openShop(world);
  const honey = await shop.add();
  await shop.add({ name: 'Jalapeño sauce', category: 'pantry' });
  await shop.add({ name: 'Batik wrap', category: 'Batik' });
  const hidden = await shop.add({ name: 'Sorrel', category: 'Drinks', active: false });
  const { products } = world.visitor.store;
  const names = async (filter) => (await products.list(filter)).items.map(({ name }) => name);

  expect((await products.categories()).items).toEqual([{ name: 'Pantry' }, { name: 'Batik' }]);
  expect(await names({ category: 'Pantry' })).toEqual(['Jalapeño sauce', 'Nevis honey']);
  expect(await names({ search: 'sau JALAPENO' })).toEqual(['Jalapeño sauce']);
  expect(await outcome(products.get({ id: hidden.id }))).toBe('NOT_FOUND');

  await shop.products.delete({ id: honey.id });
  expect(await names({})).toEqual(['Batik wrap', 'Jalapeño sauce']);
  expect((await shop.products.list({})).items).toHaveLength(3);
});

test('saving a product never undoes the sales made while it was open', async ({ world }) => {
  const shop = await openShop(world);
  const honey = await shop.add({ stock: 10 });
  const { id } = honey;
  await buy(await world.rider(), [honey, 2]);

  expect((await shop.products.edit({ id, name: 'Wild honey', stockWas: 10 })).stock).toBe(8);
  expect(await outcome(shop.products.edit({ id, stock: 15, stockWas: 10 }))).toBe('STOCK_CHANGED');
  await shop.products.edit({ id, stock: 13, stockWas: 8 });
  expect(await shop.stockOf(honey)).toBe(13);
});

test('an import previews its changes, then makes all of them or none', async ({ world }) => {
  const shop = await openShop(world);
  await shop.add();
  const good = [
    'Product;Category;Price;Qty;Shelf',
    'Nevis honey;;30,00;;A',
    'Guava cheese;PANTRY;EC$9.5;1,200;B',
  ];
  const bad = csvFile(
    ...good,
    'Rum;Drinks;1.250;4',
    'Bowl;Pottery;US$20;4',
    'guava cheese;;1;1',
    'Mauby;Drinks;8;',
  );

  expect((await shop.products.previewImport({ file: bad })).problems).toEqual([
    { row: 4, column: 'Price', code: 'AMBIGUOUS_NUMBER', value: '1.250' },
    { row: 5, column: 'Price', code: 'NOT_IN_XCD', value: 'US$20' },
    { row: 6, column: 'Product', code: 'REPEATED_ROW', value: 'guava cheese', detail: 3 },
    { row: 7, column: 'Qty', code: 'NEEDED_FOR_NEW_PRODUCT', value: 'Mauby' },
  ]);
  expect(await outcome(importFile(shop, bad))).toBe('IMPORT_HAS_PROBLEMS');
  for (const top of ['Name,Price (US$)', 'Prices in USD\nName,Price']) {
    const { problems } = await shop.products.previewImport({
      file: csvFile(top, 'Nevis honey,11'),
    });
    expect(problems).toMatchObject([{ code: 'NOT_IN_XCD' }]);
  }
  expect(await shop.products.previewImport({ file: csvFile(...good) })).toMatchObject({
    added: 1,
    changed: 1,
    ignoredColumns: ['Shelf'],
    rows: [{ changes: [{ field: 'price', from: '28.50', to: '30.00' }] }, { isNew: true }],
  });
  expect((await shop.products.list({})).items).toMatchObject([{ price: '28.50' }]);

  await Promise.all([importFile(shop, csvFile(...good)), importFile(shop, csvFile(...good))]);
  expect((await shop.products.list({})).items).toMatchObject([
    { name: 'Guava cheese', category: 'Pantry', price: '9.50', stock: 1200, active: true },
    { name: 'Nevis honey', category: 'Pantry', price: '30.00', stock: 10 },
  ]);
});

test('sales between an export or a preview and its import are not overwritten', async ({
  world,
}) => {
  const [shop, rider] = [await openShop(world), await world.rider()];
  const [honey, rum] = [await shop.add(), await shop.add({ name: 'Rum', price: '60.00' })];
  const exported = await (await shop.products.export()).text();
  const withRum = (stock) =>
    csvFile(exported.replace('Nevis honey', 'Wild honey').replace('60.00,10,', `60.00,${stock},`));
  await buy(rider, [honey, 2], [rum, 3]);

  const { problems } = await shop.products.previewImport({ file: withRum(2) });
  expect(problems).toMatchObject([{ code: 'SOLD_SINCE_EXPORT', row: 3, detail: 3 }]);
  await importFile(shop, withRum(30));
  expect(await importFile(shop, withRum(30))).toEqual({ added: 0, changed: 0, unchanged: 2 });
  expect((await shop.products.list({})).items).toMatchObject([
    { name: 'Rum', stock: 27 },
    { name: 'Wild honey', stock: 8 },
  ]);

  const file = csvFile('Name,Stock', 'Rum,40');
  const { fingerprint } = await shop.products.previewImport({ file });
  await buy(rider, [rum, 1]);
  expect(await outcome(shop.products.import({ file, fingerprint }))).toBe('IMPORT_OUTDATED');
  expect(await shop.stockOf(rum)).toBe(26);
});

test('an export in either language imports unchanged', async ({ world }) => {
  const shop = await openShop(world);
  const names = [
    '=SUM(A1)',
    "'=kept",
    '007',
    '12" bowl; "blue"',
    'Two  spaces',
    'Total',
    'Twin',
    'twin',
  ];
  for (const name of names) await shop.add({ name, description: '- Sweet, "raw"\n "local" 🍯' });

  for (const language of ['en', 'es']) {
    await shop.operator.api.accounts.editProfile({ language });
    const preview = await shop.products.previewImport({ file: await shop.products.export() });
    expect(preview).toMatchObject({ problems: [], ignoredColumns: [], rows: [], unchanged: 8 });
  }
  const { problems } = await shop.products.previewImport({ file: csvFile('Name,Price', 'Twin,5') });
  expect(problems).toMatchObject([{ code: 'SHARED_NAME', row: 2, column: 'Name' }]);
});

test('10,000 rows are imported in the order of the file, and one more is refused', async ({
  world,
}) => {
  const shop = await openShop(world);
  const rows = Array.from({ length: 10_001 }, (_, n) => `Jar ${n},Shelf ${n % 40},12.50,${n}`);
  const header = 'Name,Category,Price,Stock';

  const { problems } = await shop.products.previewImport({ file: csvFile(header, ...rows) });
  expect(problems).toEqual([{ code: 'TOO_MANY_ROWS', detail: 10_000 }]);
  expect((await importFile(shop, csvFile(header, ...rows.slice(1)))).added).toBe(10_000);
  expect((await shop.products.list({ limit: 2 })).items).toMatchObject([
    { stock: 1 },
    { stock: 2 },
  ]);
});
