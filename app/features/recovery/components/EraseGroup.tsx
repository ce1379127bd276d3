import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { TextField } from '@app/components/fields/TextField';
import { Group } from '@app/components/Group';
import { Dialog } from '@app/components/overlays/Dialog';
import { useFeedback } from '@app/components/overlays/Feedback';
import { ActionRow } from '@app/components/Row';
import { useCounterDispatch } from '@app/store/hooks';
import { eraseRecords } from '@app/store/thunks';

interface Props {
  /** What, beyond the obvious, is at stake. */
  warning: string;
}

/** The only way to erase everything, whether or not it can be read. */
export function EraseGroup({ warning }: Props) {
  const [isAsking, setAsking] = useState(false);
  return (
    <Group title="Start again">
      <ActionRow
        label="Delete all data"
        icon="trash-can-outline"
        tone="red"
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <EraseDialog warning={warning} onDismiss={() => setAsking(false)} />
      )}
    </Group>
  );
}

function EraseDialog({
  warning,
  onDismiss,
}: Props & { onDismiss: () => void }) {
  const dispatch = useCounterDispatch();
  const { toast } = useFeedback();
  const form = useForm({ defaultValues: { word: '' } });
  const isConfirmed =
    useWatch({ control: form.control, name: 'word' }).trim() === 'DELETE';

  const erase = () =>
    dispatch(eraseRecords()).then(
      () => toast('All data was deleted.'),
      () =>
        toast('Could not delete the data, so nothing was changed. Try again.'),
    );

  return (
    <Dialog
      title="Delete all data?"
      message={`Every case, rental and hold will be gone for good, and settings are reset. ${warning}`}
      confirm={{
        label: 'Delete everything',
        tone: 'red',
        disabled: !isConfirmed,
        onPress: erase,
      }}
      onDismiss={onDismiss}
      hasAutoFocus
    >
      <TextField
        form={form}
        name="word"
        label="Type DELETE to confirm"
        keyboard="code"
        stacked
        autoFocus
      />
    </Dialog>
  );
}
