import countryToCurrency from 'country-to-currency';

const CODES_BY_SYMBOL = {
  $: 'ARS AUD CAD CLP COP HKD MXN NZD SGD USD',
  '₺': 'TRY',
  '€': 'EUR',
  '£': 'GBP',
  '₼': 'AZN',
  '₾': 'GEL',
  '₹': 'INR',
  '₽': 'RUB',
  '₴': 'UAH',
  '¥': 'CNY JPY',
  '₦': 'NGN',
  '₱': 'PHP',
  kr: 'DKK ISK NOK SEK',
  R: 'ZAR',
  R$: 'BRL',
  Rs: 'LKR NPR PKR',
  zł: 'PLN',
};

/** The country's currency as it is shown: its symbol, or else its code, such as "CHF". */
export function currencyOf(country: string): string {
  const codesByCountry: Record<string, string> = countryToCurrency;
  const code = codesByCountry[country] ?? 'USD';
  const match = Object.entries(CODES_BY_SYMBOL).find(([, codes]) =>
    codes.split(' ').includes(code),
  );
  return match?.[0] ?? code;
}
