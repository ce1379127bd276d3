import type { Case } from './case';
import { memoize } from './memoize';
import type { Rental } from './rental';

/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ø: 'o',
  ı: 'i',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ŧ: 't',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
  '’': "'",
};

/** Text as a search sees it: without case, accents or extra spaces. */
export function fold(text: string): string {
  return text
    .trim()
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .replace(/[^ -~]/g, letter => PLAIN_LETTERS[letter] ?? letter);
}

function searchBy<Row extends object>(fieldsOf: (row: Row) => string[]) {
  const textOf = memoize((row: Row) => fieldsOf(row).map(fold).join('\n'));
  return (query: string) => {
    const wanted = fold(query);
    return (row: Row) => wanted === '' || textOf(row).includes(wanted);
  };
}

export const rentalSearch = searchBy<Rental>(rental => [
  rental.traveller,
  rental.caseTerms?.tag ?? '',
]);

export const caseSearch = searchBy<Pick<Case, 'tag'>>(({ tag }) => [tag]);
