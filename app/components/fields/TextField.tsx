import { StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';

import { layout, ROW_HEIGHT } from '@app/theme/metrics';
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
  ...props
}: Props<Values, Output>) {
  const { frame, input } = useField({ form, name, label });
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
        <View
          style={props.multiline ? undefined : [layout.wrapping, styles.line]}
        >
          <Text aria-hidden style={styles.label}>
            {label}
            {!!unit && <Text colour="secondary"> ({unit})</Text>}
          </Text>
          <View style={[layout.inline, !props.multiline && styles.entry]}>
            <Input
              {...input}
              {...KEYBOARDS[keyboard]}
              {...(props.multiline ? undefined : returnKey)}
              {...props}
              accessibilityHint={unit}
              style={[
                layout.fill,
                props.multiline ? styles.paragraph : styles.oneLine,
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
  label: { paddingVertical: 12 },
  entry: { flexGrow: 1, flexShrink: 1, flexBasis: 64, gap: 0 },
  oneLine: { textAlign: 'right' },
  paragraph: {
    minHeight: 76,
    marginTop: -6,
    marginBottom: 8,
    textAlignVertical: 'top',
  },
  code: { fontFamily: FONTS.tag },
});
