import {
  addCustomers,
  saveCustomer,
  setAppointment,
} from '@ustapad/core/data/actions/customers/customers';
import {noteMessageOpened} from '@ustapad/core/data/actions/messages/noteMessageOpened';

import {aReminder} from '../../builders/aReminder';
import type {User} from './User';

export async function addsCustomer(user: User): Promise<void> {
  const [id, name, amount] = [
    user.random.id(),
    user.newText(),
    user.newAmount(),
  ];
  const sign = user.random.pick([0, 1, -1]);
  await saveCustomer(user.db, id, {name}, sign * amount);
  user.wasToldSaved('customers', id, {name});
  if (sign !== 0)
    user.wasToldSaved(sign > 0 ? 'jobs' : 'payments', null, {
      customerId: id,
      amount,
    });
}

export async function editsCustomer(user: User): Promise<void> {
  const customer = user.choose('customers');
  if (!customer) return;
  const tag = user.choose('tags');
  const fields = {
    name: user.random.pick([customer.name, user.newText()]),
    ...user.random.pick([
      {notes: user.newText()},
      {groupId: user.choose('groups')?.id ?? null},
      {tagIds: [...customer.tagIds, user.random.id()]},
      {tagIds: tag ? [tag.id] : []},
    ]),
  };
  await saveCustomer(user.db, customer.id, fields);
  user.wasToldSaved('customers', customer.id, fields);
}

export async function importsContacts(user: User): Promise<void> {
  const contacts = [{name: user.newText()}, {name: 'On every phone'}];
  await addCustomers(user.db, contacts);
  contacts.forEach(fields => user.wasToldSaved('customers', null, fields));
}

export async function booksAppointment(user: User): Promise<void> {
  const customer = user.choose('customers');
  if (!customer) return;
  const nextAppointmentAt = `${user.someDay()}T09:30:00.000Z`;
  await setAppointment(user.db, customer.id, nextAppointmentAt);
  user.wasToldSaved('customers', customer.id, {nextAppointmentAt});
}

export async function opensReminder(user: User): Promise<void> {
  const customer = user.choose('customers');
  if (!customer) return;
  const summary = user.newText();
  await noteMessageOpened(user.db, customer.id, aReminder(summary), 'whatsapp');
  user.wasToldSaved('activities', null, {customerId: customer.id, summary});
}

export async function readsFeed(user: User): Promise<void> {
  await user.db.feed.newestFirst();
}
