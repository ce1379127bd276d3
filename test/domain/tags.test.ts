import { manualEntrySchema, tagSchema } from '@domain/fields';
import { distinctCodes, sameTag } from '@domain/tags';

import { openCounter } from '../support/counter';

test.each([
  ['C-0042', ' c-0042 ', true],
  ['É-1', 'e\u0301-1', true],
  ['I-1', 'i-1', true],
  ['ΟΔΟΣ', 'οδοσ', true],
  ['0042', '42', false],
  ['É-1', 'E-1', false],
  ['C-0042', 'https://example.com/C-0042', false],
])('%j and %j are one tag: %s', (a, b, expected) => {
  expect(sameTag(a, b)).toBe(expected);
});

test('no two cases share a tag', async () => {
  const counter = await openCounter();
  await counter.addCase({ tag: 'C-0042' });
  await expect(counter.addCase({ tag: ' c-0042' })).rejects.toThrow(
    'Tag already in use.',
  );
});

test.each([
  [' ', 'Enter a tag'],
  ['x'.repeat(41), 'at most 40'],
  ['C\u200B-1', 'zero-width'],
  ['C\u0007-1', 'control'],
  ['C\t1', 'control'],
  ['C\u202E1', 'invisible'],
])('the tag %j is refused: %s', (tag, cause) => {
  expect(() => tagSchema.parse(tag)).toThrow(cause);
});

test('the two manual entries must be identical after trimming', () => {
  expect(
    manualEntrySchema.parse({ tag: 'c-0042 ', repeat: ' c-0042' }).tag,
  ).toBe('c-0042');
  expect(() =>
    manualEntrySchema.parse({ tag: 'c-0042', repeat: 'C-0042' }),
  ).toThrow('identical');
});

test.each([
  ['code-128', ']C1C-0042', 'C-0042'],
  ['data-matrix', ']d2C-0042', 'C-0042'],
  ['qr', ']C1C-0042', ']C1C-0042'],
  ['qr', 'https://example.com/C-0042', 'https://example.com/C-0042'],
])('a %s reading of %j is %j', (format, value, tag) => {
  expect(distinctCodes([{ format, value }])).toEqual([{ format, value: tag }]);
});

test('repeats of one code count once, and a supported copy wins', () => {
  const codes = [
    { format: 'qr', value: 'C-1' },
    { format: 'qr', value: 'C-1' },
    { format: 'unsupported', value: 'C-1' },
    { format: 'unsupported', value: '0220123456' },
    { format: 'aztec', value: '' },
  ];
  expect(distinctCodes(codes)).toEqual([codes[0], codes[3]]);
});
