import { expect, test } from './support/clerk';
import { photoOf } from './support/codes';

test.beforeEach(({ clerk }) => clerk.open());

test('a fresh install is empty', async ({ clerk }) => {
  await clerk.sees('No open rentals. Start a journey.');
  await clerk.tap('Inventory');
  await clerk.sees('No cases yet.');
});

test.describe('with case C-0042', () => {
  test.beforeEach(({ clerk }) => clerk.addCase('C-0042'));

  test('it is Available under its category', async ({ clerk }) => {
    await clerk.tap('Inventory');
    await clerk.sees('Cabin · 1');
    await expect(clerk.row('C-0042')).toContainText(
      /Available.*40 L · \$6\.50 a day/,
    );
  });

  test('its tag can’t be used again in other letters', async ({ clerk }) => {
    await clerk.tap('Inventory', 'Add case');
    await clerk.type({ Tag: 'c-0042', Capacity: 50, 'Daily rate': 5 });
    await clerk.tap('Save case');
    await clerk.sees('Tag already in use.');
  });

  test('a cabin journey of 24 L lists it, and excludes a case that is not cabin', async ({
    clerk,
  }) => {
    await clerk.addCase('M-0060', { capacity: 60, choices: ['Medium'] });
    await clerk.takeIn('Ana', { choices: ['Cabin only'] });
    await clerk.sees(/^24 L$/, 'Oversized', '$39.00');
    await expect(clerk.button('Choose C-0042')).toBeVisible();
    await clerk.seesNo('M-0060');
    await clerk.tap('Excluded cases');
    await clerk.sees('M-0060', /^not cabin$/);
  });

  test('Delete all data leaves an empty app after a relaunch', async ({
    clerk,
  }) => {
    await clerk.tap('Settings');
    await clerk.deleteAllData();
    await clerk.open();
    await clerk.tap('Inventory');
    await clerk.sees('No cases yet.');
    expect(await clerk.storage()).toEqual({});
  });

  test.describe('assigned for 10–15 June', () => {
    test.beforeEach(({ clerk }) => clerk.book('Ana', 'C-0042'));

    test('15–20 June is a date clash', async ({ clerk }) => {
      await clerk.goHome();
      await clerk.takeIn('Ben', { from: '2027-06-15', to: '2027-06-20' });
      await clerk.tap('Excluded cases');
      await clerk.sees(
        'No case fits. Adjust the journey or add a case.',
        /^date clash$/,
      );
    });

    test('verifying stays disabled without the agreement', async ({
      clerk,
    }) => {
      await clerk.tap('Start handoff');
      await clerk.type({ 'Deposit amount': 50 });
      await clerk.sees('Tick the agreement to unlock');
      for (const way of [
        'Scan tag',
        'Choose from library',
        'Enter tag manually',
      ]) {
        await expect(clerk.button(way)).toBeDisabled();
      }
    });

    test('a Code 128 image of C-0099 does not match', async ({ clerk }) => {
      await clerk.doPaperwork();
      await clerk.chooseFile(
        'Choose from library',
        await photoOf(['code128', 'C-0099']),
      );
      await clerk.sees('Tag does not match assigned case. Read C-0099');
      await clerk.tap('Back', 'Discard');
      await clerk.seesStatus('Assigned');
    });

    test('typing the tag twice hands it out, with a timed event', async ({
      clerk,
    }) => {
      await clerk.handOut('C-0042');
      await expect(
        clerk.text('Handoff of C-0042, tag typed').locator('..'),
      ).toContainText(/10 Jun, 09:3\d/);
    });

    test('failed wheels put it on hold, and out of matching until released', async ({
      clerk,
    }) => {
      await clerk.handOut('C-0042');
      await clerk.tap('Start return');
      await clerk.typeTag('C-0042');
      await clerk.tap('All pass', 'Clean return', 'Wheels fail');
      await expect(clerk.role('radio', 'Clean return')).toBeDisabled();
      await expect(clerk.role('radio', 'Exception')).toBeChecked();
      await clerk.type({ Reason: 'Cracked wheel' });
      await clerk.tap('Save return', 'Close', 'Inventory');
      await expect(clerk.row('C-0042')).toContainText('On hold');

      await clerk.goHome();
      await clerk.takeIn('Ben');
      await clerk.tap('Excluded cases');
      await clerk.sees(/^on hold$/);

      await clerk.goHome();
      await clerk.tap('Holds');
      await clerk.sees('C-0042', 'Cracked wheel', 'Since 10 Jun 2027');
      await clerk.tap('Release', 'Release hold');
      await clerk.sees('Enter a release note.');
      await clerk.type({ 'Release note': 'New wheel' });
      await clerk.tap('Release hold', 'Back');
      await clerk.openRow('Ben');
      await clerk.tap('Match');
      await expect(clerk.button('Choose C-0042')).toBeVisible();

      await clerk.open();
      await clerk.tap('Archive');
      await clerk.openRow('Ana');
      await clerk.sees('Hold released: New wheel');
    });

    test('a camera denied by the browser shows a notice, and manual entry works', async ({
      clerk,
      context,
    }) => {
      await context.grantPermissions([]);
      await clerk.doPaperwork();
      await clerk.sees('Camera permission is denied', 'Open settings');
      await clerk.typeTag('C-0042');
      await clerk.seesStatus('Handed out');
    });
  });
});
