import { test } from './support/clerk';

const TAP_INTERVAL_MS = 200;

test.beforeEach(({ clerk }) => clerk.open('/?sample'));

/** Stops the page's clock, so that the test controls the interval between taps. */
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
  await clerk.seesScreen('Rental');
  await page.clock.runFor(TAP_INTERVAL_MS);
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
  await page.clock.runFor(TAP_INTERVAL_MS);
  await clerk.button('Delete rental').click({ force: true });

  await page.clock.resume();
  await clerk.tap('Cancel');
  await clerk.seesStatus('Assigned');
});
