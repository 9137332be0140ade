import type {
  Selection,
  SheetReview,
} from '@ustapad/core/features/spreadsheet/hooks/useSheetReview';
import type {ImportFlow} from '@ustapad/core/features/spreadsheet/hooks/useSpreadsheetImport';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {FieldPair} from '@components/form/Field';
import {SelectField} from '@components/form/SelectField';
import {Button} from '@components/ui/Button';
import {Notice} from '@components/ui/Notice';
import {SectionCard} from '@components/ui/SectionCard';
import {TaskStatus} from '@components/ui/TaskStatus';
import {ImportPreview} from './ImportPreview';

export function ImportReview({
  flow,
  review,
}: {
  flow: ImportFlow;
  review: SheetReview;
}): ReactNode {
  const {t} = useTranslation();
  const {
    sheet,
    headerRow,
    columns,
    decimalMark,
    dateOrder,
    obstacle,
    notices,
    preview,
  } = review;
  return (
    <>
      <SectionCard
        title={t('spreadsheet.review.columns')}
        about={t('spreadsheet.review.columnsHint')}>
        <FieldPair>
          {sheet && <SelectionField selection={sheet} />}
          <SelectionField selection={headerRow} />
        </FieldPair>
        <div className="grid gap-4 border-t pt-4 sm:grid-cols-2 md:grid-cols-3">
          {columns.map((column, index) => (
            <SelectionField
              key={index}
              selection={column}
              hint={column.sample}
            />
          ))}
        </div>
        {decimalMark && <SelectionField selection={decimalMark} />}
        {dateOrder && <SelectionField selection={dateOrder} />}
        <Notice kind="warning">{obstacle}</Notice>
        {notices.map(notice => (
          <Notice key={notice} kind="info">
            {notice}
          </Notice>
        ))}
      </SectionCard>
      {preview && <ImportPreview preview={preview} />}
      <div className="card sticky bottom-3 z-10 space-y-3 p-3 shadow-lg">
        <TaskStatus
          task={{...flow, progress: flow.progress ?? review.progress}}
        />
        <div className="flex flex-wrap justify-end gap-2">
          <Button disabled={flow.progress !== null} onClick={flow.reset}>
            {t('spreadsheet.review.startOver')}
          </Button>
          <Button
            variant="primary"
            disabled={!flow.canImport}
            onClick={() => void flow.start()}>
            {preview
              ? t('spreadsheet.review.start', {count: preview.customers.length})
              : t('web.import')}
          </Button>
        </div>
      </div>
    </>
  );
}

function SelectionField<Option>({
  selection,
  hint,
}: {
  selection: Selection<Option | null, Option>;
  hint?: string;
}): ReactNode {
  const {t} = useTranslation();
  const {label, choices} = selection;
  const chosen = choices.findIndex(({value}) => value === selection.value);

  function choose(index: string): void {
    const choice = choices[Number(index)];
    if (choice) selection.choose(choice.value);
  }

  return (
    <SelectField
      label={label}
      hint={hint}
      value={chosen}
      onChange={choose}
      aria-invalid={chosen < 0}>
      {chosen < 0 && (
        <option value={chosen}>{t('spreadsheet.review.chooseRole')}</option>
      )}
      {choices.map((choice, index) => (
        <option key={index} value={index}>
          {choice.label}
        </option>
      ))}
    </SelectField>
  );
}
