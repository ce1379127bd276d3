import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog as PaperDialog } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { layout, MARGIN } from '@app/theme/metrics';
import { usePalette } from '@app/theme/palette';

import { type Action, Button, ButtonRow } from '../Button';
import { ScrollBody } from '../ScrollBody';
import { Detail, Heading } from '../Text';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Overlay } from './Overlay';

const MAX_WIDTH = 420;
const MIN_MARGIN = 14;

export interface DialogProps {
  title: string;
  message?: string;
  /** Rows or fields. */
  children?: ReactNode;
  confirm?: Action;
  /** Without it the dialog can't be closed. */
  onDismiss?: () => void;
  dismissLabel?: string;
  hasAutoFocus?: boolean;
}

export function Dialog({
  title,
  message,
  children,
  confirm,
  onDismiss,
  dismissLabel = 'Cancel',
  hasAutoFocus,
}: DialogProps) {
  const borderColor = usePalette().separator;
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  // The container is shorter than the window while the keyboard is open.
  const [container, setContainer] = useState({ width, height });
  // Absolute sizes: on iOS, Paper nests two views, and would resolve a percentage against the dialog itself.
  const size = {
    width: Math.min(MAX_WIDTH, container.width - 2 * MIN_MARGIN),
    maxHeight: container.height - insets.top - insets.bottom - 2 * MIN_MARGIN,
  };

  useAnnouncement(title);
  return (
    <Overlay label={title} onDismiss={onDismiss} hasAutoFocus={hasAutoFocus}>
      <View
        style={layout.fill}
        onLayout={({ nativeEvent }) => setContainer(nativeEvent.layout)}
      >
        {/* A stray tap beside a form must not throw away what was typed. */}
        <PaperDialog
          visible
          dismissable={!!onDismiss && !hasAutoFocus}
          dismissableBackButton={!!onDismiss}
          onDismiss={onDismiss}
          style={[styles.dialog, size, { borderColor }]}
        >
          <ScrollBody style={styles.body}>
            <DialogBlock>
              <Heading level={2} variant="title">
                {title}
              </Heading>
              {!!message && <Detail>{message}</Detail>}
            </DialogBlock>
            {children}
          </ScrollBody>
          {onDismiss && (
            <DialogBlock>
              <ButtonRow>
                <Button
                  kind="tinted"
                  tone="secondary"
                  label={dismissLabel}
                  onPress={onDismiss}
                />
                {confirm && <Button {...confirm} />}
              </ButtonRow>
            </DialogBlock>
          )}
        </PaperDialog>
        {confirm?.tone === 'red' && <DoubleTapGuard />}
      </View>
    </Overlay>
  );
}

/** Insets content that, unlike a row, has no padding of its own. */
export function DialogBlock({ children }: { children: ReactNode }) {
  return <View style={styles.block}>{children}</View>;
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: 16,
    borderWidth: StyleSheet.hairlineWidth,
  },
  body: { paddingBottom: 4 },
  block: { gap: 6, paddingHorizontal: MARGIN, paddingBottom: MARGIN },
});
