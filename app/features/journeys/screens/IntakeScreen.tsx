import { useRef, useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { saveJourney } from '@domain/commands/journeys';
import { addDays, type Day, tripLength } from '@domain/dates';
import { type Journey, journeySchema, MAX_COUNT } from '@domain/rental';
import { Button } from '@app/components/Button';
import { StepperField } from '@app/components/fields/StepperField';
import { TextField } from '@app/components/fields/TextField';
import { ToggleField } from '@app/components/fields/ToggleField';
import { Group } from '@app/components/Group';
import { Screen } from '@app/components/Screen';
import { ScrollBody } from '@app/components/ScrollBody';
import { TripDatesGroup } from '@app/features/rentals';
import { useCommand } from '@app/hooks/useCommand';
import { useSchemaForm } from '@app/hooks/useSchemaForm';
import { useToday } from '@app/hooks/useToday';
import type { ScreenProps } from '@app/navigation/routes';
import { useServices } from '@app/services/Services';
import { useCounter } from '@app/store/hooks';

import { SpaceNeeded } from '../components/SpaceNeeded';

const USUAL_TRIP_DAYS = 3;

const blankJourney = (today: Day): Journey => ({
  traveller: '',
  destination: '',
  contact: '',
  departDate: today,
  returnDate: addDays(today, USUAL_TRIP_DAYS - 1),
  clothingDays: USUAL_TRIP_DAYS,
  shoePairs: 1,
  techItems: 1,
  needCabin: false,
  needRough: false,
});

const clothingFor = (tripDays: number) => Math.min(tripDays, MAX_COUNT);

export function IntakeScreen({ navigation, route }: ScreenProps<'Intake'>) {
  const { newId } = useServices();
  const run = useCommand();
  const today = useToday();
  const [id] = useState(() => route.params?.rentalId ?? newId());
  const draft = useCounter(({ records }) => records.rentals.get(id));
  const [start] = useState(() =>
    draft ? journeySchema.parse(draft) : blankJourney(today),
  );
  const form = useSchemaForm(journeySchema, start);
  const clothingFollowsTrip = useRef(
    start.clothingDays === clothingFor(tripLength(start)),
  );

  function followTrip(days: number) {
    if (clothingFollowsTrip.current)
      form.setValue('clothingDays', clothingFor(days), { shouldDirty: true });
  }

  const save = form.handleSubmit(async journey => {
    if (!(await run(saveJourney, { id, journey }))) return;
    form.reset(journey);
    navigation.navigate('Matcher', { rentalId: id });
  });

  return (
    <Screen
      title={route.params ? 'Edit journey' : 'New journey'}
      hasUnsavedChanges={form.formState.isDirty}
      bottomBar={
        <>
          <SpaceNeeded form={form} />
          <Button label="Save and match" onPress={save} />
        </>
      }
    >
      <ScrollBody>
        <Group title="Traveller">
          <TextField
            form={form}
            name="traveller"
            label="Traveller name"
            placeholder="Required"
            keyboard="name"
            next="destination"
            autoFocus={!route.params}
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
          <TripDatesGroup onLengthChange={followTrip} />
        </FormProvider>
        <Group title="Packing">
          <StepperField
            form={form}
            name="clothingDays"
            label="Clothing days"
            max={MAX_COUNT}
            onEdit={() => (clothingFollowsTrip.current = false)}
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
    </Screen>
  );
}
