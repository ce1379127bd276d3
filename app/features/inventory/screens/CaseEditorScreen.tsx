import { useState } from 'react';
import type { z } from 'zod';

import { caseDetailsSchema } from '@domain/case';
import { saveCase } from '@domain/commands/cases';
import { holderOf } from '@domain/lookups';
import type { Records } from '@domain/records';
import { Button, IconButton } from '@app/components/Button';
import { TextField } from '@app/components/fields/TextField';
import { ToggleField } from '@app/components/fields/ToggleField';
import { Group } from '@app/components/Group';
import { Screen } from '@app/components/Screen';
import { ScrollBody } from '@app/components/ScrollBody';
import { useTagCapture } from '@app/features/tags';
import { useCommand } from '@app/hooks/useCommand';
import { useSchemaForm } from '@app/hooks/useSchemaForm';
import type { Routes, ScreenProps } from '@app/navigation/routes';
import { useFinish } from '@app/navigation/useFinish';
import { useServices } from '@app/services/Services';
import { useRecords } from '@app/store/hooks';

import { CategoryField } from '../components/CategoryField';
import { PiecesGroup } from '../components/PiecesGroup';

const BLANK: z.input<typeof caseDetailsSchema> = {
  tag: '',
  category: 'medium',
  capacityL: '',
  cabinSize: false,
  roughReady: false,
  dailyRate: '',
  depositNote: '',
  pieces: [],
  retired: false,
};

function startingPoint(
  records: Records,
  { caseId, copyOf, tag = '' }: Routes['CaseEditor'] = {},
) {
  const source = records.cases.get(caseId ?? copyOf ?? '');
  const details = source ? caseDetailsSchema.parse(source) : BLANK;
  return caseId ? details : { ...details, tag, retired: false };
}

export function CaseEditorScreen({
  route: { params },
}: ScreenProps<'CaseEditor'>) {
  const { newId } = useServices();
  const records = useRecords();
  const run = useCommand();
  const finish = useFinish();
  const [id] = useState(() => params?.caseId ?? newId());
  const form = useSchemaForm(caseDetailsSchema, startingPoint(records, params));
  const isNew = !params?.caseId;
  const isOut = holderOf(records, id) !== undefined;

  const capture = useTagCapture('Scan the tag on this case', ({ tag }) => {
    form.setValue('tag', tag, { shouldDirty: true, shouldValidate: true });
    return true;
  });

  const save = form.handleSubmit(async details => {
    // The form has checked all else, so a refusal can only be about the tag.
    const isSaved = await run(saveCase, { id, details }, ({ reason }) =>
      form.setError('tag', { message: reason }, { shouldFocus: true }),
    );
    if (isSaved) finish.back();
  });

  return (
    <Screen
      title={isNew ? 'New case' : 'Edit case'}
      hasUnsavedChanges={form.formState.isDirty}
      bottomBar={<Button label="Save case" onPress={save} />}
    >
      <ScrollBody>
        <Group
          title="Case"
          footnote={
            isOut
              ? 'The tag can’t be changed while the case is out.'
              : undefined
          }
        >
          <TextField
            form={form}
            name="tag"
            label="Tag"
            placeholder="Required"
            keyboard="code"
            next="capacityL"
            readOnly={isOut}
            autoFocus={isNew && !params?.tag}
          >
            {!isOut && (
              <IconButton
                label="Scan tag"
                icon="barcode-scan"
                onPress={capture.scan}
              />
            )}
          </TextField>
          <CategoryField form={form} />
          <TextField
            form={form}
            name="capacityL"
            label="Capacity"
            unit="L"
            placeholder="5 to 300"
            keyboard="whole"
            next="dailyRate"
          />
          <ToggleField
            form={form}
            name="cabinSize"
            label="Cabin size"
            detail="Offered for cabin-only journeys"
          />
          <ToggleField
            form={form}
            name="roughReady"
            label="Rough-route ready"
          />
        </Group>
        <Group title="Price">
          <TextField
            form={form}
            name="dailyRate"
            label="Daily rate"
            unit={records.settings.currency}
            placeholder="Required"
            keyboard="decimal"
            next="depositNote"
          />
          <TextField
            form={form}
            name="depositNote"
            label="Deposit note"
            placeholder="Optional"
          />
        </Group>
        <PiecesGroup form={form} />
        <Group
          title="Service"
          footnote="A retired case keeps its history and is never matched."
        >
          <ToggleField form={form} name="retired" label="Retired" />
        </Group>
      </ScrollBody>
      {capture.overlays}
    </Screen>
  );
}
