import type {Day} from '@ustapad/core/domain/records/fields';
import type {DayList} from '@ustapad/core/hooks/visits/useDayList';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useToggle} from '@/hooks/useToggle';
import {ActionSheet, IconButton, type SheetAction} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';

interface DayMenuProps {
  day: Day;
  list: DayList;
  onMoveRest: () => void;
}

export function DayMenu({
  day,
  list: {customerIds, openStops},
  onMoveRest,
}: DayMenuProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const menu = useToggle();
  const actions: SheetAction[] = [
    {
      icon: 'message-text-outline',
      label: t('dayList.messageEveryone'),
      onPress: () => navigation.navigate('BulkMessage', {customerIds}),
    },
  ];
  if (openStops.length > 0)
    actions.push({
      icon: 'weather-pouring',
      label: t('dayList.move.rest'),
      onPress: onMoveRest,
    });
  if (customerIds.length > 1)
    actions.push({
      icon: 'swap-vertical',
      label: t('dayList.order.title'),
      onPress: () => navigation.navigate('StopOrder', {day}),
    });

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('common.more')}
        onPress={menu.open}
      />
      <ActionSheet
        visible={menu.isOpen}
        title={t('dayList.title')}
        actions={actions}
        onClose={menu.close}
      />
    </>
  );
}
