import type {PaymentRequest} from '../../domain/howToPay/paymentCode';
import {fontSize} from '../../theme/tokens';
import {countLines} from '../print/countLines';
import {html, type Html} from '../print/html';
import type {Block} from '../print/paginate';
import type {PrintContext} from '../print/printable';
import {
  HEADING_LINE_HEIGHT,
  LINE_HEIGHT,
  PAGE,
  SECTION_SPACING,
} from '../print/styles';
import {howToPayLines} from './howToPayLines';
import {scanToPay, type ScanToPay} from './scanToPay';

const CODE_SIZE = 132;
const BOX_PADDING = {width: 34, height: 24};
const GAP = 20;

export function codeSvg(
  {size, path, caption}: ScanToPay,
  pixels: number,
): Html {
  const [side, modules] = [String(pixels), String(size)];
  return html`<svg
    role="img"
    aria-label="${caption}"
    width="${side}"
    height="${side}"
    viewBox="0 0 ${modules} ${modules}"
    shape-rendering="crispEdges">
    <path d="${path}" />
  </svg>`;
}

/** A document's box of payment details, with a code where there is one. Null if the owner has given no way to pay. */
export function howToPayBlock(
  request: PaymentRequest,
  context: PrintContext,
): Block | null {
  const lines = howToPayLines(context.settings);
  if (lines.length === 0) return null;

  const code = scanToPay(request, context);
  const textWidth =
    PAGE.contentWidth - BOX_PADDING.width - (code ? CODE_SIZE + GAP : 0);
  const lineCount = lines.reduce(
    (sum, line) => sum + countLines(line, textWidth, fontSize.secondary),
    0,
  );
  const textHeight =
    lineCount * HEADING_LINE_HEIGHT + (code ? 3 : 1) * LINE_HEIGHT;
  return {
    markup: html`<section>
      <div class="box sides">
        <div class="wide">
          <p class="muted">${context.t('howToPay.title')}</p>
          ${lines.map(line => html`<p class="name">${line}</p>`)}
          ${code && html`<p class="muted">${code.caption}</p>`}
        </div>
        ${code && codeSvg(code, CODE_SIZE)}
      </div>
    </section>`,
    height:
      SECTION_SPACING +
      BOX_PADDING.height +
      Math.max(textHeight, code ? CODE_SIZE : 0),
  };
}
