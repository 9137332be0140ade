import type {Id, Money} from '@ustapad/core/domain/records/fields';
import {useLedger} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {describeBalanceAfter} from '@ustapad/core/i18n/entryText';
import {useTranslation} from 'react-i18next';

/** What a form would leave owing. A customer who was deleted meanwhile has no balance to start from. */
export function useBalanceHint(
  customerId: Id,
  balanceAfter: Money,
): string | null {
  const {t} = useTranslation();
  const format = useFormat();
  const ledger = useLedger(customerId);
  return ledger ? describeBalanceAfter(balanceAfter, t, format) : null;
}
