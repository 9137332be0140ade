import {foldText} from '../domain/customers/search';

const LONGEST_PART = 40;

/** ASCII only, which every share target accepts: `makbuz-12-ayse-yilmaz.pdf`. */
export function fileNameOf(
  parts: readonly string[],
  extension: string,
): string {
  const words = parts.flatMap(
    part =>
      foldText(part)
        .slice(0, LONGEST_PART)
        .match(/[a-z\d]+/g) ?? [],
  );
  return `${words.join('-')}.${extension}`;
}
