import type {TemplateForm} from '@ustapad/core/forms/messages/useTemplateForm';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {FieldFrame} from '@components/form';
import {Banner, Text} from '@components/ui';
import {Warnings} from '../compose/Warnings';

export function TemplatePreview({
  preview,
}: Pick<TemplateForm, 'preview'>): ReactNode {
  const {t} = useTranslation();
  if (!preview) return <Banner message={t('messages.templates.noPreview')} />;
  if (!preview.text && preview.warnings.length === 0) return null;
  return (
    <FieldFrame
      label={t('messages.templates.previewFor', {name: preview.customerName})}>
      <View className="rounded-card rounded-br border border-paid/20 bg-paid-tint px-card py-gap">
        <Text>{preview.text}</Text>
      </View>
      <Warnings warnings={preview.warnings} />
    </FieldFrame>
  );
}
