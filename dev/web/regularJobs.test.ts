import {expect, it} from 'vitest';

import {PanelSuite} from './harness/PanelSuite';

const panel = new PanelSuite();

it('makes a regular job that reaches the phone', async () => {
  const {tab, phone, customerId} = await panel.openDebtor();

  await tab.enter('Regular job', {Description: 'Windows', Price: '15'});

  await expect
    .poll(() => phone.shown.ledgers.get(customerId).visits)
    .toMatchObject([{work: 'Windows', price: 1500, day: phone.shown.today}]);
});

it('cancels a booked visit', async () => {
  const {tab} = await panel.openDebtor();
  await tab.enter('Set an appointment', {'What for': 'Quote'});

  await tab.click('Edit: Quote');
  await tab.click('Cancel the visit');

  await expect.poll(tab.text).toContain('Nothing is booked.');
});
