import { useState } from 'react';

import { type Part, PART_NAMES } from '@domain/inspection';
import { FieldFrame } from '@app/components/fields/FieldFrame';
import { TextField } from '@app/components/fields/TextField';
import { useField } from '@app/components/fields/useField';
import { Icon } from '@app/components/Icon';
import { VERDICT_CHIPS } from '@app/components/looks';
import { Row } from '@app/components/Row';
import { Segmented } from '@app/components/Segmented';
import { Tappable } from '@app/components/Tappable';
import { layout } from '@app/theme/metrics';

import type { StepProps } from '../returnForm';

/** Pass or Fail for one part. Its note opens on request, or by itself on a Fail. */
export function PartCheck({
  part,
  form,
  draft,
  isLocked,
}: StepProps & { part: Part }) {
  const label = PART_NAMES[part];
  const { frame, onChange } = useField({ form, name: part, label });
  const [wantsNote, setWantsNote] = useState(false);
  const hasNote =
    wantsNote || draft[part] === 'fail' || draft.notes[part] !== '';
  const segments = (['pass', 'fail'] as const).map(value => ({
    value,
    name: `${label} ${value}`,
    ...VERDICT_CHIPS[value],
  }));

  return (
    <>
      <FieldFrame {...frame}>
        <Row title={label}>
          {!hasNote && (
            <Tappable
              aria-label={`Add ${part} note`}
              disabled={isLocked}
              onPress={() => setWantsNote(true)}
              style={layout.centred}
            >
              <Icon name="note-edit-outline" size={20} />
            </Tappable>
          )}
          <Segmented
            label={label}
            segments={segments}
            value={draft[part]}
            onChange={onChange}
            disabled={isLocked}
          />
        </Row>
      </FieldFrame>
      {hasNote && (
        <TextField
          form={form}
          name={`notes.${part}`}
          label={`${label} note`}
          placeholder="Optional"
          autoFocus={wantsNote}
        />
      )}
    </>
  );
}
