import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

export type FormOf<Schema extends z.ZodType<unknown, FieldValues>> =
  UseFormReturn<z.input<Schema>, unknown, z.output<Schema>>;

/** A form that holds text as it is typed, and submits what the schema makes of it. */
export function useSchemaForm<Typed extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
  mode: 'onSubmit' | 'onChange' = 'onSubmit',
) {
  return useForm<Typed, unknown, Parsed>({
    resolver: zodResolver(schema),
    defaultValues,
    mode,
  });
}
