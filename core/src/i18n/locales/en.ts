import common from './en/common.json';
import errors from './en/errors.json';
import validation from './en/validation.json';
import terms from './en/terms.json';
import readyTemplates from './en/readyTemplates.json';
import auth from './en/auth.json';
import account from './en/account.json';
import customers from './en/customers.json';
import jobs from './en/jobs.json';
import payments from './en/payments.json';
import photos from './en/photos.json';
import installments from './en/installments.json';
import labels from './en/labels.json';
import contacts from './en/contacts.json';
import calendar from './en/calendar.json';
import reminders from './en/reminders.json';
import activity from './en/activity.json';
import reports from './en/reports.json';
import messages from './en/messages.json';
import statement from './en/statement.json';
import receipt from './en/receipt.json';
import documents from './en/documents.json';
import spreadsheet from './en/spreadsheet.json';
import backup from './en/backup.json';
import data from './en/data.json';
import settings from './en/settings.json';
import sync from './en/sync.json';
import web from './en/web.json';
import panel from './en/panel.json';

export default {
  common,
  errors,
  validation,
  terms,
  readyTemplates,
  auth,
  account,
  customers,
  jobs,
  payments,
  photos,
  installments,
  labels,
  contacts,
  calendar,
  reminders,
  activity,
  reports,
  messages,
  statement,
  receipt,
  documents,
  spreadsheet,
  backup,
  data,
  settings,
  sync,
  web,
  panel,
};
