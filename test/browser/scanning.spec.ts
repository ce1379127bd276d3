import { expect, fileOf, test } from './support/clerk';
import { BWIP_NAMES, photoOf } from './support/codes';

test.beforeEach(({ clerk }) => clerk.open('/?sample'));

test.describe('at the handoff', () => {
  test.beforeEach(async ({ clerk }) => {
    await clerk.openRow('José');
    await clerk.doPaperwork();
  });

  for (const [format, bcid] of Object.entries(BWIP_NAMES)) {
    test(`a photo of a ${format} tag hands the case out`, async ({ clerk }) => {
      await clerk.chooseFile(
        'Choose from library',
        await photoOf([bcid, 'C-0042']),
      );
      await clerk.sees('Handoff of C-0042, tag scanned');
    });
  }

  test('each kind of unusable photo says why, and among several codes the clerk picks', async ({
    clerk,
  }) => {
    const offer = photo => clerk.chooseFile('Choose from library', photo);
    const bagTag = ['interleaved2of5', '0220123456'];
    await offer(await photoOf(bagTag));
    await clerk.sees('Unsupported code type.');
    await offer(await photoOf());
    await clerk.sees('No tag found. Retake or enter manually.');
    await offer(fileOf('tag.png', 'not a picture'));
    await clerk.sees('That picture could not be opened.');

    const crowded = await photoOf(bagTag, ['code128', 'C-0042']);
    await offer(crowded);
    await clerk.openRow('0220123456');
    await clerk.sees('Unsupported code type.');
    await offer(crowded);
    await clerk.openRow('C-0042');
    await clerk.seesStatus('Handed out');
  });

  test('one tag twice in a photo needs no picking', async ({ clerk }) => {
    await clerk.chooseFile(
      'Choose from library',
      await photoOf(['qrcode', 'C-0042'], ['code128', 'C-0042']),
    );
    await clerk.seesStatus('Handed out');
  });

  test('the camera keeps scanning after an airline’s bar code', async ({
    clerk,
  }) => {
    await clerk.showCamera('0220123456');
    await clerk.tap('Scan tag');
    await clerk.sees('Unsupported code type.');
    await clerk.showCamera('C-0042');
    await clerk.seesStatus('Handed out');
  });

  test('after a failed write the shutter tries again', async ({ clerk }) => {
    await clerk.arrange('Fail the next write');
    await clerk.showCamera('C-0042');
    await clerk.tap('Scan tag');
    await clerk.sees('Could not save');
    await clerk.tap('Take photo');
    await clerk.seesStatus('Handed out');
  });
});

test.describe('from the home screen', () => {
  async function scan(clerk, tag) {
    await clerk.showCamera(tag);
    await clerk.tap('Scan tag');
  }

  test('a new journey is handed out in at most 8 taps', async ({ clerk }) => {
    await clerk.tap('New journey');
    await clerk.type({ 'Traveller name': 'Ana', Destination: 'Rome' });
    await clerk.tap('5 days', 'Save and match', 'Choose C-0017');
    await clerk.doPaperwork();
    await scan(clerk, 'C-0017');
    await clerk.seesStatus('Handed out');
    expect(clerk.taps).toBe(7);
  });

  test('a clean return is closed in at most 4 taps', async ({ clerk }) => {
    await scan(clerk, 'M-0031');
    await clerk.sees('M-0031 verified', 'On time');
    await clerk.tap('All pass', 'Save return', 'Close');
    await clerk.sees('Closed.');
    expect(clerk.taps).toBe(4);
    await clerk.tap('Archive');
    await clerk.openRow('Amara');
    await clerk.sees('Clean return');
  });

  test('a case leaving today opens its rental, any other its page, and an unknown tag can be added', async ({
    clerk,
  }) => {
    await scan(clerk, 'C-0042');
    await clerk.seesStatus('Assigned');
    await clerk.goHome();
    await scan(clerk, 'L-0112');
    await clerk.seesScreen('Case');
    await clerk.goHome();
    await clerk.showCamera('');
    await clerk.tap('Scan tag');
    await clerk.typeTag('X-9999');
    await clerk.tap('Add case');
    await expect(clerk.field('Tag')).toHaveValue('X-9999');
  });

  test('a tag and Enter in the search box opens the rental, and verifies nothing', async ({
    clerk,
  }) => {
    await clerk.field('Search traveller or tag').pressSequentially('l-0107\n');
    await clerk.tap('Start return');
    await expect(clerk.button('All pass')).toBeDisabled();
    await clerk.typeTag('M-0031');
    await clerk.sees('Tag does not match assigned case.');
  });

  test('the matcher chooses the case in hand or says why not', async ({
    clerk,
  }) => {
    await clerk.openRow('Mei');
    await clerk.tap('Match');
    await scan(clerk, 'C-0038');
    await clerk.sees('C-0038 is on hold');
    await clerk.showCamera('X-9999');
    await clerk.sees('No case has the tag X-9999');
    await clerk.showCamera('C-0023');
    await clerk.sees('Assigned C-0023');
  });

  test('the editor takes its tag from a scan', async ({ clerk }) => {
    await clerk.tap('Inventory', 'Add case');
    await scan(clerk, 'X-9999');
    await expect(clerk.field('Tag')).toHaveValue('X-9999');
  });
});
