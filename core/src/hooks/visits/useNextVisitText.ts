import {useTranslation} from 'react-i18next';

import type {Standing} from '../../domain/ledger/standing';
import {nextVisit} from '../../domain/visits/openVisits';
import {describeWhen} from '../../i18n/visitText';
import {useBook} from '../useBook';
import {useFormat} from '../useFormat';

export function useNextVisitText(standing: Standing): string | null {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useBook(book => book.today);
  const visit = nextVisit(standing, today);
  return visit && describeWhen(visit, today, t, format);
}
