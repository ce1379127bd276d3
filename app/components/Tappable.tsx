import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { TOUCH_TARGET } from '@app/theme/metrics';

export interface TappableProps extends Omit<
  PressableProps,
  'style' | 'onPress'
> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: big enough for a thumb, and dimmed when pressed. */
export function Tappable({
  role = 'button',
  onPress,
  style,
  ...props
}: TappableProps) {
  return (
    <Pressable
      {...props}
      role={role}
      onPress={() => void onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.5 },
});
