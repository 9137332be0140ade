export const PLACEHOLDERS = [
  'name',
  'amountDue',
  'owedFor',
  'balance',
  'dueDate',
  'overdueAmount',
  'howToPay',
  'link',
  'businessName',
  'appointment',
  'lastJob',
  'iban',
] as const;
export type Placeholder = (typeof PLACEHOLDERS)[number];

/** A message still makes sense without these. */
const OPTIONAL: readonly Placeholder[] = [
  'owedFor',
  'howToPay',
  'businessName',
  'iban',
];

/** The text for each placeholder. It is empty where there is nothing to say. */
export type Details = Record<Placeholder, string>;

export interface FilledTemplate {
  text: string;
  /** Missing details that left a blank in the text. */
  holes: Placeholder[];
  /** Missing details that took their line with them. */
  leftOut: Placeholder[];
}

const IN_BRACES = /\{([^{}]*)\}/g;
/** Also a word that has lost one of its braces. */
const LIKE_A_PLACEHOLDER = /\{[^{}]*\}|\{\w*|\b\w+\}|\}/g;

function isPlaceholder(name: string): name is Placeholder {
  return PLACEHOLDERS.some(placeholder => placeholder === name);
}

export function placeholdersIn(text: string): Placeholder[] {
  return PLACEHOLDERS.filter(name => text.includes(`{${name}}`));
}

/** As they were typed, braces included. */
export function typedPlaceholders(text: string): string[] {
  return [...new Set(text.match(LIKE_A_PLACEHOLDER))];
}

export function unknownPlaceholders(body: string): string[] {
  return typedPlaceholders(body).filter(
    typed => placeholdersIn(typed).length === 0,
  );
}

/** A line that also holds another detail stays, since that may be the amount. */
function hasNothingToSay(line: string, details: Details): boolean {
  const used = placeholdersIn(line);
  return (
    used.length > 0 &&
    used.every(name => OPTIONAL.includes(name) && details[name] === '')
  );
}

function withoutEmptyLines(body: string, details: Details): string {
  const lines = body.split('\n');
  const kept = lines.filter(line => !hasNothingToSay(line, details));
  if (kept.length === lines.length) return body;
  const shortened = kept
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
  return shortened === '' ? body : shortened;
}

/** A line whose optional detail is missing is left out, unless it is the whole message. */
export function fillTemplate(body: string, details: Details): FilledTemplate {
  const kept = withoutEmptyLines(body, details);
  const used = placeholdersIn(kept);
  return {
    text: kept.replace(IN_BRACES, (typed, name: string) =>
      isPlaceholder(name) ? details[name] : typed,
    ),
    holes: used.filter(name => details[name] === ''),
    leftOut: placeholdersIn(body).filter(name => !used.includes(name)),
  };
}
