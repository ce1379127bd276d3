import { Button } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { Frame } from '@app/components/Frame';
import { Group } from '@app/components/Group';
import { useFeedback } from '@app/components/overlays/Feedback';
import { ActionRow, Row } from '@app/components/Row';
import { ScrollBody } from '@app/components/ScrollBody';
import { useFileTask } from '@app/hooks/useFileTask';
import { useServices } from '@app/services/Services';
import type { LoadFailure } from '@app/store/counterSlice';
import { useCounterDispatch } from '@app/store/hooks';
import { loadRecords } from '@app/store/thunks';

import { EraseGroup } from '../components/EraseGroup';
import { rawCopy } from '../rawCopy';

const EXPLANATIONS = {
  failed: {
    message: 'The records could not be read.',
    advice:
      'The phone’s storage did not answer. Try again, or restart the phone.',
  },
  damaged: {
    message: 'The records are damaged.',
    advice:
      'Save a raw copy first. To go back to a backup, delete all data and restore it in Settings.',
  },
  newer: {
    message: 'The records come from a newer Valise.',
    advice: 'Update Valise to open them.',
  },
};

/** Shown in place of the app when the records can't be loaded. It writes nothing unasked. */
export function UnreadableScreen({ failure }: { failure: LoadFailure }) {
  const { repository } = useServices();
  const { toast } = useFeedback();
  const dispatch = useCounterDispatch();
  const runFileTask = useFileTask();
  const { message, advice } = EXPLANATIONS[failure.why];

  async function retry() {
    if (!(await dispatch(loadRecords())))
      toast('The records still can’t be opened.');
  }

  const saveRawCopy = () =>
    runFileTask('Saving a raw copy', (files, report) =>
      files.save(rawCopy(repository, report)),
    );

  return (
    <Frame
      title="Valise"
      bottomBar={<Button label="Try again" icon="refresh" onPress={retry} />}
    >
      <ScrollBody>
        <EmptyState
          icon="database-alert-outline"
          tone="amber"
          message={message}
          detail={`Valise has not changed or erased anything. ${advice}`}
        />
        <Group footnote="A raw copy holds everything as it is stored, travellers’ details too, so that it can be repaired.">
          <Row
            icon="information-outline"
            title="What happened"
            detail={failure.detail}
          />
          <ActionRow
            label="Save a raw copy"
            icon="content-save-outline"
            tone="accent"
            onPress={saveRawCopy}
          />
        </Group>
        <EraseGroup warning="Records that could have been repaired go too, unless you have saved a raw copy." />
      </ScrollBody>
    </Frame>
  );
}
