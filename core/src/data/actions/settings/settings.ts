import {SETTINGS_ID, type Settings} from '../../../domain/records/records';
import {AppError} from '../../AppError';
import type {Edit} from '../../db/Edit';
import type {LocalDatabase} from '../../db/LocalDatabase';

export function updateSettings(
  db: LocalDatabase,
  change: Partial<Settings>,
): Promise<void> {
  return db.save(edit => changeSettings(edit, change));
}

export function changeSettings(edit: Edit, change: Partial<Settings>): void {
  const settings = edit.find('settings', SETTINGS_ID);
  // The account's settings have not been downloaded yet, and this phone's
  // defaults would replace them.
  if (!settings) throw new AppError('book_not_ready');

  const {paymentTermDays = settings.paymentTermDays} = change;
  let {termAskedAt} = settings;
  // A new term renews the offer to date the open debts, and taking it away declines that.
  if (paymentTermDays !== settings.paymentTermDays)
    termAskedAt = paymentTermDays === null ? edit.now : null;
  edit.save('settings', SETTINGS_ID, {...settings, termAskedAt, ...change});
}

/**
 * Saves this device's defaults once the server is known to have no settings, so
 * that all devices share a currency.
 */
export function saveFirstSettings(db: LocalDatabase): Promise<void> {
  return db.save(edit => {
    if (!edit.find('settings', SETTINGS_ID))
      edit.createDefault('settings', edit.book.settings, SETTINGS_ID);
  });
}
