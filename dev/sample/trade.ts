import {labelColors} from '@ustapad/core/theme/tokens';

/** Prices are in pounds; `minorUnits` turns one into the book's own money. */
export const BUSINESSES = {
  en: {
    minorUnits: 100,
    phonePrefix: '+44 7700 9001',
    streets: [
      'Mill Lane',
      'Albert Road',
      'Church Street',
      'Orchard Close',
      'Station Road',
    ],
    address: (street: string, door: number): string =>
      `${door} ${street}, Bristol`,
    settings: {
      country: 'GB',
      businessName: 'Harding Plumbing & Heating',
      businessPhone: '07700 900001',
      businessAddress: '14 Foundry Lane, Bristol',
      iban: 'GB82 WEST 1234 5698 7654 32',
    },
  },
  tr: {
    minorUnits: 2500,
    phonePrefix: '0500 000 01 ',
    streets: [
      'Lale Sok.',
      'Moda Cad.',
      'Çınar Sok.',
      'Söğütlüçeşme Cad.',
      'Ihlamur Sok.',
    ],
    address: (street: string, door: number): string =>
      `${street} No: ${door}, Kadıköy`,
    settings: {
      country: 'TR',
      businessName: 'Güneş Sıhhi Tesisat',
      businessPhone: '0500 000 00 01',
      businessAddress: 'Rıhtım Cad. No: 14, Kadıköy, İstanbul',
      iban: 'TR33 0006 1005 1978 6457 8413 26',
    },
  },
};

export const WORK = {
  tap: {price: 70, en: 'Kitchen tap replaced', tr: 'Mutfak bataryası değişimi'},
  drain: {price: 90, en: 'Blocked drain cleared', tr: 'Tıkalı gider açma'},
  service: {price: 110, en: 'Annual boiler service', tr: 'Yıllık kombi bakımı'},
  toilet: {price: 140, en: 'Toilet cistern repair', tr: 'Rezervuar tamiri'},
  leak: {
    price: 220,
    en: 'Leak traced and repaired',
    tr: 'Su kaçağı tespiti ve onarımı',
  },
  radiators: {price: 340, en: 'Radiators flushed', tr: 'Petek temizliği'},
  pump: {price: 560, en: 'Booster pump fitted', tr: 'Hidrofor montajı'},
  pipes: {price: 960, en: 'Pipework renewed', tr: 'Su tesisatı yenileme'},
  boiler: {price: 1800, en: 'New combi boiler installed', tr: 'Kombi değişimi'},
  bathroom: {price: 2400, en: 'Bathroom refit', tr: 'Banyo tadilatı'},
};
export type Work = keyof typeof WORK;

export const GROUPS = {
  homes: {color: labelColors.blue, en: 'Homes', tr: 'Evler'},
  shops: {color: labelColors.teal, en: 'Businesses', tr: 'İş yerleri'},
  blocks: {color: labelColors.violet, en: 'Blocks of flats', tr: 'Apartmanlar'},
};

export const TAGS = {
  regular: {en: 'Regular', tr: 'Devamlı'},
  boiler: {en: 'Boiler', tr: 'Kombi'},
  contract: {en: 'Contract', tr: 'Anlaşmalı'},
  tenant: {en: 'Tenant', tr: 'Kiracı'},
};
