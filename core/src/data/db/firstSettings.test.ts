import {someSettings} from '@ustapad/dev/builders/records';
import {createStandInDevice} from '@ustapad/dev/client/standInDevice';
import {expect, it} from 'vitest';

import {SETTINGS_ID} from '../../domain/records/records';
import {saveFirstSettings, updateSettings} from '../actions/settings/settings';
import {LocalDatabase} from './LocalDatabase';

async function bookBegunOn(day) {
  const {platform} = createStandInDevice({
    apiUrl: '',
    now: () => Date.parse(day),
  });
  const db = new LocalDatabase(platform, platform.newId(), someSettings());
  await saveFirstSettings(db);
  return db;
}

const stampOf = book =>
  Date.parse(book.state.getState().records.settings.get(SETTINGS_ID).updatedAt);

it("stamps a new phone's defaults to lose to settings that another phone has yet to send", async () => {
  const older = await bookBegunOn('2027-03-01');
  await updateSettings(older, {currency: '€'});

  const newer = await bookBegunOn('2027-03-10');

  expect(stampOf(newer)).toBeLessThan(stampOf(older));
});
