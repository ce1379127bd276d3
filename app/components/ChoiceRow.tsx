import { StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';

import { LIGHT, usePalette } from '@app/theme/palette';

import { Icon } from './Icon';
import { Row } from './Row';
import { Tappable } from './Tappable';

export interface ChoiceRowProps {
  role: 'switch' | 'checkbox' | 'radio';
  label: string;
  /** Shown in place of the label, which stays the accessible name. */
  title?: ReactNode;
  detail?: string;
  checked: boolean;
  disabled?: boolean;
  onPress: () => void;
}

const MARKS = {
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
} as const;

/** A switch, checkbox or radio button that is as wide as its row. */
export function ChoiceRow({
  role,
  label,
  title = label,
  detail,
  checked,
  ...props
}: ChoiceRowProps) {
  const mark =
    role === 'switch' ? (
      <SwitchMark isOn={checked} />
    ) : (
      <Icon
        name={MARKS[role][checked ? 'on' : 'off']}
        size={26}
        colour={checked ? 'accent' : 'secondary'}
      />
    );
  return (
    <Tappable
      {...props}
      role={role}
      aria-label={label}
      accessibilityHint={detail}
      aria-checked={checked}
    >
      <Row title={title} detail={detail} end={mark} />
    </Tappable>
  );
}

function SwitchMark({ isOn }: { isOn: boolean }) {
  const { accent, separator } = usePalette();
  return (
    <View
      style={[
        styles.track,
        isOn && styles.on,
        { backgroundColor: isOn ? accent : separator },
      ]}
    >
      <View style={styles.thumb} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 2, borderRadius: 15 },
  on: { alignItems: 'flex-end' },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: 13,
    backgroundColor: LIGHT.card,
  },
});
