import { MAX_SHEET_BYTES, priceCell, textCell } from '@island-ride/core/spreadsheets';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readSheet, readTable, writeSheet } from '.';

const COLUMNS = {
  name: { headings: ['Name', 'Artículo'], read: textCell(30), required: true },
  price: { headings: ['Price'], read: priceCell },
};

async function read(contents) {
  const sheet = await readSheet(new Blob([contents]));
  const { records } = readTable(sheet, COLUMNS);
  return { values: records.map(({ values }) => values), problems: sheet.problems };
}

test.for([
  ['Excel', '\ufeffName,Price\r\n"Piña, dried",12.5\r\n"12"" bowl"," EC$1,250.00 "\r\n,\r\n'],
  ['Excel in Spanish', 'ARTICULO;Price\r\nPiña, dried;12,50\r\n"12"" bowl";1.250,00\r\n'],
  ['Excel with a hint', 'sep=;\nName;Price\nPiña, dried;12,5\n12" bowl;1250'],
  [
    'Numbers',
    'Table 1\nName,Price (EC$),\n"Pin\u0303a, dried",$12.50,\n"12"" bowl",1250,new\nTotal,1262.5,',
  ],
  ['Google Sheets', 'Price\tNote\tName\r\n12.5\ta, b; c\tPiña, dried\r\n1250\t\t12" bowl'],
  [
    'a person',
    'Prices; May\r\r name , price\r  "Piña,\u00a0dried" , "12,50"\n  \n12" bowl, 1250\n',
  ],
])('a file as %s saves it gives the same products', async ([, contents]) => {
  const values = [
    { name: 'Piña, dried', price: '12.50' },
    { name: '12" bowl', price: '1250.00' },
  ];
  expect(await read(contents)).toEqual({ values, problems: [] });
});

test.for([
  [{ code: 'NO_ROWS' }, ''],
  [{ code: 'NO_ROWS' }, 'Name,Price\n'],
  [{ code: 'NOT_CSV' }, Buffer.from('Name\nPiña', 'latin1')],
  [{ code: 'MISSING_COLUMN', row: 1, detail: 'Name' }, 'Thing,Price\nRum,5'],
  [{ code: 'REPEATED_COLUMN', column: 'Price US$' }, 'Name,Price EC$,Price US$\nRum,27,10'],
  [{ code: 'TOO_MANY_CELLS', row: 2, column: 'Price' }, 'Name,Price\nRum,12,50'],
  [{ code: 'TOO_MANY_CELLS', row: 3 }, 'Name,Price,Note\nJam,4,\nRum,12,50,'],
  [{ code: 'BROKEN_QUOTES', row: 3 }, 'Name,Price\nJam,4\n"Rum,5\nTea,6'],
  [
    { code: 'NOT_AN_AMOUNT', row: 5, column: 'Price' },
    'May\n\nName,Price\n"Two\nlines",4\nRum,ask',
  ],
  [{ code: 'TOO_LONG', row: 2, column: 'Name', detail: 30 }, `Name\n${'a'.repeat(31)}`],
])('the problem %j is found', async ([problem, contents]) => {
  expect((await read(contents)).problems).toMatchObject([problem]);
});

test.for(['\n', ',', '"', ' ', '1 '])('a file of nothing but %j is refused', async (filler) => {
  const { problems } = await read(filler.repeat(MAX_SHEET_BYTES / filler.length));
  expect(problems).toHaveLength(1);
});

function write(cells) {
  const column = { heading: { en: 'Value', es: 'Valor' }, cell: (cell) => cell };
  return writeSheet({ name: 'values', language: 'es' }, [column], cells);
}

test('text that a spreadsheet would run or convert is marked as text, and nothing else is', async () => {
  const texts = ['=A1', '+1869', '-x', '@me', '007', '1/2', '1E5', 'Mar 5', 'TRUE'];
  const others = ['7 Up', 3, { amount: '-2.50' }, true, new Date('2027-01-09T02:30:00Z')];
  const bytes = Buffer.from(await (await write([...texts, ...others])).arrayBuffer());

  expect(bytes.toString().split('\r\n')).toEqual([
    '\ufeffValor',
    ...texts.map((text) => `'${text}`),
    ...['7 Up', '3', '-2.50', 'sí', '2027-01-08 22:30', ''],
  ]);
});

test('any text that is written is read back the same', async () => {
  const anyText = fc
    .string({ unit: fc.constantFrom(...`aé1 ,;|\t\n"'=+-@.`), minLength: 1 })
    .filter((text) => text === text.trim());
  const columns = [0, 1, 2].map((index) => ({
    heading: { en: `Column ${index}` },
    cell: (row) => row[index],
  }));

  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(anyText, fc.constant('jar'), anyText)), async (rows) => {
      const sheet = await readSheet(
        await writeSheet({ name: 'any', language: 'en' }, columns, rows),
      );
      expect(sheet.rows.slice(1).map(({ cells }) => cells)).toEqual(rows);
    }),
    { seed: 1, numRuns: 500 },
  );
});
