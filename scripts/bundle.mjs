// Runs each step of a release build that needs neither Xcode nor the Android SDK.

import { spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import { relative, sep } from 'node:path';

import { podConflicts } from './podConflicts.mjs';

const OUTPUT = 'dist/phone';
const NEVER_SHIPPED = ['bench', 'dev', 'scripts', 'test'];
const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];

/** Gives the program's output, and shows it only if the program fails. */
function run(program, args) {
  const { error, status, stdout, stderr } = spawnSync(program, args, {
    encoding: 'utf8',
  });
  if (status === 0) return stdout;
  console.error(error ?? stdout + stderr);
  process.exit(1);
}

const reactNative = (...args) =>
  run(process.execPath, ['node_modules/react-native/cli.js', ...args]);
const hermesc = (...args) =>
  run(`node_modules/hermes-compiler/hermesc/${HERMESC}`, args);

function failOn(problems, heading) {
  if (problems.length === 0) return;
  console.error([heading, ...problems].join('\n  '));
  process.exit(1);
}

function buildBundle(platform) {
  const folder = `${OUTPUT}/${platform}`;
  const bundle = `${folder}/index.bundle`;
  mkdirSync(folder, { recursive: true });
  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // The native builds leave minifying to Hermes too.
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${folder}`,
  );

  const { sections } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  const sources = sections.flatMap(({ map }) => map.sources);
  failOn(
    sources
      .map(source => relative('.', source))
      .filter(source => NEVER_SHIPPED.includes(source.split(sep)[0])),
    `The ${platform} bundle holds files that must not ship:`,
  );

  hermesc('-emit-binary', '-O', '-w', `-out=${folder}/index.hbc`, bundle);
  console.log(`Compiled ${sources.length} modules to ${folder}/index.hbc`);
}

function checkAutolinking() {
  const libraries = Object.values(
    JSON.parse(reactNative('config')).dependencies,
  );
  const pods = libraries
    .filter(({ platforms }) => platforms.ios)
    .map(({ name, platforms }) => ({
      name,
      podspec: readFileSync(platforms.ios.podspecPath, 'utf8'),
    }));
  failOn(podConflicts(pods), 'CocoaPods cannot satisfy these pins together:');

  const modules = libraries.filter(({ platforms }) => platforms.android);
  console.log(
    `Linked ${pods.length} pods and ${modules.length} Gradle modules`,
  );
}

function runCodegen() {
  reactNative('codegen', `--outputPath=${OUTPUT}/codegen`);
  console.log(`Generated the native interfaces in ${OUTPUT}/codegen`);
}

rmSync(OUTPUT, { recursive: true, force: true });
buildBundle('android');
buildBundle('ios');
checkAutolinking();
runCodegen();
