import { type CaseDetails, caseDetailsSchema } from '@domain/case';
import type { Id } from '@domain/fields';
import { caseWithTag } from '@domain/lookups';
import type { Records } from '@domain/records';
import { excerpt, tagKey } from '@domain/tags';
import type { ReportProgress } from '@app/components/overlays/Feedback';
import { mapInTimeSlices } from '@app/components/overlays/timeSlicing';

import { COLUMNS, type Field, FIELDS } from './caseColumns';
import type { Mapping } from './mapping';
import type { Table, TableRow } from './readTable';

type Verdict =
  | { verdict: 'new'; details: CaseDetails; id?: undefined }
  | {
      verdict: 'changed';
      details: CaseDetails;
      id: Id;
      before: CaseDetails;
      fields: Field[];
    }
  | { verdict: 'unchanged' }
  | { verdict: 'refused'; cause: string };

export type PlannedRow = { line: number; tag: string } & Verdict;

/** `header` is absent for a value that was given for all rows. */
type Cells = Partial<Record<Field, { text: string; header?: string }>>;

/** No valid cell comes near this, and reading a longer one could take a while. */
const MAX_CELL_LENGTH = 20_000;
/** How a spreadsheet saves a long numeric tag, such as 1.23457E+11. Its last digits are lost. */
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d\d$/;

/** Validates each row against `records`, and returns what importing it would do. Saves nothing. */
export function planImport(
  { headers, rows }: Table,
  mapping: Mapping,
  records: Records,
  reportProgress?: ReportProgress,
): Promise<PlannedRow[]> {
  const firstLineByTag = new Map<string, number>();
  // If the last headers are blank, every row has more cells than the header.
  const columnCount = Math.max(
    headers.length,
    rows.length > 1 ? Math.min(...rows.map(({ cells }) => cells.length)) : 0,
  );

  function planRow({ line, cells: rowCells }: TableRow): PlannedRow {
    const cells = pickCells(rowCells, headers, mapping);
    const tagCell = cells.tag?.text ?? '';
    const tag = String(COLUMNS.tag.read(tagCell));
    const refuseRow = (cause: string): PlannedRow => ({
      line,
      tag,
      verdict: 'refused',
      cause,
    });

    if (tag === '') return refuseRow('No tag.');
    if (SCIENTIFIC_NOTATION.test(tagCell)) {
      return refuseRow(
        'The spreadsheet has rounded this tag as a number. Format the column as text and type the tag again.',
      );
    }
    const firstLine = firstLineByTag.get(tagKey(tag));
    if (firstLine) return refuseRow(`The tag repeats line ${firstLine}.`);
    firstLineByTag.set(tagKey(tag), line);
    if (rowCells.slice(columnCount).some(Boolean)) {
      return refuseRow(
        'The row has more cells than the header. Put quotes around any value that holds the separator.',
      );
    }
    return { line, tag, ...validateRow(tag, cells, records) };
  }

  return mapInTimeSlices(rows, planRow, reportProgress);
}

function pickCells(
  rowCells: string[],
  headers: string[],
  mapping: Mapping,
): Cells {
  const cells: Cells = {};
  for (const field of FIELDS) {
    const source = mapping[field];
    if (!source) continue;
    if ('value' in source) {
      cells[field] = { text: source.value.trim() };
    } else {
      const text = rowCells[source.column]?.slice(0, MAX_CELL_LENGTH) ?? '';
      cells[field] = { text, header: headers[source.column] };
    }
  }
  return cells;
}

function validateRow(tag: string, cells: Cells, records: Records): Verdict {
  const given: Partial<Record<Field, unknown>> = {};
  for (const field of FIELDS) {
    const cell = cells[field];
    if (cell) given[field] = COLUMNS[field].read(cell.text, cell.header);
  }

  const before = caseWithTag(records, tag);
  const defaults = {
    cabinSize: given.category === 'cabin',
    roughReady: false,
    depositNote: '',
    pieces: [],
    retired: false,
  };
  const { data: details, error } = caseDetailsSchema.safeParse({
    ...(before ?? defaults),
    ...given,
    tag: before?.tag ?? tag,
  });
  if (error) {
    const causes = error.issues.map(({ path, message }) =>
      describeFault(path[0] as Field, cells, message),
    );
    return { verdict: 'refused', cause: [...new Set(causes)].join(' ') };
  }

  if (!before) return { verdict: 'new', details };
  const fields = FIELDS.filter(
    field => JSON.stringify(details[field]) !== JSON.stringify(before[field]),
  );
  return fields.length > 0
    ? { verdict: 'changed', details, id: before.id, before, fields }
    : { verdict: 'unchanged' };
}

function describeFault(field: Field, cells: Cells, message: string): string {
  const { header } = COLUMNS[field];
  const cell = cells[field]?.text;
  if (cell === undefined)
    return `${header} is missing: pick its column, or give one value for all rows.`;
  return cell === ''
    ? `${header} is empty. ${message}`
    : `${header} is “${excerpt(cell)}”. ${message}`;
}
