import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { layout, RADIUS } from '@app/theme/metrics';
import { type Tone, usePalette } from '@app/theme/palette';

import { type Action, Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  message: string;
  /** Red and amber are problems, and are announced. Other tones keep quiet. */
  tone?: Tone;
  icon?: IconName;
  actions?: Action[];
}

export function Notice({
  message,
  tone = 'red',
  icon = 'alert-circle-outline',
  actions = [],
}: Props) {
  const isProblem = tone === 'red' || tone === 'amber';
  useAnnouncement(isProblem ? message : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: usePalette().tint[tone] }]}>
      <Icon name={icon} size={20} colour={tone} />
      <View style={layout.fill}>
        <Text role={isProblem ? 'alert' : undefined} variant="detail">
          {message}
        </Text>
        <View style={[layout.wrapping, styles.actions]}>
          {actions.map(action => (
            <Button
              key={action.label}
              kind="plain"
              small
              tone={isProblem ? tone : 'accent'}
              {...action}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    marginTop: 12,
    paddingTop: 12,
    paddingHorizontal: 14,
    borderRadius: RADIUS,
  },
  actions: { minHeight: 12, columnGap: 20, rowGap: 0 },
});
