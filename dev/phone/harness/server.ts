import {
  spawnStandInServer,
  type StandInProcess,
} from '../../server/standInProcess';

let started: Promise<StandInProcess> | undefined;

/**
 * This test file's server, started on first use. Files run side by side, so
 * they cannot share one: its switch for offline and refusal affects every caller.
 */
export function testServer(): Promise<StandInProcess> {
  return (started ??= spawnStandInServer());
}

afterEach(async () => {
  await (await started)?.setConditions({});
});

afterAll(async () => {
  await (await started)?.close();
});
