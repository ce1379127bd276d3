import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

import { formatCount } from './plural';

// Each field reads a value as it is typed and as it is stored, so one schema
// serves the form, the import and the load.

export type Id = string;

export const idSchema = z.string().regex(/^[\w-]{1,40}$/);
export const instantSchema = z.iso.datetime();

export const daySchema = z.iso
  .date({ error: 'Choose a date.', abort: true })
  .startsWith('20', 'Choose a date from 2000 to 2099.');

/** The longest emoji takes 15 code units. Stacked accents have no such bound. */
const MAX_UNITS_PER_CHARACTER = 16;

export function text(maxCharacters: number) {
  const fits = (value: string) =>
    value.length <= maxCharacters ||
    (value.length <= maxCharacters * MAX_UNITS_PER_CHARACTER &&
      countGraphemes(value) <= maxCharacters);
  return z
    .string()
    .trim()
    .refine(fits, `Use at most ${formatCount(maxCharacters)} characters.`);
}

export const noteSchema = text(500);
export const reasonSchema = noteSchema.min(1, 'Enter a reason.');

const INVISIBLE = /[\p{Cc}\p{Cf}\p{Zl}\p{Zp}\p{Default_Ignorable_Code_Point}]/u;

export const tagSchema = z
  .string()
  .trim()
  .normalize('NFC')
  .min(1, 'Enter a tag.')
  .refine(tag => [...tag].length <= 40, 'Use at most 40 characters.')
  .refine(
    tag => !INVISIBLE.test(tag),
    'The tag holds an invisible control or zero-width character. Type it again.',
  );

export const manualEntrySchema = z
  .object({ tag: tagSchema, repeat: z.string().trim().normalize('NFC') })
  .refine(({ tag, repeat }) => tag === repeat, {
    path: ['repeat'],
    error: 'The two entries must be identical. Check both against the case.',
  });

interface NumberRule {
  min: number;
  max: number;
  message: string;
}

function number(pattern: RegExp, { min, max, message }: NumberRule) {
  return z.union([z.number(), z.string()]).transform((typed, context) => {
    const digits = String(typed).trim();
    const value = pattern.test(digits) ? Number(digits.replace(',', '.')) : NaN;
    if (!(value >= min && value <= max)) context.addIssue(message);
    return value;
  });
}

export function wholeNumber(min: number, max: number, unit = '') {
  const message = `Enter a whole number from ${min} to ${max}${unit}.`;
  return number(/^\d+([.,]00?)?$/, { min, max, message });
}

export function decimalNumber(min: number, max: number) {
  const message = `Enter a number from ${min} to ${max}, with at most 2 decimal places.`;
  return number(/^(\d+[.,]?|\d*[.,]\d\d?)$/, { min, max, message });
}
