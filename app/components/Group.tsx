import { StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';

import { layout, MARGIN, RADIUS, TOUCH_TARGET } from '@app/theme/metrics';
import { usePalette } from '@app/theme/palette';

import type { Action } from './Button';
import { Tappable } from './Tappable';
import { Heading, Text } from './Text';

interface CardProps {
  children: ReactNode;
  /** For free content. Rows bring their own padding. */
  padded?: boolean;
  /** A long list draws its card a row at a time, rounding only the two ends. */
  isFirst?: boolean;
  isLast?: boolean;
}

export function Card({
  children,
  padded,
  isFirst = true,
  isLast = true,
}: CardProps) {
  const backgroundColor = usePalette().card;
  return (
    <View
      style={[
        styles.card,
        isFirst && styles.top,
        isLast && styles.bottom,
        { backgroundColor },
      ]}
    >
      <View
        style={padded ? styles.padded : isFirst && styles.hideFirstSeparator}
      >
        {children}
      </View>
    </View>
  );
}

interface HeaderProps {
  title?: string;
  accessory?: ReactNode;
}

export function GroupHeader({ title, accessory }: HeaderProps) {
  if (!title) return <View style={styles.gap} />;
  return (
    <View style={styles.header}>
      <Heading
        level={2}
        variant="header"
        colour="secondary"
        style={[layout.fill, styles.title]}
      >
        {title}
      </Heading>
      {accessory}
    </View>
  );
}

/** A text button for a header, on the baseline of its title. */
export function HeaderAction({
  label,
  ...props
}: Omit<Action, 'icon' | 'tone'>) {
  return (
    <Tappable {...props} style={styles.action}>
      <Text variant="label" colour="accent">
        {label}
      </Text>
    </Tappable>
  );
}

export interface GroupProps
  extends HeaderProps, Pick<CardProps, 'children' | 'padded'> {
  footnote?: string;
}

/** An inset card of rows, under a small-caps header and over a footnote. */
export function Group({ title, accessory, footnote, ...card }: GroupProps) {
  return (
    <View>
      <GroupHeader title={title} accessory={accessory} />
      <Card {...card} />
      {!!footnote && (
        <Text variant="footnote" colour="secondary" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  top: { borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  bottom: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
  hideFirstSeparator: { marginTop: -StyleSheet.hairlineWidth },
  padded: { padding: MARGIN, gap: 6 },
  gap: { height: 12 },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: MARGIN,
    gap: 8,
  },
  title: { paddingTop: 12, paddingBottom: 7 },
  action: {
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingBottom: 6,
  },
  footnote: { paddingHorizontal: MARGIN, paddingTop: 7 },
});
