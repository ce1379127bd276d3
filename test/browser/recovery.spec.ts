import { expect, test } from './support/clerk';

test.beforeEach(({ clerk }) => clerk.open('/?sample'));

test('damaged records offer a raw copy and a retry, and are left as they are', async ({
  clerk,
  page,
}) => {
  const { cases } = await clerk.storage();
  const damaged = await clerk.storage({ cases: cases.slice(0, 100) });
  await page.reload();
  await clerk.tap('Try again');
  await clerk.sees('The records are damaged.', 'still can’t be opened');
  const { buffer } = await clerk.download('Save a raw copy');
  expect(JSON.parse(buffer.toString())).toEqual(damaged);

  await clerk.storage({ cases });
  await clerk.tap('Try again');
  await clerk.sees('Søren Holm');
});

test('records in a newer format are erased only behind the typed DELETE', async ({
  clerk,
  page,
}) => {
  await clerk.storage({ manifest: '{"version":99}' });
  await page.reload();
  await clerk.sees('newer Valise');
  await clerk.deleteAllData();
});

test('a damaged archive page is reported, and a rental can still be closed', async ({
  clerk,
}) => {
  await clerk.storage({ closedRentals: 'oops' });
  await clerk.open();
  await clerk.openRow('Chloé');
  await clerk.tap('Close', 'Archive');
  await clerk.sees('Chloé Martin', '1 damaged page');
});

test('a second tab waits its turn, then sees all that the first did', async ({
  clerk,
  page,
  context,
}) => {
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Valise is open in another tab')).toBeVisible();
  await clerk.takeIn('First Tab');
  await second.getByRole('button', { name: 'Use this tab' }).click();
  await expect(second.getByText('First Tab')).toBeVisible();
  await expect(page.getByText('Valise is open in another tab')).toBeVisible();
});
