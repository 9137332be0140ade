import {expect, it} from 'vitest';

import {PanelSuite} from './harness/PanelSuite';

const panel = new PanelSuite();

async function copyLink() {
  const {tab} = await panel.openDebtor();
  await tab.page
    .context()
    .grantPermissions(['clipboard-read', 'clipboard-write']);
  await tab.click('Statement link');
  await tab.click('Copy link');
  await tab.waitFor('Link copied');
  return {
    tab,
    link: await tab.page.evaluate(() => navigator.clipboard.readText()),
  };
}

async function visit(tab, link) {
  const page = await tab.page.context().newPage();
  await page.goto(link);
  return page;
}

async function sendReminder(tab) {
  await tab.page
    .context()
    .route('https://api.whatsapp.com/**', route => route.fulfill({body: ''}));
  const opening = tab.page
    .context()
    .waitForEvent('request', request => request.url().includes('whatsapp'));
  await tab.click('Open WhatsApp');
  return new URL((await opening).url()).searchParams.get('text');
}

it("copies a link that opens the customer's statement", async () => {
  const {tab, link} = await copyLink();

  const page = await visit(tab, link);

  expect(await page.innerText('main')).toMatch(/Oya Er[^]*What is due/);
});

it("lets the page's style through its content security policy", async () => {
  const {tab, link} = await copyLink();

  const page = await visit(tab, link);

  expect(await page.evaluate(() => document.styleSheets.length)).toBe(1);
});

it('stops a link', async () => {
  const {tab, link} = await copyLink();

  await tab.click('Statement link');
  await tab.click('Stop the link');

  await tab.waitFor('The link no longer works');
  expect((await fetch(link)).status).toBe(404);
});

it('puts the link into a reminder', async () => {
  const {tab} = await panel.openDebtor();
  await tab.click('Send a message');

  expect(await sendReminder(tab)).toMatch(
    /Your statement: http.+\/s\/[\w-]{22}\n/,
  );
});
