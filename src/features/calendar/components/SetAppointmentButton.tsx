import type {Day, Id} from '@ustapad/core/domain/records/fields';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useToggle} from '@/hooks/useToggle';
import {useSnackbar} from '@/providers/SnackbarProvider';
import {AppointmentSheet, CustomerSheet} from '@components/customers';
import {ActionPill} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';

interface SetAppointmentButtonProps {
  day: Day;
  onSaved: (day: Day) => void;
}

/** Asks for the customer, and then for the time. */
export function SetAppointmentButton({
  day,
  onSaved,
}: SetAppointmentButtonProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const snackbar = useSnackbar();
  const hasCustomers = useBook(book => book.customers.length > 0);
  const customerSheet = useToggle();
  const [customerId, setCustomerId] = useState<Id | null>(null);

  function suggestAddingCustomer(): void {
    snackbar.show(t('calendar.needsCustomer'), {
      label: t('common.add'),
      onPress: () => navigation.navigate('CustomerEdit'),
    });
  }

  return (
    <>
      <ActionPill
        icon="plus"
        label={t('calendar.setAppointment')}
        onPress={hasCustomers ? customerSheet.open : suggestAddingCustomer}
      />
      {customerSheet.isOpen && (
        <CustomerSheet onChoose={setCustomerId} onClose={customerSheet.close} />
      )}
      {customerId !== null && (
        <AppointmentSheet
          day={day}
          customerId={customerId}
          onSaved={onSaved}
          onClose={() => setCustomerId(null)}
        />
      )}
    </>
  );
}
