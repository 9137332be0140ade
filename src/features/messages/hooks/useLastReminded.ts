import type {Instant} from '@ustapad/core/domain/records/fields';
import {dayOf} from '@ustapad/core/domain/values/days';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {useTranslation} from 'react-i18next';

export function useLastReminded(at: Instant | null | undefined): string {
  const {t} = useTranslation();
  const format = useFormat();
  return at
    ? t('messages.lastReminded', {date: format.day(dayOf(at))})
    : t('messages.neverReminded');
}
