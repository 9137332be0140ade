const THIN = /[iıjlftr.,:;'!·()/-]/;
const ORDINARY = /[a-ln-vx-zçğöşü\d]/;
const CAPITAL = /[A-LN-VX-ZÇĞİÖŞÜ]/;
const SPACE_EMS = 0.3;

/** A character's width in ems, overestimated so that a page is never overfilled. */
function emsOf(character: string): number {
  if (THIN.test(character)) return 0.38;
  if (ORDINARY.test(character)) return 0.6;
  if (CAPITAL.test(character)) return 0.76;
  const isEmoji = character.length > 1;
  return isEmoji ? 1.4 : 1;
}

/** How many lines the text may wrap to. Sizes are in CSS pixels. */
export function countLines(
  text: string,
  width: number,
  fontSize: number,
): number {
  const emsPerLine = width / fontSize;
  let lines = 0;
  let room = 0;
  for (const word of text.match(/\S+/g) ?? []) {
    const ems = Array.from(word).reduce(
      (sum, character) => sum + emsOf(character),
      0,
    );
    if (ems > room) {
      const added = Math.ceil(ems / emsPerLine);
      lines += added;
      room = added * emsPerLine;
    }
    room -= ems + SPACE_EMS;
  }
  return lines;
}
