import type {Wording} from './wording';

export const en: Wording = label => ({
  start: {
    title: 'Getting started',
    paragraphs: [
      `Begin with ${label('setUp.title')} on the customer list. What you enter goes on your bills, statements and reminders. Change it later in ${label('common.tabs.settings', 'settings.business.title')} and ${label('howToPay.settings.title')}.`,
      'Check the country, since phone numbers are read for it. The payment term says when a new job falls due. A debt with no due date is never overdue.',
      `Add each customer, and enter what your notebook shows as their ${label('customers.field.opening')}.`,
    ],
  },
  importing: {
    title: 'Bringing in your customers',
    paragraphs: [
      `On the phone, ${label('contacts.title')} is under ⋮ on the customer list. Tick the people, then type what each one owes.`,
      `${label('settings.import')} reads an Excel or CSV file, or cells that you paste. You can correct its guesses, and you see the total before anything is saved. People who are already in the book are left out.`,
      `If someone is in the book twice, edit the one to keep and choose ${label('customers.merge.action')}.`,
    ],
  },
  customer: {
    title: 'Finding what someone owes',
    paragraphs: [
      'Search finds a customer by name, phone, address, notes or a job that you did.',
      `Their page starts with the balance. On the phone, ${label('customers.tabs.all')} is the notebook page: jobs and payments together, with the balance after each. ${label('customers.tabs.jobs')}, ${label('customers.tabs.payments')} and ${label('customers.tabs.installments')} show one kind, with its buttons.`,
    ],
  },
  jobs: {
    title: 'Billing a job',
    paragraphs: [
      `Open the customer and choose ${label('jobs.add')}. Add photos if you like, or use ${label('jobs.lines.addFirst')}: the lines add up to the amount.`,
      `Paid on the spot? Under ${label('jobs.paidNow.title')}, choose ${label('jobs.paidNow.choice.full')} or ${label('jobs.paidNow.choice.part')}.`,
      `To send the bill, choose ${label('bill.short')} on the job, under ${label('customers.tabs.jobs')}.`,
    ],
  },
  payments: {
    title: 'Taking a payment',
    paragraphs: [
      `Open the customer and choose ${label('payments.add')}. Type over the suggested amount for a part payment. For one job or installment, choose ${label('installments.markPaid')} on it.`,
      `Under ${label('customers.tabs.payments')}, ${label('payments.receipt')} gives a numbered receipt.`,
      `${label('payments.whoPaid.title')} lists everyone who owes, to tick off against your bank statement. On the phone it is under ⋮ on the customer list.`,
      `${label('payments.addWriteOff')} discounts or forgives a debt, and ${label('jobs.addRefund')} records money that you hand back. On the phone both are under ${label('common.more')}.`,
    ],
  },
  installments: {
    title: 'Installments',
    paragraphs: [
      `On the customer’s page, choose ${label('installments.split')}. Tick the jobs, then set how many payments there are and when the first is due.`,
      'A plan changes when the money is due, not how much is owed. To reschedule, split the same jobs again.',
    ],
  },
  visits: {
    title: 'Visits and regular jobs',
    paragraphs: [
      `On the customer’s page, ${label('visits.book')} books one visit, and ${label('visits.regular.add')} repeats one. On the phone they are ${label('customers.shortAction.visit')} and ${label('common.more', 'visits.regular.newTitle')}. Nothing is billed until you mark a visit done.`,
      `On the day’s list, ${label('dayList.action.done')} bills a regular job and books its next visit. ${label('dayList.action.paid')} also records the payment. ${label('dayList.action.skipped')} only books the next visit. Missed visits stay at the top of today’s list.`,
      'Allow notifications on the phone to be reminded of visits and due dates.',
    ],
  },
  gettingPaid: {
    title: 'Reminding those who owe',
    paragraphs: [
      `${label('messages.channels.whatsapp')} on a customer’s page opens a message that says what they owe and how to pay. You can send it by SMS or email instead. Nothing goes until you send it.`,
      `For everyone who is late, filter the list by ${label('customers.filter.overdue')} and remind them from there. Each message opens in turn: send it and come back.`,
      `${label('statement.action')} gives their whole history. ${label('statementLink.title')} opens their live balance to anyone who has the link, until it ends or you stop it.`,
      `Put the messages in your own words in ${label('messages.templates.title')}.`,
    ],
  },
  reports: {
    title: 'Reports and your accountant',
    paragraphs: [
      `${label('common.tabs.reports')} shows what you billed and collected in a period, and who owes the most. It exports the period’s jobs and payments as a CSV file, which Excel opens.`,
    ],
  },
  mistakes: {
    title: 'Fixing a mistake',
    paragraphs: [
      'Open a job or a payment to correct or delete it.',
      `After a deletion, choose ${label('common.undo')}, or bring it back later from ${label('common.tabs.settings', 'settings.recentlyDeleted')}.`,
      `${label('common.tabs.activity')} says which device changed what, before and after. A deleted customer can be brought back from their line there.`,
    ],
  },
  offline: {
    title: 'Working without a signal',
    paragraphs: [
      'Keep working. Entries are saved on this device, and sent when the app is open and has a connection again.',
      `${label('sync.status.synced')} means that all has been sent. Choose it, or ${label('sync.status.offline')}, to see what is waiting. Signing out erases whatever has not been sent.`,
    ],
  },
  devices: {
    title: 'A team, a new phone or a lost one',
    paragraphs: [
      `A team shares one account: sign in on each phone. For a computer, the phone shows the address in ${label('common.tabs.settings', 'data.webPanel')}. Sign out on a shared computer.`,
      `Name each phone in ${label('common.tabs.settings', 'account.devices.title')}, to see who entered what and who took the money.`,
      `Before you change phones, wait for the old one to say ${label('sync.status.synced')}.`,
      `If a phone is lost or someone leaves, sign that phone out in ${label('account.devices.title')}, and only then change the password. It erases the book when it next connects.`,
    ],
  },
  backup: {
    title: 'Backups',
    paragraphs: [
      `${label('data.backup')} gives you one file with everything except the photos.`,
      `${label('backup.restore.title')} needs a connection, and first shows what will change. ${label('backup.modes.merge')} adds what is missing. ${label('backup.modes.replace')} returns the book to how it was, on all your devices.`,
    ],
  },
});
