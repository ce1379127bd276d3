import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/clerk';
import { takeTour, TOURS } from './support/tour';

/** Controls smaller than a thumb, and text that runs off the screen. */
function findMisfits() {
  const shown = selector =>
    [...document.querySelectorAll(`.device :is(${selector})`)]
      .filter(element => element.checkVisibility())
      .map(element => ({
        name: element.ariaLabel ?? element.textContent,
        box: element.getBoundingClientRect(),
      }));
  return [
    ...shown(
      'button, input, textarea, [role=radio], [role=checkbox], [role=switch]',
    ).filter(({ box }) => Math.min(box.width, box.height) < 43.9),
    ...shown('[dir=auto]').filter(
      ({ box }) => box.left < 0 || box.right > innerWidth,
    ),
  ].map(({ name }) => name);
}

const SETTINGS = [
  { colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { colorScheme: 'dark', viewport: { width: 320, height: 640 } },
];

for (const settings of SETTINGS) {
  test.describe(`${settings.colorScheme}, ${settings.viewport.width} wide`, () => {
    test.use(settings);

    // Omits the `clerk` fixture, which fails on the console error that React logs for a crash.
    test('the crash screen passes axe', async ({ page }) => {
      await page.goto('/');
      const inventoryButton = page.getByRole('button', { name: 'Inventory' });
      await inventoryButton.waitFor();
      // The inventory search calls `normalize` while rendering.
      await page.evaluate(() => delete String.prototype.normalize);
      await inventoryButton.click();
      await page.getByText('This screen could not be shown.').waitFor();

      const { violations } = await new AxeBuilder({ page }).analyze();

      expect(violations).toEqual([]);
    });

    for (const tour of Object.keys(TOURS)) {
      test(`every stop of the ${tour} tour passes axe and fits`, async ({
        clerk,
        page,
      }) => {
        test.slow();
        await takeTour(tour, { clerk, page }, async name => {
          const { violations } = await new AxeBuilder({ page }).analyze();
          const found = violations.flatMap(({ id, nodes }) =>
            nodes.map(({ html }) => `${id}: ${html}`),
          );
          expect.soft(found, name).toEqual([]);
          expect.soft(await page.evaluate(findMisfits), name).toEqual([]);
        });
      });
    }
  });
}

test('a handoff and a return can be worked by keyboard alone', async ({
  clerk,
  page,
}) => {
  async function tabTo(control) {
    await control.waitFor();
    for (let presses = 0; presses < 60; presses++) {
      if (await control.evaluate(element => element === document.activeElement))
        break;
      await page.keyboard.press('Tab');
    }
    await expect(control).toBeFocused();
  }
  async function press(control, key = 'Enter') {
    await tabTo(control);
    await page.keyboard.press(key);
  }
  async function typeTag() {
    await press(clerk.button('Enter tag manually'));
    await expect(clerk.field('Tag')).toBeFocused();
    await page.keyboard.type('C-0042\n');
    await expect(clerk.field('Repeat tag')).toBeFocused();
    await page.keyboard.type('C-0042\n');
  }

  await clerk.open('/?sample');
  await press(clerk.row('José'));
  await press(clerk.button('More'));
  await expect(clerk.role('dialog', 'Rental')).toBeFocused();
  await page.keyboard.press('Escape');
  await press(clerk.button('Start handoff'));
  await tabTo(clerk.field('Deposit amount'));
  await page.keyboard.type('50');
  await press(clerk.role('checkbox', 'Agreement signed on paper'), 'Space');
  await typeTag();
  await press(clerk.button('Start return'));
  await typeTag();
  await press(clerk.button('All pass'), 'Space');
  await press(clerk.button('Save return'));
  await clerk.seesStatus('Returned');
});
