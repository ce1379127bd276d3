import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import { type Colour, usePalette } from '@app/theme/palette';
import { FONTS, typography } from '@app/theme/typography';

import { webProps } from './webProps';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  colour?: Colour;
  centred?: boolean;
}

export function Text({
  variant = 'body',
  colour = 'text',
  centred,
  style,
  ...props
}: Props) {
  const color = usePalette()[colour];
  return (
    <NativeText
      {...props}
      style={[
        styles.text,
        typography[variant],
        centred && styles.centred,
        { color },
        style,
      ]}
    />
  );
}

export function Detail(props: Props) {
  return <Text variant="detail" colour="secondary" {...props} />;
}

export function Heading({ level, ...props }: Props & { level: 1 | 2 }) {
  return (
    <Text role="heading" {...webProps({ 'aria-level': level })} {...props} />
  );
}

/** A tag within other text, in type that tells 0 from O. */
export function Tag({ children }: { children: string }) {
  return <NativeText style={styles.tag}>{children}</NativeText>;
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centred: { textAlign: 'center' },
  tag: { fontFamily: FONTS.tag },
});
