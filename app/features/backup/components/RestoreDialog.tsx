import { formatInstant } from '@domain/dates';
import { countCasesOut } from '@domain/lookups';
import { plural } from '@domain/plural';
import type { Records } from '@domain/records';
import { Dialog } from '@app/components/overlays/Dialog';
import { useFeedback } from '@app/components/overlays/Feedback';
import { Row } from '@app/components/Row';
import { useToday } from '@app/hooks/useToday';
import type { PickedFile } from '@app/services/files';
import { useCounterDispatch, useRecords } from '@app/store/hooks';
import { replaceRecords } from '@app/store/thunks';

import { readBackup } from '../readBackup';

interface Props {
  file: PickedFile;
  content: Records;
  onDismiss: () => void;
}

const summarise = (records: Records) =>
  [
    `${plural(records.cases.size, 'case')} (${countCasesOut(records)} out)`,
    plural(records.rentals.size, 'open rental'),
    plural(records.closedCount, 'closed rental'),
    plural(records.holds.size, 'open hold'),
  ].join(', ');

export function RestoreDialog({ file, content, onDismiss }: Props) {
  const present = useRecords();
  const today = useToday();
  const dispatch = useCounterDispatch();
  const { toast, withProgress } = useFeedback();
  const { lastBackupAt: madeAt } = content.backupStatus;

  const restore = () =>
    withProgress('Restoring', report =>
      dispatch(replaceRecords(readBackup(file, report))),
    ).then(
      () => toast('Backup restored.'),
      () =>
        toast(
          'Could not restore, so your records are untouched. Check that the phone has free space, then try again.',
        ),
    );

  return (
    <Dialog
      title="Restore this backup?"
      message="It replaces all records and settings on this phone. Work done since the backup will be gone for good."
      confirm={{ label: 'Replace everything', tone: 'red', onPress: restore }}
      onDismiss={onDismiss}
    >
      <Row
        icon="backup-restore"
        tone="accent"
        title={madeAt ? `Backup of ${formatInstant(madeAt, today)}` : 'Backup'}
        detail={summarise(content)}
      />
      <Row
        icon="cellphone"
        tone="red"
        title="On this phone now"
        detail={summarise(present)}
      />
    </Dialog>
  );
}
