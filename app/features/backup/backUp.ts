import { dayOf, type Instant } from '@domain/dates';
import { ARCHIVED, LIVE } from '@domain/records';
import type { ReportProgress } from '@app/components/overlays/Feedback';
import type { Files } from '@app/services/files';
import type { Thunk } from '@app/store/createStore';

import { BACKUP_FORMAT, BACKUP_VERSION } from './backupFormat';

interface Backup {
  createdAt: Instant;
  damagedPages: number;
}

/** Saves a backup, or gives null if cancelled. Takes its turn, so no change lands halfway through. */
export const backUp =
  (files: Pick<Files, 'save'>, report: ReportProgress): Thunk<Backup | null> =>
  (_, getState, { repository, inTurn, now }) =>
    inTurn(async () => {
      const { records } = getState();
      const backup = { createdAt: now().toISOString(), damagedPages: 0 };
      let count = 0;

      function lines(collection: string, rows: unknown[]): string {
        count += rows.length;
        return rows
          .map(row => `${JSON.stringify([collection, row])}\n`)
          .join('');
      }

      async function* content() {
        const { createdAt } = backup;
        yield `${JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt })}\n`;
        yield lines('settings', [records.settings]);
        for (const collection of LIVE)
          yield lines(collection, [...records[collection].values()]);
        for (const collection of ARCHIVED) {
          for await (const batch of repository.readArchive(collection, {
            oldestFirst: true,
          })) {
            backup.damagedPages += batch.damagedPages;
            if (collection === 'closedRentals') report(batch.progress);
            yield lines(collection, batch.rows);
          }
        }
        yield lines('end', [count]);
      }

      const name = `valise-backup-${dayOf(backup.createdAt)}.jsonl`;
      const isSaved = await files.save({
        name,
        mimeType: 'application/octet-stream',
        content: content(),
      });
      return isSaved ? backup : null;
    });
