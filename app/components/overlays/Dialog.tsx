import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';
import { Dialog as PaperDialog } from 'react-native-paper';

import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { layout, MARGIN } from '@app/theme/metrics';
import { usePalette } from '@app/theme/palette';

import { type Action, Button, ButtonRow } from '../Button';
import { ScrollBody } from '../ScrollBody';
import { Detail, Heading } from '../Text';
import { Overlay } from './Overlay';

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
  useAnnouncement(title);
  return (
    <Overlay label={title} onDismiss={onDismiss} hasAutoFocus={hasAutoFocus}>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <View style={layout.fill}>
          {/* A stray tap beside a form must not throw away what was typed. */}
          <PaperDialog
            visible
            dismissable={!!onDismiss && !hasAutoFocus}
            dismissableBackButton={!!onDismiss}
            onDismiss={onDismiss}
            style={[styles.dialog, { borderColor }]}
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
        </View>
      </KeyboardAvoidingView>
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
    width: '92%',
    maxWidth: 420,
    maxHeight: '94%',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: 16,
    borderWidth: StyleSheet.hairlineWidth,
  },
  body: { paddingBottom: 4 },
  block: { gap: 6, paddingHorizontal: MARGIN, paddingBottom: MARGIN },
});
