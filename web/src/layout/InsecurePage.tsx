import type {Language} from '@ustapad/core/domain/records/records';
import {translatorFor} from '@ustapad/core/i18n/i18n';
import {LockOpen} from 'lucide-react';
import type {ReactNode} from 'react';

import {EmptyState} from '@components/ui/EmptyState';
import {BarePage} from './BarePage';

export function InsecurePage({language}: {language: Language}): ReactNode {
  const t = translatorFor(language);
  return (
    <BarePage>
      <EmptyState
        icon={LockOpen}
        title={t('web.insecure.title')}
        message={t('web.insecure.message')}
      />
    </BarePage>
  );
}
