import type { TagFormat } from '@domain/tags';
import type { ReportProgress } from '@app/components/overlays/Feedback';
import {
  mapInTimeSlices,
  yieldToEventLoop,
} from '@app/components/overlays/timeSlicing';

import type { Paper } from './labelStock';

export async function makeLabels(
  tags: string[],
  format: TagFormat,
  paper: Paper,
  reportProgress?: ReportProgress,
) {
  // The first import blocks the thread while the encoder loads, so the screen draws first.
  await yieldToEventLoop();
  const { fitLabel } = await import('./fitLabel');
  const results = await mapInTimeSlices(
    tags,
    tag => fitLabel(tag, format, paper),
    reportProgress,
  );
  return {
    labels: results.filter(result => 'svg' in result),
    misfits: results.filter(result => 'problem' in result),
  };
}

export type MadeLabels = Awaited<ReturnType<typeof makeLabels>>;
