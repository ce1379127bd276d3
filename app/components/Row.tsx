import { StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';

import { layout, MARGIN, ROW_HEIGHT } from '@app/theme/metrics';
import { type Colour, type Tone, usePalette } from '@app/theme/palette';

import type { Action } from './Button';
import { Chip, type ChipProps } from './Chip';
import { Icon, type IconName, IconTile } from './Icon';
import { Tappable } from './Tappable';
import { Detail, Text } from './Text';

interface RowProps {
  title: ReactNode;
  titleColour?: Colour;
  detail?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** Text at the end of the row. */
  value?: string | number;
  chips?: ChipProps[];
  /** A control at the end. It drops below the title when that needs the room. */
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
  chips,
  children,
  end,
  below,
}: RowProps) {
  return (
    <RowFrame lead={icon && <IconTile name={icon} tone={tone} />}>
      <View style={styles.line}>
        <View style={styles.content}>
          <View style={styles.textColumn}>
            {chips?.length ? (
              <View style={layout.wrapping}>
                <Text style={styles.titleWithChips}>{title}</Text>
                {chips.map(chip => (
                  <Chip key={chip.label} {...chip} />
                ))}
              </View>
            ) : (
              <Text colour={titleColour}>{title}</Text>
            )}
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
    paddingVertical: 5,
  },
  // No `flexShrink` on these two: Yoga gives a lone child that both grows and
  // shrinks a flex basis of 0, and then squeezes it instead of wrapping its siblings.
  textColumn: { flexGrow: 1, maxWidth: '100%', paddingVertical: 4 },
  titleWithChips: { flexGrow: 1, flexShrink: 0 },
  value: { marginLeft: 'auto', paddingVertical: 4 },
});
