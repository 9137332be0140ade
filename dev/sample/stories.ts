import type {Frequency, Language} from '@ustapad/core/domain/records/records';
import type {Time} from '@ustapad/core/domain/values/days';

import type {GROUPS, TAGS, Work} from './trade';

/** One customer of the sample book. Amounts are in pounds, as in `WORK`. */
export interface Story extends Record<Language, string> {
  tags?: (keyof typeof TAGS)[];
  notes?: Record<Language, string>;
  hasNoPhone?: true;
  appointment?: [inDays: number, time: Time];
  openingDebt?: number;
  /** A job is paid in full unless it says how much was paid. */
  jobs: [work: Work, daysAgo: number, paid?: number][];
  /** Splits the balance, on the day of the last job. */
  plan?: {count: number; frequency: Frequency; paid: number};
  restWrittenOff?: true;
}

const HOUSEHOLDS: Story[] = [
  {
    en: 'Alice Morgan',
    tr: 'Ayşe Yılmaz',
    tags: ['regular', 'boiler'],
    appointment: [0, '10:00'],
    notes: {
      en: 'The spare key is with the neighbour at number 9.',
      tr: 'Yedek anahtar 9 numaradaki komşuda.',
    },
    jobs: [
      ['service', 340],
      ['tap', 190],
      ['radiators', 96],
      ['leak', 24, 100],
    ],
  },
  {
    en: 'Ben Okafor',
    tr: 'Mehmet Demir',
    tags: ['boiler'],
    jobs: [
      ['service', 280],
      ['boiler', 80, 300],
    ],
    plan: {count: 6, frequency: 'monthly', paid: 3},
  },
  {
    en: 'Chloe Bennett',
    tr: 'Zeynep Kaya',
    appointment: [1, '14:00'],
    jobs: [['bathroom', 110, 400]],
    plan: {count: 5, frequency: 'monthly', paid: 3},
  },
  {
    en: 'Daniel Hughes',
    tr: 'İsmail Işık',
    notes: {en: 'Call after 6 pm.', tr: 'Akşam altıdan sonra aranacak.'},
    jobs: [
      ['drain', 250],
      ['pipes', 135, 400],
    ],
  },
  {
    en: 'Emma Clarke',
    tr: 'Özge Çelik',
    tags: ['tenant'],
    jobs: [
      ['toilet', 160],
      ['tap', 3, 0],
    ],
  },
  {
    en: 'Farid Rahman',
    tr: 'Çetin Şahin',
    appointment: [2, '09:30'],
    notes: {
      en: 'Paid ahead for the shower valve.',
      tr: 'Duş bataryası için kapora verdi.',
    },
    jobs: [['service', 9, 200]],
  },
  {
    en: 'Grace Whitfield',
    tr: 'Fatma Öztürk',
    hasNoPhone: true,
    openingDebt: 120,
    jobs: [
      ['tap', 220],
      ['toilet', 52, 60],
    ],
  },
  {
    en: 'Harry Doyle',
    tr: 'Hasan Aydın',
    jobs: [['radiators', 68, 300]],
    restWrittenOff: true,
  },
  {
    en: 'Isla McKenzie',
    tr: 'Elif Arslan',
    tags: ['boiler'],
    appointment: [6, '11:00'],
    jobs: [['boiler', 300, 600]],
    plan: {count: 4, frequency: 'monthly', paid: 4},
  },
  {
    en: 'Jack Thornton',
    tr: 'Murat Doğan',
    jobs: [['pipes', 18, 160]],
    plan: {count: 8, frequency: 'weekly', paid: 1},
  },
  {
    en: 'Kasia Nowak',
    tr: 'Irmak Koç',
    tags: ['tenant'],
    jobs: [
      ['drain', 128],
      ['leak', 2],
    ],
  },
  {
    en: 'Liam Foster',
    tr: 'Cem Kurt',
    jobs: [
      ['bathroom', 205],
      ['service', 12],
    ],
  },
  {en: 'Maya Patel', tr: 'İpek Özdemir', appointment: [0, '15:30'], jobs: []},
  {
    en: 'Noah Griffiths',
    tr: 'Deniz Polat',
    tags: ['regular'],
    jobs: [
      ['pump', 236],
      ['drain', 44],
      ['radiators', 6, 140],
    ],
  },
  {
    en: 'Olivia Shaw',
    tr: 'Oya Erdoğan',
    jobs: [
      ['pipes', 172],
      ['service', 1],
    ],
  },
];

const BUSINESSES: Story[] = [
  {
    en: 'Corner Bakery',
    tr: 'Bereket Fırını',
    tags: ['regular'],
    jobs: [
      ['drain', 322],
      ['pump', 148],
      ['drain', 58],
      ['leak', 14, 0],
    ],
  },
  {
    en: 'The Anchor Inn',
    tr: 'Liman Lokantası',
    tags: ['contract'],
    appointment: [3, '08:30'],
    jobs: [
      ['pipes', 265],
      ['drain', 118],
      ['pump', 82, 200],
      ['drain', 20, 0],
    ],
  },
  {
    en: 'Studio Nine Hair',
    tr: 'Şule Kuaför',
    jobs: [
      ['tap', 290],
      ['pump', 38],
      ['tap', 4],
    ],
  },
  {
    en: 'Redland Dental',
    tr: 'Moda Diş Kliniği',
    tags: ['contract'],
    appointment: [12, '13:00'],
    jobs: [
      ['leak', 310],
      ['toilet', 180],
      ['pipes', 31],
    ],
  },
  {
    en: 'Harbour Café',
    tr: 'Çınaraltı Kahvesi',
    openingDebt: 180,
    jobs: [
      ['toilet', 240, 320],
      ['drain', 10, 0],
    ],
  },
  {
    en: 'Little Oaks Nursery',
    tr: 'Papatya Anaokulu',
    jobs: [
      ['radiators', 100],
      ['toilet', 27],
    ],
  },
];

const BLOCKS: Story[] = [
  {
    en: 'Albion Court',
    tr: 'Huzur Apartmanı',
    tags: ['contract'],
    notes: {
      en: 'Send statements to the manager in flat 4.',
      tr: 'Ekstre 4 numaradaki yöneticiye gönderilecek.',
    },
    jobs: [
      ['pump', 330],
      ['leak', 155],
      ['pipes', 48, 500],
    ],
  },
  {
    en: 'Riverside House',
    tr: 'Güven Sitesi',
    tags: ['contract'],
    appointment: [8, '10:30'],
    jobs: [
      ['pipes', 228],
      ['radiators', 62],
      ['pump', 5, 280],
    ],
  },
  {
    en: 'Maple Lodge',
    tr: 'Gül Apartmanı',
    appointment: [-2, '16:00'],
    jobs: [
      ['drain', 274],
      ['pump', 186],
      ['leak', 2, 0],
    ],
  },
  {
    en: 'Kingsdown Mansions',
    tr: 'Yıldız Apartmanı',
    jobs: [
      ['leak', 142],
      ['radiators', 35],
    ],
  },
];

export const STORIES: Record<keyof typeof GROUPS, Story[]> = {
  homes: HOUSEHOLDS,
  shops: BUSINESSES,
  blocks: BLOCKS,
};
