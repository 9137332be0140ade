import type {Money} from '../../domain/records/fields';
import type {Translate} from '../../i18n/i18n';
import type {Preview} from './preview';
import type {SkippedRow} from './rows/outcome';
import type {Sheet} from './sheet';
import {quoteCells, reasonText} from './wording';

export interface ShownPreview extends Preview {
  /** Owed minus credit, as the list's own total would be. */
  total: Money;
  /** Call it for the rows on screen: there may be 50,000. */
  describe(skipped: SkippedRow): {label: string; cells: string; reason: string};
}

export function describePreview(
  preview: Preview,
  {rows}: Sheet,
  t: Translate,
): ShownPreview {
  return {
    ...preview,
    total: preview.owed - preview.credit,
    describe: skipped => ({
      label: t('spreadsheet.row', {row: skipped.row}),
      cells: quoteCells(rows[skipped.row - 1] ?? []),
      reason: reasonText(skipped, t),
    }),
  };
}
