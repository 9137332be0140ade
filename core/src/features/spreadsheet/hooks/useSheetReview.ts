import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import type {Language} from '../../../domain/records/records';
import {useBook} from '../../../hooks/useBook';
import type {TaskState} from '../../../hooks/useLongTask';
import type {Translate} from '../../../i18n/i18n';
import {
  headerChoices,
  notationChoices,
  roleChoices,
  summariseColumns,
  type Choice,
  type ColumnSummary,
} from '../choices';
import {describePreview, type ShownPreview} from '../describePreview';
import {guessLayout} from '../layout/guessLayout';
import {moneyColumns, type ColumnRole} from '../layout/layout';
import type {Preview} from '../preview';
import {DATE_ORDERS, type DateOrder} from '../rows/writtenDay';
import {questionText} from '../wording';
import type {ListCheck, OpenList} from './useListCheck';

export interface Selection<Value, Option = Value> {
  label: string;
  value: Value;
  choices: Choice<Option>[];
  choose(value: Option): void;
}

export interface SheetReview {
  /** Null when there is only one. */
  sheet: Selection<number> | null;
  headerRow: Selection<number | null>;
  columns: (ColumnSummary & Selection<ColumnRole | null, ColumnRole>)[];
  /** Null when the amounts settle it. It stays once answered, so that it can be changed. */
  decimalMark: Selection<Language | null, Language> | null;
  /** The same for dates such as 03/04/2027. */
  dateOrder: Selection<DateOrder | null, DateOrder> | null;
  /** What else must be put right before there is a preview. */
  obstacle: string | null;
  preview: ShownPreview | null;
  notices: string[];
  /** While a long list is checked again. There is no preview until then. */
  progress: TaskState['progress'];
}

/** Null until the list's first check has finished. */
export function useSheetReview(
  list: OpenList | null,
  {latest, progress}: ListCheck,
  onChange: (list: OpenList) => void,
): SheetReview | null {
  const {t} = useTranslation();
  const currency = useBook(book => book.settings.currency);
  const selections = useMemo(
    () => list && layoutSelections(list, onChange, t),
    [list, onChange, t],
  );
  if (!list || !selections || !latest) return null;

  const {result, list: checked} = latest;
  const isReady = result.kind === 'ready';
  const isShown = isReady && !progress;
  const unsettled = 'unsettled' in result ? result.unsettled : null;
  const unsettledDate = 'unsettledDate' in result ? result.unsettledDate : null;
  return {
    ...selections,
    decimalMark: unsettled && {
      label: questionText({kind: 'decimalMark', unsettled}, t),
      value: list.layout.amountsIn,
      choices: notationChoices(unsettled.figures, t),
      choose: amountsIn =>
        onChange({...list, layout: {...list.layout, amountsIn}}),
    },
    dateOrder: unsettledDate && {
      label: questionText({kind: 'dateOrder', unsettledDate, unsettled}, t),
      value: list.layout.dateOrder,
      choices: DATE_ORDERS.map(value => ({
        value,
        label: t(`spreadsheet.questions.${value}`),
      })),
      choose: dateOrder =>
        onChange({...list, layout: {...list.layout, dateOrder}}),
    },
    obstacle:
      isReady || unsettled || unsettledDate || progress
        ? null
        : questionText(result, t),
    preview: isShown ? describePreview(result, checked.sheet, t) : null,
    notices: isShown ? noticesOn(checked, result, currency, t) : [],
    progress,
  };
}

function layoutSelections(
  {sheets, sheet, layout}: OpenList,
  onChange: (list: OpenList) => void,
  t: Translate,
): Pick<SheetReview, 'sheet' | 'headerRow' | 'columns'> {
  function chooseSheet(index: number): void {
    const chosen = sheets[index] ?? sheet;
    onChange({sheets, sheet: chosen, layout: guessLayout(chosen)});
  }

  function chooseRole(column: number, chosen: ColumnRole): void {
    const roles = layout.roles.map((role, index) =>
      index === column ? chosen : role,
    );
    onChange({sheets, sheet, layout: {...layout, roles}});
  }

  const roles = roleChoices(t);
  const sheetSelection = {
    label: t('spreadsheet.review.sheet'),
    value: sheets.indexOf(sheet),
    choices: sheets.map(({name}, value) => ({value, label: name})),
    choose: chooseSheet,
  };
  return {
    sheet: sheets.length > 1 ? sheetSelection : null,
    headerRow: {
      label: t('spreadsheet.review.headerRow'),
      value: layout.headerRow,
      choices: headerChoices(sheet, t),
      choose: row => onChange({sheets, sheet, layout: guessLayout(sheet, row)}),
    },
    columns: summariseColumns(sheet, layout, t).map((summary, column) => ({
      ...summary,
      choices: roles,
      choose: role => chooseRole(column, role),
    })),
  };
}

function noticesOn(
  {sheets, sheet, layout}: OpenList,
  {foreignCurrency}: Preview,
  currency: string,
  t: Translate,
): string[] {
  const notices: string[] = [];
  if (moneyColumns(layout).length === 0)
    notices.push(t('spreadsheet.notices.noAmounts'));
  if (foreignCurrency)
    notices.push(
      t('spreadsheet.notices.foreignCurrency', {
        listed: foreignCurrency,
        currency,
      }),
    );
  if (sheets.length > 1)
    notices.push(t('spreadsheet.notices.otherSheets', {name: sheet.name}));
  return notices;
}
