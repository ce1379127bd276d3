import { useState } from 'react';

import { saveJourney } from '@domain/commands/journeys';
import { addDays, type Day } from '@domain/dates';
import { type Journey, journeySchema } from '@domain/rental';
import { Button } from '@app/components/Button';
import { Screen } from '@app/components/Screen';
import { useCommand } from '@app/hooks/useCommand';
import { useSchemaForm } from '@app/hooks/useSchemaForm';
import { useToday } from '@app/hooks/useToday';
import type { ScreenProps } from '@app/navigation/routes';
import { useServices } from '@app/services/Services';
import { useCounter } from '@app/store/hooks';

import { JourneyFields } from '../components/JourneyFields';
import { SpaceNeeded } from '../components/SpaceNeeded';

const DEFAULT_TRIP_DAYS = 3;

const createDefaultJourney = (today: Day): Journey => ({
  traveller: '',
  destination: '',
  contact: '',
  departDate: today,
  returnDate: addDays(today, DEFAULT_TRIP_DAYS - 1),
  clothingDays: DEFAULT_TRIP_DAYS,
  shoePairs: 1,
  techItems: 1,
  needCabin: false,
  needRough: false,
});

export function IntakeScreen({ navigation, route }: ScreenProps<'Intake'>) {
  const { newId } = useServices();
  const run = useCommand();
  const today = useToday();
  const [id] = useState(() => route.params?.rentalId ?? newId());
  const draft = useCounter(({ records }) => records.rentals.get(id));
  const [initialJourney] = useState(() =>
    draft ? journeySchema.parse(draft) : createDefaultJourney(today),
  );
  const form = useSchemaForm(journeySchema, initialJourney);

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
      <JourneyFields
        form={form}
        initialJourney={initialJourney}
        autoFocus={!route.params}
      />
    </Screen>
  );
}
