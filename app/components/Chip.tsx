import { StyleSheet, View } from 'react-native';

import { type Tone, usePalette } from '@app/theme/palette';

import { Text } from './Text';

export interface ChipProps {
  label: string;
  tone?: Tone;
}

export function Chip({ label, tone = 'secondary' }: ChipProps) {
  return (
    <View style={[styles.chip, { backgroundColor: usePalette().tint[tone] }]}>
      <Text variant="chip" colour={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 11,
  },
});
