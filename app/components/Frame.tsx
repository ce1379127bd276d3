import { StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, TOUCH_TARGET } from '@app/theme/metrics';
import { usePalette } from '@app/theme/palette';

import { ButtonRow } from './Button';
import { Heading } from './Text';

export interface FrameProps {
  /** Leave it out when the content opens with a <LargeTitle>. */
  title?: string;
  lead?: ReactNode;
  actions?: ReactNode;
  /** The next step, kept above the keyboard and the home bar. */
  bottomBar?: ReactNode;
  children: ReactNode;
}

export function Frame({
  title,
  lead,
  actions,
  bottomBar,
  children,
}: FrameProps) {
  const palette = usePalette();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const sides = { paddingLeft: left, paddingRight: right };
  const bar = { backgroundColor: palette.card, borderColor: palette.separator };
  return (
    <View
      style={[
        layout.fill,
        { paddingTop: top, backgroundColor: palette.ground },
      ]}
    >
      <View style={[layout.fill, sides]}>
        <View style={[layout.column, styles.header]}>
          <View style={styles.side}>{lead}</View>
          <View style={layout.fill}>
            {!!title && (
              <Heading
                level={1}
                variant="strong"
                maxFontSizeMultiplier={1.4}
                centred
              >
                {title}
              </Heading>
            )}
          </View>
          <View style={styles.side}>{actions}</View>
        </View>
        {children}
      </View>
      <View
        style={[
          sides,
          { paddingBottom: bottom },
          !!bottomBar && [styles.bar, bar],
        ]}
      >
        {!!bottomBar && (
          <View style={[layout.column, styles.barContent]}>
            <ButtonRow>{bottomBar}</ButtonRow>
          </View>
        )}
      </View>
    </View>
  );
}

export function LargeTitle({ children }: { children: string }) {
  return (
    <Heading
      level={1}
      variant="largeTitle"
      maxFontSizeMultiplier={1.4}
      style={styles.largeTitle}
    >
      {children}
    </Heading>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingTop: 4,
    paddingHorizontal: 4,
  },
  side: { flexDirection: 'row', alignItems: 'center', minWidth: TOUCH_TARGET },
  largeTitle: { marginBottom: 8 },
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  barContent: { paddingVertical: 12 },
});
