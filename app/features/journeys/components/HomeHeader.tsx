import { StyleSheet, View } from 'react-native';

import { IconButton } from '@app/components/Button';
import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { useStack } from '@app/navigation/routes';
import { useCounter } from '@app/store/hooks';

export function Wordmark() {
  return (
    <View style={styles.wordmark}>
      <Icon name="bag-suitcase" size={20} colour="accent" />
      <Text variant="strong" colour="accent" maxFontSizeMultiplier={1.4}>
        Valise
      </Text>
    </View>
  );
}

export function HeaderLinks() {
  const stack = useStack();
  const openHolds = useCounter(({ records }) => records.holds.size);
  return (
    <>
      <IconButton
        label="Inventory"
        icon="bag-suitcase-outline"
        onPress={() => stack.navigate('Inventory')}
      />
      <IconButton
        label="Archive"
        icon="archive-outline"
        onPress={() => stack.navigate('Archive')}
      />
      <IconButton
        label="Holds"
        icon="wrench-outline"
        badge={openHolds}
        onPress={() => stack.navigate('Holds')}
      />
      <IconButton
        label="Settings"
        icon="cog-outline"
        onPress={() => stack.navigate('Settings')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  wordmark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 10,
  },
});
