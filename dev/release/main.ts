// Checks all of a release that can be checked without compiling native code.
import {execFileSync} from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {
  devModulesAmong,
  missingLinks,
  PLATFORMS,
  testLoginsIn,
  type LinkedPackages,
  type PhonePlatform,
} from './faults';
import {reactNative} from './reactNative';

const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

function readJson<T>(file: string): T {
  return JSON.parse(readFileSync(file, 'utf8')) as T;
}

function refuseAny(what: string, found: string[]): void {
  if (found.length > 0) throw new Error(`${what}: ${found.join(', ')}`);
}

function hasNativeCode(name: string): boolean {
  const folder = path.join('node_modules', name);
  return (
    existsSync(path.join(folder, 'android')) ||
    readdirSync(folder).some(file => file.endsWith('.podspec'))
  );
}

function checkLinking(): void {
  const {dependencies} = readJson<{dependencies: object}>('package.json');
  const nativePackages = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
  const config = JSON.parse(reactNative('config')) as {
    dependencies: LinkedPackages;
  };
  refuseAny('Not linked', missingLinks(nativePackages, config.dependencies));
  console.log(
    `${nativePackages.length} native packages link on both platforms`,
  );
}

function checkCodegen(platform: PhonePlatform, folder: string): void {
  const outputPath = path.join(folder, `codegen-${platform}`);
  reactNative('codegen', {platform, outputPath});
  const files = readdirSync(outputPath, {recursive: true});
  console.log(`${platform}: codegen wrote ${files.length} files and folders`);
}

function modulesIn(sourceMap: string): string[] {
  const {sections} = readJson<{sections: {map: {sources: string[]}}[]}>(
    sourceMap,
  );
  return sections.flatMap(section => section.map.sources);
}

function checkBundle(platform: PhonePlatform, folder: string): void {
  const bundle = path.join(folder, `${platform}.js`);
  reactNative('bundle', {
    platform,
    dev: 'false',
    // The native builds do not minify either, since Hermes compiles the bundle.
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundle,
    'sourcemap-output': `${bundle}.map`,
    'assets-dest': path.join(folder, `assets-${platform}`),
  });
  const sources = modulesIn(`${bundle}.map`);
  refuseAny(
    `Modules from dev/ in the ${platform} bundle`,
    devModulesAmong(sources),
  );
  refuseAny(
    `Test logins in the ${platform} bundle`,
    testLoginsIn(readFileSync(bundle, 'utf8')),
  );

  const bytecode = `${bundle}.hbc`;
  execFileSync(HERMESC, ['-O', '-w', '-emit-binary', '-out', bytecode, bundle]);
  const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${sources.length} modules compile to ${megabytes} MB of bytecode`,
  );
}

const folder = mkdtempSync(path.join(tmpdir(), 'ustapad-release-'));
try {
  checkLinking();
  for (const platform of PLATFORMS) {
    checkCodegen(platform, folder);
    checkBundle(platform, folder);
  }
} finally {
  rmSync(folder, {recursive: true});
}
