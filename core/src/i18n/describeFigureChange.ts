import type {FigureChange} from '../domain/reports/periodChange';
import type {Formatter} from './format';
import type {Translate} from './i18n';

/** Such as "₺200.00 more (25%)". */
export function describeFigureChange(
  {amount, ratio}: FigureChange,
  t: Translate,
  format: Formatter,
): string {
  if (amount === 0) return t('reports.change.none');
  const change = t(amount > 0 ? 'reports.change.more' : 'reports.change.less', {
    amount: format.money(Math.abs(amount)),
  });
  return ratio === null
    ? change
    : `${change} (${format.percent(Math.abs(ratio))})`;
}
