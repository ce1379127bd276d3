import { useEffect, useRef, useState } from 'react';

import type { ArchiveQuery, Batch } from '@domain/archive';
import type { Archived, RecordOf } from '@domain/records';
import { useServices } from '@app/services/Services';
import { useCounter } from '@app/store/hooks';

interface Options<Row> extends ArchiveQuery {
  /** How many rows to find before waiting to be asked for more. */
  step: number;
  /** Keep it stable: a new function starts the reading again. */
  matches?: (row: Row) => boolean;
}

interface Reading<Row> extends Batch<Row> {
  status: 'reading' | 'paused' | 'done' | 'failed';
}

export interface ArchiveReading<Row> extends Reading<Row> {
  /** Reads on after a pause, or tries again after a failure. */
  more: () => void;
}

/** Long enough that an indexed read finishes without rendering a progress bar first. */
const PROGRESS_INTERVAL_MS = 400;

/** Reads as much of the archive as a list has asked for, and no more. */
export function useArchive<C extends Archived>(
  collection: C,
  { caseId, from, to, step, matches }: Options<RecordOf<C>>,
): ArchiveReading<RecordOf<C>> {
  const { readArchive } = useServices().repository;
  const revision = useCounter(state => state.archiveRevision);
  const [attempt, setAttempt] = useState(0);
  const [reading, setReading] = useState<Reading<RecordOf<C>>>({
    status: 'reading',
    rows: [],
    damagedPages: 0,
    progress: 0,
  });
  const resume = useRef<() => void>(undefined);

  useEffect(() => {
    let isCurrent = true;
    let found: Batch<RecordOf<C>> = { rows: [], damagedPages: 0, progress: 0 };
    let wanted = step;
    let shownAt = Date.now();

    function show(status: Reading<unknown>['status']) {
      shownAt = Date.now();
      if (isCurrent) setReading({ ...found, status });
    }

    async function read() {
      for await (const { rows, damagedPages, progress } of readArchive(
        collection,
        { caseId, from, to },
      )) {
        if (!isCurrent) return;
        found = {
          rows: found.rows.concat(matches ? rows.filter(matches) : rows),
          damagedPages: found.damagedPages + damagedPages,
          progress,
        };
        if (found.rows.length >= wanted && progress < 1) {
          show('paused');
          await new Promise<void>(resolve => (resume.current = resolve));
          wanted = found.rows.length + step;
        } else if (Date.now() - shownAt > PROGRESS_INTERVAL_MS) {
          show('reading');
        }
      }
      show('done');
    }

    read().catch(() => {
      resume.current = () => setAttempt(attempt + 1);
      show('failed');
    });
    return () => {
      isCurrent = false;
    };
  }, [
    readArchive,
    collection,
    caseId,
    from,
    to,
    step,
    matches,
    revision,
    attempt,
  ]);

  return { ...reading, more: () => resume.current?.() };
}
