import { NO_RECORDS } from '@domain/records';
import { recogniseColumns } from '@app/features/spreadsheets/mapping';
import { planImport } from '@app/features/spreadsheets/planImport';
import { readTable } from '@app/features/spreadsheets/readTable';

import { aFile } from './builders';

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
