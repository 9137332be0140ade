const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Only `html` makes one, so all the text inside it has been escaped. */
class Html {
  constructor(private readonly markup: string) {}

  toString(): string {
    return this.markup;
  }
}
export type {Html};

/** Null and false leave nothing, as in JSX. */
export type Content = Html | string | null | false | readonly Content[];

function markupOf(content: Content): string {
  if (!content) return '';
  if (content instanceof Html) return content.toString();
  if (typeof content !== 'string') return content.map(markupOf).join('');
  return content.replace(/[&<>"']/g, character => ENTITIES[character] ?? '');
}

/** A template tag that escapes every string placed in it. */
export function html(
  parts: TemplateStringsArray,
  ...contents: Content[]
): Html {
  return new Html(
    parts
      .map((part, index) => part + markupOf(contents[index] ?? null))
      .join(''),
  );
}
