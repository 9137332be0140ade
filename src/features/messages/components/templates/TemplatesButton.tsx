import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';

export function TemplatesButton(): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      variant="text"
      label={t('messages.templates.title')}
      onPress={() => navigation.navigate('Templates')}
    />
  );
}
