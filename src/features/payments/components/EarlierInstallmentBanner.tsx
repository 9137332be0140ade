import type {PaymentForm} from '@ustapad/core/forms/ledger/usePaymentForm';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '@components/ui';

export function EarlierInstallmentBanner({
  saving: {earlier, payEarlierFirst},
}: {
  saving: PaymentForm;
}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();

  if (!earlier) return null;
  return (
    <Banner
      kind="warning"
      message={t('payments.earlierIsShort', {
        name: earlier.label,
        amount: format.money(earlier.owed),
      })}
      action={{label: t('payments.payEarlierFirst'), onPress: payEarlierFirst}}
    />
  );
}
