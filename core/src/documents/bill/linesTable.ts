import {adjustmentOf, lineAmount} from '../../domain/ledger/jobLines';
import type {Job} from '../../domain/records/records';
import {fontSize} from '../../theme/tokens';
import {countLines} from '../print/countLines';
import {html} from '../print/html';
import type {Block, Section} from '../print/paginate';
import type {PrintContext} from '../print/printable';
import {AMOUNT_WIDTH, LINE_HEIGHT, PAGE, ROW_SPACING} from '../print/styles';

const TEXT_WIDTH = PAGE.contentWidth - 3 * AMOUNT_WIDTH;
const FIGURE_COLUMNS = ['quantity', 'price', 'amount'] as const;

function row(text: string, figures: [string, string, string]): Block {
  return {
    markup: html`<tr>
      <td>${text}</td>
      ${figures.map(figure => html`<td class="amount">${figure}</td>`)}
    </tr>`,
    height:
      countLines(text, TEXT_WIDTH, fontSize.caption) * LINE_HEIGHT +
      ROW_SPACING,
  };
}

/** Its rows always add up to the job's amount. For a job without lines it takes no room. */
export function linesTable(job: Job, {t, format}: PrintContext): Section {
  const rows = job.lines.map(line =>
    row(line.description, [
      format.quantity(line.quantity),
      format.amount(line.price),
      format.amount(lineAmount(line)),
    ]),
  );
  const adjustment = adjustmentOf(job);
  if (adjustment !== 0)
    rows.push(row(t('bill.adjustment'), ['', '', format.amount(adjustment)]));

  const heads = FIGURE_COLUMNS.map(
    column => html`<th class="amount">${t(`bill.columns.${column}`)}</th>`,
  );
  return {
    blocks: rows,
    frame: body =>
      html`<table>
        <thead>
          <tr>
            <th>${t('bill.columns.description')}</th>
            ${heads}
          </tr>
        </thead>
        <tbody>
          ${body}
        </tbody>
      </table>`,
    frameHeight: LINE_HEIGHT + ROW_SPACING,
  };
}
