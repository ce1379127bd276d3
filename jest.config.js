const preset = require('@react-native/jest-preset');

const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@exodus',
  '@dr.pogodin',
  'immer',
  'react-redux',
];

const project = (displayName, platform, folders) => ({
  displayName,
  preset: '@react-native/jest-preset',
  haste: { ...preset.haste, defaultPlatform: platform },
  testMatch: folders.map(folder => `<rootDir>/test/${folder}/**/*.test.ts?(x)`),
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/support/jestSetup.ts'],
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!${untranspiled.join('|')})`],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    project('rules', 'ios', ['domain', 'storage', 'files']),
    project('ios', 'ios', ['screens', 'phone']),
    project('android', 'android', ['screens', 'phone']),
  ],
};
