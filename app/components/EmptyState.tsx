import { StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';

import { MARGIN } from '@app/theme/metrics';
import type { Tone } from '@app/theme/palette';

import { type Action, Button } from './Button';
import { type IconName, IconTile } from './Icon';
import { Detail, Text } from './Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  message: ReactNode;
  detail?: string;
  actions?: Action[];
}

export function EmptyState({
  icon,
  tone = 'accent',
  message,
  detail,
  actions = [],
}: Props) {
  return (
    <View style={styles.state}>
      <IconTile name={icon} tone={tone} size={64} />
      <View style={styles.words}>
        <Text centred>{message}</Text>
        {!!detail && <Detail centred>{detail}</Detail>}
      </View>
      {actions.map(action => (
        <View key={action.label} style={styles.action}>
          <Button kind="tinted" small {...action} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: 12,
    paddingVertical: 24,
    paddingHorizontal: MARGIN,
  },
  words: { alignSelf: 'stretch', gap: 4 },
  action: { minWidth: 200, maxWidth: '100%' },
});
