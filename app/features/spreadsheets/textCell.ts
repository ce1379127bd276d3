/** What a spreadsheet would run as a formula. */
const FORMULA = /^[=+\-@\t\r＝＋－＠]/;
/** What it would rewrite as a number or a date: 0042, 1E5, 3-4. It leaves 42 alone. */
const NUMBER_LIKE = /^(?![1-9]\d{0,10}$)\d[\d.,:/-]*(e[+-]?\d+|%)?$/i;

const isAtRisk = (text: string) =>
  [FORMULA, NUMBER_LIKE].some(risk => risk.test(text.replace(/^'+/, '')));

/** Keeps text as text in a spreadsheet, with a leading apostrophe where that takes one. */
export function toTextCell(text: string): string {
  return isAtRisk(text) ? `'${text}` : text;
}

export function fromTextCell(cell: string): string {
  return cell.startsWith("'") && isAtRisk(cell) ? cell.slice(1) : cell;
}
