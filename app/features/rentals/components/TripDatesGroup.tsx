import { StyleSheet, View } from 'react-native';
import { useFormContext, useWatch } from 'react-hook-form';

import {
  addDays,
  type Day,
  formatWeekday,
  type TripDates,
  tripLength,
} from '@domain/dates';
import { plural } from '@domain/plural';
import { tripDatesSchema } from '@domain/rental';
import { Button } from '@app/components/Button';
import { DateField } from '@app/components/fields/DateField';
import { Group } from '@app/components/Group';
import { Row, RowFrame } from '@app/components/Row';
import { useToday } from '@app/hooks/useToday';
import { layout } from '@app/theme/metrics';

const SHORTCUTS = { '3 days': 3, '5 days': 5, '1 week': 7, '2 weeks': 14 };

interface Props {
  /** The case has left, so only its return can move. */
  hasDeparted?: boolean;
  onLengthChange?: (days: number) => void;
}

/** The two dates of whichever form is provided around it. */
export function TripDatesGroup({ hasDeparted, onLengthChange }: Props) {
  const today = useToday();
  const form = useFormContext<TripDates>();
  const [departDate, returnDate] = useWatch({
    control: form.control,
    name: ['departDate', 'returnDate'],
  });
  const days = tripLength({ departDate, returnDate });

  function setDates(dates: TripDates) {
    form.setValue('departDate', dates.departDate, { shouldDirty: true });
    form.setValue('returnDate', dates.returnDate, { shouldDirty: true });
    void form.trigger(['departDate', 'returnDate']);
    if (tripLength(dates) > 0) onLengthChange?.(tripLength(dates));
  }

  const setTrip = (from: Day, length: number) =>
    setDates({ departDate: from, returnDate: addDays(from, length - 1) });

  /** A departure that passes the return takes the whole trip along. */
  function setDeparture(day: Day) {
    if (day <= returnDate) setDates({ departDate: day, returnDate });
    else
      setTrip(
        day,
        tripDatesSchema.safeParse({ departDate, returnDate }).success
          ? days
          : 1,
      );
  }

  return (
    <Group title={days > 0 ? `Dates · ${plural(days, 'day')}` : 'Dates'}>
      {hasDeparted ? (
        <Row title="Departure date" value={formatWeekday(departDate, today)} />
      ) : (
        <DateField
          form={form}
          name="departDate"
          label="Departure date"
          onChange={setDeparture}
        />
      )}
      <DateField
        form={form}
        name="returnDate"
        label="Return date"
        onChange={day => setDates({ departDate, returnDate: day })}
      />
      <RowFrame>
        <View style={[layout.wrapping, styles.shortcuts]}>
          {Object.entries(SHORTCUTS).map(([label, length]) => (
            <Button
              key={label}
              small
              kind={length === days ? 'filled' : 'tinted'}
              label={label}
              onPress={() => setTrip(departDate, length)}
            />
          ))}
        </View>
      </RowFrame>
    </Group>
  );
}

const styles = StyleSheet.create({
  shortcuts: { paddingVertical: 10, columnGap: 5 },
});
