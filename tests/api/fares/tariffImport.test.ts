import { afterAll, beforeAll, expect, test } from 'vitest';
import { northOf, PORT_ZANTE } from '../../support/places';
import { startWorld } from '../../support/world';

const corners = [PORT_ZANTE, northOf(PORT_ZANTE, 900), { lat: 17.3, lon: -62.7 }];
const zones = Object.entries({ air: 'Airport', town: 'Basseterre', paul: "St. Paul's" }).map(
  ([id, name]) => ({ id, name, corners }),
);

let world;
beforeAll(async () => void (world = await startWorld()));
afterAll(() => world.close());

/** The problems of a file, and the draft's fares afterwards. */
async function importing(lines, { currency, fares = [] } = {}) {
  const { tariff } = (await world.operator()).api.fares;
  const { version, draft } = await tariff.get();
  await tariff.saveDraft({ version, draft: { ...draft, zones, fares } });
  const file = new File([lines.join('\r\n')], 'fares.csv');
  const { problems } = await tariff.importFares({ file, ...(currency && { currency }) });
  const after = await tariff.get();
  expect(after.live.fares).toEqual([]);
  return { problems, fares: after.draft.fares };
}

const TWO_FARES = [
  { from: 'air', to: 'town', amount: '40.50' },
  { from: 'air', to: 'paul', amount: '81.00' },
];

test.for(
  Object.entries({
    'a list in EC$': ['From,To,Fare (EC$)', 'Airport,Basseterre,40.5', "Airport,St. Paul's,81"],
    'a list headed by its dollar': ['from,to,US$', 'AIRPORT,basseterre,$15', 'Airport,St Pauls,30'],
    'a list in both dollars': [
      'Precio;Origen;Destino;Moneda',
      '40,50;Airport;Basseterre;XCD',
      'US$30;Airport;St. Paul’s;',
    ],
    'a list under a title': [
      'Fares in US dollars',
      '',
      'From,To,Price',
      'Airport,Basseterre,15',
      ',,',
      'Airport,St Pauls,30',
    ],
    'a grid with a column of remarks': [
      'US$,Basseterre,Notes,St Pauls',
      'Airport,15,New in May,30',
    ],
    'a grid with its side on the right': ['Basseterre,St Pauls,From (US$)', '15,30,Airport'],
    'a grid with the dollar in its corner': ['US$,Basseterre,St Pauls', 'Airport,15,30'],
    'a full grid, indented, with a footnote': [
      ',,Airport,Basseterre,St Pauls',
      ',Airport,0,40.50,81',
      ',Basseterre,40.50,-,n/a',
      ',St Pauls,81',
      ',All fares in EC$',
    ],
  }),
)('%s', async ([, lines]) => {
  expect(await importing(lines)).toEqual({ problems: [], fares: TWO_FARES });
});

test('the dollar is asked for, never guessed', async () => {
  const lines = [
    'Call us for other trips',
    'From,To,Fare',
    'Airport,Basseterre,$15',
    'Airport,St Pauls,EC$81',
  ];
  const asked = { problems: [{ code: 'WHICH_DOLLAR' }], fares: [] };
  expect(await importing(lines)).toEqual(asked);
  expect(await importing(['US$1 = EC$2.70', ...lines])).toEqual(asked);
  expect((await importing(lines, { currency: 'USD' })).fares).toEqual(TWO_FARES);
});

test('a grid can differ by direction, and leaves the fares that it does not name', async () => {
  const lines = ['EC$,Airport,Basseterre', 'Airport,,50', 'Basseterre,45,20'];
  expect((await importing(lines, { fares: TWO_FARES })).fares).toEqual([
    { from: 'air', to: 'town', amount: '50.00', amountBack: '45.00' },
    TWO_FARES[1],
    { from: 'town', to: 'town', amount: '20.00' },
  ]);
});

const LIST = ['From,To,Fare US$', 'Airport,Basseterre,15'];
const GRID = ['US$,Basseterre,St Pauls', 'Airport,15,30'];

test.for(
  [
    [LIST, 'Airport,Cayon,20', 'UNKNOWN_ZONE', 'To'],
    [LIST, 'Airport,St Pauls,', 'EMPTY', 'Fare US$'],
    [LIST, 'Airport,St Pauls,1.250', 'AMBIGUOUS_NUMBER', 'Fare US$'],
    [LIST, 'Airport,St Pauls,12,50', 'TOO_MANY_CELLS', 'Fare US$'],
    [LIST, 'Airport,St Pauls,0', 'FARE_OUT_OF_RANGE', 'Fare US$'],
    [LIST, 'Airport,St Pauls,999999', 'FARE_OUT_OF_RANGE', 'Fare US$'],
    [LIST, 'Airport,Basseterre,16', 'REPEATED_ROW', 'Fare US$'],
    [GRID, 'Cayon,10,20', 'UNKNOWN_ZONE', 'US$'],
    [GRID, 'Basseterre,10,ask', 'NOT_AN_AMOUNT', 'St Pauls'],
    [GRID, 'Basseterre,10,20,50', 'TOO_MANY_CELLS', 'St Pauls'],
    [GRID, ',10,20', 'EMPTY', 'US$'],
  ].map(([above, line, code, column]) => ({ above, line, code, column })),
)(
  '$line is refused by row and column, and nothing is imported',
  async ({ above, line, code, column }) => {
    expect(await importing([...above, line])).toMatchObject({
      problems: [{ code, row: 3, column }],
      fares: [],
    });
  },
);

test("a misspelt zone along a grid's top is not taken for remarks", async () => {
  const { problems } = await importing(['US$,Basseterre,St Palls', 'Airport,15,30']);
  expect(problems).toMatchObject([{ code: 'UNKNOWN_ZONE', row: 1, value: 'St Palls' }]);
});

test('a list with no headings is not mistaken for a grid', async () => {
  const { problems, fares } = await importing([
    'Airport,Basseterre,EC$40',
    'Airport,St Pauls,EC$81',
  ]);
  expect([problems[0].code, fares]).toEqual(['MISSING_COLUMN', []]);
});
