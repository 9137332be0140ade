import path from 'node:path';

import {TEST_LOGINS} from '../sample/logins';

export const PLATFORMS = ['android', 'ios'] as const;
export type PhonePlatform = (typeof PLATFORMS)[number];

/** The `dependencies` that `react-native config` prints. */
export type LinkedPackages = Record<
  string,
  {platforms: Record<PhonePlatform, object | null>}
>;

export function devModulesAmong(sources: string[]): string[] {
  const devFolder = path.resolve('dev') + path.sep;
  return sources.filter(source => path.resolve(source).startsWith(devFolder));
}

export function testLoginsIn(code: string): string[] {
  const secrets = Object.values(TEST_LOGINS).flatMap(({email, password}) => [
    email,
    password,
  ]);
  return [...new Set(secrets)].filter(secret => code.includes(secret));
}

export function missingLinks(
  nativePackages: string[],
  linked: LinkedPackages,
): string[] {
  return nativePackages.flatMap(name =>
    PLATFORMS.filter(platform => !linked[name]?.platforms[platform]).map(
      platform => `${name} on ${platform}`,
    ),
  );
}
