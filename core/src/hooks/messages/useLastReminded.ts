import {useTranslation} from 'react-i18next';

import type {Instant} from '../../domain/records/fields';
import {dayOf} from '../../domain/values/days';
import {useFormat} from '../useFormat';

export function useLastReminded(at: Instant | null | undefined): string {
  const {t} = useTranslation();
  const format = useFormat();
  return at
    ? t('messages.lastReminded', {date: format.day(dayOf(at))})
    : t('messages.neverReminded');
}
