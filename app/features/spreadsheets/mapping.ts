import { fold } from '@domain/search';

import { COLUMNS, type Field, FIELDS } from './caseColumns';

/** Where a field comes from: a column, or one value for every row. */
export type Source = { column: number } | { value: string };
export type Mapping = Partial<Record<Field, Source>>;

const bare = (header: string) => fold(header).replace(/[^a-z\d]/g, '');

/** Finds each field's column by its usual names. Of two alike, the first with data wins. */
export function recogniseColumns(
  headers: string[],
  rows: { cells: string[] }[] = [],
): Mapping {
  const hasData = (column: number) => rows.some(({ cells }) => cells[column]);
  const unclaimed = new Set(headers.keys());
  const mapping: Mapping = {};

  // Brackets are dropped only on a second pass, since "Size (L)" is not "Size".
  for (const names of [
    headers.map(bare),
    headers.map(header => bare(header.replace(/[([].*/, ''))),
  ]) {
    for (const field of FIELDS.filter(each => !mapping[each])) {
      const { header, aliases } = COLUMNS[field];
      const alike = [header, ...aliases]
        .map(bare)
        .map(name => [...unclaimed].filter(column => names[column] === name))
        .find(columns => columns.length > 0);
      const column = alike?.find(hasData) ?? alike?.[0];
      if (column === undefined) continue;
      mapping[field] = { column };
      unclaimed.delete(column);
    }
  }
  return mapping;
}

/** A column's header, with its place where that is blank or repeated. */
export function columnName(headers: string[], column: number): string {
  const header = headers[column];
  if (!header) return `Column ${column + 1}`;
  return headers.indexOf(header) === headers.lastIndexOf(header)
    ? header
    : `${header} (column ${column + 1})`;
}

/** Returns the non-blank headers of the columns that no field reads. */
export function getUnusedHeaders(
  headers: string[],
  mapping: Mapping,
): string[] {
  const usedColumns = Object.values(mapping).flatMap(source =>
    source && 'column' in source ? [source.column] : [],
  );
  return headers.filter(
    (header, column) => header !== '' && !usedColumns.includes(column),
  );
}
