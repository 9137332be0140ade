import {useBill, type Bill} from '@ustapad/core/hooks/ledger/useBill';
import {useLedger} from '@ustapad/core/hooks/useBook';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {useBusinessNameHint} from '@/hooks/useBusinessNameHint';
import {useServices} from '@/providers/ServicesProvider';
import {Button, EmptyState, IconButton, Screen, Text} from '@components/ui';
import type {AppScreenProps} from '@navigation/routes';
import {BillCard} from '../components/BillCard';
import {BillPhotos} from '../components/BillPhotos';

export function BillScreen({
  navigation,
  route: {params},
}: AppScreenProps<'Bill'>): ReactNode {
  const {t} = useTranslation();
  const {pdf} = useServices();
  const customerName = useLedger(params.customerId)?.customer.name;
  const bill = useBill(params);
  const hintAtBusinessName = useBusinessNameHint();
  const {run, isRunning} = useAction();

  async function share({make}: Bill): Promise<void> {
    const {fileName, html} = await make();
    await pdf.share({name: fileName, html});
    hintAtBusinessName();
  }

  if (!bill)
    return (
      <Screen title={t('bill.title')}>
        <EmptyState
          icon="file-remove-outline"
          title={t('jobs.deleted.work')}
          message={t('bill.gone')}
        />
      </Screen>
    );

  return (
    <Screen
      title={t('bill.title')}
      subtitle={customerName}
      actions={
        <IconButton
          icon="pencil-outline"
          label={t('jobs.editTitle.work')}
          onPress={() => navigation.navigate('JobEdit', params)}
        />
      }
      footer={
        <Button
          icon="share-variant-outline"
          label={t('bill.share')}
          busy={isRunning}
          onPress={() =>
            run(() => share(bill), {failed: t('documents.failed')})
          }
        />
      }>
      <BillCard job={bill.job} figures={bill.figures} />
      <BillPhotos bill={bill} />
      <Text variant="secondary">{t('bill.notAnInvoice')}</Text>
    </Screen>
  );
}
