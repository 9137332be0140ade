/** Arabic, Persian, Devanagari, Bengali and full-width digits, and their marks. */
const OTHER_FIGURES = /[٠-٩۰-۹०-९০-৯０-９٫٬．，－]/g;
const ZEROS = Array.from('０০०۰٠', zero => zero.charCodeAt(0));
const MARKS: Record<string, string> = {
  '٫': '.',
  '٬': ',',
  '．': '.',
  '，': ',',
  '－': '-',
};

/** `١٢٥٠٫٥` gives `1250.5`. */
export function withWesternDigits(text: string): string {
  return text.replace(OTHER_FIGURES, figure => {
    const code = figure.charCodeAt(0);
    const zero = ZEROS.find(start => start <= code) ?? code;
    return MARKS[figure] ?? String(code - zero);
  });
}

export function digitsOf(text: string): string {
  return withWesternDigits(text).replace(/\D/g, '');
}
