import { memo, useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { tripLength } from '@domain/dates';
import { type Journey, type journeySchema, MAX_COUNT } from '@domain/rental';
import { StepperField } from '@app/components/fields/StepperField';
import { TextField } from '@app/components/fields/TextField';
import { ToggleField } from '@app/components/fields/ToggleField';
import { Group } from '@app/components/Group';
import { ScrollBody } from '@app/components/ScrollBody';
import { TripDatesGroup } from '@app/features/rentals';
import type { FormOf } from '@app/hooks/useSchemaForm';

interface Props {
  form: FormOf<typeof journeySchema>;
  initialJourney: Journey;
  autoFocus: boolean;
}

const getClothingDays = (tripDays: number) => Math.min(tripDays, MAX_COUNT);

/** Memoised: each field subscribes to `form` itself, and the screen renders on every change of form state. */
export const JourneyFields = memo(function JourneyFields({
  form,
  initialJourney,
  autoFocus,
}: Props) {
  const [isClothingEdited, setClothingEdited] = useState(
    initialJourney.clothingDays !== getClothingDays(tripLength(initialJourney)),
  );

  function syncClothingDays(tripDays: number) {
    if (isClothingEdited) return;
    form.setValue('clothingDays', getClothingDays(tripDays), {
      shouldDirty: true,
    });
  }

  return (
    <ScrollBody>
      <Group title="Traveller">
        <TextField
          form={form}
          name="traveller"
          label="Traveller name"
          placeholder="Required"
          keyboard="name"
          next="destination"
          autoFocus={autoFocus}
        />
        <TextField
          form={form}
          name="destination"
          label="Destination"
          placeholder="Required"
          keyboard="name"
          next="contact"
        />
        <TextField
          form={form}
          name="contact"
          label="Phone or email"
          placeholder="Optional"
          keyboard="contact"
        />
      </Group>
      <FormProvider {...form}>
        <TripDatesGroup onLengthChange={syncClothingDays} />
      </FormProvider>
      <Group title="Packing">
        <StepperField
          form={form}
          name="clothingDays"
          label="Clothing days"
          max={MAX_COUNT}
          onEdit={() => setClothingEdited(true)}
        />
        <StepperField
          form={form}
          name="shoePairs"
          label="Shoe pairs"
          max={MAX_COUNT}
        />
        <StepperField
          form={form}
          name="techItems"
          label="Tech items"
          max={MAX_COUNT}
        />
      </Group>
      <Group title="Route">
        <ToggleField form={form} name="needCabin" label="Cabin only" />
        <ToggleField form={form} name="needRough" label="Rough route" />
      </Group>
    </ScrollBody>
  );
});
