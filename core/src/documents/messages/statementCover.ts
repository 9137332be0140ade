import type {Ledger} from '../../domain/ledger/ledger';
import type {Letter} from '../../domain/messages/messageLinks';
import type {Settings} from '../../domain/records/records';
import type {Period} from '../../domain/values/periods';
import {describePeriod} from '../../i18n/describePeriod';
import {formatterFor} from '../../i18n/format';
import {translatorFor} from '../../i18n/i18n';
import {emailSubject} from './emailSubject';

/** The email that a document is attached to. */
export interface Cover extends Letter {
  /** Null when the customer has no email address. */
  to: string | null;
}

/** A null period is the whole history. */
export function statementCover(
  {customer}: Ledger,
  period: Period | null,
  settings: Settings,
): Cover {
  const t = translatorFor(settings.language);
  const {name, email} = customer;
  const line = period
    ? t('messages.statement.coverForPeriod', {
        name,
        period: describePeriod(period, formatterFor(settings)),
      })
    : t('messages.statement.cover', {name});
  return {
    to: email || null,
    subject: emailSubject(t('statement.title'), settings),
    text: `${line}\n${settings.businessName ?? ''}`.trim(),
  };
}
