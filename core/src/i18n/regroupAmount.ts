export interface Grouping {
  decimal: string;
  thousands: string;
  grouped(digits: string): string;
}

function sharedStart(a: string, b: string): number {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length++;
  return length;
}

/** True when `after` has at most one new character, as against pasted text. */
function isOneKey(before: string, after: string): boolean {
  const start = sharedStart(before, after);
  return before.slice(start).endsWith(after.slice(start + 1));
}

/**
 * What an amount field shows after its text changed from `before` to `typed`.
 * Only marks put in here are moved. One that the user types or pastes stays,
 * since it may be the only decimal mark that their keypad has.
 */
export function regroupAmount(
  before: string,
  typed: string,
  {decimal, thousands, grouped}: Grouping,
): string {
  const bare = (text: string): string => text.split(thousands).join('');
  const markCount = (text: string): number => text.length - bare(text).length;

  function regrouped(text: string): string {
    const [whole = '', ...decimals] = text.split(decimal);
    return /^([1-9]\d*)?$/.test(bare(whole))
      ? [grouped(bare(whole)), ...decimals].join(decimal)
      : text;
  }

  /** Three digits after the user's own mark show that it is no decimal mark. */
  function withOwnMark(text: string): string {
    const [, ...groups] = text.split(thousands);
    return groups.every(group => /^\d{3}/.test(group)) ? regrouped(text) : text;
  }

  const wasGrouped = before === regrouped(bare(before));
  if (!wasGrouped || !isOneKey(before, typed)) return withOwnMark(typed);
  if (markCount(typed) <= markCount(before)) return regrouped(bare(typed));

  const at = sharedStart(before, typed);
  return bare(typed) === bare(before)
    ? withOwnMark(bare(typed.slice(0, at)) + thousands + bare(typed.slice(at)))
    : typed;
}
