// Upgrades and Xcode rewrite these files, and a slip would show only on a device.

import { readdirSync, readFileSync } from 'node:fs';
import { Platform } from 'react-native';

import { version } from '../../package.json';

const captured = (path, pattern) =>
  [...readFileSync(path, 'utf8').matchAll(pattern)].map(([, value]) => value);

if (Platform.OS === 'android') {
  const main = 'android/app/src/main/AndroidManifest.xml';
  const release = 'android/app/src/release/AndroidManifest.xml';

  it('releases with the camera and vibration, and no network', () => {
    const asked = captured(main, /permission\.(\w+)"\s*\/>/g);
    const removed = captured(
      release,
      /permission\.(\w+)"\s+tools:node="remove"/g,
    );

    expect(removed).toContain('INTERNET');
    expect(asked.filter(name => !removed.includes(name))).toEqual([
      'CAMERA',
      'VIBRATE',
    ]);
  });

  it("carries the package's version", () => {
    expect(
      captured('android/app/build.gradle', /versionName = "(.+)"/g),
    ).toEqual([version]);
  });
} else {
  const info = 'ios/Valise/Info.plist';
  const project = 'ios/Valise.xcodeproj/project.pbxproj';

  it('asks for the camera and photos, and nothing else', () => {
    expect(captured(info, /NS(\w+)UsageDescription/g)).toEqual([
      'Camera',
      'PhotoLibrary',
    ]);
  });

  it.each(readdirSync('assets/fonts'))('copies and registers %s', font => {
    expect(captured(project, /(\S+\.ttf) in Resources \*\/,/g)).toContain(font);
    expect(captured(info, /<string>(.+\.ttf)</g)).toContain(font);
  });

  it("carries the package's version", () => {
    expect(captured(project, /MARKETING_VERSION = (.+);/g)).toEqual([
      version,
      version,
    ]);
  });
}
