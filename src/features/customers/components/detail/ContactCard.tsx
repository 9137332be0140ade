import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import {dayOf} from '@ustapad/core/domain/values/days';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {useNextVisitText} from '@ustapad/core/hooks/visits/useNextVisitText';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Card, Icon} from '@components/ui';
import {labelNames, useLabelsOf} from '../../hooks/useLabelsOf';
import {LabelMark} from '../LabelMark';
import {AddressRow} from './AddressRow';
import {CallRow} from './CallRow';
import {EmailRow} from './EmailRow';
import {Fact} from './Fact';

export function ContactCard({ledger}: {ledger: Ledger}): ReactNode {
  const {customer, lastRemindedAt} = ledger;
  const {phone, email, address, notes} = customer;
  const {t} = useTranslation();
  const format = useFormat();
  const labels = useLabelsOf(customer);
  const appointment = useNextVisitText(ledger);

  const facts = [
    phone,
    email,
    address,
    appointment,
    lastRemindedAt,
    labels,
    notes,
  ];
  if (!facts.some(Boolean)) return null;
  return (
    <Card flush className="py-1.5">
      {phone ? <CallRow phone={phone} /> : null}
      {email ? <EmailRow email={email} /> : null}
      {address ? <AddressRow address={address} /> : null}
      {appointment && (
        <Fact
          mark={<Icon name="calendar-clock-outline" size={18} />}
          text={t('customers.nextAppointment', {when: appointment})}
        />
      )}
      {lastRemindedAt && (
        <Fact
          mark={<Icon name="bell-outline" size={18} />}
          text={t('messages.lastReminded', {
            date: format.day(dayOf(lastRemindedAt)),
          })}
        />
      )}
      {labels && (
        <Fact
          mark={<LabelMark group={labels.group} size={18} />}
          text={labelNames(labels)}
        />
      )}
      {notes ? (
        <Fact mark={<Icon name="note-text-outline" size={18} />} text={notes} />
      ) : null}
    </Card>
  );
}
