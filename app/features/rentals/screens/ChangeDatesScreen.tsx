import { useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';

import { clashingBookings, describeClash } from '@domain/availability';
import { changeDates } from '@domain/commands/bookings';
import { plural } from '@domain/plural';
import { bookedTotal, type Booking, tripDatesSchema } from '@domain/rental';
import { Button } from '@app/components/Button';
import { Group } from '@app/components/Group';
import { Notice } from '@app/components/Notice';
import { Dialog } from '@app/components/overlays/Dialog';
import { Row } from '@app/components/Row';
import { Screen } from '@app/components/Screen';
import { ScrollBody } from '@app/components/ScrollBody';
import { useCommand } from '@app/hooks/useCommand';
import { useSchemaForm } from '@app/hooks/useSchemaForm';
import { useFinish } from '@app/navigation/useFinish';
import { useMoney, useRecords } from '@app/store/hooks';

import { TripDatesGroup } from '../components/TripDatesGroup';
import { withBooking } from '../withBooking';

export const ChangeDatesScreen = withBooking(ChangeDates);

function ChangeDates({ booking }: { booking: Booking }) {
  const { id: rentalId, departDate, returnDate } = booking;
  const records = useRecords();
  const money = useMoney();
  const run = useCommand();
  const finish = useFinish();
  const form = useSchemaForm(tripDatesSchema, { departDate, returnDate });
  const [isConfirming, setConfirming] = useState(false);

  const { data: dates } = tripDatesSchema.safeParse(
    useWatch({ control: form.control }),
  );
  const clashes = dates
    ? clashingBookings(records, { ...booking, ...dates })
    : [];
  const isBlocked = clashes.some(({ status }) => status !== 'assigned');
  const clashText = clashes.map(describeClash).join(' ');

  const save = form.handleSubmit(async chosen => {
    const displace = clashes.map(({ id }) => id);
    if (await run(changeDates, { rentalId, ...chosen, displace }))
      finish.back();
  });

  return (
    <Screen
      title="Change dates"
      hasUnsavedChanges={form.formState.isDirty}
      bottomBar={
        <Button
          label="Save dates"
          disabled={isBlocked}
          onPress={clashes.length > 0 ? () => setConfirming(true) : save}
        />
      }
    >
      <ScrollBody>
        <FormProvider {...form}>
          <TripDatesGroup hasDeparted={booking.status === 'handed_out'} />
        </FormProvider>
        {clashes.length > 0 && (
          <Notice
            tone={isBlocked ? 'red' : 'amber'}
            message={`Date clash: ${clashText} ${isBlocked ? 'Choose other dates.' : 'Saving will offer to unassign them.'}`}
          />
        )}
        {dates && (
          <Group>
            <Row
              title="Estimated total"
              detail={booking.traveller}
              value={money(bookedTotal({ ...booking, ...dates }))}
            />
          </Group>
        )}
      </ScrollBody>
      {isConfirming && (
        <Dialog
          title={`Unassign ${plural(clashes.length, 'other rental')}?`}
          message={`${clashText} They go back to Draft and will need another case.`}
          confirm={{ label: 'Unassign and save', tone: 'red', onPress: save }}
          onDismiss={() => setConfirming(false)}
        />
      )}
    </Screen>
  );
}
