import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { layout, RADIUS, TOUCH_TARGET } from '@app/theme/metrics';
import { usePalette } from '@app/theme/palette';
import { FONTS } from '@app/theme/typography';

import { Icon } from '../Icon';
import { Input } from '../Input';
import { Row } from '../Row';
import { Tappable } from '../Tappable';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './useField';

interface Props<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  /** Shown in place of the label, which stays the accessible name. */
  title?: string;
  detail?: ReactNode;
  min?: number;
  max: number;
  disabled?: boolean;
  /** Called when the clerk, not the app, changes the number. */
  onEdit?: () => void;
}

/** A count that can be stepped or typed. */
export function StepperField<Values extends FieldValues, Output>({
  title,
  detail,
  min = 0,
  max,
  disabled,
  onEdit,
  ...field
}: Props<Values, Output>) {
  const { frame, input, onChange } = useField(field);
  const { fontScale } = useWindowDimensions();
  const backgroundColor = usePalette().tint.secondary;
  const count = Math.trunc(Number(input.value)) || 0;

  function edit(value: string) {
    onEdit?.();
    onChange(value);
  }

  const stepButton = (step: 1 | -1) => (
    <Tappable
      aria-label={`${step > 0 ? 'Increase' : 'Decrease'} ${field.label}`}
      disabled={disabled || count === (step > 0 ? max : min)}
      onPress={() => edit(String(Math.min(max, Math.max(min, count + step))))}
      style={layout.centred}
    >
      <Icon name={step > 0 ? 'plus' : 'minus'} size={20} colour="accent" />
    </Tappable>
  );

  return (
    <FieldFrame {...frame}>
      <Row title={title ?? field.label} detail={detail}>
        <View style={[styles.stepper, { backgroundColor }]}>
          {stepButton(-1)}
          <Input
            {...input}
            onChangeText={edit}
            readOnly={disabled}
            inputMode="numeric"
            enterKeyHint="done"
            selectTextOnFocus
            style={[styles.count, { width: TOUCH_TARGET * fontScale }]}
          />
          {stepButton(1)}
        </View>
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', borderRadius: RADIUS },
  count: { fontFamily: FONTS.semiBold, textAlign: 'center' },
});
