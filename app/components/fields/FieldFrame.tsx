import { StyleSheet, View } from 'react-native';
import type { ReactNode, Ref } from 'react';

import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { MARGIN } from '@app/theme/metrics';

import type { ViewRef } from '../ScrollBody';
import { Detail } from '../Text';

interface Props {
  ref?: Ref<ViewRef>;
  error: string | undefined;
  children: ReactNode;
}

/** A form's row, with its error under it. */
export function FieldFrame({ ref, error, children }: Props) {
  useAnnouncement(error);
  return (
    <View ref={ref} collapsable={false}>
      {children}
      {!!error && (
        <Detail role="alert" colour="red" style={styles.error}>
          {error}
        </Detail>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: MARGIN, paddingBottom: 10 },
});
