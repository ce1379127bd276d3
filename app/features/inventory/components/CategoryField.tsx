import { useWatch } from 'react-hook-form';

import {
  type caseDetailsSchema,
  CATEGORIES,
  type Category,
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

  function selectCategory(newCategory: Category) {
    // `cabinSize` follows the category, unless the operator has set it against the category.
    if (form.getValues('cabinSize') === (category === 'cabin')) {
      form.setValue('cabinSize', newCategory === 'cabin', {
        shouldDirty: true,
      });
    }
    form.setValue('category', newCategory, { shouldDirty: true });
  }

  return (
    <SegmentedRow
      label="Category"
      segments={SEGMENTS}
      value={category}
      onChange={selectCategory}
    />
  );
}
