import type { TagFormat } from '@domain/tags';
import type { ReportProgress } from '@app/components/overlays/Feedback';
import { letScreenDraw } from '@app/components/overlays/letScreenDraw';

import type { Label, Misfit } from './fitLabel';
import type { Paper } from './labelStock';

export async function makeLabels(
  tags: string[],
  format: TagFormat,
  paper: Paper,
  report?: ReportProgress,
) {
  const { fitLabel } = await import('./fitLabel');
  const labels: Label[] = [];
  const misfits: Misfit[] = [];
  for (const [index, tag] of tags.entries()) {
    await letScreenDraw();
    const fitted = fitLabel(tag, format, paper);
    if ('problem' in fitted) misfits.push(fitted);
    else labels.push(fitted);
    report?.((index + 1) / tags.length);
  }
  return { labels, misfits };
}

export type MadeLabels = Awaited<ReturnType<typeof makeLabels>>;
