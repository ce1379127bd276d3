import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@app/theme/metrics';
import { type Tone, usePalette } from '@app/theme/palette';

import { Row } from './Row';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Segment<Value> {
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
  /** On the screen's ground, not in a card. */
  standsAlone?: boolean;
}

export function Segmented<Value>({
  label,
  segments,
  value,
  onChange,
  disabled,
  standsAlone,
}: Props<Value>) {
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        standsAlone && styles.alone,
        {
          backgroundColor: standsAlone ? palette.card : palette.tint.secondary,
        },
      ]}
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

/** Segments at the full width of a row, under their label. */
export function SegmentedRow<Value>(props: Props<Value>) {
  return (
    <Row
      title={props.label}
      below={
        <View style={styles.inRow}>
          <Segmented {...props} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    minWidth: 124,
    maxWidth: '100%',
    borderRadius: RADIUS,
  },
  alone: { marginTop: 12 },
  inRow: { marginTop: -4, marginBottom: 12 },
  segment: {
    flexGrow: 1,
    paddingHorizontal: 2,
    borderRadius: RADIUS,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
});
