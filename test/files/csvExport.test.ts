import fc from 'fast-check';
import Papa from 'papaparse';

import { caseDetailsSchema } from '@domain/case';
import {
  archiveFile,
  casesFile,
  templateFile,
} from '@app/features/spreadsheets/csvFiles';

import { aCase, textOf } from '../support/builders';
import { openCounter } from '../support/counter';
import { CASES, parseCases, planCsvImport } from '../support/csv';

test('any cases import back unchanged', async () => {
  const awkward = [
    'a',
    'É',
    '李',
    '0',
    '42',
    ' ',
    ',',
    ';',
    '"',
    "'",
    '=',
    '-',
    '\n',
    '\t',
    '|',
    ' x2',
    '(',
    ')',
    'none',
  ];
  const words = fc.string({
    unit: fc.constantFrom(...awkward),
    minLength: 1,
    maxLength: 7,
  });
  const piece = fc.record({
    name: words,
    qty: fc.integer({ min: 1, max: 60 }),
  });
  const anyCase = fc
    .record({
      tag: words,
      depositNote: words,
      pieces: fc.array(piece, { maxLength: 3 }),
      retired: fc.boolean(),
    })
    .map(fields => caseDetailsSchema.safeParse(aCase(fields)).data)
    .filter(Boolean);
  await fc.assert(
    fc.asyncProperty(anyCase, async details => {
      expect(
        await parseCases(await textOf(casesFile('cases', [details, ...CASES]))),
      ).toEqual([details, ...CASES]);
    }),
    { seed: 5, numRuns: 500 },
  );
});

test('the template imports as it is', async () => {
  expect(await planCsvImport(await textOf(templateFile()))).toMatchObject([
    { verdict: 'new' },
  ]);
});

test('the archive opens as UTF-8, and users’ text stays text', async () => {
  const counter = await openCounter();
  const journey = {
    traveller: '=1+1',
    destination: 'São Paulo',
    contact: '+44 7700 900123',
  };
  await counter.close(
    await counter.rent(await counter.addCase({ tag: '0042' }), journey),
  );
  const text = await textOf(
    archiveFile(
      '2027-06-20',
      counter.repository.readArchive('closedRentals', {}),
    ),
  );
  expect(text[0]).toBe('\uFEFF');
  expect(
    Papa.parse(text, { header: true, skipEmptyLines: true }).data,
  ).toMatchObject([
    {
      Traveller: "'=1+1",
      'Phone or email': "'+44 7700 900123",
      Destination: 'São Paulo',
      Tag: "'0042",
      'Estimated total': '39.00',
      Outcome: 'Clean return',
    },
  ]);
});
