import { expect, test } from './support/clerk';

test.beforeEach(({ clerk }) => clerk.open('/?sample'));

test('the most urgent come first, and tiles and search narrow the list', async ({
  clerk,
}) => {
  await expect(clerk.rows(/Søren|Amara|Rafael|Elif/)).toContainText([
    'Not collected',
    '2 days overdue',
    'Due today',
    'Rafael',
  ]);
  await clerk.tap('Due today, 1');
  await expect(clerk.rows('·')).toHaveText([/Amara/]);
  await clerk.tap('Due today, 1');
  await clerk.type({ 'Search traveller or tag': 'yilmaz' });
  await expect(clerk.rows('·')).toHaveText([/Yılmaz/]);
});

test('today moves at midnight while the app is open', async ({
  clerk,
  page,
}) => {
  await page.clock.setSystemTime('2027-06-10T23:59:58+01:00');
  await expect(clerk.row('Amara')).toContainText('1 day overdue');
  await expect(clerk.button('Overdue, 2')).toBeVisible();
});

test('clothing days follow the trip until edited, and the litres follow both', async ({
  clerk,
}) => {
  await clerk.tap('New journey', '2 weeks');
  await clerk.sees('53 L');
  await clerk.type({ 'Departure date': '2026-03-28' });
  await expect(clerk.field('Clothing days')).toHaveValue('60');
  await clerk.sees('A rental lasts at most 366 days.');
  // London's clocks go forward on the 29th.
  await clerk.type({ 'Return date': '2026-03-30' });
  await clerk.sees('Dates · 3 days');
  await clerk.tap('Increase Clothing days', '1 week');
  await expect(clerk.field('Clothing days')).toHaveValue('4');
});

test('a double tap makes one draft, and going back edits it', async ({
  clerk,
}) => {
  await clerk.tap('New journey');
  await clerk.type({ 'Traveller name': 'Zed', Destination: 'Rome' });
  await clerk
    .button('Save and match')
    .evaluate(button => [button.click(), button.click()]);
  await clerk.seesScreen('Choose a case');
  await clerk.tap('Back');
  await clerk.type({ Destination: 'Milan' });
  await clerk.tap('Save and match');
  await clerk.seesScreen('Choose a case');
  await clerk.goHome();
  await expect(clerk.rows('Zed')).toHaveText([/Milan/]);
});

test('neither a failed write nor Back loses what was typed', async ({
  clerk,
}) => {
  await clerk.tap('New journey');
  await clerk.type({ 'Traveller name': 'Zed', Destination: 'Rome' });
  await clerk.arrange('Fail the next write');
  await clerk.tap('Save and match');
  await clerk.sees('Could not save');
  await clerk.tap('Back', 'Keep editing', 'Save and match');
  await clerk.sees('Zed needs');
});

test('a case kept only by a Returned rental offers to close it', async ({
  clerk,
}) => {
  await clerk.takeIn('Zed', { from: '2027-06-09' });
  await clerk.tap(
    'Excluded cases',
    'Close the rental of Chloé Martin',
    'Choose M-0044',
  );
  await clerk.seesStatus('Assigned');
  await clerk.tap('Unassign');
  await clerk.seesStatus('Draft');
});

test.describe('with Ben booked on C-0042 after José', () => {
  test.beforeEach(async ({ clerk }) => {
    await clerk.book('Ben', 'C-0042', { from: '2027-06-16', to: '2027-06-20' });
    await clerk.sees('can’t be collected early: it is booked by José Álvarez');
    await expect(clerk.button('Start handoff')).toBeDisabled();
    await clerk.goHome();
    await clerk.openRow('José');
    await clerk.handOut('C-0042');
  });

  test('his row and page show what is in the way, and offer a swap', async ({
    clerk,
  }) => {
    await clerk.goHome();
    await clerk.openRow('Case still out');
    await clerk.sees('handed out to José Álvarez');
    await clerk.goHome();
    await clerk.openRow('José');
    await clerk.returnDamaged('C-0042');
    await clerk.goHome();
    await clerk.openRow('Case on hold');
    await clerk.tap('Find another case', 'Choose C-0023');
    await clerk.sees('Assigned C-0023 in place of C-0042');
    await expect(clerk.button('Start handoff')).toBeEnabled();
  });

  test('a longer stay names him, and unassigns him in the same step', async ({
    clerk,
  }) => {
    await clerk.tap('Change dates', '1 week');
    await clerk.sees('booked by Ben', '$45.50');
    await clerk.tap('Save dates', 'Unassign and save');
    await clerk.sees('Dates changed from 10–15 Jun 2027 to 10–16 Jun 2027');
    await clerk.goHome();
    await clerk.openRow('Ben');
    await clerk.seesStatus('Draft');
  });

  test('he can’t move into José’s days', async ({ clerk }) => {
    await clerk.goHome();
    await clerk.openRow('Ben');
    await clerk.tap('Change dates');
    await clerk.type({ 'Departure date': '2027-06-15' });
    await clerk.sees('Choose other dates.');
    await expect(clerk.button('Save dates')).toBeDisabled();
  });
});

test('a late, short return shows what there is to settle', async ({
  clerk,
}) => {
  await clerk.openRow('José');
  await clerk.handOut('C-0042');
  await clerk.setDay('2027-06-18');
  await clerk.tap('Start return');
  await clerk.typeTag('C-0042');
  await clerk.sees('$50.00', '3 days late', '$58.50');
  await clerk.tap('Save return');
  await expect(clerk.text('Choose Pass or Fail.')).toHaveCount(4);

  await clerk.tap(
    'All pass',
    'Decrease Padlock',
    'Increase Packing cube',
    'Add shell note',
  );
  await clerk.type({ 'Shell note': 'Light scuff' });
  await clerk.sees('1 went out · 1 missing');
  await expect(clerk.role('radio', 'Exception')).toBeChecked();
  await clerk.tap('Clean return', 'Save return');
  await clerk.sees(
    'Inspection: all checks passed; missing Padlock × 1',
    'Light scuff',
    '$58.50',
  );
});

test('a lost case can’t be deleted away, but can be held and its rental closed', async ({
  clerk,
}) => {
  await clerk.openRow('Søren');
  await clerk.tap('Delete');
  await clerk.sees('can’t be deleted until it is returned');
  await clerk.tap('OK', 'Case lost or tag unreadable');
  await clerk.type({ Reason: 'Lost by the airline' });
  await clerk.tap('Record exception');
  await clerk.sees('Lost or unreadable');
  await clerk.seesNo('Inspection');
  await clerk.tap('Close', 'Holds');
  await clerk.sees('L-0107', 'Lost by the airline');
});
