import type {PaymentRequest} from '../../domain/howToPay/paymentCode';
import {codeSvg} from '../howToPay/howToPayBlock';
import {howToPayRows, type HowToPayRow} from '../howToPay/howToPayLines';
import {scanToPay} from '../howToPay/scanToPay';
import {html, type Content} from '../print/html';
import type {PrintContext} from '../print/printable';

const CODE_SIZE = 200;
const WEB_ADDRESS = /(https:\/\/\S*[^\s.,;:!?)])/;

function withLinks(text: string): Content {
  // Splitting on a captured group leaves the addresses at the odd places.
  return text
    .split(WEB_ADDRESS)
    .map((part, index) =>
      index % 2 === 1
        ? html`<a href="${part}" rel="noreferrer nofollow">${part}</a>`
        : part,
    );
}

function detail({label, value}: HowToPayRow): Content {
  if (label)
    return html`<p class="detail muted">${label}</p>
      <p class="value">${value}</p>`;
  return value
    .split('\n')
    .map(line => html`<p class="detail">${withLinks(line)}</p>`);
}

export function howToPaySection(
  request: PaymentRequest,
  context: PrintContext,
): Content {
  const rows = howToPayRows(context.settings);
  if (rows.length === 0) return null;
  const code = scanToPay(request, context);
  return html`<section>
    <h2>${context.t('howToPay.title')}</h2>
    ${rows.map(detail)}
    ${
      code &&
      html`<figure>
        ${codeSvg(code, CODE_SIZE)}
        <figcaption class="muted">${code.caption}</figcaption>
      </figure>`
    }
  </section>`;
}
