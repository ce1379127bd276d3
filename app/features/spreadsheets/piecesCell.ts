import type { Piece } from '@domain/case';

const QUANTITY_LAST = /^(.*\S)(?:\s+x|\s*[×*:(])\s*(-?[\d.,]+)\)?$/is;
const QUANTITY_FIRST = /^(\d+)(?:\s*[x×*])?\s+(.+)$/is;

/** Padlock x1; Packing cube x3. A semicolon in a name is doubled. */
export function toPiecesCell(pieces: Piece[]): string {
  const cell = pieces
    .map(({ name, qty }) => `${name.replaceAll(';', ';;')} x${qty}`)
    .join('; ');
  // Without a semicolon in the cell, a comma or line break could be read as the separator.
  return /[,\n]/.test(cell) && !cell.includes(';') ? `${cell};` : cell;
}

export function fromPiecesCell(cell: string) {
  return splitEntries(cell)
    .map(entry => entry.trim().replaceAll(';;', ';'))
    .filter(entry => !/^(|-|none|n\/a)$/i.test(entry))
    .map(entry => parseQuantity(entry) ?? { name: entry, qty: '1' });
}

function splitEntries(cell: string): string[] {
  if (cell.includes(';')) return cell.match(/(?:;;|[^;])+/g) ?? [];
  if (cell.includes('\n')) return cell.split('\n');
  // A comma before trailing digits is a decimal comma, as in "Strap x1,5".
  return cell.split(/,(?!\d+$)/);
}

function parseQuantity(entry: string) {
  const last = QUANTITY_LAST.exec(entry);
  if (last) return { name: last[1], qty: last[2] };
  const first = QUANTITY_FIRST.exec(entry);
  return first ? { name: first[2], qty: first[1] } : undefined;
}
