import Papa from 'papaparse';

import type { Batch } from '@domain/archive';
import type { CaseDetails } from '@domain/case';
import { type Day, dayOf, tripLength } from '@domain/dates';
import { missingPieces, PART_NAMES, PARTS } from '@domain/inspection';
import { calculateUsage } from '@domain/lateness';
import {
  bookedTotal,
  type ClosedRental,
  ENDING_NAMES,
  endingOf,
} from '@domain/rental';
import type { OutgoingFile } from '@app/services/files';

import { COLUMNS } from './caseColumns';
import { toPiecesCell } from './piecesCell';
import { toTextCell } from './textCell';

type Cell = string | number | null | undefined;

/** Without the byte order mark, Excel reads UTF-8 as the local code page. */
const BOM = '\uFEFF';

const lines = (rows: Cell[][]) =>
  rows.length > 0 ? `${Papa.unparse(rows)}\r\n` : '';
const csv = (name: string, content: OutgoingFile['content']) => ({
  name: `${name}.csv`,
  mimeType: 'text/csv',
  content,
});

export function casesFile(name: string, cases: CaseDetails[]): OutgoingFile {
  const columns = Object.values(COLUMNS);
  return csv(name, [
    BOM + lines([columns.map(({ header }) => header)]),
    lines(cases.map(details => columns.map(({ write }) => write(details)))),
  ]);
}

export const templateFile = () =>
  casesFile('valise-cases-template', [
    {
      tag: 'EXAMPLE-1',
      category: 'cabin',
      capacityL: 40,
      cabinSize: true,
      roughReady: false,
      dailyRate: '6.50',
      depositNote: 'Replace this row with your own cases',
      pieces: [
        { name: 'Padlock', qty: 1 },
        { name: 'Strap', qty: 2 },
      ],
      retired: false,
    },
  ]);

const ARCHIVE_COLUMNS: [
  header: string,
  write: (rental: ClosedRental) => Cell,
][] = [
  ['Traveller', rental => toTextCell(rental.traveller)],
  ['Phone or email', rental => toTextCell(rental.contact)],
  ['Destination', rental => toTextCell(rental.destination)],
  ['Departure date', rental => rental.departDate],
  ['Return date', rental => rental.returnDate],
  ['Days', tripLength],
  ['Tag', rental => toTextCell(rental.caseTerms.tag)],
  ['Category', rental => rental.caseTerms.category],
  ['Daily rate', rental => rental.caseTerms.dailyRate],
  ['Estimated total', bookedTotal],
  ['Deposit amount', rental => rental.depositAmount],
  ['Deposit note', rental => toTextCell(rental.depositNote)],
  ['Pieces given', rental => toTextCell(toPiecesCell(rental.accessoriesOut))],
  [
    'Missing pieces',
    ({ inspection, accessoriesOut, accessoriesIn }) =>
      inspection &&
      toTextCell(toPiecesCell(missingPieces(accessoriesOut, accessoriesIn))),
  ],
  ...PARTS.map((part): (typeof ARCHIVE_COLUMNS)[number] => [
    PART_NAMES[part],
    ({ inspection }) =>
      [inspection?.[part], inspection?.notes[part]].filter(Boolean).join(': '),
  ]),
  [
    'Outcome',
    rental => {
      const ending = endingOf(rental);
      return ending && ENDING_NAMES[ending];
    },
  ],
  [
    'Reason',
    rental => toTextCell(rental.lostReason ?? rental.inspection?.reason ?? ''),
  ],
  ['Handed out on', rental => rental.handedOutOn],
  ['Returned on', rental => rental.returnedOn],
  [
    'Estimate for days used',
    rental =>
      rental.returnedOn && calculateUsage(rental, rental.returnedOn).estimate,
  ],
  ['Closed on', rental => dayOf(rental.closedAt)],
];

export function archiveFile(
  today: Day,
  batches: AsyncIterable<Pick<Batch<ClosedRental>, 'rows'>>,
): OutgoingFile {
  async function* content() {
    yield BOM + lines([ARCHIVE_COLUMNS.map(([header]) => header)]);
    for await (const { rows } of batches) {
      yield lines(
        rows.map(rental => ARCHIVE_COLUMNS.map(([, write]) => write(rental))),
      );
    }
  }
  return csv(`valise-archive-${today}`, content());
}
