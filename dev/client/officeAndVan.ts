import {MINUTE} from '@ustapad/backend/clock';

import {goOffline, syncAll} from './testEntries';
import type {TestPhone} from './TestPhone';
import {startTeam} from './testTeam';

interface OfficeAndVan {
  office: TestPhone;
  van: TestPhone;
  /** Moves the clock that both phones and the server share. */
  later(): void;
  /** Syncs both, the office first, and takes them offline again. */
  meet(): Promise<void>;
}

/** Two offline phones on one account. */
export async function officeAndVan(): Promise<OfficeAndVan> {
  let time = Date.now();
  const now = (): number => time;
  const {addPhone} = await startTeam({now});
  const [office, van] = [await addPhone({now}), await addPhone({now})];
  goOffline(office, van);

  function later(): void {
    time += MINUTE;
  }
  async function meet(): Promise<void> {
    await syncAll(office, van);
    goOffline(office, van);
    later();
  }
  return {office, van, later, meet};
}
