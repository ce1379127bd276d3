import { test } from './support/clerk';
import { takeTour, TOURS } from './support/tour';

const SIZES = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
];

for (const viewport of SIZES) {
  for (const colorScheme of ['light', 'dark']) {
    const folder = `${viewport.width}-${colorScheme}`;
    test.describe(folder, () => {
      test.use({ viewport, colorScheme, deviceScaleFactor: 2 });
      for (const tour of Object.keys(TOURS)) {
        test(tour, ({ clerk, page }) =>
          takeTour(tour, { clerk, page }, name =>
            page.screenshot({
              path: `screenshots/${folder}/${tour}-${name}.png`,
            }),
          ),
        );
      }
    });
  }
}
