import { utf8toString } from '@exodus/bytes/utf8.js';

import type { ReportProgress } from '@app/components/overlays/Feedback';
import type { PickedFile } from '@app/services/files';

const CHUNK_BYTES = 128 * 1024;
/** More than the largest record. A file with a longer line is not a backup. */
const MAX_LINE_BYTES = 2 * 1024 * 1024;
const NEWLINE = 0x0a;

/** A file's whole lines, a chunk at a time. Null stands for bytes that are not lines of text. */
export async function* readLines(
  file: Pick<PickedFile, 'size' | 'read'>,
  report: ReportProgress,
): AsyncGenerator<(string | null)[], void, undefined> {
  let start = 0;
  let length = CHUNK_BYTES;
  while (start < file.size) {
    const isLast = start + length >= file.size;
    const bytes = await file.read(start, isLast ? file.size : start + length);
    const whole = isLast ? file.size - start : bytes.lastIndexOf(NEWLINE) + 1;
    if (whole === 0 && length < MAX_LINE_BYTES) {
      length *= 2;
      continue;
    }
    if (whole === 0) return yield [null];
    yield splitLines(bytes.subarray(0, whole)).map(decode);
    start += whole;
    report(start / file.size);
  }
}

function splitLines(bytes: Uint8Array): Uint8Array[] {
  const lines = [];
  for (let start = 0; start < bytes.length;) {
    const end = bytes.indexOf(NEWLINE, start) + 1 || bytes.length;
    lines.push(bytes.subarray(start, end));
    start = end;
  }
  return lines;
}

function decode(bytes: Uint8Array): string | null {
  try {
    return utf8toString(bytes);
  } catch {
    return null;
  }
}
