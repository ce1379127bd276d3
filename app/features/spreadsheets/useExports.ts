import type { ArchiveQuery } from '@domain/archive';
import type { Case } from '@domain/case';
import { plural } from '@domain/plural';
import type { ClosedRental } from '@domain/rental';
import {
  type ReportProgress,
  useFeedback,
} from '@app/components/overlays/Feedback';
import { useFileTask } from '@app/hooks/useFileTask';
import { useToday } from '@app/hooks/useToday';
import { useServices } from '@app/services/Services';

import { archiveFile, casesFile, templateFile } from './csvFiles';

export function useExports() {
  const { repository } = useServices();
  const { toast } = useFeedback();
  const runFileTask = useFileTask();
  const today = useToday();

  async function exportArchive(
    query: ArchiveQuery,
    matches: (rental: ClosedRental) => boolean,
  ) {
    let damagedPages = 0;
    async function* batches(report: ReportProgress) {
      for await (const batch of repository.readArchive(
        'closedRentals',
        query,
      )) {
        damagedPages += batch.damagedPages;
        report(batch.progress);
        yield { rows: batch.rows.filter(matches) };
      }
    }
    const isSaved = await runFileTask(
      'Exporting the archive',
      (files, report) => files.save(archiveFile(today, batches(report))),
    );
    if (isSaved && damagedPages > 0)
      toast(
        `The file lacks the rentals on ${plural(damagedPages, 'damaged page')} of the archive.`,
      );
  }

  return {
    exportArchive,
    exportCases: (cases: Case[]) =>
      runFileTask('Exporting cases', files =>
        files.save(casesFile(`valise-cases-${today}`, cases)),
      ),
    saveTemplate: () =>
      runFileTask('Making the template', files => files.save(templateFile())),
  };
}
