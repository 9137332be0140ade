import {html} from '../print/html';
import type {Block, Section} from '../print/paginate';
import type {PrintContext} from '../print/printable';
import {HEADING_LINE_HEIGHT, PHOTO, SECTION_SPACING} from '../print/styles';

const PHOTOS_IN_A_ROW = 2;

/** `photos` are `data:` addresses. With none, the section takes no room. */
export function photosSection(
  photos: readonly string[],
  {t}: PrintContext,
): Section {
  const rows: Block[] = [];
  for (let first = 0; first < photos.length; first += PHOTOS_IN_A_ROW) {
    const images = photos
      .slice(first, first + PHOTOS_IN_A_ROW)
      .map(photo => html`<img src="${photo}" alt="" />`);
    rows.push({
      markup: html`<div class="photos">${images}</div>`,
      height: PHOTO.height + PHOTO.spacing,
    });
  }
  return {
    blocks: rows,
    frame: body =>
      html`<section>
        <h2>${t('photos.title')}</h2>
        ${body}
      </section>`,
    frameHeight: SECTION_SPACING + HEADING_LINE_HEIGHT,
  };
}
