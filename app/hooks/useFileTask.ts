import { useRef } from 'react';

import {
  type ReportProgress,
  useFeedback,
} from '@app/components/overlays/Feedback';
import type { Files } from '@app/services/files';
import { useServices } from '@app/services/Services';

/** Makes a file behind a progress bar. A failure is a toast, and gives no result. */
export function useFileTask() {
  const { files } = useServices();
  const { toast, withProgress } = useFeedback();
  const isRunning = useRef(false);

  return async <Result>(
    title: string,
    task: (files: Files, report: ReportProgress) => Promise<Result>,
  ) => {
    if (isRunning.current) return undefined;
    isRunning.current = true;
    try {
      return await withProgress(title, report => task(files, report));
    } catch {
      toast(
        'Could not make the file. Check that the phone has free space, then try again.',
      );
      return undefined;
    } finally {
      isRunning.current = false;
    }
  };
}
