// Draws every app icon and launch logo from assets/icon.svg.

import { mkdir, readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';

const ACCENT = '#0A6A73';
const LAUNCH_LOGO = 112;
const ANDROID = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS = 'ios/Valise/Images.xcassets';

const suitcase = await readFile('assets/icon.svg', 'utf8');
const tile = `<rect width="100%" height="100%" rx="22%" fill="${ACCENT}"/>${suitcase}`;

/** The drawing, `size` points wide, in the middle of a square canvas. */
function draw(drawing, { size, canvas = size, scale = 1 }) {
  const pixels = canvas * scale;
  const margin = (canvas - size) / 2;
  return sharp(
    Buffer.from(`
      <svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${canvas} ${canvas}">
        <svg x="${margin}" y="${margin}" width="${size}" height="${size}">${drawing}</svg>
      </svg>`),
  );
}

async function save(path, image) {
  await mkdir(dirname(path), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(path);
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  await save(
    `${ANDROID}/mipmap-${density}/ic_launcher.png`,
    draw(tile, { size: 44, canvas: 48, scale }),
  );
  await save(
    `${ANDROID}/mipmap-${density}/ic_launcher_foreground.png`,
    draw(suitcase, { size: 72, canvas: 108, scale }),
  );
  await save(
    `${ANDROID}/drawable-${density}/launch_logo.png`,
    draw(tile, { size: LAUNCH_LOGO, canvas: 288, scale }),
  );
}

// Xcode derives the smaller sizes. The App Store refuses transparency in the
// main icon, while the dark one needs it to show the system's own ground.
await save(
  `${IOS}/AppIcon.appiconset/icon.png`,
  draw(suitcase, { size: 1024 }).flatten({ background: ACCENT }),
);
await save(
  `${IOS}/AppIcon.appiconset/icon-dark.png`,
  draw(suitcase, { size: 1024 }),
);
for (const scale of [2, 3]) {
  await save(
    `${IOS}/LaunchLogo.imageset/logo@${scale}x.png`,
    draw(tile, { size: LAUNCH_LOGO, scale }),
  );
}
