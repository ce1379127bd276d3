import { StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';

import { layout, ROW_HEIGHT } from '@app/theme/metrics';
import { type Tone, usePalette } from '@app/theme/palette';

import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

/** Something the clerk can do, however it is shown: button, row or menu item. */
export interface Action {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
  tone?: Tone;
  disabled?: boolean;
}

interface Props
  extends Action, Pick<TappableProps, 'aria-label' | 'accessibilityHint'> {
  kind?: 'filled' | 'tinted' | 'plain';
  small?: boolean;
}

export function Button({
  label,
  icon,
  kind = 'filled',
  tone = 'accent',
  small,
  ...props
}: Props) {
  const palette = usePalette();
  const colour = kind === 'filled' ? 'onAccent' : tone;
  const backgroundColor = {
    filled: palette[tone],
    tinted: palette.tint[tone],
    plain: undefined,
  }[kind];
  return (
    <Tappable
      aria-label={label}
      {...props}
      style={[
        styles.button,
        kind !== 'plain' && styles.padded,
        !small && styles.large,
        { backgroundColor },
      ]}
    >
      {icon && <Icon name={icon} colour={colour} />}
      <Text variant={small ? 'label' : 'strong'} colour={colour} centred>
        {label}
      </Text>
    </Tappable>
  );
}

/** The one thing to do with a row of a list. */
export function RowButton(props: Props) {
  return (
    <View style={styles.inRow}>
      <Button kind="tinted" small {...props} />
    </View>
  );
}

/** Buttons that share a line, and stack when their words need the room. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

export function IconButton({
  label,
  icon,
  tone = 'accent',
  badge = 0,
  ...props
}: Action & { icon: IconName; badge?: number }) {
  const backgroundColor = usePalette().red;
  return (
    <Tappable
      {...props}
      aria-label={label}
      accessibilityHint={badge > 0 ? `${badge} open` : undefined}
      style={layout.centred}
    >
      <Icon name={icon} size={26} colour={tone} />
      {badge > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor }]}>
          <Text
            variant="chip"
            colour="onAccent"
            allowFontScaling={false}
            centred
          >
            {badge > 99 ? '99+' : badge}
          </Text>
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: 10,
  },
  padded: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: 4,
    paddingVertical: 6,
  },
  large: { minHeight: ROW_HEIGHT, paddingHorizontal: 10, borderRadius: 12 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  inRow: { minWidth: 88 },
  badge: {
    position: 'absolute',
    top: 1,
    right: 0,
    minWidth: 18,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: 9,
  },
});
