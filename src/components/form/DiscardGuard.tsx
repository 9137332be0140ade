import type {SavingForm} from '@ustapad/core/forms/useSavingForm';
import {useEffect, useRef, type ReactNode} from 'react';
import {useFormState, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {LeaveGuard} from '@components/ui';

/** Asks before Back, or the iOS swipe, throws away what was entered. */
export function DiscardGuard<Values extends FieldValues>({
  form,
}: Pick<SavingForm<Values>, 'form'>): ReactNode {
  const {t} = useTranslation();
  const {isDirty} = useFormState({control: form.control});

  // A screen may reset its form and leave before the next render.
  const isClean = useRef(false);
  useEffect(
    () =>
      form.subscribe({
        formState: {isDirty: true},
        callback: state => {
          isClean.current = !state.isDirty;
        },
      }),
    [form],
  );

  return (
    <LeaveGuard
      when={isDirty}
      unless={() => isClean.current}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.keep')}
    />
  );
}
