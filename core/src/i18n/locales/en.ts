import account from './en/account.json';
import activity from './en/activity.json';
import auth from './en/auth.json';
import backup from './en/backup.json';
import bill from './en/bill.json';
import calendar from './en/calendar.json';
import common from './en/common.json';
import contacts from './en/contacts.json';
import customers from './en/customers.json';
import data from './en/data.json';
import dayList from './en/dayList.json';
import diagnostics from './en/diagnostics.json';
import documents from './en/documents.json';
import errors from './en/errors.json';
import help from './en/help.json';
import howToPay from './en/howToPay.json';
import installments from './en/installments.json';
import jobs from './en/jobs.json';
import labels from './en/labels.json';
import messages from './en/messages.json';
import payments from './en/payments.json';
import photos from './en/photos.json';
import readyTemplates from './en/readyTemplates.json';
import receipt from './en/receipt.json';
import reminders from './en/reminders.json';
import reports from './en/reports.json';
import settings from './en/settings.json';
import setUp from './en/setUp.json';
import spreadsheet from './en/spreadsheet.json';
import statement from './en/statement.json';
import statementLink from './en/statementLink.json';
import sync from './en/sync.json';
import terms from './en/terms.json';
import validation from './en/validation.json';
import visits from './en/visits.json';
import web from './en/web.json';

export const en = {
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
