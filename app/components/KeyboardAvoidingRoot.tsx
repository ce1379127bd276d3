import { KeyboardAvoidingView, View } from 'react-native';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@app/theme/metrics';
import { usePalette } from '@app/theme/palette';

/**
 * Keeps screens, dialogs and toasts above the keyboard. It is mounted once, at the root,
 * because a KeyboardAvoidingView that mounts under an open keyboard gets no event and no padding.
 */
export function KeyboardAvoidingRoot({ children }: { children: ReactNode }) {
  const backgroundColor = usePalette().ground;
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      // An edge-to-edge Android window is not resized for the keyboard, so both platforms pad.
      behavior="padding"
      // The children add the bottom inset themselves, and the keyboard covers it.
      keyboardVerticalOffset={-insets.bottom}
      style={[layout.fill, { backgroundColor }]}
    >
      {/* Absolutely positioned children ignore their parent's padding. */}
      <View style={layout.fill}>{children}</View>
    </KeyboardAvoidingView>
  );
}
