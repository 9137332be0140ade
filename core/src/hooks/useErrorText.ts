import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {codeOf, RateLimited} from '../data/AppError';

/** Turns any error from an action or a server call into a sentence for the user. */
export function useErrorText(): (error: unknown) => string {
  const {t} = useTranslation();
  return useCallback(
    error =>
      error instanceof RateLimited
        ? t('account.tryAgainIn', {count: Math.ceil(error.waitSeconds / 60)})
        : t(`errors.${codeOf(error)}`),
    [t],
  );
}
