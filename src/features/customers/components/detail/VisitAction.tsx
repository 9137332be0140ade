import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useToggle} from '@/hooks/useToggle';
import {AppointmentSheet} from '@components/customers';
import {LabelledIcon} from './LabelledIcon';

export function VisitAction({ledger}: {ledger: Ledger}): ReactNode {
  const {t} = useTranslation();
  const booking = useToggle();
  const isBooked = ledger.visits.some(visit => visit.regularJobId === null);

  return (
    <>
      <LabelledIcon
        icon={isBooked ? 'calendar-clock-outline' : 'calendar-plus'}
        label={t(isBooked ? 'customers.changeVisit' : 'visits.book')}
        shortLabel={t('customers.shortAction.visit')}
        onPress={booking.open}
      />
      {booking.isOpen && (
        <AppointmentSheet
          customerId={ledger.customer.id}
          onClose={booking.close}
        />
      )}
    </>
  );
}
