import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@app/theme/metrics';
import { type Tone, usePalette } from '@app/theme/palette';

import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** The accessible name, where the label alone is not enough. */
  name?: string;
  tone?: Tone;
}

interface Props<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function Segmented<Value>({
  label,
  segments,
  value,
  onChange,
  disabled,
}: Props<Value>) {
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.tint.secondary }]}
    >
      {segments.map(({ tone = 'accent', ...segment }) => {
        const isChosen = segment.value === value;
        return (
          <Tappable
            key={segment.label}
            role="radio"
            aria-label={segment.name ?? segment.label}
            aria-checked={isChosen}
            disabled={disabled}
            onPress={() => onChange(segment.value)}
            style={[
              styles.segment,
              isChosen && {
                borderColor: palette[tone],
                backgroundColor: palette.tint[tone],
              },
            ]}
          >
            <Text
              variant="label"
              colour={isChosen ? tone : 'secondary'}
              centred
            >
              {segment.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    borderRadius: RADIUS,
  },
  segment: {
    flexGrow: 1,
    minWidth: 56,
    paddingHorizontal: 2,
    borderRadius: RADIUS,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
});
