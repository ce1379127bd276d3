import type { CaseDetails } from '@domain/case';
import { fold } from '@domain/search';

import { fromPiecesCell, toPiecesCell } from './piecesCell';
import { fromTextCell, toTextCell } from './textCell';

export type Field = keyof CaseDetails;

interface Column {
  header: string;
  /** Other usual headers, the likeliest first. */
  aliases: string[];
  write: (details: CaseDetails) => string | number;
  /** Only undoes the ways people write a value. The case's own schema judges it. */
  read: (cell: string, header?: string) => unknown;
}

const yesNo = (flag: boolean) => (flag ? 'yes' : 'no');

function readFlag(cell: string): boolean | string {
  if (/^(yes|y|true|t|1|x|✓|✔|ja|wahr|oui|vrai|si|verdadero)$/.test(fold(cell)))
    return true;
  return /^(|no|n|false|f|0|-|nein|falsch|non|faux|falso)$/.test(fold(cell))
    ? false
    : cell;
}

/** Also accepts a status word, and inverts the flag in a column whose `header` is "Active". */
function readRetired(cell: string, header = ''): boolean | string {
  if (/^(retired|inactive|archived)$/.test(fold(cell))) return true;
  if (/^(|active|available|in service)$/.test(fold(cell))) return false;
  const flag = readFlag(cell);
  const isActiveColumn = /^(is.?)?active/.test(fold(header));
  return isActiveColumn && typeof flag === 'boolean' ? !flag : flag;
}

const CURRENCY = String.raw`(?:[A-Z]{0,2}[$¢-¥\u20A0-\u20CF฿]|[A-Z]{3}|kr\.?|Fr\.|zł|Kč)`;
const CURRENCY_AT_AN_END = new RegExp(`^${CURRENCY}|${CURRENCY}$`);

/** How each field of a case is written to a spreadsheet and read back. */
export const COLUMNS: Record<Field, Column> = {
  tag: {
    header: 'Tag',
    aliases: [
      'asset tag',
      'case tag',
      'tag id',
      'tag number',
      'tag no',
      'asset id',
      'asset number',
      'asset no',
      'barcode',
      'qr code',
      'qr id',
      'case id',
      'case number',
      'code',
      'sku',
      'id',
    ],
    write: ({ tag }) => toTextCell(tag),
    // ="0042" is how other systems make a spreadsheet keep the zeros.
    read: cell => fromTextCell(cell.replace(/^="(.*)"$/, '$1')),
  },
  category: {
    header: 'Category',
    aliases: ['case category', 'case type', 'type', 'kind', 'class', 'size'],
    write: ({ category }) => category,
    read: fold,
  },
  capacityL: {
    header: 'Capacity (L)',
    aliases: [
      'capacity',
      'capacity litres',
      'capacity liters',
      'capacity in litres',
      'litres',
      'liters',
      'volume',
      'volume l',
      'size l',
    ],
    write: ({ capacityL }) => capacityL,
    read: cell => cell.replace(/(l|ltr|litres?|liters?)$/i, ''),
  },
  cabinSize: {
    header: 'Cabin size',
    aliases: ['cabin', 'cabin sized', 'cabin ok', 'carry on', 'hand luggage'],
    write: ({ cabinSize }) => yesNo(cabinSize),
    read: readFlag,
  },
  roughReady: {
    header: 'Rough-route ready',
    aliases: ['rough ready', 'rough route', 'rough', 'rugged'],
    write: ({ roughReady }) => yesNo(roughReady),
    read: readFlag,
  },
  dailyRate: {
    header: 'Daily rate',
    aliases: [
      'rate',
      'day rate',
      'rate per day',
      'rental rate',
      'daily rental rate',
      'price per day',
      'daily price',
      'price',
    ],
    write: ({ dailyRate }) => dailyRate,
    read: cell => cell.replace(CURRENCY_AT_AN_END, ''),
  },
  depositNote: {
    header: 'Deposit note',
    aliases: ['deposit notes', 'deposit'],
    write: ({ depositNote }) => toTextCell(depositNote),
    read: fromTextCell,
  },
  pieces: {
    header: 'Pieces',
    aliases: ['included pieces', 'accessories', 'included', 'includes'],
    write: ({ pieces }) => toTextCell(toPiecesCell(pieces)),
    read: cell => fromPiecesCell(fromTextCell(cell)),
  },
  retired: {
    header: 'Retired',
    aliases: ['is retired', 'inactive', 'archived', 'active', 'is active'],
    write: ({ retired }) => yesNo(retired),
    read: readRetired,
  },
};

export const FIELDS = Object.keys(COLUMNS) as Field[];
