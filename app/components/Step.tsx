import { StyleSheet, View } from 'react-native';

import { Group, type GroupProps } from './Group';
import { Icon } from './Icon';

interface Props extends GroupProps {
  number: number;
  title: string;
  isDone?: boolean;
}

/** One numbered group of a page that is worked through from top to bottom. */
export function Step({ number, title, isDone, accessory, ...group }: Props) {
  const tick = (
    <View
      accessible
      role="img"
      aria-label={`Step ${number} done`}
      style={styles.tick}
    >
      <Icon name="check-circle" size={20} colour="green" />
    </View>
  );
  return (
    <Group
      {...group}
      title={`${number} · ${title}`}
      accessory={isDone ? tick : accessory}
    />
  );
}

const styles = StyleSheet.create({ tick: { marginBottom: 6 } });
