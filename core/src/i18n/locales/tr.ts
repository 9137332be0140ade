import common from './tr/common.json';
import errors from './tr/errors.json';
import validation from './tr/validation.json';
import terms from './tr/terms.json';
import readyTemplates from './tr/readyTemplates.json';
import auth from './tr/auth.json';
import account from './tr/account.json';
import customers from './tr/customers.json';
import jobs from './tr/jobs.json';
import payments from './tr/payments.json';
import photos from './tr/photos.json';
import installments from './tr/installments.json';
import labels from './tr/labels.json';
import contacts from './tr/contacts.json';
import calendar from './tr/calendar.json';
import reminders from './tr/reminders.json';
import activity from './tr/activity.json';
import reports from './tr/reports.json';
import messages from './tr/messages.json';
import statement from './tr/statement.json';
import receipt from './tr/receipt.json';
import documents from './tr/documents.json';
import spreadsheet from './tr/spreadsheet.json';
import backup from './tr/backup.json';
import data from './tr/data.json';
import settings from './tr/settings.json';
import sync from './tr/sync.json';
import web from './tr/web.json';
import panel from './tr/panel.json';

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
