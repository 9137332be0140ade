import {useTranslation} from 'react-i18next';
import type {Ledger} from '../../domain/ledger/ledger';

/** Names the total of a customer's payments, which counts their write-offs too. */
export function usePaidLabel({payments}: Ledger): string {
  const {t} = useTranslation();
  const hasWriteOff = payments.some(({kind}) => kind === 'write_off');
  return t(hasWriteOff ? 'customers.paidOrWrittenOff' : 'customers.paid');
}
