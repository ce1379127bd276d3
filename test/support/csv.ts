import { NO_RECORDS } from '@domain/records';
import { recogniseColumns } from '@app/features/spreadsheets/mapping';
import { planImport } from '@app/features/spreadsheets/planImport';
import { readTable } from '@app/features/spreadsheets/readTable';

import { aCase, aFile } from './builders';

export const CASES = [
  aCase({
    tag: 'K-7',
    capacityL: 36,
    dailyRate: '5.25',
    depositNote: '€40, pièce d’identité',
    pieces: [
      { name: 'Lock', qty: 1 },
      { name: 'Shoe bag', qty: 2 },
    ],
  }),
  aCase({
    tag: '007',
    category: 'trunk',
    capacityL: 120,
    cabinSize: false,
    roughReady: true,
    dailyRate: '12.00',
    depositNote: 'Größe prüfen',
    retired: true,
  }),
];

export async function planCsvImport(
  content,
  records = NO_RECORDS,
  mappingOverrides = {},
) {
  const table = await readTable(aFile(content));
  const mapping = {
    ...recogniseColumns(table.headers, table.rows),
    ...mappingOverrides,
  };
  return planImport(table, mapping, records);
}

/** Returns each row's case details, or its cause if the row is refused. */
export async function parseCases(content) {
  const plan = await planCsvImport(content);
  return plan.map(row => row.details ?? row.cause);
}
