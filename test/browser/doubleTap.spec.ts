import { test } from './support/clerk';

test.beforeEach(({ clerk }) => clerk.open('/?sample'));

/** Stops the page's clock, so that the next taps all fall within the double-tap timeout. */
async function pauseClock(page) {
  const nowMs = await page.evaluate(() => Date.now());
  await page.clock.pauseAt(nowMs + 5000);
}

test('the second tap of a double tap on Save return does not close the rental', async ({
  clerk,
  page,
}) => {
  await clerk.openRow('Amara');
  await clerk.tap('Start return');
  await clerk.typeTag('M-0031');
  await clerk.tap('All pass');
  await pauseClock(page);

  await clerk.tap('Save return');
  await clerk.button('Close').click({ force: true });

  await page.clock.resume();
  await clerk.tap('Back');
  await clerk.sees('Returned · 2');
});

test('the second tap of a double tap on Delete does not confirm the deletion', async ({
  clerk,
  page,
}) => {
  await clerk.openRow('José');
  await pauseClock(page);

  await clerk.tap('Delete');
  await clerk.button('Delete rental').click({ force: true });

  await page.clock.resume();
  await clerk.tap('Cancel');
  await clerk.seesStatus('Assigned');
});
