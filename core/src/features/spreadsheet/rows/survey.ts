import type {Language} from '../../../domain/records/records';
import {firstDataRow, headerOf} from '../layout/headerRow';
import {
  columnsByRole,
  filledCells,
  moneyColumns,
  type Layout,
} from '../layout/layout';
import {isFilled, type Row} from '../sheet';
import {currencyIn} from './currency';
import {isAmbiguous, languageOf} from './notation';
import type {Walk} from './walk';
import {writtenAmount} from './writtenAmount';

export interface AmbiguousAmount {
  row: number;
  figures: string;
}

interface Marks {
  /** Null when no amount shows its decimal mark, or they disagree. */
  language: Language | null;
  /** The first amount that could then be read in two ways. */
  unsettled: AmbiguousAmount | null;
}

/** What the columns of amounts say about their decimal mark. */
export async function surveyMarks(
  rows: readonly Row[],
  layout: Layout,
  bookCurrency: string | null,
  walk: Walk,
): Promise<Marks> {
  const columns = [...moneyColumns(layout), ...columnsByRole(layout).price];
  const start = firstDataRow(rows, layout.headerRow);
  const languages = new Set<Language>();
  let firstAmbiguous: AmbiguousAmount | null = null;

  await walk(rows, (row, index) => {
    if (index < start) return;
    for (const cell of filledCells(row, columns)) {
      const figures =
        typeof cell === 'string' && writtenAmount(cell, bookCurrency)?.figures;
      if (!figures) continue;
      const language = languageOf(figures);
      if (language) languages.add(language);
      if (isAmbiguous(figures)) firstAmbiguous ??= {row: index + 1, figures};
    }
  });
  const [language = null] = languages.size === 1 ? languages : [];
  return {language, unsettled: language ? null : firstAmbiguous};
}

/** Gives the currencies that a row names: in its amounts, its currency cell or their titles. */
export function currencyReader(
  rows: readonly Row[],
  layout: Layout,
  bookCurrency: string | null,
): (row: Row) => string[] {
  const columns = moneyColumns(layout);
  const currencyColumns = columnsByRole(layout).currency;
  const inTitles = headerOf(rows, layout.headerRow).map(title =>
    currencyIn(title, bookCurrency),
  );
  return row => {
    const [cell] = filledCells(row, currencyColumns);
    const ofRow =
      cell === undefined
        ? null
        : (currencyIn(cell, bookCurrency) ?? String(cell).toUpperCase());
    return columns.flatMap(column => {
      const amount = row[column];
      return isFilled(amount)
        ? (currencyIn(amount, bookCurrency) ?? ofRow ?? inTitles[column] ?? [])
        : [];
    });
  };
}
