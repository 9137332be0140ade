import type {Money} from '../../domain/records/fields';
import type {PrintContext} from './printable';

/** A credit is spelled out, since a minus sign is easily missed. */
export function balanceText(balance: Money, {t, format}: PrintContext): string {
  const amount = format.money(Math.abs(balance));
  return balance < 0 ? t('documents.inCredit', {amount}) : amount;
}
