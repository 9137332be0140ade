import {useTemplateForm} from '@ustapad/core/forms/useTemplateForm';
import {useTemplates} from '@ustapad/core/hooks/useTemplates';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {FormScreen, TextField} from '@components/form';
import {useSnackbar} from '@components/ui';
import type {AppScreenProps} from '@navigation/routes';
import {BodyField} from '../components/templates/BodyField';
import {DeleteTemplateButton} from '../components/templates/DeleteTemplateButton';
import {TemplatePreview} from '../components/templates/TemplatePreview';

export function TemplateEditScreen({
  navigation,
  route,
}: AppScreenProps<'TemplateEdit'>): ReactNode {
  const {t} = useTranslation();
  const snackbar = useSnackbar();
  const templateId = route.params?.templateId;
  const template = useTemplateForm(templateId);
  const saved = useTemplates().find(({id}) => id === templateId);

  function leave(): void {
    template.form.reset(template.form.getValues());
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <FormScreen
      title={t(
        templateId ? 'messages.templates.edit' : 'messages.templates.add',
      )}
      saving={template}
      actions={
        saved && <DeleteTemplateButton template={saved} onDeleted={leave} />
      }
      onSaved={() => {
        snackbar.show(t('messages.templates.saved'));
        navigation.goBack();
      }}>
      <TextField
        control={template.form.control}
        name="name"
        label={t('messages.templates.name')}
        autoFocus={!templateId}
      />
      <BodyField template={template} />
      <TemplatePreview preview={template.preview} />
    </FormScreen>
  );
}
