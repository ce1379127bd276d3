import fc from 'fast-check';

import { caseDetailsSchema } from '@domain/case';
import { estimatedTotal, formatMoney, moneySchema } from '@domain/money';
import { journeySchema } from '@domain/rental';
import { rentalSearch } from '@domain/search';
import { DEFAULT_SETTINGS, settingsSchema } from '@domain/settings';

import { aCase, aJourney } from '../support/builders';

describe('money', () => {
  test.each([
    ['6,50', '6.50'],
    ['6.5', '6.50'],
    [' 6.50 ', '6.50'],
    ['0', '0.00'],
    ['.5', '0.50'],
    ['007', '7.00'],
    ['1,250.00', '1250.00'],
    ['1.250,5', '1250.50'],
    ['9999999.99', '9999999.99'],
  ])('%j is %s', (typed, amount) => {
    expect(moneySchema.parse(typed)).toBe(amount);
  });

  test.each([
    ['6.505', 'at most 2 decimal places'],
    ['1,250', 'could be 1.25 or 1250'],
    ['1e3', 'in digits'],
    ['-1', 'negative'],
    ['', 'Enter an amount'],
    ['.', 'in digits'],
    ['1.250.00', 'in digits'],
    ['10000000', 'at most 9,999,999.99'],
  ])('%j is refused: %s', (typed, cause) => {
    expect(() => moneySchema.parse(typed)).toThrow(cause);
  });

  test('a total is exact to the cent', () => {
    const asMoney = cents =>
      `${cents / 100n}.${String(cents % 100n).padStart(2, '0')}`;
    fc.assert(
      fc.property(
        fc.bigInt(0n, 999_999_999n),
        fc.integer({ min: 1, max: 366 }),
        (cents, days) => {
          expect(estimatedTotal(asMoney(cents), days)).toBe(
            asMoney(cents * BigInt(days)),
          );
        },
      ),
      { seed: 1 },
    );
  });

  test('a symbol sits against its amount, and a code stands apart', () => {
    expect([formatMoney('1250.00', '€'), formatMoney('6.50', 'CHF')]).toEqual([
      '€1,250.00',
      'CHF\u00A06.50',
    ]);
  });
});

const pieces = count =>
  Array.from({ length: count }, (_, index) => ({ name: `P${index}`, qty: 1 }));
const journey = fields => journeySchema.parse(aJourney(fields));
const suitcase = fields => caseDetailsSchema.parse(aCase(fields));
const settings = fields =>
  settingsSchema.parse({ ...DEFAULT_SETTINGS, ...fields });

test.each([
  ['traveller', journey, '李', '   ', 'Enter the traveller’s name'],
  ['traveller', journey, '😀'.repeat(80), '😀'.repeat(81), 'at most 80'],
  ['destination', journey, '👩🏽‍🚀'.repeat(80), 'x'.repeat(81), 'at most 80'],
  ['returnDate', journey, '2027-06-10', '2027-06-09', 'before the departure'],
  ['returnDate', journey, '2028-06-09', '2028-06-10', 'at most 366 days'],
  ['departDate', journey, '2027-02-28', '2027-02-30', 'Choose a date'],
  ['clothingDays', journey, 60, '61', 'from 0 to 60'],
  ['shoePairs', journey, 0, '-1', 'from 0 to 60'],
  ['techItems', journey, 2, '1.5', 'whole number'],
  ['techItems', journey, 2, '', 'whole number'],
  ['capacityL', suitcase, 5, '4', 'from 5 to 300'],
  ['capacityL', suitcase, 300, '301', 'from 5 to 300'],
  ['depositNote', suitcase, 'x'.repeat(500), 'x'.repeat(501), 'at most 500'],
  ['pieces', suitcase, pieces(30), pieces(31), 'at most 30 pieces'],
  [
    'pieces',
    suitcase,
    pieces(2),
    [...pieces(1), { name: ' p0', qty: 2 }],
    'already listed',
  ],
  ['currency', settings, 'R$ BR', 'dollar', 'at most 5'],
  ['currency', settings, '€', ' ', '1 to 5'],
  ['litresPerDay', settings, 100, '100.5', 'from 0 to 100'],
  ['litresPerTech', settings, 0, '1e1', 'from 0 to 100'],
])(
  '%s is taken up to its limit, and names the cause past it (%#)',
  (field, parse, allowed, refused, cause) => {
    expect(parse({ [field]: allowed })[field]).toEqual(allowed);
    expect(() => parse({ [field]: refused })).toThrow(cause);
  },
);

test.each([
  ['jose', 'José', true],
  ['soren', 'Søren', true],
  ['yilmaz', 'Yılmaz', true],
  ['ILKER', 'İlker', true],
  ['lukasz  weiss', 'Łukasz Weiß', true],
  ["o'neil", 'O’Neil', true],
  ['c-004', 'Ana', true],
  ['.*', 'Ana', false],
  ['bob', 'Ana', false],
])('searching %j finds %s on C-0042: %s', (query, traveller, isFound) => {
  expect(rentalSearch(query)({ traveller, caseTerms: { tag: 'C-0042' } })).toBe(
    isFound,
  );
});
