import { add } from '@domain/changes';

import { openCounter } from '../support/counter';

const SQLITE_VARIABLE_LIMIT = 999;

test('a restore with 1,500 cases in the archive stays within the SQLite variable limit', async () => {
  const counter = await openCounter();
  await counter.close(await counter.rent(await counter.addCase()));
  const [rental] = await counter.closed();
  const changes = Array.from({ length: 1500 }, (_, index) =>
    add('closedRentals', {
      ...rental,
      id: `rental-${index}`,
      caseId: `case-${index}`,
    }),
  );

  await counter.repository.replace([changes]);
  // The second restore also removes the keys of the first.
  await counter.repository.replace([changes]);

  const keyCounts = counter.storage.calls.map(
    ({ argument = [] }) => Object.keys(argument).length,
  );
  expect(Math.max(...keyCounts)).toBeLessThanOrEqual(SQLITE_VARIABLE_LIMIT);
  expect(await counter.closed({ caseId: 'case-1499' })).toHaveLength(1);
});
