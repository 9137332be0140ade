import {useTranslation} from 'react-i18next';

import {putOffSetUp} from '../../data/actions/settings/setUp';
import {useIsDownloaded} from '../sync/useFirstDownload';
import {useBook} from '../useBook';
import {useAccount} from '../useSession';

interface SetUpOffer {
  /** Shows the guessed currency, so that a wrong guess is noticed. */
  summary: string;
  /** Resolves to a function that undoes it. */
  putOff(): Promise<() => Promise<void>>;
}

/** The offer to set the business up. Null once it is answered, or the business has a name. */
export function useSetUpOffer(): SetUpOffer | null {
  const {t} = useTranslation();
  const {db} = useAccount();
  const {businessName, currency, setUpAnsweredAt} = useBook(
    book => book.settings,
  );
  const isDownloaded = useIsDownloaded();
  if (!isDownloaded || setUpAnsweredAt || businessName) return null;

  return {
    summary: t('setUp.summary', {currency}),
    putOff: () => putOffSetUp(db),
  };
}
