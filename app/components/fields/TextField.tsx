import { StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';

import { layout, RADIUS, ROW_HEIGHT } from '@app/theme/metrics';
import { usePalette } from '@app/theme/palette';
import { FONTS } from '@app/theme/typography';

import { Input, type InputProps } from '../Input';
import { RowFrame } from '../Row';
import { Text } from '../Text';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './useField';

const KEYBOARDS = {
  sentence: { autoCapitalize: 'sentences' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  contact: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false, spellCheck: false },
  whole: { inputMode: 'numeric', selectTextOnFocus: true },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
} satisfies Record<string, InputProps>;

interface Props<Values extends FieldValues, Output>
  extends
    FieldProps<Values, Output>,
    Pick<InputProps, 'placeholder' | 'multiline' | 'autoFocus' | 'readOnly'> {
  keyboard?: keyof typeof KEYBOARDS;
  /** Shown beside the label, and no part of the field's name. */
  unit?: string;
  /** What the return key does: move to a field, or submit. */
  next?: FieldPath<Values> | (() => unknown);
  /** Puts the text in a box under its label, as a multi-line field's always is. */
  stacked?: boolean;
  /** A control after the text. */
  children?: ReactNode;
}

export function TextField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  keyboard = 'sentence',
  unit,
  next,
  children,
  multiline,
  stacked = multiline,
  ...props
}: Props<Values, Output>) {
  const { frame, input } = useField({ form, name, label });
  const backgroundColor = usePalette().tint.secondary;
  const returnKey: InputProps =
    typeof next === 'string'
      ? {
          enterKeyHint: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: () => form.setFocus(next),
        }
      : { enterKeyHint: 'done', onSubmitEditing: () => void next?.() };

  return (
    <FieldFrame {...frame}>
      <RowFrame>
        <View style={stacked ? undefined : [layout.wrapping, styles.line]}>
          <Text aria-hidden style={styles.label}>
            {label}
            {!!unit && <Text colour="secondary"> ({unit})</Text>}
          </Text>
          <View style={[layout.inline, !stacked && styles.entry]}>
            <Input
              {...input}
              {...KEYBOARDS[keyboard]}
              {...(multiline ? { multiline } : returnKey)}
              {...props}
              accessibilityHint={unit}
              style={[
                layout.fill,
                stacked ? [styles.box, { backgroundColor }] : styles.beside,
                multiline && styles.paragraph,
                keyboard === 'code' && input.value !== '' && styles.code,
              ]}
            />
            {children}
          </View>
        </View>
      </RowFrame>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: ROW_HEIGHT, rowGap: 0 },
  label: { paddingVertical: 14 },
  entry: { flexGrow: 1, flexShrink: 1, flexBasis: 64, gap: 0 },
  box: { marginTop: -4, marginBottom: 12, padding: 10, borderRadius: RADIUS },
  beside: { textAlign: 'right' },
  paragraph: {
    minHeight: 76,
    textAlignVertical: 'top',
  },
  code: { fontFamily: FONTS.tag },
});
