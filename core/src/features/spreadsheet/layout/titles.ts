import {wordsOf, type Cell} from '../sheet';
import type {ColumnRole} from './layout';

/** Titles whose role depends on the columns beside them. */
export const NAME_TITLES = [
  'name',
  'firstName',
  'surname',
  'company',
  'contact',
] as const;
export const MONEY_TITLES = [
  'netBalance',
  'remaining',
  'owed',
  'receivable',
  'payable',
  'billed',
  'price',
  'opening',
  'paid',
  'paidInAll',
  'alacak',
  'credit',
  'creditSide',
] as const;

export type NameTitle = (typeof NAME_TITLES)[number];
export type MoneyTitle = (typeof MONEY_TITLES)[number];
export type Title =
  Exclude<ColumnRole, 'balance' | 'debt'> | NameTitle | MoneyTitle;
/** By column. Null for a title that we do not know. */
export type Titles = readonly (Title | null)[];

const LONGEST_TITLE = 60;
const WHO =
  '(musteri|musterinin|musteri tedarikci|cari|cari hesap|hesap|kisi|borclu|customer|client|account|party|ledger|debtor)( s)?';
const NAME =
  '(ad|adi|isim|ismi|name|names)( ?(ve |and )?(soy ?ad|soy ?adi|soy ?isim|soyismi|surname))?( unvani?)?';

const whole = (pattern: string): RegExp =>
  new RegExp(`^(${WHO} )?(${pattern})$`);
const word = (pattern: string): RegExp => new RegExp(`\\b(${pattern})\\b`);

/** Matched against `titleWords`. The first match counts. */
const TITLES: readonly [Title | null, RegExp][] = [
  ['name', whole(`((full|display|tam|${WHO}) ?)?${NAME}`)],
  [
    'name',
    whole(
      `musteri(ler)?|tedarikci|cari( hesap)?|kisi|kim|isimler|customers?|clients?|party|debtor|person|who|particulars|ledger|name of (the )?${WHO}`,
    ),
  ],
  [
    'firstName',
    whole('(contact )?(first|given|middle|additional|fore) ?name|ikinci adi?'),
  ],
  [
    'surname',
    whole('(contact )?(soy ?(ad|adi|isim|ismi)|surname|(last|family) ?name)'),
  ],
  [
    'company',
    whole(
      `(firma|sirket|isletme|company|business|organi[sz]ation)( ${NAME})?|((firma|ticari) )?unvani?`,
    ),
  ],
  [
    'contact',
    whole(
      `((primary|main) )?(contact|yetkili|ilgili)( person| kisi)?( (full )?${NAME})?`,
    ),
  ],
  [
    'side',
    whole('b a|a b|dr cr|cr dr|d c|bakiye (turu|tipi|yonu)|balance type'),
  ],
  ['currency', whole('currency( code)?|para birimi|doviz( cinsi| turu)?|pb')],
  [
    'nextVisit',
    whole(
      'next( (visit|clean|service|job|appointment|cut|due))*( date)?|(sonraki|gelecek) (ziyaret|bakim|servis|randevu|tarih)( tarihi)?',
    ),
  ],
  [
    'frequency',
    word(
      'frequency|freq|every|repeats?|interval|how often|siklik|sikligi|periyot|periyodu',
    ),
  ],
  [
    'dueDate',
    word(
      'due (date|on|by)|date due|pay by|vade(si)?( tarihi)?$|son odeme (tarihi|gunu)',
    ),
  ],
  ['isPaid', whole('date paid|paid (on|date)|odendi mi')],
  [
    'extra',
    word(
      'tarihi?(?! itibar)|(?<!to )date|limiti?|terms?|method|sekli|yontemi|days|gunu?|son (odeme|tahsilat)|last|birim|unit (price|cost)|reminders?|price (list|level)|lifetime|payment balance|\\w+ (type|label)',
    ),
  ],
  // An aging report splits the balance by how late it is.
  ['extra', word('overdue|past due|not (yet )?due|geciken|gecikmis|vadesi')],
  ['extra', whole('current|older|(and )?over|months?')],
  ['email', word('e ?mails?|e ?posta|mail')],
  ['mobile', word('cep|gsm|mobile?|cell(phone)?|whats ?app')],
  ['phone', word('tel|tlf|telefonu?|telno|(tele)?phones?|contact (no|number)')],
  [
    'address',
    word(
      'adresi?|address|street|city|town|district|suburb|province|zip|(post|postal|pin) ?code|posta kodu|mahalle(si)?|sokak|cadde|semt|ilce|il|sehir|apt|suite|(house|door|flat|kapi|bina|daire) (no|number|name|numarasi)|(state|county|country|region)$|^bill to',
    ),
  ],
  ['address', whole('ulke|daire|kat|blok|house|flat|road')],
  ['status', whole('((odeme|payment) )?(durumu?|status)')],
  [
    'extra',
    word(
      'no|nr|id|sira|kodu?|code|number|numara(si)?|ref|tc|tckn|vkn|iban|fax|faks',
    ),
  ],
  [
    'notes',
    word(
      'not|notu|notlar|notes?|aciklama(si|lar)?|comments?|remarks?|memo|description',
    ),
  ],
  ['extra', whole('adet|qty|quantity|yas|age|yil|year|sn|index|row|num')],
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
  [
    'credit',
    word(
      'alacak bakiye(si)?|bakiye alacak|(credit|payable) balance|in credit|(will|ll) (give|pay)|to give',
    ),
  ],
  [
    'receivable',
    word(
      'receivables?|(will|ll) (get|receive)|to (get|receive|collect)|tahsil edilecek',
    ),
  ],
  ['payable', word('payables?|to pay|odenecek')],
  [
    'opening',
    word('devir|devreden|acilis|onceki|eski|opening|previous|forward'),
  ],
  [
    'netBalance',
    whole(
      '((net|total|closing|current|toplam|guncel) )?(balance|bakiye(si)?)( total)?',
    ),
  ],
  [
    'remaining',
    word(
      'bakiye(si)?|kalan|balance|bal|remaining|outstanding|pending|unpaid|odenmeyen|borc alacak',
    ),
  ],
  [
    'paidInAll',
    whole('(toplam|total) (odenen|odeme|tahsilat|paid|payments|received)'),
  ],
  [
    'paid',
    word(
      'odenen|odeme(ler)?|odedigi|odendi|tahsilat|tahsil edilen|alinan|pesinat|kapora|avans|verecek|paid|payments?|received|deposit|you got',
    ),
  ],
  ['alacak', word('alacak|alacagi')],
  ['creditSide', word('credit|cr')],
  [
    'owed',
    word(
      'borc|borcu|alacagim(iz)?|veresiye|debt|debit|dr|owe[sd]?|owing|dues?|you gave',
    ),
  ],
  ['price', word('ucreti?|fiyati?|price|fee')],
  [
    'billed',
    word('tutari?|bedeli?|toplami?|amount|total|billed|invoiced|charge[sd]?'),
  ],
  [
    'group',
    word('grup|grubu|kategori(si)?|group(?! membership)|category|^round'),
  ],
  [
    'tags',
    word('etiket(i|ler|leri)?|tags?|labels?|categories|group membership'),
  ],
];

/** Programs join the words of a title: `POAddressLine1` gives `po address line`. */
export function titleWords(cell: Cell): string {
  return wordsOf(
    String(cell).replace(/[a-z](?=[A-Z])|[A-Z](?=[A-Z][a-z])/g, '$& '),
  );
}

export function titleOf(cell: Cell): Title | null {
  if (typeof cell === 'number' || cell.length > LONGEST_TITLE) return null;
  const words = titleWords(cell);
  return TITLES.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}

export function isNameTitle(title: Title | null): title is NameTitle {
  return (NAME_TITLES as Titles).includes(title);
}

export function isMoneyTitle(title: Title | null): title is MoneyTitle {
  return (MONEY_TITLES as Titles).includes(title);
}
