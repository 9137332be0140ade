import {
  PLACEHOLDERS,
  type Placeholder,
} from '@ustapad/core/domain/messages/placeholders';
import type {Id} from '@ustapad/core/domain/records/fields';
import {useTemplateForm} from '@ustapad/core/forms/messages/useTemplateForm';
import type {MouseEvent, ReactNode} from 'react';
import {flushSync} from 'react-dom';
import {useTranslation} from 'react-i18next';

import {showToast} from '@/store/toast.store';
import {FormDialog} from '@components/dialogs/FormDialog';
import {Chip} from '@components/filters/Chip';
import {FieldGroup} from '@components/form/Field';
import {TextArea, TextField} from '@components/form/TextField';

export function TemplateDialog({
  templateId,
  onClose,
}: {
  templateId?: Id;
  onClose(): void;
}): ReactNode {
  const {t} = useTranslation();
  const saving = useTemplateForm(templateId);
  const {form, preview} = saving;

  function insert(
    {currentTarget: chip}: MouseEvent<HTMLButtonElement>,
    name: Placeholder,
  ): void {
    const body = chip.form?.elements.namedItem('body') as HTMLTextAreaElement;
    const cursor = flushSync(() =>
      saving.insertPlaceholder(name, {
        start: body.selectionStart,
        end: body.selectionEnd,
      }),
    );
    body.focus();
    body.setSelectionRange(cursor, cursor);
  }

  return (
    <FormDialog
      title={t(`messages.templates.${templateId ? 'edit' : 'add'}`)}
      saving={saving}
      onClose={onClose}
      onSaved={() =>
        showToast({
          message: t('messages.templates.saved'),
          about: form.getValues('name'),
        })
      }>
      <TextField
        data-first
        form={form}
        name="name"
        label={t('messages.templates.name')}
      />
      <TextArea
        form={form}
        name="body"
        rows={4}
        label={t('messages.templates.body')}
      />
      <FieldGroup label={t('messages.templates.insert')}>
        {PLACEHOLDERS.map(name => (
          <Chip key={name} onClick={event => insert(event, name)}>
            {t(`messages.placeholders.${name}`)}
          </Chip>
        ))}
      </FieldGroup>
      <figure className="rounded-card bg-page p-card">
        <figcaption className="text-caption text-muted">
          {preview
            ? t('messages.templates.previewFor', {name: preview.customerName})
            : t('messages.templates.noPreview')}
        </figcaption>
        <p className="mt-2 w-fit max-w-full whitespace-pre-line rounded-card rounded-tl-sm border border-paid/25 bg-paid-tint px-3.5 py-2.5 empty:hidden">
          {preview?.text}
        </p>
      </figure>
    </FormDialog>
  );
}
