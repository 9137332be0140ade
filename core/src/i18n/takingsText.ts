import type {Book} from '../domain/ledger/book';
import type {Day} from '../domain/records/fields';
import {deviceTotals, type DeviceTotal} from '../domain/reports/deviceTotals';
import {periodReport} from '../domain/reports/reports';
import {paymentsReceivedOn} from '../domain/reports/takings';
import type {Formatter} from './format';
import type {Translate} from './i18n';

export interface TakingsText {
  /** Billed and collected. Empty on a day with no money in it. */
  totals: string[];
  /** What the collected total is made of: each device's part, and the refunds. */
  parts: string[];
}

export function describeDeviceTotals(
  totals: readonly DeviceTotal[],
  t: Translate,
  format: Formatter,
): string[] {
  return totals.map(
    ({deviceName, amount}) =>
      `${deviceName || t('account.devices.unnamed')}: ${format.money(amount)}`,
  );
}

/** From the entries that are dated that day now, so it agrees with Reports. */
export function describeTakings(
  day: Day,
  book: Book,
  t: Translate,
  format: Formatter,
): TakingsText {
  const {billed, collected, refunded} = periodReport(book, {
    from: day,
    to: day,
  });
  if (billed === 0 && collected === 0 && refunded === 0)
    return {totals: [], parts: []};

  const byDevice = deviceTotals(paymentsReceivedOn(book, day));
  const parts = describeDeviceTotals(byDevice, t, format);
  if (refunded > 0)
    parts.push(`${t('activity.refunded')}: ${format.money(refunded)}`);
  return {
    totals: [
      `${t('reports.billed')}: ${format.money(billed)}`,
      `${t('reports.collected')}: ${format.money(collected)}`,
    ],
    parts,
  };
}
