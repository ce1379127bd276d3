export const TAG_FORMATS = ['qr', 'data-matrix', 'aztec', 'code-128'] as const;
export type TagFormat = (typeof TAG_FORMATS)[number];

export const FORMAT_NAMES: Record<TagFormat, string> = {
  qr: 'QR',
  'data-matrix': 'Data Matrix',
  aztec: 'Aztec',
  'code-128': 'Code 128',
};

/** One code as a reader saw it. */
export interface Code {
  format: TagFormat | 'unsupported';
  value: string;
}

/** A tag taken from a physical case, and how it was taken. */
export interface TagReading {
  tag: string;
  method: 'scanned' | 'typed';
}

/**
 * What uniqueness, verification and look-up all compare. Going through upper
 * case as well joins letters that have two small forms, such as σ and ς.
 */
export function tagKey(tag: string): string {
  return tag.trim().toLowerCase().toUpperCase().normalize('NFC');
}

export function sameTag(a: string, b: string): boolean {
  return tagKey(a) === tagKey(b);
}

/** Orders tags as they stand on a shelf: C-9 before C-10. */
export const compareTags = new Intl.Collator('en', { numeric: true }).compare;

/** The ISO 15424 identifier that some readers put before each format's data. */
const READER_PREFIX: Record<TagFormat, RegExp> = {
  qr: /^\]Q\d/,
  'data-matrix': /^\]d\d/,
  aztec: /^\]z[\dA-C]/,
  'code-128': /^\]C\d/,
};

/** Strips the symbology identifier of any format, since a hardware scanner's input names no format. */
export function stripReaderPrefix(input: string): string {
  const prefix = Object.values(READER_PREFIX).find(pattern =>
    pattern.test(input),
  );
  return prefix ? input.replace(prefix, '') : input;
}

/** The different codes in one picture, without the reader's own framing. */
export function distinctCodes(codes: Code[]): Code[] {
  const distinct = new Map<string, Code>();
  for (const { format, value: framed } of codes) {
    const isTag = format !== 'unsupported';
    const value = isTag ? framed.replace(READER_PREFIX[format], '') : framed;
    const key = tagKey(value);
    if (key && (isTag || !distinct.has(key))) {
      distinct.set(key, { format, value: value.trim() });
    }
  }
  return [...distinct.values()];
}

/** Says why a reading is not the expected tag, or nothing if it is. */
export function tagMismatch(expected: string, reading: TagReading) {
  if (sameTag(expected, reading.tag)) return undefined;
  return `Tag does not match assigned case.\nRead ${excerpt(reading.tag)}, expected ${expected}.`;
}

/** A code can hold kilobytes, and a message has room for a line. */
export function excerpt(value: string): string {
  const characters = [...value];
  return characters.length > 80
    ? `${characters.slice(0, 80).join('')}…`
    : value;
}
