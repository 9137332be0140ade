import {dayOf} from '@ustapad/core/domain/values/days';
import {expect, it} from 'vitest';

import {edgeBook} from '../sample/edgeBook';
import {sampleBook} from '../sample/sampleBook';
import {PanelSuite} from './harness/PanelSuite';
import {seriousFindings} from './harness/seriousFindings';
import type {Tab} from './harness/Tab';

const panel = new PanelSuite();

const BOOK = sampleBook('en', dayOf(Date.now()));
const CUSTOMER = `/customers/${BOOK.find(change => change.collection === 'installmentPlans')!.record.customerId}`;
const SECTIONS = [
  '/customers',
  '/jobs?period=all',
  '/payments?period=all',
  '/payments/who-paid',
  '/upcoming',
  '/activity',
  '/reports',
];
const SETTINGS = [
  'general',
  'labels',
  'templates',
  'import',
  'backup',
  'deleted',
  'account',
  'help',
].map(page => `/settings/${page}`);
const TOUR_MS = 300_000;

async function settled({page}: Tab) {
  await page.locator('main h1').waitFor();
  await page.getByText('Loading…').first().waitFor({state: 'detached'});
}

it('has no serious finding on the signed-out pages', async () => {
  const tab = await panel.openTab();

  for (const path of ['/sign-in', '/register', '/reset-password']) {
    await tab.page.goto(path);
    await settled(tab);
    expect.soft(await seriousFindings(tab), path).toEqual([]);
  }
});

it.each([
  ['screen', 'rgb(11, 17, 32)'],
  ['print', 'rgb(255, 255, 255)'],
] as const)(
  'on a dark system, gives %s the ground %s',
  async (media, ground) => {
    const {page} = await panel.openTab();
    await page.emulateMedia({media, colorScheme: 'dark'});
    await page.goto('/sign-in');

    expect(
      await page.evaluate(
        () => getComputedStyle(document.documentElement).backgroundColor,
      ),
    ).toBe(ground);
  },
);

it.each([
  [
    'a full',
    BOOK,
    [
      CUSTOMER,
      `${CUSTOMER}?tab=payments`,
      `${CUSTOMER}?tab=installments`,
      ...SETTINGS,
    ],
  ],
  ['an empty', [], [CUSTOMER]],
])(
  'has no serious finding on the pages of %s book',
  async (_, book, more) => {
    const {tab} = await panel.openDesk('/', book);

    for (const path of [...SECTIONS, ...more]) {
      await tab.page.goto(path);
      await settled(tab);
      expect.soft(await seriousFindings(tab), path).toEqual([]);
    }
  },
  TOUR_MS,
);

it(
  "fits a phone's width with the longest names and amounts, in Turkish",
  async () => {
    const book = edgeBook(dayOf(Date.now()));
    const longest = book.find(
      change => change.collection === 'customers',
    )!.record;
    const {tab} = await panel.openDesk('/', book);
    await tab.page.setViewportSize({width: 360, height: 640});

    for (const path of [`/customers/${longest.id}`, ...SECTIONS, ...SETTINGS]) {
      await tab.page.goto(path);
      await settled(tab);
      expect
        .soft(
          await tab.page.evaluate(() => document.documentElement.scrollWidth),
          path,
        )
        .toBeLessThanOrEqual(360);
    }
  },
  TOUR_MS,
);
