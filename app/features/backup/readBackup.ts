import {
  add,
  applyChanges,
  type Change,
  changesTo,
  update,
} from '@domain/changes';
import { contradictionsIn, contradictionsInPast } from '@domain/consistency';
import { ARCHIVED, NO_RECORDS, type Records, SCHEMAS } from '@domain/records';
import type { ReportProgress } from '@app/components/overlays/Feedback';
import { BadFile, type PickedFile } from '@app/services/files';
import { decode } from '@app/storage/values';

import {
  BACKUP_VERSION,
  headerSchema,
  lineSchema,
  MAX_BACKUP_GIGABYTES,
} from './backupFormat';
import { readLines } from './readLines';

type File = Pick<PickedFile, 'size' | 'read'>;

const refusal = (cause: string) =>
  new BadFile(`${cause} Your records are untouched.`);
const damagedAt = (line: number) =>
  refusal(
    `That backup is damaged or cut short at line ${line}. Choose another copy.`,
  );

/** Checks a whole backup, and gives the open work that restoring it would leave. */
export async function checkBackup(
  file: File,
  report: ReportProgress,
): Promise<Records> {
  let records = NO_RECORDS;
  for await (const changes of readBackup(file, report))
    records = applyChanges(records, changes);
  return records;
}

/** A backup's records. It ends without throwing only if the whole file was sound. */
export async function* readBackup(
  file: File,
  report: ReportProgress,
): AsyncGenerator<Change[], void> {
  const ids = new Set<string>();
  const openWork: Change[] = [];
  let records: Records | undefined;

  function check([contradiction]: Iterable<string>) {
    if (contradiction)
      throw refusal(
        `That backup is inconsistent: ${contradiction}. Choose another.`,
      );
  }

  for await (const changes of readRecords(file, report)) {
    for (const change of changes) {
      const id = 'id' in change.record ? change.record.id : change.collection;
      if (ids.has(id)) check(['a record is there twice']);
      ids.add(id);

      if (changesTo(...ARCHIVED)(change)) {
        records ??= applyChanges(NO_RECORDS, openWork);
        check(contradictionsInPast(change.record, records));
      } else {
        openWork.push(change);
      }
    }
    yield changes;
  }
  if (!ids.has('settings')) check(['the settings are missing']);
  check(contradictionsIn(applyChanges(NO_RECORDS, openWork)));
}

/** Checks the file's own shape: its header, each line, and its end. */
async function* readRecords(
  file: File,
  report: ReportProgress,
): AsyncGenerator<Change[], void> {
  if (file.size > MAX_BACKUP_GIGABYTES * 2 ** 30) {
    throw refusal(
      `That file is over ${MAX_BACKUP_GIGABYTES} GB, the limit for a backup. Choose another.`,
    );
  }

  let number = 0;
  let count = 0;
  let hasEnded = false;
  for await (const lines of readLines(file, report)) {
    const changes: Change[] = [];
    for (const line of lines.map(each => each?.trim())) {
      if (++number === 1) changes.push(readHeader(line));
      if (number === 1 || line === '') continue;

      const [kind, value] = decode(lineSchema, line) ?? [];
      if (!kind || hasEnded || (kind === 'end' && value !== count))
        throw damagedAt(number);
      if (kind === 'end') {
        hasEnded = true;
        continue;
      }
      const { data: record } = SCHEMAS[kind].safeParse(value);
      if (!record) throw damagedAt(number);
      changes.push(add(kind, record));
      count++;
    }
    yield changes;
  }
  if (number === 0) readHeader('');
  if (!hasEnded) throw damagedAt(number);
}

function readHeader(line: string | undefined): Change {
  const header = decode(headerSchema, line);
  if (!header)
    throw refusal(
      'That file is not a Valise backup. Choose one named valise-backup and a date.',
    );
  if (header.version > BACKUP_VERSION)
    throw refusal(
      'That backup was made by a newer Valise. Update the app to restore it.',
    );
  if (!header.createdAt) throw damagedAt(1);
  return update('backupStatus', {
    lastBackupAt: header.createdAt,
    changedAt: null,
  });
}
