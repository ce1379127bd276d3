import './nativeModules';

import { NativeModules, Platform, Text } from 'react-native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';

import { DatePicker } from '../../phone/dates/DatePicker';

const onChange = jest.fn();
const june = (day, hour = 12, minute = 0) =>
  new Date(2027, 5, day, hour, minute).getTime();
const button = name => screen.getByRole('button', { name });
const press = name => act(async () => fireEvent.press(button(name)));

jest.useFakeTimers();

function show(value) {
  render(
    <DatePicker
      label="Return date"
      value={value}
      today="2027-06-10"
      onChange={onChange}
    >
      <Text>The date</Text>
    </DatePicker>,
    { wrapper: PaperProvider },
  );
}

async function open(value) {
  show(value);
  await press('Return date');
}

it.each([
  ['2027-06-15', '15 Jun 2027'],
  [null, 'Not set'],
])('is a button that reads %s as %s', (value, text) => {
  show(value);

  expect(button('Return date')).toHaveAccessibilityValue({ text });
  expect(button('Return date')).toHaveTextContent('The date');
  expect(button('Return date')).toHaveStyle({ minHeight: 44 });
});

if (Platform.OS === 'ios') {
  const calendar = () => screen.UNSAFE_queryByType('RNDateTimePicker');
  const mark = timestamp =>
    fireEvent(calendar(), 'change', { nativeEvent: { timestamp } });

  it('opens on the value, and gives the marked day on Done', async () => {
    await open('2027-06-15');
    expect(calendar().props.date).toBe(june(15));

    mark(june(18));
    mark(june(20, 23, 59));
    await press('Done');

    expect(onChange.mock.calls).toEqual([['2027-06-20']]);
    expect(calendar()).toBeNull();
  });

  it('can give today, which the calendar never reports', async () => {
    await open(null);

    await press('Done');

    expect(onChange).toHaveBeenCalledWith('2027-06-10');
  });

  it('forgets the marked day on Cancel', async () => {
    await open('2027-06-15');
    mark(june(20));

    await press('Cancel');
    await press('Return date');

    expect(onChange).not.toHaveBeenCalled();
    expect(calendar().props.date).toBe(june(15));
  });
} else {
  const dialog = NativeModules.RNCDatePicker.open;

  it.each([
    ['2027-06-15', june(15)],
    [null, june(10)],
  ])(
    'opens at local noon for %s, and keeps it on cancel',
    async (value, noon) => {
      dialog.mockResolvedValue({ action: 'dismissedAction' });

      await open(value);

      expect(dialog).toHaveBeenCalledWith(
        expect.objectContaining({ value: noon }),
      );
      expect(onChange).not.toHaveBeenCalled();
    },
  );

  it.each([0, 23])('gives the local day of a choice at hour %d', async hour => {
    dialog.mockResolvedValue({
      action: 'dateSetAction',
      timestamp: june(20, hour),
    });

    await open('2027-06-15');

    expect(onChange.mock.calls).toEqual([['2027-06-20']]);
  });

  it('says so if the dialog fails', async () => {
    const toast = NativeModules.ToastAndroid.show;
    dialog.mockRejectedValue(new Error('E_NO_ACTIVITY'));

    await open('2027-06-15');

    expect(toast.mock.lastCall[0]).toBe(
      'The calendar did not open. Try again.',
    );
    expect(onChange).not.toHaveBeenCalled();
  });
}
