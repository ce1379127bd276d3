import { useState } from 'react';
import { StyleSheet } from 'react-native';
import DateTimePicker from '@react-native-community/datetimepicker';

import { Dialog } from '@app/components/overlays/Dialog';
import { usePalette } from '@app/theme/palette';

interface Props {
  title: string;
  initial: Date;
  onChoose: (date: Date) => void;
  onClose: () => void;
}

/**
 * The iOS calendar comes with no dialog. It needs Done: turning to another year
 * reports a change, and tapping the day that is already marked reports none.
 */
export function CalendarDialog({ title, initial, onChoose, onClose }: Props) {
  const { accent } = usePalette();
  const [marked, setMarked] = useState(initial);

  function done() {
    onClose();
    onChoose(marked);
  }

  return (
    <Dialog
      title={title}
      onDismiss={onClose}
      confirm={{ label: 'Done', onPress: done }}
    >
      <DateTimePicker
        mode="date"
        display="inline"
        value={marked}
        accentColor={accent}
        onValueChange={(_, date) => setMarked(date)}
        style={styles.calendar}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
