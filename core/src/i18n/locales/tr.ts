import account from './tr/account.json';
import activity from './tr/activity.json';
import auth from './tr/auth.json';
import backup from './tr/backup.json';
import bill from './tr/bill.json';
import calendar from './tr/calendar.json';
import common from './tr/common.json';
import contacts from './tr/contacts.json';
import customers from './tr/customers.json';
import data from './tr/data.json';
import dayList from './tr/dayList.json';
import diagnostics from './tr/diagnostics.json';
import documents from './tr/documents.json';
import errors from './tr/errors.json';
import help from './tr/help.json';
import howToPay from './tr/howToPay.json';
import installments from './tr/installments.json';
import jobs from './tr/jobs.json';
import labels from './tr/labels.json';
import messages from './tr/messages.json';
import payments from './tr/payments.json';
import photos from './tr/photos.json';
import readyTemplates from './tr/readyTemplates.json';
import receipt from './tr/receipt.json';
import reminders from './tr/reminders.json';
import reports from './tr/reports.json';
import settings from './tr/settings.json';
import setUp from './tr/setUp.json';
import spreadsheet from './tr/spreadsheet.json';
import statement from './tr/statement.json';
import statementLink from './tr/statementLink.json';
import sync from './tr/sync.json';
import terms from './tr/terms.json';
import validation from './tr/validation.json';
import visits from './tr/visits.json';
import web from './tr/web.json';

export const tr = {
  account,
  activity,
  auth,
  backup,
  bill,
  calendar,
  common,
  contacts,
  customers,
  data,
  dayList,
  diagnostics,
  documents,
  errors,
  help,
  howToPay,
  installments,
  jobs,
  labels,
  messages,
  payments,
  photos,
  readyTemplates,
  receipt,
  reminders,
  reports,
  settings,
  setUp,
  spreadsheet,
  statement,
  statementLink,
  sync,
  terms,
  validation,
  visits,
  web,
};
