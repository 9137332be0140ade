import path from 'node:path';

import {expect, it} from 'vitest';

import {TEST_LOGINS} from '../sample/logins';
import {devModulesAmong, missingLinks, testLoginsIn} from './faults';

it("finds our dev modules in a bundle, but not a library's", () => {
  const ours = path.resolve('dev/sample/logins.ts');
  const theirs = path.resolve('node_modules/library/dev/index.js');

  expect(devModulesAmong([ours, theirs])).toEqual([ours]);
});

it('finds a test login that was pasted into the app', () => {
  const {password} = TEST_LOGINS.english;

  expect(testLoginsIn(`signIn("${password}")`)).toEqual([password]);
});

it('names each platform that a native package is not linked on', () => {
  const linked = {camera: {platforms: {android: {}, ios: null}}};

  expect(missingLinks(['camera', 'maps'], linked)).toEqual([
    'camera on ios',
    'maps on android',
    'maps on ios',
  ]);
});
