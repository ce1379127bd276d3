import { useEffect, useState } from 'react';

import {
  type ReportProgress,
  useFeedback,
} from '@app/components/overlays/Feedback';
import { BadFile, type PickedFile } from '@app/services/files';
import { useServices } from '@app/services/Services';

/** Has the operator pick a file, and keeps either what `read` made of it or why it could not. */
export function useFilePicker<Content>(
  title: string,
  read: (file: PickedFile, report: ReportProgress) => Promise<Content>,
) {
  const { files } = useServices();
  const { withProgress } = useFeedback();
  const [picked, setPicked] = useState<{
    file: PickedFile;
    content: Content;
  }>();
  const [problem, setProblem] = useState<string>();

  useEffect(() => () => void picked?.file.discard(), [picked]);

  async function pick() {
    try {
      const file = await files.pick();
      if (!file) return;
      setProblem(undefined);
      setPicked(undefined);
      const content = await withProgress(title, report =>
        read(file, report),
      ).catch(async (error: unknown) => {
        await file.discard();
        throw error;
      });
      setPicked({ file, content });
    } catch (error) {
      setProblem(
        error instanceof BadFile
          ? error.message
          : 'That file could not be opened. Copy it to this phone and choose it again.',
      );
    }
  }

  return { pick, picked, problem, forget: () => setPicked(undefined) };
}
