import { expect, fileOf, test } from './support/clerk';

test.beforeEach(({ clerk }) => clerk.open('/?sample'));

test('another system’s list is mapped, previewed, and saved only when confirmed', async ({
  clerk,
}) => {
  await clerk.tap('Inventory', 'More', 'Import cases');
  await clerk.chooseFile(
    'Choose file',
    fileOf(
      'assets.csv',
      'Name;Serial;Type\nSpinner;A-1;Cabin\nHoldall;A-2;Bag\n',
    ),
  );
  await clerk.sees('2 refused');
  await clerk.openRow(/^Tag/);
  await clerk.tap('Serial');
  for (const [field, value] of [
    ['Capacity', 33],
    ['Daily rate', '4,5'],
  ]) {
    await clerk.openRow(field);
    await clerk.type({ 'Value for all rows': value });
    await clerk.tap('Use value');
  }
  await clerk.sees('1 new', 'Line 3', 'Category is “Bag”');
  expect((await clerk.storage()).cases).not.toContain('A-1');
  await clerk.tap('Import 1 case');
  await expect(clerk.row('A-1')).toContainText('33 L · $4.50 a day');
});

test('the import preview names the columns that it ignores', async ({
  clerk,
}) => {
  await clerk.tap('Inventory', 'More', 'Import cases');
  await clerk.chooseFile(
    'Choose file',
    fileOf(
      'cases.csv',
      'Tag,Type,Colour,Litres,Rate,Status\nA,cabin,red,40,5,Lost',
    ),
  );
  await clerk.sees('Not imported: Colour, Status.');
});

test('exported cases import back unchanged', async ({ clerk }) => {
  const exported = await clerk.download('Inventory', 'More', 'Export cases');
  await clerk.tap('More', 'Import cases');
  await clerk.chooseFile(
    'Choose file',
    await clerk.download('Save a template'),
  );
  await clerk.sees('1 new');
  await clerk.chooseFile('Choose file', exported);
  await clerk.sees('12 unchanged');
});

test('the archive is exported as it is filtered', async ({ clerk }) => {
  await clerk.tap('Archive');
  await clerk.type({
    'Search traveller or tag': 'c-0042',
    'To date': '2027-05-10',
  });
  const { buffer } = await clerk.download('Export archive');
  expect(buffer.toString().match(/^[^,\s]+/gm)).toEqual(['Luca', 'Ingrid']);
});

test('a week’s work brings a reminder, and its backup survives Delete all data', async ({
  clerk,
}) => {
  await clerk.addCase('NEW-1');
  await clerk.seesNo('not backed up');
  await clerk.setDay('2027-06-17');
  const backup = await clerk.download('Back up now');
  await clerk.seesNo('not backed up');

  await clerk.tap('Settings', 'Delete all data');
  await clerk.sees('17 Jun 2027', '3 cases are out');
  await expect(clerk.button('Delete everything')).toBeDisabled();
  await clerk.tap('Cancel');
  await clerk.deleteAllData();

  await clerk.tap('Settings');
  await clerk.chooseFile(
    'Restore from backup',
    fileOf('half.jsonl', backup.buffer.subarray(0, 9000)),
  );
  await clerk.sees('damaged or cut short');
  await clerk.chooseFile('Restore from backup', backup);
  await clerk.sees(
    '13 cases (3 out), 8 open rentals, 8 closed rentals',
    '0 cases (0 out)',
  );
  await clerk.arrange('Fail the next write');
  await clerk.tap('Replace everything');
  await clerk.sees('Could not restore');
  await clerk.tap('Replace everything');
  await clerk.sees('Backup restored.');
  await clerk.open();
  await clerk.sees('Søren Holm');
  await clerk.tap('Archive');
  await expect(clerk.rows('·')).toHaveCount(8);
});
