import {someSettings} from '@ustapad/dev/builders/records';
import {createStandInDevice} from '@ustapad/dev/client/standInDevice';
import {expect, it} from 'vitest';

import {SETTINGS_ID} from '../../domain/records';
import {saveFirstSettings, updateSettings} from '../actions/settings';
import {LocalBook} from './LocalBook';

async function bookBegunOn(day) {
  const {platform} = createStandInDevice({
    apiUrl: '',
    now: () => Date.parse(day),
  });
  const book = new LocalBook(platform, platform.newId(), someSettings());
  await saveFirstSettings(book);
  return book;
}

const stampOf = book =>
  Date.parse(book.state.getState().records.settings.get(SETTINGS_ID).updatedAt);

it("stamps a new phone's defaults to lose to settings that another phone has yet to send", async () => {
  const older = await bookBegunOn('2027-03-01');
  await updateSettings(older, {currency: '€'});

  const newer = await bookBegunOn('2027-03-10');

  expect(stampOf(newer)).toBeLessThan(stampOf(older));
});
