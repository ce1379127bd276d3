import { screen, userEvent } from '@testing-library/react-native';

import { openCounter } from '../support/counter';
import { renderApp } from '../support/renderApp';

jest.useFakeTimers();

test('a tag with a symbology identifier, submitted in the search box, opens its case', async () => {
  const counter = await openCounter();
  await counter.addCase({ tag: 'C-0042' });
  const { tap } = await renderApp({ storage: counter.storage });
  await tap('Inventory');

  await userEvent.type(screen.getByLabelText('Search tag'), ']C1C-0042', {
    submitEditing: true,
  });

  expect(screen.getByRole('heading', { name: 'Case' })).toBeOnTheScreen();
});
