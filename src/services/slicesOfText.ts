const FIRST_HALF_OF_AN_EMOJI = /[\uD800-\uDBFF]/;

/** Never cuts an emoji in two, since native code would mangle the halves. */
export function slicesOfText(text: string, length: number): string[] {
  const slices: string[] = [];
  let start = 0;
  while (start < text.length) {
    let end = start + length;
    if (FIRST_HALF_OF_AN_EMOJI.test(text.charAt(end - 1))) end += 1;
    slices.push(text.slice(start, end));
    start = end;
  }
  return slices;
}
