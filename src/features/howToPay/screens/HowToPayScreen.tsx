import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import {useHowToPay} from '@ustapad/core/forms/howToPay/useHowToPay';
import {useLedger} from '@ustapad/core/hooks/useBook';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useServices} from '@/providers/ServicesProvider';
import {useSnackbar} from '@/providers/SnackbarProvider';
import {CustomerGone} from '@components/customers';
import {AmountField} from '@components/form';
import {
  Button,
  Card,
  EmptyState,
  IconButton,
  Screen,
  Text,
} from '@components/ui';
import type {AppScreenProps} from '@navigation/routes';
import {useAppNavigation} from '@navigation/useAppNavigation';
import {PaymentCode} from '../components/PaymentCode';

export function HowToPayScreen({route}: AppScreenProps<'HowToPay'>): ReactNode {
  const ledger = useLedger(route.params.customerId);
  return ledger ? <HowToPay ledger={ledger} /> : <CustomerGone />;
}

function HowToPay({ledger}: {ledger: Ledger}): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {clipboard} = useServices();
  const snackbar = useSnackbar();
  const {form, rows, code, text} = useHowToPay(ledger);
  const editDetails = (): void => navigation.navigate('PaymentDetails');

  function copy(): void {
    clipboard.copy(text);
    snackbar.show(t('howToPay.copied'));
  }

  if (rows.length === 0)
    return (
      <Screen title={t('howToPay.title')}>
        <EmptyState
          icon="bank-outline"
          title={t('howToPay.empty.title')}
          message={t('howToPay.empty.message')}
          action={{label: t('howToPay.empty.action'), onPress: editDetails}}
        />
      </Screen>
    );
  return (
    <Screen
      title={t('howToPay.title')}
      subtitle={ledger.customer.name}
      actions={
        <IconButton
          icon="pencil-outline"
          label={t('howToPay.edit')}
          onPress={editDetails}
        />
      }>
      <AmountField
        control={form.control}
        name="amount"
        label={t('howToPay.amount')}
      />
      <Card className="gap-gap">
        {code && <PaymentCode code={code} />}
        {rows.map(({detail, label, value}) => (
          <View key={detail}>
            {label && <Text variant="secondary">{label}</Text>}
            <Text selectable variant={label ? 'title' : 'body'}>
              {value}
            </Text>
          </View>
        ))}
      </Card>
      <Button
        variant="secondary"
        icon="content-copy"
        label={t('howToPay.copy')}
        onPress={copy}
      />
    </Screen>
  );
}
