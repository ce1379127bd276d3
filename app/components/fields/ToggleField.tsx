import type { FieldValues } from 'react-hook-form';

import { ChoiceRow, type ChoiceRowProps } from '../ChoiceRow';
import { type FieldProps, useField } from './useField';

export function ToggleField<Values extends FieldValues, Output>({
  role = 'switch',
  detail,
  ...field
}: FieldProps<Values, Output> &
  Partial<Pick<ChoiceRowProps, 'role' | 'detail'>>) {
  const { value, onChange } = useField(field);
  return (
    <ChoiceRow
      role={role}
      label={field.label}
      detail={detail}
      checked={Boolean(value)}
      onPress={() => onChange(!value)}
    />
  );
}
