import {newRegularJob} from '@ustapad/core/data/actions/visits/regularJobs';
import type {Day} from '@ustapad/core/domain/records/fields';
import {
  type Change,
  type Customer,
  type Language,
  SETTINGS_ID,
} from '@ustapad/core/domain/records/records';
import {defaultSettings} from '@ustapad/core/domain/settings/settings';
import {addDays, addMonths, instantAt} from '@ustapad/core/domain/values/days';

import {activityLinesFor} from './activityLines';
import {BookWriter} from './BookWriter';
import {STORIES, type Story} from './stories';
import {PAYMENT_TERM_DAYS, type Sample, writeEntries} from './storyEntries';
import {BUSINESSES, GROUPS, TAGS, WORK} from './trade';

const ENTRY_GAP_MS = 50 * 60_000;

/** A book begun a year ago, holding only its settings. */
export function startSample(language: Language, today: Day): Sample {
  const writer = new BookWriter(1, ENTRY_GAP_MS);
  const firstDay = addDays(today, -360);
  const business = BUSINESSES[language].settings;
  const settings = {
    ...defaultSettings({language, country: business.country}),
    ...business,
    paymentTermDays: PAYMENT_TERM_DAYS,
  };
  writer.add('settings', firstDay, settings, SETTINGS_ID);
  return {writer, language, today, firstDay};
}

function writeCustomer(
  {writer, language, today, firstDay}: Sample,
  story: Story,
  place: number,
  labels: Pick<Customer, 'groupId' | 'tagIds'>,
): Customer {
  const {phonePrefix, streets, address} = BUSINESSES[language];
  const {appointment} = story;
  const [, firstJobDaysAgo = 1] = story.jobs[0] ?? [];
  const addedOn = story.openingDebt
    ? firstDay
    : addDays(today, -firstJobDaysAgo);
  return writer.customer(addedOn, {
    ...labels,
    name: story[language],
    phone: story.hasNoPhone ? null : `${phonePrefix}${10 + place}`,
    address: address(writer.random.pick(streets), writer.random.between(1, 90)),
    notes: story.notes?.[language] ?? null,
    nextAppointmentAt: appointment
      ? instantAt(addDays(today, appointment[0]), appointment[1])
      : null,
  });
}

/** Whoever has had their boiler serviced has it done every year. */
function writeYearlyService(
  {writer, language, today}: Sample,
  customer: Customer,
  story: Story,
): void {
  const [, daysAgo] = story.jobs.find(([work]) => work === 'service') ?? [];
  if (daysAgo === undefined) return;
  const lastDay = addDays(today, -daysAgo);
  writer.add(
    'regularJobs',
    lastDay,
    newRegularJob({
      customerId: customer.id,
      description: WORK.service[language],
      price: WORK.service.price * BUSINESSES[language].minorUnits,
      every: 12,
      unit: 'months',
      time: null,
      note: null,
      status: 'active',
      nextDay: addMonths(lastDay, 12),
    }),
  );
}

/** A plumber's last twelve months, with appointments around today. */
export function sampleBook(language: Language, today: Day): Change[] {
  const sample = startSample(language, today);
  const {writer, firstDay} = sample;
  const tags = new Map(
    Object.entries(TAGS).map(([key, names]) => [
      key,
      writer.add('tags', firstDay, {name: names[language]}).id,
    ]),
  );

  let place = 0;
  for (const [key, {color, [language]: name}] of Object.entries(GROUPS)) {
    const groupId = writer.add('groups', firstDay, {name, color}).id;
    for (const story of STORIES[key as keyof typeof GROUPS]) {
      const tagIds = (story.tags ?? []).flatMap(tag => tags.get(tag) ?? []);
      const customer = writeCustomer(sample, story, place++, {groupId, tagIds});
      writeEntries(sample, customer.id, story);
      writeYearlyService(sample, customer, story);
    }
  }
  return [...writer.changes, ...activityLinesFor(writer.changes)];
}
