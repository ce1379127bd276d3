import { fileOf } from './clerk';
import { photoOf } from './codes';

// Between them the tours stop at every screen and dialog: empty, filled and in error.

const LONG_NAME =
  'Maria-Magdalena Wolfeschlegelsteinhausenbergerdorff de la Santísima Trinidad Ruí';
const LONG_TAG = 'WWWW0123456789WWWW0123456789WWWW01234567';

export const TOURS = {
  async empty(clerk, stop, page) {
    await clerk.open();
    await stop('journeys');
    for (const screen of ['Inventory', 'Archive', 'Holds']) {
      await clerk.tap(screen);
      await stop(screen.toLowerCase());
      await clerk.goHome();
    }
    await clerk.openRow('Add your first case');
    await stop('case-editor');
    await clerk.tap('Rough-route ready', 'Save case');
    await stop('case-editor-errors', 'Enter a tag.');
    await clerk.tap('Back');
    await stop('discard-dialog');
    await clerk.tap('Discard', 'New journey');
    await stop('intake');
    await clerk.tap('Save and match');
    await stop('intake-errors', 'Enter the destination.');
    await clerk.goHome();
    await clerk.takeIn('Mei Tanaka');
    await stop('matcher');

    await clerk.storage({ rentals: '[{' });
    await page.reload();
    await stop('unreadable', 'The records are damaged.');
  },

  async handoff(clerk, stop) {
    await clerk.open('/?sample');
    await stop('journeys');
    await clerk.tap('Overdue, 1');
    await clerk.type({ 'Search traveller or tag': 'nobody' });
    await stop('journeys-no-match');
    await clerk.tap('Show all');
    await clerk.openRow('Mei Tanaka');
    await stop('rental-draft');
    await clerk.tap('Edit');
    await stop('intake');
    await clerk.tap('Save and match');
    await stop('matcher', 'Good fit');
    await clerk.tap('Excluded cases');
    await stop('matcher-excluded', 'M-0031');
    await clerk.goHome();
    await clerk.openRow('José');
    await stop('rental-assigned');
    await clerk.tap('More');
    await stop('rental-menu');
    await clerk.tap('Delete');
    await stop('delete-rental-dialog');
    await clerk.tap('Cancel', 'Start handoff');
    await stop('handoff-locked');
    await clerk.type({
      'Deposit amount': '50.00',
      'Deposit note': 'Cash, in the drawer',
    });
    await clerk.tap('Agreement signed on paper');
    await stop('handoff');
    await clerk.showCamera('0220123456');
    await clerk.tap('Scan tag');
    await stop('scanner', 'Unsupported code type.');
    await clerk.arrange('Deny the camera');
    await clerk.tap('Cancel', 'Scan tag');
    await stop('scanner-denied', 'Open settings');
    await clerk.tap('Cancel');
    await clerk.chooseFile(
      'Choose from library',
      await photoOf(['qrcode', 'C-0042'], ['code128', 'C-0099']),
    );
    await stop('several-codes', 'Several codes found');
    await clerk.openRow('C-0099');
    await stop('handoff-mismatch', 'Tag does not match');
    await clerk.typeTag('C-0042', 'C-0024');
    await stop('manual-entry', 'must be identical');
    await clerk.arrange('Fail the next write');
    await clerk.type({ 'Repeat tag': 'C-0042' });
    await clerk.tap('Verify');
    await stop('failed-write', 'Could not save');
  },

  async return(clerk, stop) {
    await clerk.open('/?sample');
    await clerk.openRow('Søren');
    await stop('rental-handed-out');
    await clerk.tap('Case lost or tag unreadable', 'Record exception');
    await stop('lost-dialog', 'Enter a reason.');
    await clerk.tap('Cancel', 'Start return');
    await stop('return-locked');
    await clerk.typeTag('L-0107');
    await clerk.tap('All pass', 'Wheels fail', 'Decrease Strap');
    await stop('return', 'verified');
    await clerk.tap('Save return');
    await stop('return-errors', 'Enter a reason.');
    await clerk.type({
      'Wheels note': 'Rear left is cracked',
      Reason: 'Cracked wheel',
    });
    await clerk.tap('Save return');
    await clerk.seesStatus('Returned');
    await stop('rental-returned', 'Søren');
    await clerk.goHome();
    await clerk.tap('Holds');
    await stop('holds');
    await clerk.openRow('Release');
    await stop('release-dialog');
    await clerk.tap('Cancel', 'Back', 'Archive');
    await stop('archive', 'Oliver Grant');
    await clerk.openRow('Any case');
    await stop('archive-case');
    await clerk.tap('C-0042');
    await clerk.openRow('Luca');
    await stop('rental-closed', 'Palermo');
    await stop('rental-history', 'Journey created');
  },

  async stock(clerk, stop) {
    await clerk.open('/?sample');
    await clerk.tap('Inventory');
    await stop('inventory');
    await clerk.openRow('C-0042');
    await stop('case');
    await stop('case-history', 'A wheel sticks');
    await clerk.tap('Place hold');
    await stop('place-hold-dialog');
    await clerk.tap('Cancel', 'Delete');
    await stop('retire-dialog');
    await clerk.tap('Cancel', 'Edit');
    await stop('case-editor');
    await clerk.tap('Back', 'Back', 'More', 'Print labels');
    await clerk.role('img', 'Code for C-0017').waitFor();
    await stop('labels');
    await clerk.tap('Back', 'More', 'Import cases');
    await clerk.chooseFile(
      'Choose file',
      fileOf('stock.xlsx', 'PK\x03\x04\0\0'),
    );
    await stop('import-refused', 'not a CSV table');
    await clerk.chooseFile(
      'Choose file',
      fileOf(
        'stock.csv',
        'Tag,Type,Litres,Rate\nC-0042,cabin,40,7\nC-0060,cabin,38,6\nX-1,duffel,50,5\n',
      ),
    );
    await stop('import', '1 refused');
    await stop('import-rows', 'Line 3');
    await clerk.tap('Change');
    await clerk.openRow('Cabin size');
    await stop('import-column-dialog');
    await clerk.tap('Cancel');
    await clerk.goHome();
    await clerk.tap('Settings');
    await stop('settings');
    await stop('settings-about', 'Material Design Icons');
    await clerk.tap('Delete all data');
    await stop('delete-all-dialog');
    await clerk.tap('Cancel');
    await clerk.chooseFile(
      'Restore from backup',
      await clerk.download('Back up now'),
    );
    await stop('restore-dialog', 'Restore this backup?');
  },

  async lookup(clerk, stop) {
    await clerk.open('/?sample');
    await clerk.showCamera('X-9999');
    await clerk.tap('Scan tag');
    await stop('unknown-tag-dialog', 'Not in the inventory');
    await clerk.tap('Cancel');
    for (const rowText of ['Chloé', 'M-0044', 'Chloé'])
      await clerk.openRow(rowText);
    await clerk.tap('Close', 'Delete');
    await stop('delete-case-dialog');
    await clerk.tap('Delete case');
    await stop('missing-record', 'has been closed or deleted');
  },

  async longest(clerk, stop) {
    await clerk.open();
    await clerk.addCase(LONG_TAG, {
      capacity: 300,
      rate: '9999999.99',
      pieces: { ['Waterproof compression packing cube, XXL']: 60 },
    });
    await clerk.book('Bo', LONG_TAG, { from: '2027-06-16', to: '2028-01-05' });
    await clerk.goHome();
    await clerk.takeIn(LONG_NAME);
    await stop('matcher');
    await clerk.tap(`Choose ${LONG_TAG}`);
    await clerk.doPaperwork();
    await stop('handoff');
    await clerk.typeTag(LONG_TAG);
    await clerk.tap('Change dates', '2 weeks');
    await stop('change-dates');
    await clerk.tap('Save dates');
    await stop('clash-dialog');
    await clerk.tap('Cancel', 'Back', 'Discard', 'Back');
    await clerk.setDay('2027-06-18');
    await stop('journeys', '3 days overdue');
    await clerk.openRow('Case still out');
    await stop('rental-blocked');
    await clerk.goHome();
    await clerk.openRow(LONG_NAME);
    await stop('rental');
    await clerk.tap('Start return');
    await clerk.typeTag(LONG_TAG);
    await stop('return', 'verified');
    await clerk.goHome();
    await clerk.tap('Inventory');
    await stop('inventory');
    await clerk.openRow(LONG_TAG);
    await stop('case');
    await clerk.tap('Print label', 'Code 128', 'Print 1 label');
    await stop('misfits-dialog', '1 tag can’t be printed');
  },
};

/** Takes a tour, calling `visit` at each stop once the given text is in view. */
export function takeTour(tour, { clerk, page }, visit) {
  async function stop(name, text) {
    if (text) await clerk.text(text).last().scrollIntoViewIfNeeded();
    await page.evaluate(() => document.fonts.ready);
    // A toast fades in.
    await page.waitForTimeout(300);
    await visit(name);
  }
  return TOURS[tour](clerk, stop, page);
}
