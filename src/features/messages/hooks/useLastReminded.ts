import {dayOf} from '@ustapad/core/domain/days';
import type {Instant} from '@ustapad/core/domain/fields';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {useTranslation} from 'react-i18next';

export function useLastReminded(at: Instant | null | undefined): string {
  const {t} = useTranslation();
  const format = useFormat();
  return at
    ? t('messages.lastReminded', {date: format.day(dayOf(at))})
    : t('messages.neverReminded');
}
