import {LIMITS} from '@ustapad/core/domain/records/limits';
import type {ImportFlow} from '@ustapad/core/features/spreadsheet/hooks/useSpreadsheetImport';
import {FileSpreadsheet} from 'lucide-react';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {Field, FieldGroup} from '@components/form/Field';
import {FileDrop} from '@components/form/FileDrop';
import {Button} from '@components/ui/Button';
import {SectionCard} from '@components/ui/SectionCard';
import {readFile} from '@services/files';

// An old .xls can be chosen, so that the user is told how to convert it.
const FILE_TYPES = '.xlsx,.xls,.csv,.tsv,.txt';

export function ListChooser({flow}: {flow: ImportFlow}): ReactNode {
  const {t} = useTranslation();
  const run = useAction();
  const [pasted, setPasted] = useState('');
  const open = (file: File): void =>
    run(async () => flow.open(await readFile(file, LIMITS.spreadsheetBytes)));

  return (
    <SectionCard
      title={t('spreadsheet.title')}
      about={t('spreadsheet.choose.intro')}>
      <FieldGroup label={t('spreadsheet.choose.fileHint')}>
        <FileDrop
          icon={FileSpreadsheet}
          label={t('spreadsheet.choose.file')}
          accept={FILE_TYPES}
          onFiles={([file]) => open(file)}
        />
      </FieldGroup>
      <Field label={t('spreadsheet.choose.paste')}>
        {control => (
          <textarea
            {...control}
            rows={5}

            spellCheck={false}
            placeholder={t('spreadsheet.choose.pasteHint')}
            value={pasted}
            onChange={event => setPasted(event.target.value)}
            className="input"
          />
        )}
      </Field>
      <Button
        disabled={pasted.trim() === ''}
        onClick={() => void flow.paste(pasted)}
        className="self-end">
        {t('spreadsheet.choose.readPasted')}
      </Button>
    </SectionCard>
  );
}
