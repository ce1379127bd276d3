import type { ReactNode } from 'react';

import { manualEntrySchema } from '@domain/fields';
import { TextField } from '@app/components/fields/TextField';
import { Dialog, DialogBlock } from '@app/components/overlays/Dialog';
import { useSchemaForm } from '@app/hooks/useSchemaForm';

interface Props {
  notice: ReactNode;
  onTag: (tag: string) => unknown;
  onDismiss: () => void;
}

export function ManualEntryDialog({ notice, onTag, onDismiss }: Props) {
  const form = useSchemaForm(manualEntrySchema, { tag: '', repeat: '' });
  const verify = form.handleSubmit(({ tag }) => onTag(tag));
  return (
    <Dialog
      title="Manual entry"
      message="Type the tag twice, as it is printed on the case."
      confirm={{ label: 'Verify', onPress: verify }}
      onDismiss={onDismiss}
      hasAutoFocus
    >
      <TextField
        form={form}
        name="tag"
        label="Tag"
        keyboard="code"
        next="repeat"
        autoFocus
      />
      <TextField
        form={form}
        name="repeat"
        label="Repeat tag"
        keyboard="code"
        next={verify}
      />
      {!!notice && <DialogBlock>{notice}</DialogBlock>}
    </Dialog>
  );
}
