import { screen, userEvent } from '@testing-library/react-native';

import { DAMAGED } from '../support/builders';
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

test.each([
  [[], false],
  [['Cabin'], true],
  [['Cabin', 'Large'], false],
  [['Cabin size', 'Large'], true],
])(
  'after tapping %j in the editor, Cabin size is %s',
  async (controls, expected) => {
    const { tap } = await renderApp();

    await tap(/Add your first case/, ...controls);

    expect(
      screen.getByRole('switch', { name: 'Cabin size', checked: expected }),
    ).toBeOnTheScreen();
  },
);

test('a hold links to the page of its case', async () => {
  const counter = await openCounter();
  await counter.rent(await counter.addCase(), {}, DAMAGED);
  const { tap } = await renderApp({ storage: counter.storage });

  await tap('Holds', 'View case');

  expect(
    await screen.findByRole('heading', { name: 'C-0042' }),
  ).toBeOnTheScreen();
});

test('the page of a case that is out also shows that it is retired', async () => {
  const counter = await openCounter();
  await counter.handOut(await counter.book(await counter.addCase()));
  const { tap } = await renderApp({ storage: counter.storage });

  await tap('Inventory', /C-0042/, 'Delete', 'Retire case');

  expect(await screen.findByText(/Retired$/)).toBeOnTheScreen();
});
