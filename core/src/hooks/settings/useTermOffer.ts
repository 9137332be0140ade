import {useTranslation} from 'react-i18next';

import {
  dateOpenDebts,
  leaveDebtsUndated,
} from '../../data/actions/settings/paymentTerm';
import {
  countUndatedDebts,
  USUAL_TERM_DAYS,
} from '../../domain/settings/paymentTerm';
import {describeTerm} from '../../i18n/entryText';
import {useIsDownloaded} from '../sync/useFirstDownload';
import {useBook} from '../useBook';
import {useAccount} from '../useSession';

export interface TermOfferPlace {
  /** The customer list asks only an account that has no term. */
  place: 'customers' | 'settings';
}

export interface TermOffer {
  question: string;
  /** Resolves to a function that undoes it. */
  accept(): Promise<() => Promise<void>>;
  decline(): Promise<void>;
}

/** The offer to date the open debts that have no due date. Null once it is answered. */
export function useTermOffer({place}: TermOfferPlace): TermOffer | null {
  const {t} = useTranslation();
  const {db} = useAccount();
  const {paymentTermDays, termAskedAt} = useBook(book => book.settings);
  const isDownloaded = useIsDownloaded();
  const hasTerm = paymentTermDays !== null;
  const mayAsk =
    isDownloaded && termAskedAt === null && (place === 'settings' || !hasTerm);
  const count = useBook(book =>
    mayAsk && book.isWhole ? countUndatedDebts(book) : 0,
  );
  if (count === 0) return null;

  const termDays = paymentTermDays ?? USUAL_TERM_DAYS;
  const offer = t(`settings.termOffer.${hasTerm ? 'useTerm' : 'setTerm'}`, {
    term: describeTerm(termDays, t),
  });
  return {
    question: `${t('settings.termOffer.undated', {count})} ${offer}`,
    accept: () => dateOpenDebts(db, termDays),
    decline: () => leaveDebtsUndated(db),
  };
}
