import {
  PLACEHOLDERS,
  type Placeholder,
} from '@ustapad/core/domain/messages/placeholders';
import type {
  TemplateForm,
  TextSelection,
} from '@ustapad/core/forms/messages/useTemplateForm';
import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ChipRow, FilterChip} from '@components/filters';
import {FieldFrame, TextField} from '@components/form';

/** The message, with chips that put a placeholder at the cursor. */
export function BodyField({template}: {template: TemplateForm}): ReactNode {
  const {t} = useTranslation();
  const selection = useRef<TextSelection>(undefined);
  // Set only after a placeholder is inserted. Controlling the selection all the
  // time makes the cursor jump.
  const [movedCursor, setMovedCursor] = useState<TextSelection>();

  function insert(name: Placeholder): void {
    const cursor = template.insertPlaceholder(name, selection.current);
    selection.current = {start: cursor, end: cursor};
    setMovedCursor(selection.current);
  }

  return (
    <>
      <TextField
        multiline
        tall
        control={template.form.control}
        name="body"
        label={t('messages.templates.body')}
        selection={movedCursor}
        onSelectionChange={event => {
          selection.current = event.nativeEvent.selection;
          setMovedCursor(undefined);
        }}
      />
      <FieldFrame label={t('messages.templates.insert')}>
        <ChipRow>
          {PLACEHOLDERS.map(name => (
            <FilterChip
              key={name}
              icon="plus"
              label={t(`messages.placeholders.${name}`)}
              onPress={() => insert(name)}
            />
          ))}
        </ChipRow>
      </FieldFrame>
    </>
  );
}
