const WORD_START = /(?:^|\s)[^\p{L}\p{N}\s]*([\p{L}\p{N}])/gu;

/** The first letters of a name's first and last words. */
export function initialsFor(name: string, language: string): string {
  const letters = Array.from(name.matchAll(WORD_START), match => match[1]);
  const initials = [letters.shift(), letters.pop()].join('');
  // In Turkish the capital of "i" is "İ".
  return (
    language === 'tr' ? initials.replaceAll('i', 'İ') : initials
  ).toUpperCase();
}
