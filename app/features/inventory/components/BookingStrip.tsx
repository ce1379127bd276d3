import { StyleSheet, View } from 'react-native';

import { addDays, type Day, formatTrip, overlap } from '@domain/dates';
import { plural } from '@domain/plural';
import type { Booking } from '@domain/rental';
import { RowFrame } from '@app/components/Row';
import { Detail, Text } from '@app/components/Text';
import { usePalette } from '@app/theme/palette';

const WEEKS = 4;

const upTo = (count: number) =>
  Array.from({ length: count }, (_, index) => index);
const only = (day: Day) => ({ departDate: day, returnDate: day });

/** The coming weeks, a mark a day, filled where the case is spoken for. */
export function BookingStrip({
  bookings,
  today,
}: {
  bookings: Booking[];
  today: Day;
}) {
  const palette = usePalette();
  const isTaken = (day: Day) =>
    bookings.some(booking =>
      booking.status === 'handed_out'
        ? day === today || day <= booking.returnDate
        : overlap(booking, only(day)),
    );
  const taken = upTo(WEEKS * 7).map(offset => isTaken(addDays(today, offset)));
  const takenDays = taken.filter(Boolean).length;

  return (
    <RowFrame>
      <View aria-hidden style={styles.strip}>
        {upTo(WEEKS).map(week => (
          <View key={week} style={styles.week}>
            <View style={styles.days}>
              {taken.slice(week * 7, week * 7 + 7).map((isBooked, day) => (
                <View
                  key={day}
                  style={[
                    styles.day,
                    {
                      backgroundColor: isBooked
                        ? palette.blue
                        : palette.tint.secondary,
                    },
                  ]}
                />
              ))}
            </View>
            <Text
              variant="caption"
              colour="secondary"
              maxFontSizeMultiplier={1.2}
            >
              {week === 0
                ? 'Today'
                : formatTrip(only(addDays(today, week * 7)), today)}
            </Text>
          </View>
        ))}
      </View>
      <Detail style={styles.summary}>
        {takenDays === 0 ? 'No days' : plural(takenDays, 'day')} booked in the
        next {WEEKS} weeks
      </Detail>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 6, marginTop: 16 },
  week: { flex: 1, gap: 4 },
  days: { flexDirection: 'row', gap: 2 },
  day: { flex: 1, height: 26, borderRadius: 3 },
  summary: { marginTop: 6, marginBottom: 12 },
});
