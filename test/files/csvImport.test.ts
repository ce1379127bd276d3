import Papa from 'papaparse';

import { importCases } from '@domain/commands/cases';
import { NO_RECORDS } from '@domain/records';
import { fromPiecesCell } from '@app/features/spreadsheets/piecesCell';
import { readTable } from '@app/features/spreadsheets/readTable';

import { aCase, aFile } from '../support/builders';
import { openCounter } from '../support/counter';
import { CASES, parseCases, planCsvImport } from '../support/csv';

const ROWS = [
  [
    'Tag',
    'Category',
    'Capacity (L)',
    'Cabin size',
    'Rough-route ready',
    'Daily rate',
    'Deposit note',
    'Pieces',
    'Retired',
  ],
  [
    'K-7',
    'cabin',
    '36',
    'yes',
    'no',
    '5.25',
    '€40, pièce d’identité',
    'Lock x1; Shoe bag x2',
    'no',
  ],
  ['007', 'trunk', '120', 'no', 'yes', '12.00', 'Größe prüfen', '', 'yes'],
];
const csv = (rows = ROWS, options = {}) =>
  Papa.unparse(rows, { newline: '\n', ...options });
const utf16 = text => Buffer.from(`\uFEFF${text}`, 'utf16le');
const windows1252 = text =>
  Buffer.from(text.replace('€', '\x80').replace('’', '\x92'), 'latin1');

test.each(
  Object.entries({
    plainly: csv(),
    'with semicolons and decimal commas': `\uFEFF${csv(ROWS, { delimiter: ';' }).replace(/(\d)\.(\d)/g, '$1,$2')}`,
    'with a sep= line': `sep=;\n${csv(ROWS, { delimiter: ';' })}`,
    'with bars': csv(ROWS, { delimiter: '|' }),
    'as UTF-16 with tabs': utf16(
      csv(ROWS, { delimiter: '\t', newline: '\r\n' }),
    ),
    'as big-endian UTF-16': utf16(csv()).swap16(),
    'as Windows-1252': windows1252(csv()),
    'with old Mac line ends': csv(ROWS, { newline: '\r' }),
    'with mixed line ends': csv().replace('\n', '\r\n'),
    'with every cell quoted and spaced': csv(ROWS, {
      quotes: true,
      delimiter: ', ',
    }),
    'under a title, among empty rows': csv([
      ['Stock, spring'],
      [],
      ROWS[0],
      ['', ''],
      ROWS[1],
      [],
      ROWS[2],
      ['', ''],
    ]),
    'with its columns in another order': csv(
      ROWS.map(row => [...row].reverse()),
    ),
    'with blank and repeated headers': csv(
      ROWS.map((row, index) =>
        index ? ['', 'x', ...row, '99'] : ['Tag', '', ...row, 'Daily rate'],
      ),
    ),
    'with its header repeated': csv([ROWS[0], ROWS[1], ROWS[0], ROWS[2]]),
    'by hand': csv([
      [
        'ASSET TAG',
        ' type ',
        'Litres',
        'Cabin?',
        'rough_route',
        'Rate (€)',
        'Deposit',
        'Accessories',
        'retired',
      ],
      [
        ' K-7 ',
        'CABIN',
        '36 l',
        'TRUE',
        '',
        '€5.25',
        ROWS[1][6],
        'Lock; 2x Shoe bag',
        'N',
      ],
      ['="007"', 'Trunk', '120.0', '0', 'x', '12 EUR', ROWS[2][6], '-', 'Y'],
    ]),
  }),
)('a list saved %s gives the same cases', async (_, content) => {
  expect(await parseCases(content)).toEqual(CASES);
});

test.each([
  'Crème',
  'Señor',
  'Kaution für Søren',
  '£20',
  'São João à noite',
  '€5',
])('the lone note %j survives either encoding', async note => {
  const text = `Tag,Category,Capacity,Rate,Deposit note\nA,cabin,40,5,${note}\n`;
  for (const content of [text, windows1252(text)]) {
    expect(await parseCases(content)).toMatchObject([{ depositNote: note }]);
  }
});

test.each([
  ['Lock x1, Strap ×2', ['Lock 1', 'Strap 2']],
  ['Lock, Strap', ['Lock 1', 'Strap 1']],
  ['Lock, Cube x3', ['Lock 1', 'Cube 3']],
  ['Lock, 2 straps', ['Lock 1', 'straps 2']],
  ['Cube, large x2;', ['Cube, large 2']],
  ['Box2\nStrap (3)', ['Box2 1', 'Strap 3']],
])('the pieces %j are %j', (cell, pieces) => {
  expect(fromPiecesCell(cell).map(({ name, qty }) => `${name} ${qty}`)).toEqual(
    pieces,
  );
});

test.each([
  ['Retired', 'yes', true],
  ['Retired', 'Active', false],
  ['Inactive', 'yes', true],
  ['Active', 'no', true],
  ['Active?', 'yes', false],
  ['is_active', 'FALSE', true],
  ['Active', '', false],
  ['Active', 'Retired', true],
])(
  'the column %j with the value %j sets retired to %s',
  async (header, value, expected) => {
    const [details] = await parseCases(
      `Tag,Category,Capacity,Rate,${header}\nA,cabin,40,5,${value}`,
    );
    expect(details.retired).toBe(expected);
  },
);

test('a tag in scientific notation is refused', async () => {
  const [row] = await planCsvImport(
    'Tag,Category,Capacity,Rate\n1.23457E+11,cabin,40,5',
  );
  expect(row.cause).toContain('rounded this tag');
});

test('each bad row is named by its line in the file and its cause', async () => {
  const rows = await planCsvImport(
    'Tag,Category,Capacity,Rate,Retired,Deposit\nA,cabin,40,5,,"two\nlines"\n\na,cabin,40,5\nB,holdall,40,5\nC,large,301,5\nD,large,90,"2,500"\n,large,90,5\nE,large,90,5,maybe\nF,large,90,5,50,no,cash',
  );
  expect(rows.map(({ line, cause }) => `${line} ${cause}`)).toEqual([
    '2 undefined',
    '5 The tag repeats line 2.',
    '6 Category is “holdall”. Choose cabin, medium, large or trunk.',
    '7 Capacity (L) is “301”. Enter a whole number from 5 to 300 L.',
    expect.stringMatching(/^8 .*could be 2.5 or 2500/),
    '9 No tag.',
    '10 Retired is “maybe”. Enter yes or no.',
    expect.stringMatching(/^11 .*more cells than the header/),
  ]);
});

test('an absent column leaves existing values alone', async () => {
  const counter = await openCounter();
  for (const details of CASES) await counter.addCase(details);
  expect(
    await planCsvImport('Tag,Rate\nk-7,9\n007,12\nNEW,3', counter.records),
  ).toMatchObject([
    {
      verdict: 'changed',
      fields: ['dailyRate'],
      details: { ...CASES[0], dailyRate: '9.00' },
    },
    { verdict: 'unchanged' },
    {
      verdict: 'refused',
      cause: expect.stringContaining('Category is missing'),
    },
  ]);
});

test('another system’s export works once its fields are pointed and filled', async () => {
  const chosen = {
    tag: { column: 1 },
    category: { value: 'Medium' },
    capacityL: { value: '60' },
    dailyRate: { value: '7,5' },
  };
  expect(
    await planCsvImport('Item,Serial\nBlue spinner,SN-1', NO_RECORDS, chosen),
  ).toMatchObject([
    {
      details: {
        tag: 'SN-1',
        category: 'medium',
        capacityL: 60,
        dailyRate: '7.50',
        cabinSize: false,
      },
    },
  ]);
});

test.each([
  ['a workbook', 'PK\x03\x04\x14\0\x06\0', 'not a CSV table'],
  [
    'a picture',
    Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'),
    'not a CSV table',
  ],
  ['JSON', '[{"tag":"A","rate":5},\n{"tag":"B","rate":5}]', 'not a CSV table'],
  ['a letter', 'Dear all\nThe cases are here', 'not a CSV table'],
  ['an empty file', '', 'empty'],
  ['a header alone', 'Tag,Rate\n', 'no cases'],
  ['a list with no header', 'A,cabin,40,5\nB,cabin,40,5', 'names the columns'],
  [
    'an unclosed quote',
    'Tag,Deposit\nA,"cash\nB,card',
    'Line 2 has a quotation mark',
  ],
  ['10,001 rows', `Tag\n${'A\n'.repeat(10_001)}`, 'over 10,000 rows'],
])('%s is refused', async (_, content, cause) => {
  await expect(readTable(aFile(content))).rejects.toThrow(cause);
});

test('10,000 rows are read, and a file over 5 MB is refused unread', async () => {
  expect(
    (await readTable(aFile(`Tag\n${'A\n\n'.repeat(10_000)}`))).rows,
  ).toHaveLength(10_000);
  await expect(readTable({ size: 5 * 2 ** 20 + 1 })).rejects.toThrow(
    'over 5 MB',
  );
});

test('saves every case or none', async () => {
  const counter = await openCounter();
  const edits = ['A', 'B', 'a'].map((tag, index) => ({
    id: `case-${index}`,
    details: aCase({ tag }),
  }));
  await expect(counter.must(importCases, edits)).rejects.toThrow(
    'a is listed twice',
  );
  expect(counter.records.cases.size).toBe(0);
});
