import { StyleSheet, View } from 'react-native';

import { usePalette } from '@app/theme/palette';

/** A bar filled from 0 to 1. */
export function Meter({ label, value }: { label: string; value: number }) {
  const palette = usePalette();
  const percent = Math.round(value * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: palette.tint.secondary }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: palette.accent },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: 3 } });
