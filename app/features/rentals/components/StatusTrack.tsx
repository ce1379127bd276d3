import { StyleSheet, View } from 'react-native';

import { type Status, STATUS_NAMES, STATUSES } from '@domain/rental';
import { Text } from '@app/components/Text';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { usePalette } from '@app/theme/palette';
import { FONTS } from '@app/theme/typography';

export function StatusTrack({ status }: { status: Status }) {
  const palette = usePalette();
  const reached = STATUSES.indexOf(status);
  const label = `Status: ${STATUS_NAMES[status]}`;
  useAnnouncement(label);
  return (
    <View accessible role="img" aria-label={label} style={styles.track}>
      {STATUSES.map((stage, index) => (
        <View key={stage} style={styles.stage}>
          <View
            style={[
              styles.bar,
              {
                backgroundColor:
                  index <= reached ? palette.accent : palette.tint.secondary,
              },
            ]}
          />
          <Text
            variant="caption"
            colour={index === reached ? 'accent' : 'secondary'}
            maxFontSizeMultiplier={1.2}
            style={index === reached && styles.current}
          >
            {STATUS_NAMES[stage]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 8 },
  stage: { flexGrow: 1, gap: 4 },
  bar: { minWidth: 42, height: 5, borderRadius: 3 },
  current: { fontFamily: FONTS.semiBold },
});
