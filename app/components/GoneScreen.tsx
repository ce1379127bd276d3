import { useNavigation } from '@react-navigation/native';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Stands in for a screen whose record went while it lay lower in the stack. */
export function GoneScreen({ record }: { record: 'Rental' | 'Case' }) {
  const navigation = useNavigation();
  const message = {
    Rental: 'This rental has been closed or deleted.',
    Case: 'This case has been deleted.',
  }[record];
  return (
    <Screen title={record}>
      <EmptyState
        icon="archive-outline"
        tone="secondary"
        message={message}
        actions={[{ label: 'Go back', onPress: () => navigation.goBack() }]}
      />
    </Screen>
  );
}
