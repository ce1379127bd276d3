import { type ComponentRef, use, useImperativeHandle, useRef } from 'react';
import {
  type FieldPath,
  type FieldValues,
  useController,
  type UseFormReturn,
} from 'react-hook-form';
import type { TextInput } from 'react-native';

import { RevealContext, type ViewRef } from '../ScrollBody';
import { webProps } from '../webProps';

export interface FieldProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
}

/** Binds a row to its form, which scrolls to it when it holds the first error. */
export function useField<Values extends FieldValues, Output>({
  form,
  name,
  label,
}: FieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref: register, value, onChange, onBlur } = field;
  const reveal = use(RevealContext);
  const rowRef = useRef<ViewRef>(null);
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const error = fieldState.error?.message;

  useImperativeHandle(register, () => ({
    focus() {
      inputRef.current?.focus();
      reveal?.(rowRef.current);
    },
  }));

  return {
    value,
    onChange,
    /** For the <FieldFrame> around the row. */
    frame: { ref: rowRef, error },
    /** For the <Input>, if the row has one. */
    input: {
      ref: inputRef,
      'aria-label': label,
      ...webProps({ 'aria-invalid': error !== undefined }),
      value: String(value ?? ''),
      onChangeText: onChange,
      onFocus: () => reveal?.(rowRef.current),
      onBlur() {
        reveal?.(null);
        onBlur();
      },
    },
  };
}
