import './nativeModules';

import { NativeModules } from 'react-native';
import { render, screen } from '@testing-library/react-native';

import { PhoneApp } from '../../phone/PhoneApp';

const { RNAsyncStorage, RNBootSplash } = NativeModules;

it('keeps the launch screen up until the records have loaded', async () => {
  RNAsyncStorage.getValues.mockResolvedValue([]);

  render(<PhoneApp />);
  expect(RNBootSplash.hide).not.toHaveBeenCalled();
  await screen.findByText(/No open rentals/);

  expect(RNAsyncStorage.getValues.mock.lastCall[0]).toBe('valise');
  expect(RNBootSplash.hide).toHaveBeenCalledTimes(1);
});

it('also lifts it when the records cannot be read', async () => {
  RNAsyncStorage.getValues.mockRejectedValue(new Error('disk I/O error'));

  render(<PhoneApp />);
  await screen.findByRole('button', { name: 'Try again' });

  expect(RNBootSplash.hide).toHaveBeenCalledTimes(1);
});
