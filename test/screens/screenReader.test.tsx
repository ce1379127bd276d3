import { AccessibilityInfo } from 'react-native';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

test('validation errors are queued in field order', async () => {
  const { tap } = await renderApp();

  await tap('New journey', 'Save and match');

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls,
  ).toEqual([
    ['Enter the traveller’s name.', { queue: true }],
    ['Enter the destination.', { queue: true }],
  ]);
});

test('the scanner takes accessibility focus when it opens', async () => {
  const { tap } = await renderApp();

  await tap('Scan tag');

  const [view, eventType] =
    AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  expect(eventType).toBe('focus');
  expect(view.props['aria-label']).toBe('Scanner');
});

test('the escape gesture closes the scanner', async () => {
  const { tap } = await renderApp();
  await tap('Scan tag');

  fireEvent(screen.getByLabelText('Scanner'), 'accessibilityEscape');

  expect(screen.queryByLabelText('Scanner')).toBeNull();
});
