import { StyleSheet, View } from 'react-native';

import { type Day, formatWeekday } from '@domain/dates';
import { useToday } from '@app/hooks/useToday';
import { useServices } from '@app/services/Services';
import { usePalette } from '@app/theme/palette';

import { Row } from './Row';
import { Text } from './Text';

interface Props {
  label: string;
  value: Day | null;
  onChange: (day: Day) => void;
}

export function DateRow({ label, value, onChange }: Props) {
  const { DatePicker } = useServices();
  const today = useToday();
  const backgroundColor = usePalette().tint.secondary;
  return (
    <Row title={label}>
      <DatePicker label={label} value={value} today={today} onChange={onChange}>
        <View style={[styles.date, { backgroundColor }]}>
          <Text colour={value ? 'text' : 'secondary'}>
            {value ? formatWeekday(value, today) : 'Any date'}
          </Text>
        </View>
      </DatePicker>
    </Row>
  );
}

const styles = StyleSheet.create({
  date: {
    marginVertical: 4,
    paddingVertical: 7,
    paddingHorizontal: 10,
    borderRadius: 8,
  },
});
