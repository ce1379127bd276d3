import { StyleSheet, View } from 'react-native';

import { layout, RADIUS } from '@app/theme/metrics';
import { usePalette } from '@app/theme/palette';

import { Icon } from './Icon';
import { Input } from './Input';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
  /** Gets the field's own text, which a hardware scanner can type ahead of `value`. */
  onSubmit?: (text: string) => void;
}

export function SearchBox({ label, value, onChange, onSubmit }: Props) {
  return (
    <View
      style={[
        layout.inline,
        styles.box,
        { backgroundColor: usePalette().card },
      ]}
    >
      <Icon name="magnify" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={event => onSubmit?.(event.nativeEvent.text)}
        // A hardware scanner then replaces the previous query instead of appending to it.
        selectTextOnFocus={value !== ''}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        style={layout.fill}
      />
      {value !== '' && (
        <Tappable
          aria-label="Clear"
          onPress={() => onChange('')}
          style={layout.centred}
        >
          <Icon name="close-circle" size={18} />
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: 12, borderRadius: RADIUS },
});
