import { StyleSheet, TextInput } from 'react-native';
import type { ComponentProps } from 'react';

import { TOUCH_TARGET } from '@app/theme/metrics';
import { usePalette } from '@app/theme/palette';
import { typography } from '@app/theme/typography';

export type InputProps = ComponentProps<typeof TextInput>;

export function Input({ style, ...props }: InputProps) {
  const palette = usePalette();
  return (
    <TextInput
      // The phone is the counter's: one traveller's details are no use to the next.
      autoComplete="off"
      placeholderTextColor={palette.secondary}
      cursorColor={palette.accent}
      {...props}
      style={[styles.input, { color: palette.text }, style]}
    />
  );
}

// A line height would push the text of a one-line field off centre on iOS.
const { lineHeight, ...type } = typography.body;

const styles = StyleSheet.create({
  input: {
    ...type,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    padding: 0,
  },
});
