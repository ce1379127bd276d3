import { useWatch } from 'react-hook-form';

import {
  type caseDetailsSchema,
  CATEGORIES,
  CATEGORY_NAMES,
} from '@domain/case';
import { SegmentedRow } from '@app/components/Segmented';
import type { FormOf } from '@app/hooks/useSchemaForm';

const SEGMENTS = CATEGORIES.map(value => ({
  value,
  label: CATEGORY_NAMES[value],
}));

export function CategoryField({
  form,
}: {
  form: FormOf<typeof caseDetailsSchema>;
}) {
  const category = useWatch({ control: form.control, name: 'category' });
  return (
    <SegmentedRow
      label="Category"
      segments={SEGMENTS}
      value={category}
      onChange={chosen =>
        form.setValue('category', chosen, { shouldDirty: true })
      }
    />
  );
}
