import type {Money} from '../records/fields';
import type {Payment} from '../records/records';

export interface DeviceTotal {
  /** Null for payments from before devices had names. */
  deviceName: string | null;
  amount: Money;
}

/** What each device took, the most first. Empty unless more than one took something. */
export function deviceTotals(payments: readonly Payment[]): DeviceTotal[] {
  const totals = new Map<string | null, Money>();
  for (const {deviceName, amount} of payments)
    totals.set(deviceName, (totals.get(deviceName) ?? 0) + amount);
  if (totals.size < 2) return [];
  return [...totals]
    .map(([deviceName, amount]) => ({deviceName, amount}))
    .sort((a, b) => b.amount - a.amount);
}
