import { screen } from '@testing-library/react-native';

import { openCounter } from '../support/counter';
import { fixedTagReader, renderApp } from '../support/renderApp';

jest.useFakeTimers();

async function renderReturnScreen() {
  const counter = await openCounter();
  await counter.handOut(await counter.book(await counter.addCase()));
  const app = await renderApp({
    storage: counter.storage,
    tagReader: fixedTagReader([{ format: 'qr', value: 'C-0042' }]),
  });
  await app.tap(/Ana/, 'Start return');
  return app;
}

const getRadio = name => screen.getByRole('radio', { name });

test('All pass fills only the unanswered checks', async () => {
  const { tap } = await renderReturnScreen();

  await tap('Choose from library', 'Wheels fail', 'All pass');

  expect(getRadio('Wheels fail')).toBeChecked();
  expect(getRadio('Shell pass')).toBeChecked();
});

test('no outcome is selected while checks are unanswered', async () => {
  const { tap } = await renderReturnScreen();

  await tap('Choose from library', 'Shell pass');

  expect(getRadio('Clean return')).not.toBeChecked();
  expect(getRadio('Exception')).not.toBeChecked();
});

test('an unreadable tag can be recorded from the verify step', async () => {
  const { tap, type } = await renderReturnScreen();

  await tap('Case lost or tag unreadable');
  await type({ Reason: 'The tag is torn off' });
  await tap('Record exception');

  expect(await screen.findByLabelText('Status: Returned')).toBeOnTheScreen();
});

test('a dialog with a typed reason asks before discarding it', async () => {
  const { tap, type } = await renderReturnScreen();
  await tap('Case lost or tag unreadable');
  await type({ Reason: 'The tag is torn off' });

  await tap('Cancel', 'Keep editing');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue(
    'The tag is torn off',
  );
});
