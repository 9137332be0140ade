import {fireEvent} from '@testing-library/react-native';
import {aCustomer, aJob, aPayment} from '@ustapad/dev/builders/records';
import {launchApp} from '@ustapad/dev/phone/harness/launchApp';
import {sharedPdfText} from '@ustapad/dev/phone/harness/sharedPdfText';

const ali = aCustomer({name: 'Ali', phone: '202 555 0101'});
const inDebt = {
  customers: [ali],
  jobs: [aJob({customerId: ali.id, amount: 50_000})],
};

describe('a message to one customer', () => {
  async function openMessage(book) {
    const app = await launchApp({book});
    await app.press(/Ali/);
    await app.press('WhatsApp');
    return app;
  }

  it('opens WhatsApp with the text as it was edited', async () => {
    const app = await openMessage(inDebt);

    await app.fill('Message', 'Tap & sink: 50%?');
    await app.press('Open WhatsApp');

    await app.see(/Last reminded/);
    expect(app.services.links.opened).toEqual([
      'whatsapp://send?phone=12025550101&text=Tap%20%26%20sink%3A%2050%25%3F',
    ]);
  });

  it('keeps an edit while another template is looked at', async () => {
    const app = await openMessage(inDebt);
    await app.fill('Message', 'See you on Friday');

    await app.press('Overdue payment');
    await app.findByDisplayValue(/is overdue/);
    await app.press('Gentle reminder');

    await app.findByDisplayValue('See you on Friday');
  });

  it('asks before Back throws an edit away', async () => {
    const app = await openMessage(inDebt);
    await app.fill('Message', 'See you on Friday');

    await app.press('Back');

    await app.see('Discard your changes?');
  });

  it('warns before calling a credit a debt', async () => {
    const payments = [aPayment({customerId: ali.id, amount: 2000})];
    const app = await openMessage({customers: [ali], payments});

    await app.press('Gentle reminder');

    await app.see(/is \$20\.00 in credit/);
    await app.see('Open anyway');
  });

  it('offers SMS when WhatsApp is missing', async () => {
    const app = await openMessage(inDebt);
    app.services.links.hasWhatsApp = false;

    await app.press('Open WhatsApp');
    await app.see(/WhatsApp is not on this phone/);
    await app.press('Send as SMS');

    await app.see(/Last reminded/);
    expect(app.services.links.opened).toEqual([
      expect.stringContaining('sms:+12025550101?&body=Hello%20Ali'),
    ]);
  });

  it('shows the full international number before it goes', async () => {
    const app = await openMessage(inDebt);

    await app.see('+1 202 555 0101');
  });

  it('starts from the channel that was used last', async () => {
    const customers = [{...ali, email: 'ali@example.com'}];
    const app = await openMessage({...inDebt, customers});
    await app.press('Email', 'radio');
    await app.press('Send as email');

    await app.press('Email', 'button');

    await app.see('Send as email');
    expect(app.services.links.opened).toEqual([
      expect.stringContaining(
        'mailto:ali@example.com?subject=Payment%20reminder&body=Hello%20Ali',
      ),
    ]);
  });

  it('reaches a customer who has only an email address', async () => {
    const app = await openMessage({
      ...inDebt,
      customers: [{...ali, phone: null}],
    });
    await app.press('Add a phone number');

    await app.fill('Email', 'ali@example.com');
    await app.press('Save');

    await app.see('Send as email');
  });

  it('names the country that a refused number was read for', async () => {
    const app = await openMessage({
      customers: [{...ali, phone: '0501 234 56 78'}],
    });

    await app.see(/“0501 234 56 78” is not a number in.*United States/);
  });

  it('carries on to the message once a missing number is added', async () => {
    const app = await openMessage({customers: [{...ali, phone: null}]});
    await app.press('Add a phone number');

    await app.fill('Phone', '202 555 0101');
    await app.press('Save');

    await app.see('Open WhatsApp');
  });

  it('leads to the phone number when it is incomplete', async () => {
    const app = await openMessage({customers: [{...ali, phone: '555'}]});

    await app.press('Edit the phone number');

    await app.findByDisplayValue('555');
  });
});

it('addresses a statement that is emailed', async () => {
  const customers = [{...ali, email: 'ali@example.com'}];
  const app = await launchApp({book: {...inDebt, customers}});
  await app.press(/Ali/);
  await app.press('More');

  await app.press('Email the statement');

  await sharedPdfText(app);
  expect(app.services.pdf.shared).toMatchObject([
    {cover: {to: 'ali@example.com', subject: 'Account statement'}},
  ]);
});

describe('templates', () => {
  async function openTemplate(name) {
    const app = await launchApp({book: inDebt});
    await app.press('More');
    await app.press('Templates');
    await app.press(name);
    return app;
  }

  it('lists a new template once it is saved', async () => {
    const app = await openTemplate('New template');

    await app.fill('Name', 'On my way');
    await app.fill('Message', 'On my way, {name}');
    await app.press('Save');

    await app.see('On my way, [Customer name]');
  });

  it('previews the text for a real customer as it is typed', async () => {
    const app = await openTemplate('Thank you');

    await app.fill('Message', '{name} owes {balance}');

    await app.see('Ali owes $500.00');
  });

  it('inserts a placeholder at the cursor', async () => {
    const app = await openTemplate('New template');
    await app.fill('Message', 'Dear , hello');
    fireEvent(app.getByLabelText('Message'), 'selectionChange', {
      nativeEvent: {selection: {start: 5, end: 5}},
    });

    await app.press('Customer name');

    await app.findByDisplayValue('Dear {name}, hello');
  });

  it('refuses an unknown placeholder beside the field', async () => {
    const app = await openTemplate('Thank you');

    await app.fill('Message', 'Hello {nmae}');
    await app.press('Save');

    await app.findByHintText(/\{nmae\} cannot be filled in/);
    expect((await app.savedBook()).storedTemplates).toEqual([]);
  });

  it('brings a deleted ready-made template back with Undo', async () => {
    const app = await openTemplate('Thank you');
    await app.press('Delete');
    await app.see('Gentle reminder');
    expect(app.queryByRole('button', {name: /^Thank you/})).toBeNull();

    await app.press('Undo');

    await app.findByRole('button', {name: /^Thank you/});
  });
});
