import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Fab, Screen} from '@components/ui';
import type {AppScreenProps} from '@navigation/routes';
import {TemplateList} from '../components/templates/TemplateList';

export function TemplatesScreen({
  navigation,
}: AppScreenProps<'Templates'>): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen
      scroll={false}
      title={t('messages.templates.title')}
      fab={
        <Fab
          label={t('messages.templates.add')}
          onPress={() => navigation.navigate('TemplateEdit')}
        />
      }>
      <TemplateList
        onPress={({id}) =>
          navigation.navigate('TemplateEdit', {templateId: id})
        }
      />
    </Screen>
  );
}
