import { useState } from 'react';
import { z } from 'zod';

import { useSchemaForm } from '@app/hooks/useSchemaForm';

import type { Action } from '../Button';
import { TextField } from '../fields/TextField';
import { Dialog, type DialogProps } from './Dialog';
import { DiscardDialog } from './DiscardDialog';

interface Props extends Pick<DialogProps, 'title' | 'message'> {
  field: {
    label: string;
    placeholder: string;
    schema: z.ZodType<string, string>;
  };
  confirm: Omit<Action, 'onPress'>;
  /** Answers whether it was saved. If not, the dialog stays as it is. */
  onConfirm: (note: string) => Promise<boolean>;
  onDismiss: () => void;
}

/** Confirms a step that needs a few words on record. */
export function NoteDialog({
  field: { schema, ...field },
  confirm,
  onConfirm,
  onDismiss,
  ...dialog
}: Props) {
  const form = useSchemaForm(z.object({ note: schema }), { note: '' });
  const [isDiscardDialogOpen, setDiscardDialogOpen] = useState(false);
  const submitNote = form.handleSubmit(async ({ note }) => {
    if (await onConfirm(note)) onDismiss();
  });
  return (
    <>
      <Dialog
        {...dialog}
        hasAutoFocus
        confirm={{ ...confirm, onPress: submitNote }}
        onDismiss={
          form.formState.isDirty ? () => setDiscardDialogOpen(true) : onDismiss
        }
      >
        <TextField form={form} name="note" {...field} multiline autoFocus />
      </Dialog>
      {isDiscardDialogOpen && (
        <DiscardDialog
          onDiscard={onDismiss}
          onKeepEditing={() => setDiscardDialogOpen(false)}
        />
      )}
    </>
  );
}
