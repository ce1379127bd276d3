import { DeviceEventEmitter, Platform, StyleSheet } from 'react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

jest.useFakeTimers();

const WINDOW = { x: 0, y: 0, width: 360, height: 780 };
const KEYBOARD = { screenX: 0, screenY: 480, width: 360, height: 300 };

function getAncestorPaddings(element) {
  const paddings = [];
  for (let node = element.parent; node; node = node.parent) {
    paddings.push(StyleSheet.flatten(node.props.style)?.paddingBottom);
  }
  return paddings;
}

test('a screen that opens under the keyboard keeps its bottom button above it', async () => {
  const { tap } = await renderApp();
  const [appContent] = screen.UNSAFE_getAllByProps({ role: 'main' });
  fireEvent(appContent, 'layout', {
    persist() {},
    nativeEvent: { layout: WINDOW },
  });
  const showEvent = Platform.select({
    ios: 'keyboardWillShow',
    android: 'keyboardDidShow',
  });
  await act(async () =>
    DeviceEventEmitter.emit(showEvent, { endCoordinates: KEYBOARD }),
  );

  await tap('New journey');

  const saveButton = screen.getByRole('button', { name: 'Save and match' });
  expect(getAncestorPaddings(saveButton)).toContain(KEYBOARD.height);
});
