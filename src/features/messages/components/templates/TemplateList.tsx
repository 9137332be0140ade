import type {MessageTemplate} from '@ustapad/core/domain/messages/templates';
import {useTemplates} from '@ustapad/core/hooks/messages/useTemplates';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState, List} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';
import {TemplateCard} from './TemplateCard';

interface TemplateListProps {
  onPress: (template: MessageTemplate) => void;
  header?: ReactNode;
}

export function TemplateList({onPress, header}: TemplateListProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const templates = useTemplates();
  return (
    <List
      data={templates}
      header={header}
      keyExtractor={template => template.id}
      renderItem={({item}) => (
        <TemplateCard template={item} onPress={() => onPress(item)} />
      )}
      empty={
        <EmptyState
          icon="message-text-outline"
          title={t('messages.templates.empty')}
          message={t('messages.templates.emptyHint')}
          action={{
            label: t('messages.templates.add'),
            onPress: () => navigation.navigate('TemplateEdit'),
          }}
        />
      }
    />
  );
}
