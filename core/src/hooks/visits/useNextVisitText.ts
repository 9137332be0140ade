import {useTranslation} from 'react-i18next';

import type {Ledger} from '../../domain/ledger/ledger';
import {nextVisit} from '../../domain/visits/openVisits';
import {describeWhen} from '../../i18n/visitText';
import {useBook} from '../useBook';
import {useFormat} from '../useFormat';

export function useNextVisitText(ledger: Ledger): string | null {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useBook(book => book.today);
  const visit = nextVisit(ledger, today);
  return visit && describeWhen(visit, today, t, format);
}
