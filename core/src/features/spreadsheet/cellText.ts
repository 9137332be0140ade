const STARTS_A_FORMULA = /^[=+\-@\t\r']/;
const NUMBER_OR_DATE = /^\d[\d.,/:e+-]*$/i;
const GUARD = /^'(?=[=+\-@\t\r'\d])/;
const TEXT_FORMULA = /^="([^"]*)"$/;
const LIST_ITEM = /\s*"((?:[^"]|"")*)"\s*(?=[,;|]|$)|[^,;|]+/g;

/** An apostrophe stops a spreadsheet from running `=1+1` or dropping a phone's zero. */
export function guardText(text: string): string {
  return STARTS_A_FORMULA.test(text) || NUMBER_OR_DATE.test(text)
    ? `'${text}`
    : text;
}

/** Also undoes `="0501"`, which other programs write for the same reason. */
export function unguardText(text: string): string {
  return text.replace(TEXT_FORMULA, '$1').replace(GUARD, '');
}

/** Several names in one cell. A name that holds a separator is quoted. */
export function joinList(names: readonly string[]): string {
  return names
    .map(name => (/[,;|"]/.test(name) ? `"${name.replace(/"/g, '""')}"` : name))
    .join(', ');
}

export function splitList(text: string): string[] {
  return Array.from(text.matchAll(LIST_ITEM), ([plain, quoted]) =>
    (quoted?.replace(/""/g, '"') ?? plain).trim(),
  ).filter(name => name !== '');
}
