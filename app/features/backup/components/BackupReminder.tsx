import { backupIsDue } from '@domain/backupStatus';
import { Notice } from '@app/components/Notice';
import { useToday } from '@app/hooks/useToday';
import { useCounter } from '@app/store/hooks';

import { useBackUp } from '../useBackUp';

export function BackupReminder() {
  const today = useToday();
  const isDue = useCounter(({ records }) =>
    backupIsDue(records.backupStatus, today),
  );
  const backUp = useBackUp();
  if (!isDue) return null;
  return (
    <Notice
      tone="accent"
      icon="content-save-outline"
      message="A week or more of work is not backed up."
      actions={[{ label: 'Back up now', onPress: backUp }]}
    />
  );
}
