import { noteBackup } from '@domain/commands/settings';
import { plural } from '@domain/plural';
import { useFeedback } from '@app/components/overlays/Feedback';
import { useCommand } from '@app/hooks/useCommand';
import { useFileTask } from '@app/hooks/useFileTask';
import { useCounterDispatch } from '@app/store/hooks';

import { backUp } from './backUp';

export function useBackUp() {
  const dispatch = useCounterDispatch();
  const runFileTask = useFileTask();
  const run = useCommand();
  const { toast } = useFeedback();

  return async () => {
    const backup = await runFileTask('Backing up', (files, report) =>
      dispatch(backUp(files, report)),
    );
    if (!backup || !(await run(noteBackup, backup.createdAt))) return;
    toast(
      backup.damagedPages > 0
        ? `Backup saved, without ${plural(backup.damagedPages, 'damaged page')} of the archive. Keep your earlier backups.`
        : 'Backup saved. Keep a copy away from this phone.',
    );
  };
}
