import { z } from 'zod';

import { useSchemaForm } from '@app/hooks/useSchemaForm';

import type { Action } from '../Button';
import { TextField } from '../fields/TextField';
import { Dialog, type DialogProps } from './Dialog';

interface Props extends Pick<DialogProps, 'title' | 'message' | 'onDismiss'> {
  field: {
    label: string;
    placeholder: string;
    schema: z.ZodType<string, string>;
  };
  confirm: Omit<Action, 'onPress'>;
  /** Answers whether it was saved. If not, the dialog stays as it is. */
  onConfirm: (note: string) => Promise<boolean>;
}

/** Confirms a step that needs a few words on record. */
export function NoteDialog({
  field: { schema, ...field },
  confirm,
  onConfirm,
  ...dialog
}: Props) {
  const form = useSchemaForm(z.object({ note: schema }), { note: '' });
  const submit = form.handleSubmit(async ({ note }) => {
    if (await onConfirm(note)) dialog.onDismiss?.();
  });
  return (
    <Dialog {...dialog} hasAutoFocus confirm={{ ...confirm, onPress: submit }}>
      <TextField form={form} name="note" {...field} multiline autoFocus />
    </Dialog>
  );
}
