import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import {useVisitRows} from '@ustapad/core/hooks/visits/useVisitRows';
import type {ReactNode} from 'react';

import {useToggle} from '@/hooks/useToggle';
import {AppointmentSheet} from '@components/customers';
import {ListRow} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';

export function VisitRows({ledger}: {ledger: Ledger}): ReactNode {
  const customerId = ledger.customer.id;
  const navigation = useAppNavigation();
  const booking = useToggle();
  const rows = useVisitRows(ledger);

  return (
    <>
      {rows.map(({regularJobId, title, detail}) => (
        <ListRow
          key={regularJobId ?? customerId}
          icon={regularJobId ? 'repeat' : 'calendar-clock-outline'}
          title={title}
          subtitle={detail}
          onPress={
            regularJobId
              ? () =>
                  navigation.navigate('RegularJob', {
                    customerId,
                    regularJobId,
                  })
              : booking.open
          }
        />
      ))}

      {booking.isOpen && (
        <AppointmentSheet customerId={customerId} onClose={booking.close} />
      )}
    </>
  );
}
