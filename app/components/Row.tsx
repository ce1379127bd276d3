import { StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';

import { MARGIN, ROW_HEIGHT } from '@app/theme/metrics';
import { type Colour, type Tone, usePalette } from '@app/theme/palette';

import type { Action } from './Button';
import { Icon, type IconName, IconTile } from './Icon';
import { Tappable } from './Tappable';
import { Detail, Text } from './Text';

export interface RowProps {
  title: ReactNode;
  titleColour?: Colour;
  detail?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** Text at the end of the row. */
  value?: string | number;
  /** Chips or a control at the end. They drop below the title when it needs the room. */
  children?: ReactNode;
  /** Stays at the far end, however the rest wraps. */
  end?: ReactNode;
  /** The row's whole width, under everything else. */
  below?: ReactNode;
}

export function Row({
  title,
  titleColour,
  detail,
  icon,
  tone,
  value,
  children,
  end,
  below,
}: RowProps) {
  return (
    <RowFrame lead={icon && <IconTile name={icon} tone={tone} />}>
      <View style={styles.line}>
        <View style={styles.content}>
          <View style={styles.words}>
            <Text colour={titleColour}>{title}</Text>
            {!!detail && <Detail>{detail}</Detail>}
          </View>
          {value !== undefined && (
            <Text colour="secondary" style={styles.value}>
              {value}
            </Text>
          )}
          {children}
        </View>
        {end}
      </View>
      {below}
    </RowFrame>
  );
}

/** A row's insets and the separator above it. */
export function RowFrame({
  lead,
  children,
}: {
  lead?: ReactNode;
  children: ReactNode;
}) {
  return (
    <View style={styles.frame}>
      {lead && <View style={styles.lead}>{lead}</View>}
      <View style={[styles.body, { borderColor: usePalette().separator }]}>
        {children}
      </View>
    </View>
  );
}

/** A row that leads somewhere. */
export function LinkRow({
  onPress,
  disabled,
  ...row
}: RowProps & Pick<Action, 'onPress' | 'disabled'>) {
  return (
    <Tappable onPress={onPress} disabled={disabled}>
      <Row {...row} end={<Icon name="chevron-right" />} />
    </Tappable>
  );
}

/** A row that does something. */
export function ActionRow({
  label,
  onPress,
  disabled,
  ...row
}: Action & Pick<RowProps, 'detail'>) {
  return (
    <Tappable aria-label={label} onPress={onPress} disabled={disabled}>
      <Row
        {...row}
        title={label}
        titleColour={row.tone === 'red' ? 'red' : 'text'}
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', paddingLeft: MARGIN },
  lead: { justifyContent: 'center', maxHeight: 60, marginRight: 12 },
  body: {
    flex: 1,
    paddingRight: MARGIN,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: ROW_HEIGHT,
    gap: 4,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    paddingVertical: 3,
  },
  words: { flexGrow: 1, flexShrink: 1, paddingVertical: 6 },
  value: { paddingVertical: 6 },
});
