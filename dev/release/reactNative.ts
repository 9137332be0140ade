import {execFileSync} from 'node:child_process';

/** Runs React Native's command line and gives what it printed. */
export function reactNative(
  command: string,
  options: Record<string, string> = {},
): string {
  const flags = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  return execFileSync('react-native', [command, ...flags], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}
