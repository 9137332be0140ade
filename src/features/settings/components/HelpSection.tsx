import {LEGAL_PAGES, legalPath} from '@ustapad/core/contract/operator';
import {useOperatorEmail} from '@ustapad/core/hooks/account/useOperatorEmail';
import {useLanguage} from '@ustapad/core/hooks/useSession';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useOpenServerPage} from '@/hooks/useOpenServerPage';
import {Icon, ListRow, ListSection} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';
import {ErrorLogRow, WriteToOperatorRow} from './SupportRows';

const ICONS = {
  privacy: 'shield-lock-outline',
  deletion: 'information-outline',
} as const;

export function HelpSection(): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const language = useLanguage();
  const email = useOperatorEmail();
  const open = useOpenServerPage();

  return (
    <ListSection title={t('help.section')}>
      <ListRow
        icon="help-circle-outline"
        title={t('help.title')}
        subtitle={t('help.about')}
        onPress={() => navigation.navigate('Help')}
      />
      {email && <WriteToOperatorRow email={email} />}
      <ErrorLogRow />
      {LEGAL_PAGES.map(page => (
        <ListRow
          key={page}
          icon={ICONS[page]}
          title={t(`help.legal.${page}`)}
          trailing={<Icon name="open-in-new" size={18} />}
          onPress={() => open(legalPath(page, language))}
        />
      ))}
    </ListSection>
  );
}
