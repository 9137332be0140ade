import type {Customer} from '../../domain/records/records';
import {fontSize} from '../../theme/tokens';
import {countLines} from './countLines';
import {html} from './html';
import type {Block} from './paginate';
import type {PrintContext} from './printable';
import {HEADING_LINE_HEIGHT, LINE_HEIGHT, LOGO} from './styles';

const PARTY_WIDTH = 340;
const HEADER_SPACING = 16;

function nameHeight(name: string | null, size: number): number {
  return countLines(name ?? '', PARTY_WIDTH, size) * HEADING_LINE_HEIGHT;
}

function smallPrint(texts: readonly (string | null)[]): Block {
  const paragraphs = texts.flatMap(text =>
    text ? text.replace(/,?\s*\n\s*/g, ', ') : [],
  );
  const lines = paragraphs.reduce(
    (sum, text) => sum + countLines(text, PARTY_WIDTH, fontSize.caption),
    0,
  );
  return {
    markup: html`${paragraphs.map(text => html`<p class="muted">${text}</p>`)}`,
    height: lines * LINE_HEIGHT,
  };
}

/** The business on the left; what the document is on the right. */
export function letterhead(
  heading: string,
  facts: readonly string[],
  {settings, logo}: PrintContext,
): Block {
  const contact = smallPrint([
    settings.businessAddress,
    settings.businessPhone,
  ]);
  const about = smallPrint(facts);
  const logoHeight = logo ? LOGO.height + LOGO.spacing : 0;
  const leftHeight =
    logoHeight +
    nameHeight(settings.businessName, fontSize.section) +
    contact.height;
  return {
    markup: html`<header class="sides">
      <div class="wide">
        ${logo ? html`<img class="logo" src="${logo}" alt="" />` : null}
        <p class="business">${settings.businessName}</p>
        ${contact.markup}
      </div>
      <div class="narrow">
        <h1>${heading}</h1>
        ${about.markup}
      </div>
    </header>`,
    height:
      Math.max(leftHeight, HEADING_LINE_HEIGHT + about.height) + HEADER_SPACING,
  };
}

export function addressee(
  label: string,
  {name, address, phone}: Customer,
): Block {
  const contact = smallPrint([address, phone]);
  return {
    markup: html`<div class="wide">
      <p class="muted">${label}</p>
      <p class="name">${name}</p>
      ${contact.markup}
    </div>`,
    height: LINE_HEIGHT + nameHeight(name, fontSize.secondary) + contact.height,
  };
}
