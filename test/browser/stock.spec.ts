import { expect, test } from './support/clerk';

test.beforeEach(async ({ clerk }) => {
  await clerk.open('/?sample');
  await clerk.tap('Inventory');
});

test('the inventory is searched by tag and filtered by status', async ({
  clerk,
}) => {
  await clerk.tap('Out');
  await expect(clerk.rows('a day')).toHaveText([/M-0031/, /L-0107/, /T-0001/]);
  await clerk.type({ 'Search tag': 'l-01' });
  await expect(clerk.rows('a day')).toHaveCount(1);
  await clerk.openRow('L-0107');
  await clerk.sees(
    'Out with',
    'Søren Holm',
    'Kwame Mensah',
    'Padlock × 1, Strap × 2',
  );
  await clerk.tap('Edit');
  await expect(clerk.field('Tag')).not.toBeEditable();
});

test('a duplicate needs only its own tag', async ({ clerk }) => {
  await clerk.openRow('T-0001');
  await clerk.tap('Duplicate');
  await clerk.type({ Tag: 'T-0002' });
  await clerk.tap('Save case');
  await clerk.seesScreen('Case');
  await clerk.tap('Back');
  await clerk.openRow('T-0002');
  await clerk.sees('Available', '140 L', 'Rain cover × 1');
});

test('damage on the shelf holds a case, which can then be retired but not deleted', async ({
  clerk,
}) => {
  await clerk.openRow('C-0023');
  await clerk.tap('Place hold');
  await clerk.type({ Reason: 'Torn lining' });
  await clerk.tap('Place hold');
  await clerk.sees(/^On hold$/);
  await clerk.tap('Delete', 'Retire case', 'Release');
  await clerk.type({ 'Release note': 'Beyond repair' });
  await clerk.tap('Release hold');
  await clerk.sees(/^Retired$/, 'Past damage and holds', 'Beyond repair');
  await clerk.seesNo(/^On hold$/);
});

test('the archive filters by dates and by a deleted case, and forgets a deleted rental', async ({
  clerk,
}) => {
  await clerk.openRow('C-0017');
  await clerk.tap('Delete', 'Delete case');
  await clerk.seesScreen('Inventory');
  await clerk.tap('Back', 'Archive');
  await clerk.type({ 'From date': '2027-05-15', 'To date': '2027-05-22' });
  await expect(clerk.rows('·')).toHaveText([/Noor/, /Tomás/, /Hana/]);
  await clerk.openRow('Any case');
  await clerk.tap('C-0017');
  await expect(clerk.rows('·')).toHaveText([/Tomás/]);

  await clerk.openRow('Tomás');
  await clerk.sees('since deleted');
  await clerk.tap('Delete', 'Delete rental', 'Show all');
  await expect(clerk.rows('·')).toHaveCount(7);
  expect(JSON.stringify(await clerk.storage())).not.toContain('Tomás');
});

test('settings change the currency and the need', async ({ clerk }) => {
  await clerk.tap('Back', 'Settings');
  await clerk.type({ 'Currency symbol': '€', 'Litres per clothing day': 101 });
  await clerk.sees('from 0 to 100');
  await clerk.type({ 'Litres per clothing day': '2,5' });
  await clerk.tap('Save settings');
  await clerk.sees('Settings saved.');
  await clerk.open();
  await clerk.takeIn('Zed');
  await clerk.sees(/^22 L$/, '€30.00');
});
