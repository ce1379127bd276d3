import { useState } from 'react';
import { Platform, ToastAndroid } from 'react-native';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';

import { dayOf, formatDay } from '@domain/dates';
import { Tappable } from '@app/components/Tappable';
import type { DatePickerProps } from '@app/services/Services';

import { CalendarDialog } from './CalendarDialog';

export function DatePicker({
  label,
  value,
  today,
  onChange,
  children,
}: DatePickerProps) {
  const [showsCalendar, setShowsCalendar] = useState(false);
  // The calendars take a moment, and no clock change moves noon to another day.
  const noon = dayjs(value ?? today)
    .hour(12)
    .toDate();
  const choose = (date: Date) => onChange(dayOf(date));

  function open() {
    if (Platform.OS === 'ios') return setShowsCalendar(true);
    DateTimePickerAndroid.open({
      mode: 'date',
      value: noon,
      onValueChange: (_, date) => choose(date),
      onError: () =>
        ToastAndroid.show(
          'The calendar did not open. Try again.',
          ToastAndroid.SHORT,
        ),
    });
  }

  return (
    <>
      <Tappable
        aria-label={label}
        aria-valuetext={value ? formatDay(value) : 'Not set'}
        onPress={open}
      >
        {children}
      </Tappable>
      {showsCalendar && (
        <CalendarDialog
          title={label}
          initial={noon}
          onChoose={choose}
          onClose={() => setShowsCalendar(false)}
        />
      )}
    </>
  );
}
