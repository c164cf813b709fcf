import fc from 'fast-check';
import { expect, test } from 'vitest';
import { placesToBrowse } from './browsing';
import { BUNDLED_PLACES, bundledPlace } from './bundled';
import { indexPlaces } from './search';
import { keyOf, wordsOf } from './words';

const search = indexPlaces(BUNDLED_PLACES);
const [TOWN, PENINSULA, NEVIS] = ['Port Zante', 'Turtle Beach', 'Charlestown'].map(bundledPlace);
const namesOf = (places) => places.map(({ name }) => name);

test.for([
  ['marriot', 'St Kitts Marriott Resort'],
  ['mariott', 'St Kitts Marriott Resort'],
  ['the marriott hotel', 'St Kitts Marriott Resort'],
  ['st pauls', "St Paul's"],
  ["Saint Paul's", "St Paul's"],
  ['ST. PAUL’S ', "St Paul's"],
  ['brimston', 'Brimstone Hill Fortress'],
  ['brimstone hill national park', 'Brimstone Hill Fortress'],
  ['SKB', 'Robert L. Bradshaw International Airport'],
  ['frigate bay', 'Frigate Bay'],
  ['frigate', 'Frigate Bay'],
  ['frigte', 'Frigate Bay'],
  ['basetere', 'Basseterre'],
  ['portzante', 'Port Zante'],
  ['Cayón', 'Cayon'],
  ['cayon methodist church', 'Cayon'],
  ['yellow house in Tabernacle', 'Tabernacle'],
  ['mt liamuiga', 'Mount Liamuiga Trailhead'],
])('"%s" finds %s first, from anywhere', ([typed, name]) => {
  for (const near of [TOWN, PENINSULA, NEVIS, null]) {
    expect(namesOf(search(typed, near, 1))).toEqual([name]);
  }
});

test('among equal matches the nearest comes first', () => {
  expect(namesOf(search('hospital', TOWN, 10))).toEqual([
    'Joseph N. France General Hospital',
    'Mary Charles Hospital',
    'Pogson Medical Centre',
    'Alexandra Hospital',
  ]);
  expect(search('hospital', NEVIS, 1)[0].name).toBe('Alexandra Hospital');
  for (const typed of ['fig tree', 'aeropuerto', 'rams', 'town']) {
    expect(search(typed, TOWN, 1)[0].island).toBe('St Kitts');
    expect(search(typed, NEVIS, 1)[0].island).toBe('Nevis');
  }
});

test('every place is the first match for its own name, from where it is', () => {
  for (const place of BUNDLED_PLACES) expect(search(place.name, place, 1)).toEqual([place]);
});

test('while a name is being typed, the first match begins with it or is known by just that', () => {
  for (const { name } of BUNDLED_PLACES) {
    for (const typed of [3, 6, 11].map((length) => name.slice(0, length))) {
      const [first] = search(typed, TOWN, 1);
      if (first.aliases.map(keyOf).includes(keyOf(typed))) continue;
      expect(wordsOf(first.name).join(' ')).toMatch(new RegExp(`^${wordsOf(typed).join(' ')}`));
    }
  }
});

test.for(['', '  ', '?!', 'zzzzqq', 'yellow house'])('"%s" finds nothing', (typed) => {
  expect(search(typed, TOWN, 10)).toEqual([]);
});

test('any text gets distinct places, and no more than were asked for', () => {
  const typing = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[a-z ]{1,6}$/));
  fc.assert(
    fc.property(typing, (typed) => {
      const found = search(typed, TOWN, 5);
      expect(found.length).toBeLessThanOrEqual(5);
      expect(new Set(found).size).toBe(found.length);
    }),
    { seed: 869, examples: [['constructor'], ['__proto__']] },
  );
});

test("browsing keeps to the rider's island, and shows both to someone abroad", () => {
  const islandsOf = (places) => [...new Set(places.map(({ island }) => island))];
  expect(islandsOf(placesToBrowse(BUNDLED_PLACES, 'popular', NEVIS))).toEqual(['Nevis']);
  expect(islandsOf(placesToBrowse(BUNDLED_PLACES, 'sight', null))).toEqual(['St Kitts', 'Nevis']);
  expect(placesToBrowse(BUNDLED_PLACES, 'popular', null)).toHaveLength(14);
  expect(placesToBrowse(BUNDLED_PLACES, 'beach', NEVIS)[0].name).toBe("Pinney's Beach");
});
