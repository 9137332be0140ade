import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import {useVisitRows} from '@ustapad/core/hooks/visits/useVisitRows';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useToggle} from '@/hooks/useToggle';
import {AppointmentSheet} from '@components/customers';
import {ActionPill, ListRow, ListSection} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';

export function Visits({ledger}: {ledger: Ledger}): ReactNode {
  const customerId = ledger.customer.id;
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const booking = useToggle();
  const rows = useVisitRows(ledger);
  const isBooked = rows.some(row => row.regularJobId === null);

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {!isBooked && (
          <ActionPill
            grow
            icon="calendar-plus"
            label={t('visits.book')}
            onPress={booking.open}
          />
        )}
        <ActionPill
          grow
          icon="plus"
          label={t('visits.regular.add')}
          onPress={() => navigation.navigate('RegularJob', {customerId})}
        />
      </View>
      {rows.length > 0 && (
        <ListSection>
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
        </ListSection>
      )}
      {booking.isOpen && (
        <AppointmentSheet customerId={customerId} onClose={booking.close} />
      )}
    </>
  );
}
