import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import isUtf8 from 'isutf8';
import Papa from 'papaparse';

import { formatCount } from '@domain/plural';
import { BadFile, type PickedFile } from '@app/services/files';

import { recogniseColumns } from './mapping';

const MAX_MEGABYTES = 5;
const MAX_ROWS = 10_000;
export const TABLE_LIMITS = `${formatCount(MAX_ROWS)} rows and ${MAX_MEGABYTES} MB`;

const MAX_COLUMNS = 200;
const DELIMITERS = [',', ';', '\t', '|'];
/** How much of a file tells its encoding, its separator and its header row. */
const SAMPLE_SIZE = 32_000;
const MAX_TITLE_ROWS = 20;

export interface TableRow {
  /** Where the row starts in the file, counting from 1. */
  line: number;
  cells: string[];
}

export interface Table {
  headers: string[];
  rows: TableRow[];
}

const notATable = () =>
  new BadFile(
    'That file is not a CSV table. In your spreadsheet, choose Save as CSV, then pick that file.',
  );

export async function readTable(
  file: Pick<PickedFile, 'size' | 'read'>,
): Promise<Table> {
  if (file.size > MAX_MEGABYTES * 2 ** 20) {
    throw new BadFile(
      `That file is over ${MAX_MEGABYTES} MB. Split it into smaller files and import each.`,
    );
  }
  const text = decode(await file.read(0, file.size)).replace(/\r+\n|\r/g, '\n');
  if (text.trim() === '')
    throw new BadFile(
      'That file is empty. Choose another, or start from the template.',
    );
  if (text.includes('\0') || /^\s*(%PDF|[<{]|\[\s*[{["])/.test(text))
    throw notATable();

  const { delimiter, header } = findHeader(text.slice(0, SAMPLE_SIZE));
  const { rows: all, brokenLine } = parse(
    text,
    delimiter,
    MAX_TITLE_ROWS + MAX_ROWS + 1,
  );
  const rows = all.filter(({ line }) => line > header.line);
  if (rows.length > MAX_ROWS) {
    throw new BadFile(
      `That file has over ${formatCount(MAX_ROWS)} rows. Split it into smaller files and import each.`,
    );
  }
  if (brokenLine) {
    throw new BadFile(
      `Line ${brokenLine} has a quotation mark that is not closed properly. Mend it and choose the file again.`,
    );
  }
  if (rows.length === 0)
    throw new BadFile(
      'That file has a header but no cases. Add a row for each case.',
    );
  // Lists pasted together, or printed over pages, repeat their header.
  return {
    headers: header.cells,
    rows: rows.filter(({ cells }) => String(cells) !== String(header.cells)),
  };
}

/** A byte order mark overrules the name. Statistical detectors read "Crème" as "Crčme". */
const decode = (bytes: Uint8Array) =>
  legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');

/** The first rows that hold anything, with their cells trimmed. */
function parse(text: string, delimiter: string, limit: number) {
  const rows: TableRow[] = [];
  let brokenLine: number | undefined;
  let line = 1;
  Papa.parse<string[]>(withoutSpaceBeforeQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      const cells = data.map(cell => cell.trim());
      while (cells.at(-1) === '' && cells.length > MAX_COLUMNS) cells.pop();
      if (cells.some(Boolean)) rows.push({ line, cells });
      if (errors.length > 0) brokenLine ??= line;
      line += data.join('').split('\n').length;
      if (rows.length === limit) parser.abort();
    },
  });
  return { rows, brokenLine };
}

/** People type `a, "b, c"`, but CSV takes a quote only as a cell's first character. */
function withoutSpaceBeforeQuotes(text: string, delimiter: string): string {
  return text.replace(
    new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm'),
    '$1$2',
  );
}

/** Under any title rows, the header is the row that names most fields, or else the first of the table. */
function findHeader(sample: string) {
  const [best] = DELIMITERS.flatMap(delimiter => {
    const { rows } = parse(sample, delimiter, MAX_TITLE_ROWS);
    const first = rows.find(
      ({ cells }) =>
        cells.length === rows.at(-1)?.cells.length &&
        cells.filter(Boolean).length > 1,
    );
    return rows.map(header => ({
      delimiter,
      header,
      named: countNamedFields(header),
      width: header === first ? header.cells.length : 0,
    }));
  }).sort((a, b) => b.named - a.named || b.width - a.width);

  if (!best || best.named + best.width === 0) throw notATable();
  if (best.header.cells.length > MAX_COLUMNS) {
    throw new BadFile(
      `That file has over ${MAX_COLUMNS} columns. Delete the ones that are not needed.`,
    );
  }
  if (
    best.named === 0 &&
    best.header.cells.some(cell => /^[\d.,]+$/.test(cell))
  ) {
    throw new BadFile(
      `Line ${best.header.line} looks like a case, not a header. Add a first row that names the columns.`,
    );
  }
  return best;
}

function countNamedFields({ cells }: TableRow): number {
  const fields = Object.keys(recogniseColumns(cells.slice(0, MAX_COLUMNS)));
  // "Cabin" by itself is a category in a row of data.
  return String(fields) === 'cabinSize' ? 0 : fields.length;
}
