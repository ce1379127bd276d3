import { dayOf, formatDay } from '@domain/dates';
import { FieldFrame } from '@app/components/fields/FieldFrame';
import { Group } from '@app/components/Group';
import { ActionRow, Row } from '@app/components/Row';
import { useFilePicker } from '@app/hooks/useFilePicker';
import { useCounter } from '@app/store/hooks';

import { MAX_BACKUP_GIGABYTES } from '../backupFormat';
import { checkBackup } from '../readBackup';
import { useBackUp } from '../useBackUp';
import { RestoreDialog } from './RestoreDialog';

export function BackupGroup() {
  const lastBackupAt = useCounter(
    ({ records }) => records.backupStatus.lastBackupAt,
  );
  const backUp = useBackUp();
  const { pick, picked, problem, forget } = useFilePicker(
    'Checking the backup',
    checkBackup,
  );
  return (
    <Group
      title="Backup"
      footnote={`This phone holds the only copy of your records. Valise sends nothing: it makes a file only when you ask, and hands it to the system for you to save. A backup holds travellers’ details, so keep it safe. The limit is ${MAX_BACKUP_GIGABYTES} GB, about fifty busy years.`}
    >
      <Row
        title="Last backup"
        value={lastBackupAt ? formatDay(dayOf(lastBackupAt)) : 'Never'}
      />
      <ActionRow
        label="Back up now"
        icon="content-save-outline"
        tone="accent"
        onPress={backUp}
      />
      <FieldFrame error={problem}>
        <ActionRow
          label="Restore from backup"
          icon="backup-restore"
          tone="accent"
          onPress={pick}
        />
      </FieldFrame>
      {picked && <RestoreDialog {...picked} onDismiss={forget} />}
    </Group>
  );
}
