import {helpTopics} from '@ustapad/core/features/help/helpTopics';
import {useOperatorEmail} from '@ustapad/core/hooks/account/useOperatorEmail';
import {useLanguage} from '@ustapad/core/hooks/useSession';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ListSection, Screen} from '@components/ui';
import {HelpTopicRow} from '../components/HelpTopicRow';
import {ErrorLogRow, WriteToOperatorRow} from '../components/SupportRows';

export function HelpScreen(): ReactNode {
  const {t} = useTranslation();
  const language = useLanguage();
  const email = useOperatorEmail();
  return (
    <Screen title={t('help.title')}>
      <ListSection>
        {helpTopics(language).map(topic => (
          <HelpTopicRow key={topic.name} topic={topic} />
        ))}
      </ListSection>
      <ListSection title={t('help.stuck')}>
        {email && <WriteToOperatorRow email={email} />}
        <ErrorLogRow />
      </ListSection>
    </Screen>
  );
}
