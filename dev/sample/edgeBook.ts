import type {Day} from '@ustapad/core/domain/records/fields';
import {LIMITS} from '@ustapad/core/domain/records/limits';
import type {Change} from '@ustapad/core/domain/records/records';
import {addDays, instantAt} from '@ustapad/core/domain/values/days';
import {labelColors} from '@ustapad/core/theme/tokens';

import {activityLinesFor} from './activityLines';
import {startSample} from './sampleBook';
import type {Sample} from './storyEntries';

const HUGE_BALANCE = 9_999_999_999;
const AWKWARD_NAMES = [
  '<img src=x onerror=alert(1)>',
  '=1+1',
  'Ş'.repeat(LIMITS.customerName),
  'İ',
];

function filling(length: number, words: string): string {
  return `${''.padEnd(length - 1, `${words} `)}.`;
}

function writeLongestCustomer({writer, today, firstDay}: Sample): void {
  const group = writer.add('groups', firstDay, {
    name: filling(LIMITS.groupName, 'Organize sanayi bölgesi'),
    color: labelColors.pink,
  });
  const tags = ['Yıllık bakım', 'Doğalgaz dönüşümü', 'Yangın tesisatı'].map(
    words =>
      writer.add('tags', firstDay, {name: filling(LIMITS.tagName, words)}),
  );
  const {id: customerId} = writer.customer(firstDay, {
    name: filling(
      LIMITS.customerName,
      'Abdurrahman Çağlayangiloğulları İnşaat Taahhüt',
    ),
    phone: '+90 500 000 01 10',
    address: filling(LIMITS.address, 'Mareşal Fevzi Çakmak Mahallesi'),
    notes: filling(LIMITS.notes, 'Şantiye şefi aranacak.'),
    groupId: group.id,
    tagIds: tags.map(tag => tag.id),
    nextAppointmentAt: instantAt(today, '23:59'),
  });
  const date = addDays(today, -3);
  const description = filling(
    LIMITS.jobDescription,
    'Bütün blokların tesisatı',
  );
  writer.job({
    customerId,
    date,
    description,
    amount: 2 * HUGE_BALANCE,
    dueDate: date,
  });
  writer.payment({
    customerId,
    date,
    amount: HUGE_BALANCE,
    method: 'bank_transfer',
  });
  writer.plan(customerId, date, {
    total: HUGE_BALANCE,
    count: LIMITS.maxInstallments,
    frequency: 'weekly',
    firstDue: addDays(today, -1),
  });
}

/** The longest text and the largest figures that a screen must fit, in Turkish. */
export function edgeBook(today: Day): Change[] {
  const sample = startSample('tr', today);
  const {writer, firstDay: date} = sample;
  writeLongestCustomer(sample);

  const inCredit = writer.customer(date, {name: 'Peşin Ödeyen Müşteri'});
  writer.payment({customerId: inCredit.id, date, amount: HUGE_BALANCE});
  for (const name of AWKWARD_NAMES) {
    const customerId = writer.customer(date, {name}).id;
    writer.job({customerId, date, description: name, amount: 1, dueDate: date});
  }
  return [...writer.changes, ...activityLinesFor(writer.changes)];
}
