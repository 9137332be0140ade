import {wordsOf, type Cell} from '../sheet';
import type {ColumnRole} from './layout';

/** Money titles whose role depends on the columns beside them. */
export type MoneyTitle =
  | 'remaining'
  | 'owed'
  | 'billed'
  | 'opening'
  | 'paidInAll'
  | 'alacak'
  | 'creditSide';

export type Title = Exclude<ColumnRole, 'balance' | 'debt'> | MoneyTitle;

const LONGEST_TITLE = 60;
const WHO =
  '(musteri|musterinin|cari|cari hesap|hesap|kisi|borclu|customer|customer s|client|contact|account|party|debtor)';
const NAME =
  '(ad|adi|isim|ismi|name|names)( ?(ve |and )?(soy ?ad|soy ?adi|soy ?isim|soyismi|surname))?';

const whole = (pattern: string): RegExp => new RegExp(`^(${pattern})$`);
const word = (pattern: string): RegExp => new RegExp(`\\b(${pattern})\\b`);

/** Matched against `wordsOf` a cell. The first match counts. */
const TITLES: readonly [Title | null, RegExp][] = [
  ['name', whole(`((${WHO}|first|given|full|display|tam) ?)?${NAME}`)],
  [
    'name',
    whole(
      `musteri(ler)?|cari( hesap)?|kisi|kim|isimler|customers?|clients?|contact|party|debtor|person|who|forename|name of ${WHO}`,
    ),
  ],
  [
    'surname',
    whole(`(${WHO} )?(soy ?(ad|adi|isim|ismi)|surname|(last|family) ?name)`),
  ],
  [
    'company',
    whole(
      `(firma|sirket|isletme|company|business|organi[sz]ation)( ${NAME})?|((${WHO}|firma|ticari) )?unvani?`,
    ),
  ],
  [
    'side',
    whole('b a|a b|dr cr|cr dr|d c|bakiye (turu|tipi|yonu)|balance type'),
  ],
  ['currency', whole('currency|para birimi|doviz( cinsi| turu)?|pb')],
  [
    'ignored',
    word(
      'tarihi?(?! itibar)|(?<!to )date|limiti?|terms|method|sekli|yontemi|days|gunu?|son (odeme|tahsilat)|last (payment|paid)|birim|unit',
    ),
  ],
  ['ignored', word('overdue|past due|geciken|gecikmis|vadesi')],
  ['notes', word('e ?mail|e ?posta|mail')],
  [
    'phone',
    word(
      'tel|tlf|telefonu?|telno|cep|gsm|(tele|cell)?phone|mobile?|cell|whatsapp|contact (no|number)',
    ),
  ],
  ['phone', whole('numara|numarasi|iletisim( no)?|irtibat( no)?')],
  [
    'address',
    word(
      'adresi?|address|street|city|town|district|zip|post(al)? ?code|posta kodu|mahalle(si)?|sokak|cadde|semt|ilce|il|sehir',
    ),
  ],
  ['status', whole('((odeme|hesap|payment|account) )?(durumu?|status)')],
  [
    'ignored',
    word('no|nr|id|sira|kodu?|code|number|numarasi|ref|tc|tckn|vkn|iban'),
  ],
  [
    'notes',
    word(
      'not|notu|notlar|notes?|aciklama(si|lar)?|comments?|remarks?|memo|description',
    ),
  ],
  ['ignored', whole('vade|adet|qty|quantity|yas|age|yil|year|sn|index|row')],
  // "Kalan taksit" and "Discount amount" sound like balances, and are not.
  [
    null,
    word(
      'taksit(ler)?|adet|adedi|sayisi|seans|ders|ay|aylik|saat|puan|kdv|faiz|indirim|iskonto|iade|masraf|kurus|bin|gram|gr|altin',
    ),
  ],
  [
    null,
    word(
      'install?ments?|count|sessions|lessons|visits|jobs|months|monthly|hours|points|vat|tax|interest|discount|refund|late|cents|pence|thousands',
    ),
  ],
  ['credit', word('alacak bakiye(si)?|bakiye alacak|credit balance|in credit')],
  [
    'opening',
    word('devir|devreden|acilis|onceki|eski|opening|previous|forward'),
  ],
  [
    'remaining',
    word(
      'bakiye(si)?|kalan|balance|bal|remaining|outstanding|unpaid|odenmeyen|borc alacak',
    ),
  ],
  [
    'paidInAll',
    whole('(toplam|total) (odenen|odeme|tahsilat|paid|payments|received)'),
  ],
  [
    'paid',
    word(
      'odenen|odeme(ler)?|odedigi|odendi|tahsilat|tahsil edilen|alinan|pesinat|kapora|avans|verecek|paid|payments?|received|deposit',
    ),
  ],
  ['alacak', word('alacak|alacagi')],
  ['creditSide', word('credit|cr')],
  [
    'owed',
    word(
      'borc|borcu|alacagim(iz)?|veresiye|odenecek|debt|debit|dr|owe[sd]?|owing|due|receivable',
    ),
  ],
  [
    'billed',
    word(
      'tutari?|ucreti?|fiyati?|bedeli?|toplami?|amount|total|billed|invoiced|charge[sd]?|price|fee',
    ),
  ],
  ['group', word('grup|grubu|kategori(si)?|group|category')],
  ['tags', word('etiket(i|ler|leri)?|tags?|labels?')],
  ['address', whole('state|county|country|ulke|daire|kat|blok')],
];

export function titleOf(cell: Cell): Title | null {
  if (typeof cell === 'number' || cell.length > LONGEST_TITLE) return null;
  const words = wordsOf(cell.replace(/([a-z])([A-Z])/g, '$1 $2'));
  return TITLES.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}
