import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {useServices} from '@/providers/ServicesProvider';
import {BottomSheet, Button, Text} from '@components/ui';
import {useExactAlarmOffer} from '../hooks/useExactAlarmOffer';

/** Shown once. Whoever declines still finds the offer under the calendar. */
export function ExactAlarmSheet(): ReactNode {
  const {t} = useTranslation();
  const {notifications} = useServices();
  const {run} = useAction();
  const offer = useExactAlarmOffer();

  async function allow(): Promise<void> {
    await offer.close();
    await notifications.openExactAlarmSettings();
  }

  return (
    <BottomSheet
      visible={offer.isOpen}
      title={t('reminders.onTime.title')}
      onClose={() => run(offer.close)}
      footer={
        <>
          <Button
            label={t('reminders.allowExact')}
            onPress={() => run(allow)}
          />
          <Button
            variant="secondary"
            label={t('reminders.onTime.decline')}
            onPress={() => run(offer.close)}
          />
        </>
      }>
      <Text tone="muted">{t('reminders.onTime.message')}</Text>
    </BottomSheet>
  );
}
