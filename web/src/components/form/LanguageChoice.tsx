import {LANGUAGES} from '@ustapad/core/domain/records/records';
import {useClient, useLanguage} from '@ustapad/core/hooks/useSession';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {Choices} from './ChoiceField';

export function LanguageChoice(): ReactNode {
  const {t} = useTranslation();
  const client = useClient();
  const run = useAction();
  return (
    <div
      role="radiogroup"
      aria-label={t('common.language')}
      className="flex gap-2">
      <Choices
        choices={LANGUAGES.map(value => ({
          value,
          label: <span lang={value}>{t(`common.languages.${value}`)}</span>,
        }))}
        value={useLanguage()}
        onChange={language => run(() => client.setLanguage(language))}
      />
    </div>
  );
}
