import { DAY } from '@island-ride/core/time';
import {
  administer,
  databaseUrl,
  dropDatabase,
  scratchName,
} from '@island-ride/dev/server/databases';
import { expect } from 'vitest';
import { bookAhead, bookRide } from '../support/rides';
import { many, test, worldForTest } from '../support/test';
import { scheduleTour } from '../support/tours';
import { buy, openShop } from './store/shop';

/** Each name is found as it is written, and in these ways too. */
const SPELLINGS = {
  'प्रिया शर्मा': ['शर्मा'],
  'ヤマダ・ゴロウ': ['ゴロウ'],
  น้ำฝน: [],
  'أحمد علي': ['أحمد'],
  김민준: ['김민'],
  'Иван Петров': ['иван', 'ПЕТРОВ'],
  'Νίκος Κώστας': ['ΝΙΚΟΣ', 'κωσ'],
  'Łukasz Ørsted': ['łukasz', 'lukasz orsted'],
  'İpek Yılmaz-Weiß': ['ipek', 'YILMAZ', 'weiss'],
  'Seán O‘Neill': ["o'neill", 'oneill', 'o´neill'],
  '🌴Anne–Marie “Tiny” Peña': ['anne-marie', 'tiny', 'pena'],
  // This sign is spelled out as six letters, and the word must still fit in an index.
  [`x${'㌖'.repeat(99)}`]: [],
};

/** PostgreSQL then knows no capitals or punctuation beyond ASCII. */
async function databaseWithoutLocale() {
  const name = scratchName();
  await administer(`create database ${name} encoding 'UTF8' locale 'C' template template0`);
  return { url: databaseUrl(name), drop: () => dropDatabase(name) };
}

const idsFound = async ({ list }, search) => (await list({ search })).items.map(({ id }) => id);

test.for([
  ['the default locale', undefined],
  ['the locale C', databaseWithoutLocale],
])('names in any script are found as people type them, with %s', async ([, createDatabase]) => {
  const world = await worldForTest({ database: await createDatabase?.() });
  const { desk, operator } = (await world.operator()).api;

  for (const [fullName, spellings] of Object.entries(SPELLINGS)) {
    const rider = await world.rider({ fullName });
    const ride = await bookRide(rider);
    for (const search of [fullName, ...spellings]) {
      expect(await idsFound(desk.rides, search), search).toEqual([ride.id]);
      expect(await idsFound(operator.accounts, search), search).toEqual([rider.id]);
    }
  }
  for (const search of ['%', '_', '\\', "'", 'ʼ', '()', '％', 'ͺ']) {
    expect(await idsFound(desk.rides, search), search).toEqual([]);
    expect(await idsFound(operator.accounts, search), search).toEqual([]);
  }

  const name = '¡Pinney’s «Piña» & rum!';
  const shop = await openShop(world);
  const product = await shop.add({ name });
  const { tour, slot, office, book } = await scheduleTour(world, { title: name });
  const guest = await world.rider();
  const lists = [
    [shop.products, product],
    [shop.orders, await buy(guest, [product, 1])],
    [office.console, tour],
    [office.slots, slot],
    [{ list: office.guests.find }, await book(guest)],
  ];
  for (const [routes, { id }] of lists) {
    for (const search of [name, "pinney's pina"])
      expect(await idsFound(routes, search), search).toEqual([id]);
  }
});

test('guests whose name hundreds share are found a page at a time', async ({ world }) => {
  const fullName = 'Joy Williams';
  const namesake = (n) => ({
    email: `${n}@example.com`,
    full_name: fullName,
    created_at: world.clock.now(),
  });
  await world.db.insertInto('users').values(many(250, namesake)).execute();
  const { office, book } = await scheduleTour(world);
  const first = await book(await world.rider({ fullName }));
  const other = await book(await world.rider({ fullName: 'Joy Phipps' }));
  const last = await book(await world.rider({ fullName }));
  for (const { id } of [first, other]) await office.guests.checkIn({ id, checkedIn: true });

  const request = { search: 'williams catamaran', limit: 1 };
  const page = await office.guests.find(request);
  expect(page.items).toMatchObject([{ id: last.id }]);
  expect(await office.guests.find({ ...request, cursor: page.nextCursor })).toMatchObject({
    items: [{ id: first.id }],
    nextCursor: null,
  });
  const { audit } = (await world.operator()).api;
  expect((await audit.list({ search: 'checked williams' })).items).toMatchObject([
    { personName: fullName },
  ]);
});

test('the desk finds a free driver without the accents of their name', async ({ world }) => {
  const { standing } = (await world.operator()).api.desk.rides;
  const driver = await world.driver({ fullName: 'José O’Neal' });
  await world.driver();
  const { id } = await bookAhead(world, await world.rider(), DAY);
  const { freeDrivers } = await standing({ id, search: "jose o'neal" });
  expect(freeDrivers).toMatchObject([{ id: driver.id }]);
});
