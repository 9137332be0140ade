import type {FieldsOf} from '../records/records';

export const BLANK_CUSTOMER: Omit<FieldsOf<'customers'>, 'name'> = {
  phone: null,
  address: null,
  notes: null,
  groupId: null,
  tagIds: [],
  nextAppointmentAt: null,
  appointmentPurpose: null,
  appointmentNo: null,
  stopOrder: null,
  contactSourceId: null,
  email: null,
  lastChannel: null,
};
