import {aCustomer} from '@ustapad/dev/builders/records';
import {expect, it} from 'vitest';

import {instantAt} from '../values/days';
import {comingAppointment} from './comingAppointment';

const at = instantAt('2026-03-10', '09:00');
const customer = aCustomer({nextAppointmentAt: at});

it('keeps an appointment for the whole of its day', () => {
  expect(comingAppointment(customer, '2026-03-10')).toBe(at);
});

it('drops it the day after', () => {
  expect(comingAppointment(customer, '2026-03-11')).toBeNull();
});
