import { Fragment } from 'react';
import { useFieldArray } from 'react-hook-form';

import { type caseDetailsSchema, MAX_PIECES, MAX_QUANTITY } from '@domain/case';
import { IconButton } from '@app/components/Button';
import { StepperField } from '@app/components/fields/StepperField';
import { TextField } from '@app/components/fields/TextField';
import { Group } from '@app/components/Group';
import { ActionRow } from '@app/components/Row';
import type { FormOf } from '@app/hooks/useSchemaForm';

export function PiecesGroup({
  form,
}: {
  form: FormOf<typeof caseDetailsSchema>;
}) {
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'pieces',
  });
  const isFull = fields.length >= MAX_PIECES;
  return (
    <Group
      title="Included pieces"
      footnote={
        isFull
          ? `A case has at most ${MAX_PIECES} pieces.`
          : 'Pieces are counted at every handoff and return.'
      }
    >
      {fields.map(({ id }, index) => (
        <Fragment key={id}>
          <TextField
            form={form}
            name={`pieces.${index}.name`}
            label={`Piece ${index + 1} name`}
            placeholder="Required"
          >
            <IconButton
              label={`Remove piece ${index + 1}`}
              icon="minus-circle-outline"
              tone="red"
              onPress={() => remove(index)}
            />
          </TextField>
          <StepperField
            form={form}
            name={`pieces.${index}.qty`}
            title="Quantity"
            label={`Piece ${index + 1} quantity`}
            min={1}
            max={MAX_QUANTITY}
          />
        </Fragment>
      ))}
      <ActionRow
        label="Add piece"
        icon="plus"
        tone="accent"
        disabled={isFull}
        onPress={() => append({ name: '', qty: 1 })}
      />
    </Group>
  );
}
