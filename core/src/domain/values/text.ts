import {isStorableText} from '../records/fields';

/** Fits outside text to a field: trimmed, cut, with no NUL or half an emoji. */
export function cutText(text: string, maxLength: number): string {
  const cut = text.trim().slice(0, maxLength);
  const storable = isStorableText(cut)
    ? cut
    : Array.from(cut).filter(isStorableText).join('');
  return storable.trim();
}
