import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import {mailtoLink} from '@ustapad/core/domain/messages/messageLinks';
import {telLink} from '@ustapad/core/domain/phones/telLink';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {useNextVisitText} from '@ustapad/core/hooks/visits/useNextVisitText';
import {Pencil} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {openDialog} from '@/store/dialog.store';
import {Button} from '@components/ui/Button';
import {Fact} from '@components/ui/Fact';
import {SectionCard} from '@components/ui/SectionCard';
import {Address} from './Address';

export function DetailsCard({ledger}: {ledger: Ledger}): ReactNode {
  const {customer, lastRemindedAt} = ledger;
  const {t} = useTranslation();
  const format = useFormat();
  const appointment = useNextVisitText(ledger);
  const {id, phone, email, address, notes} = customer;
  const edit = (
    <Button
      isSmall
      icon={Pencil}
      onClick={() => openDialog({type: 'customer', customerId: id})}>
      {t('common.edit')}
    </Button>
  );

  return (
    <SectionCard title={t('customers.details')} action={edit}>
      {!phone && !email && !address && !notes && (
        <p className="text-muted">{t('customers.noDetails')}</p>
      )}
      <dl className="flex flex-wrap gap-x-8 gap-y-3 empty:hidden xl:*:w-full">
        <Fact label={t('customers.field.phone')}>
          {phone && <PhoneLink phone={phone} />}
        </Fact>
        <Fact label={t('customers.field.email')}>
          {email && (
            <a href={mailtoLink(email)} className="link break-all">
              {email}
            </a>
          )}
        </Fact>
        <Fact label={t('customers.field.address')}>
          {address && <Address address={address} />}
        </Fact>
        <Fact label={t('customers.field.appointment')}>{appointment}</Fact>
        <Fact label={t('customers.lastReminded')}>
          {lastRemindedAt && format.dateTime(lastRemindedAt)}
        </Fact>
        <Fact label={t('customers.field.notes')}>
          {notes && <span className="line-clamp-6">{notes}</span>}
        </Fact>
      </dl>
    </SectionCard>
  );
}

function PhoneLink({phone}: {phone: string}): ReactNode {
  const {t} = useTranslation();
  const link = telLink(
    phone,
    useBook(book => book.settings.country),
  );
  if (link)
    return (
      <a href={link} className="link">
        {phone}
      </a>
    );
  return (
    <>
      {phone}
      <p className="text-muted">{t('messages.invalidPhone')}</p>
    </>
  );
}
