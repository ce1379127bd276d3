import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Urgency } from '@domain/lateness';
import { IconTile } from '@app/components/Icon';
import type { Look } from '@app/components/looks';
import { Tappable } from '@app/components/Tappable';
import { Text } from '@app/components/Text';
import { layout, RADIUS } from '@app/theme/metrics';
import { usePalette } from '@app/theme/palette';

const TILES: (Look & { urgency: Urgency })[] = [
  { urgency: 'Leaving today', icon: 'airplane-takeoff', tone: 'blue' },
  { urgency: 'Due today', icon: 'airplane-landing', tone: 'accent' },
  { urgency: 'Overdue', icon: 'clock-alert-outline', tone: 'red' },
];

interface Props {
  countOf: (urgency: Urgency) => number;
  chosen: Urgency | undefined;
  onChoose: (urgency: Urgency | undefined) => void;
}

export function TodayTiles({ countOf, chosen, onChoose }: Props) {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.tiles}>
      {TILES.map(({ urgency, icon, tone }) => {
        const isChosen = urgency === chosen;
        const count = countOf(urgency);
        return (
          <Tappable
            key={urgency}
            aria-label={`${urgency}, ${count}`}
            {...{
              [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']:
                isChosen,
            }}
            onPress={() => onChoose(isChosen ? undefined : urgency)}
            style={[
              styles.tile,
              {
                minWidth: 88 * fontScale,
                backgroundColor: palette.card,
                borderColor: isChosen ? palette[tone] : palette.card,
              },
            ]}
          >
            <View style={[layout.inline, styles.top]}>
              <IconTile name={icon} tone={tone} />
              <Text variant="title">{count}</Text>
            </View>
            <Text variant="footnote" colour={isChosen ? tone : 'secondary'}>
              {urgency}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 12 },
  tile: {
    flex: 1,
    justifyContent: 'flex-start',
    gap: 8,
    padding: 8,
    borderRadius: RADIUS,
    borderWidth: 2,
  },
  top: { justifyContent: 'space-between', gap: 2 },
});
