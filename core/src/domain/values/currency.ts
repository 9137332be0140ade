/** In lower case. A sign that several currencies share means the first, unless the book says otherwise. */
const SPELLINGS: Record<string, string> = {
  TRY: '₺ tl lira liras',
  USD: '$ us$ dolar dollar dollars',
  EUR: '€ euro euros avro',
  GBP: '£ sterlin pound pounds',
  INR: '₹ rs ₨ rupee rupees',
  PKR: 'rs ₨ rupee rupees',
  LKR: 'rs ₨ rupee rupees',
  NPR: 'rs ₨ rupee rupees',
  AUD: '$ a$ au$',
  CAD: '$ c$ ca$',
  NZD: '$ nz$',
  SGD: '$ s$',
  HKD: '$ hk$',
  MXN: '$ mx$',
  AED: 'dh dhs د.إ',
  AZN: '₼ manat',
  BDT: '৳ tk',
  BRL: 'r$',
  CHF: 'fr',
  JPY: '¥',
  CNY: '¥',
  SEK: 'kr',
  DKK: 'kr',
  ISK: 'kr',
  NOK: 'kr',
  GEL: '₾',
  IDR: 'rp',
  KES: 'ksh',
  KZT: '₸',
  MYR: 'rm',
  NGN: '₦',
  PHP: '₱',
  PLN: 'zł',
  RUB: '₽ руб',
  SAR: 'sr ر.س',
  UAH: '₴ грн',
  ZAR: 'r',
};

const CODES = new Map<string, string[]>();
for (const [code, spellings] of Object.entries(SPELLINGS)) {
  for (const spelling of [code.toLowerCase(), ...spellings.split(' ')])
    CODES.set(spelling, [...(CODES.get(spelling) ?? []), code]);
}

function plain(spelling: string): string {
  return spelling.trim().toLowerCase().replace(/\.$/, '');
}

/** "TL" and "₺" give TRY. Null for text that is no currency, such as the "k" of "5k". */
export function currencyCode(spelling: string): string | null {
  return CODES.get(plain(spelling))?.[0] ?? null;
}

/** True for "₺", "R$", "Rs." and "руб". A digit or a minus would read as part of the amount. */
export function looksLikeCurrency(text: string): boolean {
  return /^[\p{L}\p{Sc}][\p{L}\p{M}\p{Sc}./' ]*$/u.test(text);
}

/** True for "Rs." and "₹", and for two spellings of a currency that only the user knows. */
export function isSameCurrency(a: string, b: string): boolean {
  const [codesOfA = [], codesOfB = []] = [a, b].map(spelling =>
    CODES.get(plain(spelling)),
  );
  return (
    plain(a) === plain(b) || codesOfA.some(code => codesOfB.includes(code))
  );
}
