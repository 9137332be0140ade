import {deleteTemplate} from '@ustapad/core/data/actions/messages/templates';
import {useTemplateForm} from '@ustapad/core/forms/messages/useTemplateForm';
import {useTemplates} from '@ustapad/core/hooks/messages/useTemplates';
import {useAccount} from '@ustapad/core/hooks/useSession';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useSnackbar} from '@/providers/SnackbarProvider';
import {DeleteButton, FormScreen, TextField} from '@components/form';
import type {AppScreenProps} from '@navigation/routes';
import {BodyField} from '../components/templates/BodyField';
import {TemplatePreview} from '../components/templates/TemplatePreview';

export function TemplateEditScreen({
  navigation,
  route,
}: AppScreenProps<'TemplateEdit'>): ReactNode {
  const {t} = useTranslation();
  const {db} = useAccount();
  const snackbar = useSnackbar();
  const templateId = route.params?.templateId;
  const template = useTemplateForm(templateId);
  const saved = useTemplates().find(({id}) => id === templateId);

  return (
    <FormScreen
      title={t(
        templateId ? 'messages.templates.edit' : 'messages.templates.add',
      )}
      saving={template}
      actions={
        saved && (
          <DeleteButton
            form={template.form}
            collection="templates"
            id={saved.id}
            done={{message: t('messages.templates.deleted'), about: saved.name}}
            remove={() => deleteTemplate(db, saved)}
          />
        )
      }
      onSaved={() => {
        snackbar.show({
          message: t('messages.templates.saved'),
          about: template.form.getValues('name'),
        });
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
