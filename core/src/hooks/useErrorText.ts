import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {codeOf} from '../data/AppError';

/** Words anything that an action or a server call rejects with. */
export function useErrorText(): (error: unknown) => string {
  const {t} = useTranslation();
  return useCallback(error => t(`errors.${codeOf(error)}`), [t]);
}
