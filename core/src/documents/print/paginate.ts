import {html, type Html} from './html';
import {PAGE} from './styles';

/** Markup that stays on one page, with the height it may take in CSS pixels. */
export interface Block {
  markup: Html;
  height: number;
}

export interface Section {
  blocks: readonly Block[];
  /** Wraps the blocks on each page that the section reaches, as a table wraps its rows. */
  frame(blocks: Html[]): Html;
  frameHeight: number;
}

export function unframed(...blocks: Block[]): Section {
  return {blocks, frame: markup => html`${markup}`, frameHeight: 0};
}

/** iOS prints a `<thead>` only once, so we break the pages and give each its own table. */
export function paginate(sections: readonly Section[]): Html[] {
  const pages: Map<Section, Html[]>[] = [];
  let page = new Map<Section, Html[]>();
  let room = 0;

  for (const section of sections) {
    for (const {markup, height} of section.blocks) {
      const needed = (): number =>
        height + (page.has(section) ? 0 : section.frameHeight);
      if (needed() > room) {
        page = new Map();
        pages.push(page);
        room = PAGE.contentHeight;
      }
      room -= needed();
      page.set(section, [...(page.get(section) ?? []), markup]);
    }
  }
  return pages.map(
    parts =>
      html`${[...parts].map(([section, blocks]) => section.frame(blocks))}`,
  );
}
