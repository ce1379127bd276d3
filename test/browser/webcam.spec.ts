import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';

import { chromiumOptions } from '../../dev/chromium';
import { test } from './support/clerk';
import { videoOf } from './support/codes';

const video = resolve('dist/webcam.y4m');

test.use({
  permissions: ['camera'],
  launchOptions: chromiumOptions(
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${video}`,
  ),
});

test.beforeAll(async () => {
  await mkdir(dirname(video), { recursive: true });
  await writeFile(video, await videoOf(['datamatrix', 'C-0042']));
});

test('a tag held up to the webcam hands the case out', async ({ clerk }) => {
  await clerk.open('/?sample');
  await clerk.openRow('José');
  await clerk.doPaperwork();
  await clerk.tap('Scan tag');
  await clerk.sees('Handoff of C-0042, tag scanned');
});
