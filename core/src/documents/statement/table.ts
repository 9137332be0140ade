import {fontSize} from '../../theme/tokens';
import {countLines} from '../print/countLines';
import {html} from '../print/html';
import type {Block, Section} from '../print/paginate';
import {
  AMOUNT_WIDTH,
  DATE_WIDTH,
  HEADING_LINE_HEIGHT,
  LINE_HEIGHT,
  PAGE,
  ROW_SPACING,
  SECTION_SPACING,
} from '../print/styles';

const TEXT_WIDTH = PAGE.contentWidth - DATE_WIDTH - 3 * AMOUNT_WIDTH;

export interface Row {
  date: string;
  text: string;
  amounts: [string, string, string];
  look?: 'total' | 'overdue';
}

function rowBlock({date, text, amounts, look}: Row): Block {
  const lines = Math.max(1, countLines(text, TEXT_WIDTH, fontSize.caption));
  return {
    markup: html`<tr class="${look ?? ''}">
      <td>${date}</td>
      <td>${text}</td>
      ${amounts.map(amount => html`<td class="amount">${amount}</td>`)}
    </tr>`,
    height: lines * LINE_HEIGHT + ROW_SPACING,
  };
}

export function table(
  heading: string,
  heads: Row,
  rows: readonly Row[],
): Section {
  return {
    blocks: rows.map(rowBlock),
    frame: body =>
      html`<section>
        <h2>${heading}</h2>
        <table>
          <thead>
            <tr>
              <th class="date">${heads.date}</th>
              <th>${heads.text}</th>
              ${heads.amounts.map(head => html`<th class="amount">${head}</th>`)}
            </tr>
          </thead>
          <tbody>
            ${body}
          </tbody>
        </table>
      </section>`,
    frameHeight:
      SECTION_SPACING + HEADING_LINE_HEIGHT + LINE_HEIGHT + ROW_SPACING,
  };
}
