import {launchApp, type LaunchOptions} from './launchApp';
import type {RunningApp} from './openApp';

/** Launches the app, and taps this row of the Settings tab. */
export async function launchSettings(
  row: string,
  options?: LaunchOptions,
): Promise<RunningApp> {
  const app = await launchApp(options);
  await app.press('Settings');
  await app.press(row);
  return app;
}
