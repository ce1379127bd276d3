import type { FieldValues } from 'react-hook-form';

import type { Day } from '@domain/dates';

import { DateRow } from '../DateRow';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './useField';

/** Leaves the writing to its owner, since one date can move another. */
export function DateField<Values extends FieldValues, Output>({
  onChange,
  ...field
}: FieldProps<Values, Output> & { onChange: (day: Day) => void }) {
  const { frame, value } = useField(field);
  return (
    <FieldFrame {...frame}>
      <DateRow label={field.label} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
